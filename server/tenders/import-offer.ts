import { randomUUID } from 'node:crypto';

import type { Language } from '@cbq/domain/language';
import type { Row } from '@cbq/domain/models';
import { fromCents } from '@cbq/domain/money';
import { offerTotal } from '@cbq/domain/tenders/comparison';
import { type OfferImportResult, planOffer } from '@cbq/domain/tenders/offer-import';
import type { ReturnedRow } from '@cbq/domain/tenders/returned-rows';
import { checkNotAwarded } from '@cbq/domain/tenders/status';

import type { CompanyWriter } from '../db/writer';
import { visibleRow } from '../plugins/company-access';
import { touchBidder } from './bidders';
import { rowsOfTender } from './rows';

export async function importOffer(
  writer: CompanyWriter,
  tender: Row<'tenders'>,
  partner_id: string,
  returned: ReturnedRow[],
  language: Language,
): Promise<OfferImportResult> {
  checkNotAwarded(tender);
  await visibleRow(writer, 'partners', partner_id);
  const rows = await rowsOfTender(writer, tender);
  const { prices, ...report } = planOffer(rows, returned, language);

  const { id: tender_id, company_id, project_id } = tender;
  const stored = await writer.list('offers', { tender_id, partner_id });
  const offers = new Map(stored.map((offer) => [offer.node_id, offer]));
  const fresh = { company_id, project_id, tender_id, partner_id, rev: 0, base_price: null, caption: '' };
  const changed: Row<'offers'>[] = [];
  for (const [node_id, unit_price] of prices) {
    const before = offers.get(node_id);
    if ((before?.unit_price ?? null) === unit_price) continue;
    const offer = { ...(before ?? { ...fresh, id: randomUUID(), node_id }), unit_price };
    offers.set(node_id, offer);
    changed.push(offer);
  }
  await writer.save('offers', changed);
  await touchBidder(writer, tender, partner_id);

  const { total, missing } = offerTotal(rows, (id) => offers.get(id)?.unit_price ?? null);
  return { ...report, total: fromCents(total), missing };
}
