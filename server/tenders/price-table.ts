import type { Row } from '@cbq/domain/models';
import { latestRev, priceColumns, type PriceTable } from '@cbq/domain/tenders/prices';

import type { CompanyReader } from '../db/reader';
import { rowsOfTender } from './rows';

export async function readPriceTable(reader: CompanyReader, tender: Row<'tenders'>): Promise<PriceTable> {
  // Read before the prices, so that they are never older than `rev` says.
  const bidders = await reader.list('tender-bidders', { tender_id: tender.id });
  const quotes = await reader.db
    .selectFrom('offers')
    .select(['partner_id', 'node_id', 'unit_price'])
    .where('tender_id', '=', tender.id)
    .where('deleted', '=', 0)
    .execute();
  const frozen = tender.status === 'open' ? undefined : await rowsOfTender(reader, tender);
  return {
    rev: latestRev([tender, ...bidders]),
    ...priceColumns(quotes),
    rows: frozen?.map(({ parent_id, description, spec, ...brief }) => brief) ?? null,
  };
}
