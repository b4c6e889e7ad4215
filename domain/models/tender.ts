import { z } from 'zod';

import { defineEntity, inheritedProject } from './entity';
import * as field from './fields';

const tender = defineEntity(
  {
    fields: { boq_id: field.id, title: field.requiredText(), deadline: field.optionalDay },
    owned: {
      ...inheritedProject,
      status: z.enum(['open', 'closed', 'awarded']).default('open'),
      awarded_partner_id: field.optionalId,
    },
  },
  {
    scope: 'project',
    write: ['estimator'],
    read: [],
    references: { boq_id: { to: 'boqs', onDelete: 'cascade' }, awarded_partner_id: { to: 'partners' } },
    fixed: ['boq_id'],
    label: (row) => row.title,
  },
);

const offer = defineEntity(
  {
    fields: { tender_id: field.id, partner_id: field.id, node_id: field.id, unit_price: field.optionalMoney },
    owned: inheritedProject,
  },
  {
    scope: 'project',
    write: ['estimator'],
    read: [],
    references: { tender_id: { to: 'tenders', onDelete: 'cascade' }, partner_id: { to: 'partners' } },
    fixed: ['tender_id', 'partner_id', 'node_id'],
    label: (row) => row.unit_price ?? '',
  },
);

export const tenderEntities = { tenders: tender, offers: offer };
