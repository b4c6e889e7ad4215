import type { Row } from '@cbq/domain/models';
import type { Invoice } from '@cbq/domain/models/invoice';

import type { CompanyReader } from '../db/reader';

export async function taxpayersOf(
  reader: CompanyReader,
  { buyer_id }: Invoice,
): Promise<{ seller: Row<'companies'>; buyer: Row<'partners'> | undefined }> {
  return {
    seller: await reader.get('companies', reader.actor.company_id),
    buyer: buyer_id ? await reader.find('partners', buyer_id) : undefined,
  };
}
