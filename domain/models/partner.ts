import { z } from 'zod';

import { ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

export const PARTNER_KINDS = ['client', 'supplier', 'subcontractor'] as const;

const partner = defineEntity(
  {
    fields: {
      name: field.requiredText(),
      oib: field.optionalOib,
      address: field.optionalText(),
      ...field.townFields,
      email: field.optionalEmail,
      phone: field.optionalText(40),
      kind: z.array(z.enum(PARTNER_KINDS)).max(PARTNER_KINDS.length).default([]),
      vat_payer: field.flag(true),
      /** A consumer, who has an OIB as a firm does, but gets no e-invoice. */
      private_person: field.flag(false),
      archived: field.flag(false),
    },
  },
  {
    scope: 'company',
    write: ['estimator', 'accountant'],
    read: ROLES,
    visible: (row, actor) => actor.role !== 'warehouse' || row.kind.includes('supplier'),
    canVanish: true,
    hidden: {
      warehouse: {
        oib: '',
        address: '',
        postal_code: '',
        city: '',
        country: 'HR',
        email: '',
        phone: '',
        kind: ['supplier'],
        vat_payer: true,
        private_person: false,
      },
    },
    label: (row) => row.name,
  },
);

export const partnerEntities = { partners: partner };
