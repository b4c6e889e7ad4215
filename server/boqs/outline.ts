import { type Outline, outlineOf } from '@cbq/domain/boq/outline';

import type { CompanyReader } from '../db/reader';

export async function readOutline(reader: CompanyReader, boqId: string): Promise<Outline> {
  return outlineOf(await reader.list('boq-nodes', { boq_id: boqId }));
}
