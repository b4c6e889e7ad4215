import { randomUUID } from 'node:crypto';

import type { Row } from '@cbq/domain/models';
import { checkNotAwarded } from '@cbq/domain/tenders/status';

import type { CompanyWriter } from '../db/writer';
import type { Guards } from '../feature';

/** Makes the partner a bidder if they are none, and moves the bidder's `rev` so that devices fetch the prices. */
export async function touchBidder(
  writer: CompanyWriter,
  { id: tender_id, company_id, project_id }: Row<'tenders'>,
  partner_id: string,
): Promise<void> {
  const [known] = await writer.list('tender-bidders', { tender_id, partner_id });
  await writer.save('tender-bidders', [
    known ?? { id: randomUUID(), company_id, project_id, rev: 0, tender_id, partner_id },
  ]);
}

export const bidderGuards: Guards<Row<'tender-bidders'>> = {
  async beforeSave(writer, { id, tender_id, partner_id }) {
    checkNotAwarded(await writer.get('tenders', tender_id));
    // Two devices may each add the same partner.
    const earlier = await writer.list('tender-bidders', { tender_id, partner_id });
    await writer.markDeleted(
      'tender-bidders',
      earlier.map((bidder) => bidder.id).filter((other) => other !== id),
    );
  },

  async beforeDelete(writer, bidders) {
    for (const { tender_id, partner_id } of bidders) {
      checkNotAwarded(await writer.get('tenders', tender_id));
      const offers = await writer.list('offers', { tender_id, partner_id });
      await writer.markDeleted(
        'offers',
        offers.map(({ id }) => id),
      );
    }
  },
};
