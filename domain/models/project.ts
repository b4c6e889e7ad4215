import { z } from 'zod';

import { Refusal } from '../refusal';
import { inProject, PROJECT_ROLES, ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

export const PROJECT_STATUSES = ['draft', 'active', 'closed'] as const;

const classification = defineEntity(
  { fields: { parent_id: field.optionalId, code: field.optionalText(40), name: field.requiredText() } },
  {
    scope: 'company',
    write: ['estimator'],
    read: PROJECT_ROLES,
    references: { parent_id: { to: 'classifications' } },
    label: (row) => `${row.code} ${row.name}`.trim(),
  },
);

const project = defineEntity(
  {
    fields: {
      name: field.requiredText(),
      code: field.optionalText(40),
      client_id: field.optionalId,
      classification_id: field.optionalId,
      status: field.setting(z.enum(PROJECT_STATUSES).default('draft')),
      start: field.optionalDay,
      end: field.optionalDay,
      /** The KPD code for invoice lines whose item has none. */
      classification_code: field.optionalKpd,
    },
    owned: { created_by: z.string().default('') },
  },
  {
    scope: 'company',
    write: ['estimator'],
    read: ROLES,
    references: { client_id: { to: 'partners' }, classification_id: { to: 'classifications' } },
    // The warehouse issues to any site, so it knows every project, by name alone.
    visible: (row, actor) =>
      actor.role === 'warehouse' || row.created_by === actor.member_id || inProject(actor, row.id),
    hidden: {
      warehouse: {
        code: '',
        client_id: null,
        classification_id: null,
        status: 'active',
        start: null,
        end: null,
        classification_code: '',
        created_by: '',
      },
    },
    derive: (_row, before, actor) => (before ? {} : { created_by: actor.member_id }),
    checkSave: ({ start, end }) => {
      if (start && end && end < start) throw new Refusal('ends_before_start').at('end');
    },
    label: (row) => row.name,
  },
);

export const projectEntities = { classifications: classification, projects: project };
