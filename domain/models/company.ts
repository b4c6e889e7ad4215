import { z } from 'zod';

import { changedFields } from '../collections';
import { Refusal } from '../refusal';
import { ROLES } from '../roles';
import { UNIT_CODES } from '../units';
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

/** What every member may set on their own row. An e-invoice names whoever issued it by these. */
const profileFields = { name: field.optionalText(), oib: field.optionalOib };

const member = defineEntity(
  {
    fields: {
      email: field.email,
      role: z.enum(ROLES),
      ...profileFields,
      project_ids: z.array(field.id).max(5000).default([]),
    },
    owned: { user_id: z.string().default(''), invitation_failed: field.flag(false) },
  },
  {
    scope: 'company',
    // Only an admin manages members; the checks below leave everyone else their own profile.
    write: ROLES,
    read: ROLES,
    fixed: ['email'],
    visible: (row, actor) => actor.role === 'admin' || row.id === actor.member_id,
    checkSave: (row, before, actor) => {
      if (actor.role === 'admin') return;
      if (before?.id !== actor.member_id) throw new Refusal('forbidden');
      const changed = Object.keys(changedFields(before, { ...row, rev: before.rev }));
      if (changed.some((name) => !(name in profileFields))) throw new Refusal('forbidden');
    },
    checkDelete: (_row, actor) => {
      if (actor.role !== 'admin') throw new Refusal('forbidden');
    },
    label: (row) => row.name || row.email,
  },
);

const unit = defineEntity(
  {
    fields: {
      name: field.requiredText(30),
      code: z.enum(UNIT_CODES, { error: ({ input }) => (input ? undefined : 'required') }),
    },
  },
  { scope: 'company', write: [], read: ROLES, label: (row) => row.name },
);

const invoiceSeries = defineEntity(
  { fields: { name: field.requiredText(20).regex(/^[A-Za-z0-9]*$/, 'invalid_series') } },
  { scope: 'company', write: [], read: ['estimator', 'accountant'], label: (row) => row.name },
);

export const companyEntities = {
  companies: company,
  members: member,
  units: unit,
  'invoice-series': invoiceSeries,
};
