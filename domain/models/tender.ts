import { z } from 'zod';

import { checkNotAwarded, checkTenderSave, TENDER_STATUSES } from '../tenders/status';
import { defineEntity, inheritedProject } from './entity';
import * as field from './fields';

const tender = defineEntity(
  {
    fields: {
      boq_id: field.id,
      title: field.requiredText(),
      deadline: field.optionalDay,
      status: field.setting(z.enum(TENDER_STATUSES).default('open')),
      awarded_partner_id: field.optionalId,
    },
    owned: inheritedProject,
  },
  {
    scope: 'project',
    write: ['estimator'],
    read: [],
    references: { boq_id: { to: 'boqs' }, awarded_partner_id: { to: 'partners' } },
    fixed: ['boq_id'],
    checkSave: checkTenderSave,
    checkDelete: checkNotAwarded,
    label: (row) => row.title,
  },
);

/** A partner's place in a tender. Its `rev` moves whenever their offers change. */
const bidder = defineEntity(
  { fields: { tender_id: field.id, partner_id: field.id }, owned: inheritedProject },
  {
    scope: 'project',
    write: ['estimator'],
    read: [],
    references: { tender_id: { to: 'tenders', onDelete: 'cascade' }, partner_id: { to: 'partners' } },
    fixed: ['tender_id', 'partner_id'],
    label: () => '',
  },
);

/** One bidder's price for one item. A later offer for the same item replaces it, whatever its id. */
const offer = defineEntity(
  {
    fields: {
      tender_id: field.id,
      partner_id: field.id,
      // Not a reference: a row may leave the bill, and its offers wait for Undo or serve a closed tender.
      node_id: field.id,
      unit_price: field.optionalMoney,
      /** The price that its author saw, or '' for none. Replacing any other is a conflict. */
      base_price: z.string().max(40).nullable().default(null),
      /** What a notice calls this offer. */
      caption: field.optionalText(),
    },
    owned: inheritedProject,
  },
  {
    scope: 'project',
    write: ['estimator'],
    read: [],
    references: { tender_id: { to: 'tenders', onDelete: 'cascade' }, partner_id: { to: 'partners' } },
    fixed: ['tender_id', 'partner_id', 'node_id'],
    label: (row) => row.caption || (row.unit_price ?? ''),
  },
);

export const tenderEntities = { tenders: tender, 'tender-bidders': bidder, offers: offer };
