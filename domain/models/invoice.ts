import { z } from 'zod';

import { readPaymentRef } from '../invoices/payment';
import { printable } from '../invoices/text';
import { totalsOf, VAT_CATEGORIES, VAT_RATES } from '../invoices/vat';
import { LIMITS } from '../limits';
import { fromCents, NO_PRICE } from '../money';
import { Refusal } from '../refusal';
import { defineEntity } from './entity';
import * as field from './fields';

const INVOICE_STATUSES = ['draft', 'issued', 'exported'] as const;

export const lineFields = {
  text: field.requiredText(4096).refine((text) => printable(text) !== '', 'required'),
  unit: field.optionalText(60),
  quantity: field.quantity,
  unit_price: field.money,
  classification_code: field.optionalKpd,
};

/** A rate is a number, but may be sent as a string as the other figures are. */
const vatRate = z.preprocess(
  (rate: number | string) => (typeof rate === 'string' && rate !== '' ? Number(rate) : rate),
  z.literal(VAT_RATES),
);

/** A line as it is stored and answered. */
const checkedLine = z.object({
  text: z.string(),
  unit: z.string(),
  quantity: z.string(),
  unit_price: z.string(),
  classification_code: z.string(),
  vat_rate: z.literal(VAT_RATES),
  vat_category: z.enum(VAT_CATEGORIES),
});

/** Without a rate and a category, a line is taxed at 25%. For a bare 0, `Z` stands in until the server settles it. */
const line = z
  .object({ ...lineFields, vat_rate: vatRate.nullish(), vat_category: z.enum(VAT_CATEGORIES).nullish() })
  .transform(({ vat_rate, vat_category, ...rest }) => {
    const category = vat_category ?? (vat_rate === 0 ? 'Z' : 'S');
    return { ...rest, vat_category: category, vat_rate: vat_rate ?? (category === 'S' ? 25 : 0) };
  })
  .pipe(checkedLine)
  .refine(({ vat_category, vat_rate }) => (vat_category === 'S') === vat_rate > 0, {
    path: ['vat_rate'],
    message: 'vat_mismatch',
  });
export type InvoiceLine = z.output<typeof line>;

const party = z.object({
  name: z.string(),
  oib: z.string(),
  address: z.string(),
  postal_code: z.string(),
  city: z.string(),
  country: z.string(),
  vat_payer: z.boolean(),
});

/** Who sold, bought and issued, as they were at Issue. */
export const partiesAtIssue = z.object({
  seller: party.extend({ iban: z.string() }),
  buyer: party,
  operator: z.object({ name: z.string(), oib: z.string() }),
});
export type Parties = z.output<typeof partiesAtIssue>;

export const headerFields = {
  project_id: field.optionalId,
  buyer_id: field.optionalId,
  certificate_id: field.optionalId,
  /** Empty for the company's first series. */
  series: field
    .optionalText(20)
    .unwrap()
    .refine((name) => /^[A-Za-z0-9]*$/.test(name), 'invalid_series')
    .default(''),
  due_date: field.optionalDay,
  delivery_date: field.optionalDay,
  payment_ref: field
    .optionalText(60)
    .unwrap()
    .refine((typed) => typed === '' || !!readPaymentRef(typed), 'invalid_payment_ref')
    .default(''),
  contract_ref: field.optionalText(),
  order_ref: field.optionalText(),
  /** Why the lines of category E carry no VAT. */
  exemption_reason: field.optionalText(1000),
  note: field.optionalText(4000),
};

function checkIsDraft({ status, number }: { status: string; number: string | null }): void {
  if (status !== 'draft') throw new Refusal('invoice_issued', { number: number ?? '' });
}

const invoice = defineEntity(
  {
    fields: { ...headerFields, lines: z.array(line).max(LIMITS.boqRows).default([]) },
    owned: {
      number: z.string().nullable().default(null),
      status: z.enum(INVOICE_STATUSES).default('draft'),
      issue_date: field.optionalDay,
      issue_time: z.string().nullable().default(null),
      total_net: z.string().default(NO_PRICE),
      total_vat: z.string().default(NO_PRICE),
      /** On a reversal, the invoice that it cancels. */
      reverses_id: field.optionalId,
      parties: partiesAtIssue.nullable().default(null),
    },
  },
  {
    scope: 'company',
    write: ['accountant'],
    read: ['estimator'],
    references: {
      // Only drafts go with a project: one that has issued invoices cannot be deleted.
      project_id: { to: 'projects', onDelete: 'cascade' },
      buyer_id: { to: 'partners' },
      certificate_id: { to: 'certificates' },
    },
    fixed: ['certificate_id'],
    derive: ({ lines }) => {
      const { net, vat } = totalsOf(lines);
      return { total_net: fromCents(net), total_vat: fromCents(vat) };
    },
    checkSave: checkIsDraft,
    checkDelete: checkIsDraft,
    label: (row) => row.number ?? (row.note || row.lines[0]?.text || '—').slice(0, 60),
  },
);

export type Invoice = Parameters<typeof invoice.label>[0];

export const invoiceEntities = { invoices: invoice };
