import { z } from 'zod';

import { Refusal } from '../refusal';
import { PROJECT_ROLES, ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

export const companyFields = {
  name: field.requiredText(),
  oib: field.oib,
  address: field.requiredText(),
  ...field.townFields,
  iban: field.optionalIban,
  vat_payer: field.flag(true),
};

const company = defineEntity(
  { fields: companyFields },
  {
    scope: 'company',
    write: [],
    read: ROLES,
    label: (row) => row.name,
    checkSave: (_row, before) => {
      if (!before) throw new Refusal('forbidden');
    },
    checkDelete: () => {
      throw new Refusal('forbidden');
    },
  },
);

const member = defineEntity(
  {
    fields: {
      email: field.email,
      role: z.enum(ROLES),
      name: field.optionalText(),
      oib: field.optionalOib,
      project_ids: z.array(field.id).max(5000).default([]),
    },
    owned: { user_id: z.string().default('') },
  },
  {
    scope: 'company',
    write: [],
    read: ROLES,
    fixed: ['email'],
    visible: (row, actor) => actor.role === 'admin' || row.id === actor.member_id,
    label: (row) => row.name || row.email,
  },
);

const unit = defineEntity(
  { fields: { name: field.requiredText(30), code: field.requiredText(3) } },
  { scope: 'company', write: [], read: ROLES, label: (row) => row.name },
);

const invoiceSeries = defineEntity(
  { fields: { name: field.requiredText(20).regex(/^[A-Za-z0-9]*$/) } },
  { scope: 'company', write: [], read: PROJECT_ROLES, label: (row) => row.name },
);

export const companyEntities = {
  companies: company,
  members: member,
  units: unit,
  'invoice-series': invoiceSeries,
};
