import { groupBy } from '@cbq/domain/collections';
import type { Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import type { Conflict } from '@cbq/domain/sync';
import { checkNotAwarded } from '@cbq/domain/tenders/status';

import type { CompanyWriter } from '../db/writer';
import type { Guards } from '../feature';
import { touchBidder } from './bidders';
import { itemsAmong } from './rows';

type Offer = Row<'offers'>;

interface Bid {
  tender: Row<'tenders'>;
  partner_id: string;
  offers: Offer[];
}

/** The offers by tender and bidder, once each tender has been found to take changes. */
async function openBids(writer: CompanyWriter, all: Offer[]): Promise<Bid[]> {
  const bids: Bid[] = [];
  for (const [tenderId, ofTender] of groupBy(all, (offer) => offer.tender_id)) {
    const tender = await writer.get('tenders', tenderId);
    checkNotAwarded(tender);
    for (const [partner_id, offers] of groupBy(ofTender, (offer) => offer.partner_id))
      bids.push({ tender, partner_id, offers });
  }
  return bids;
}

/** Leaves one offer an item: the last that was written. */
async function dropReplaced(writer: CompanyWriter, { tender, partner_id, offers }: Bid): Promise<Conflict[]> {
  const latest = new Map(offers.map((offer) => [offer.node_id, offer]));
  const replaced: string[] = [];
  const conflicts: Conflict[] = [];
  const bid = { tender_id: tender.id, partner_id };
  for (const { id, node_id, unit_price } of await writer.listBy('offers', 'node_id', latest.keys(), bid)) {
    const winner = latest.get(node_id);
    if (!winner || winner.id === id) continue;
    replaced.push(id);
    if (winner.base_price !== null && winner.base_price !== (unit_price ?? ''))
      conflicts.push({ resource: 'offers', id: winner.id, overwritten: { unit_price } });
  }
  await writer.markDeleted('offers', replaced);
  return conflicts;
}

export const offerGuards: Guards<Offer> = {
  async afterSaveAll(writer, offers) {
    const conflicts: Conflict[] = [];
    for (const bid of await openBids(writer, offers)) {
      const ids = bid.offers.map(({ node_id }) => node_id);
      const items = await itemsAmong(writer, bid.tender, ids);
      if (!ids.every((id) => items.has(id))) throw new Refusal('not_a_tender_item').at('node_id');
      conflicts.push(...(await dropReplaced(writer, bid)));
      await touchBidder(writer, bid.tender, bid.partner_id);
    }
    return conflicts;
  },

  async beforeDelete(writer, offers) {
    for (const { tender, partner_id } of await openBids(writer, offers))
      await touchBidder(writer, tender, partner_id);
  },
};
