import { groupBy } from '../collections';
import type { Day } from '../days';
import type { Language } from '../language';
import type { RefusalCode } from '../locales';
import type { Invoice, InvoiceLine, Parties } from '../models/invoice';
import { type FieldProblem, Refusal, type RefusalParams, refusalText } from '../refusal';
import { printable } from './text';

/** `field` says where to fix it: `seller.iban`, `operator.oib`, `lines.0.classification_code`. */
export interface Gap {
  field: string;
  code: RefusalCode;
  params?: RefusalParams;
}

interface IssueFacts extends Omit<Parties, 'buyer'> {
  buyer: (Parties['buyer'] & { private_person: boolean }) | undefined;
  isKnownKpd: (code: string) => boolean;
  unitCodeOf: (unit: string) => string | undefined;
}

const LINES_NAMED = 8;

const blanks = <F extends string>(
  owner: string,
  row: Record<F, string>,
  codes: Record<F, RefusalCode>,
): Gap[] =>
  (Object.keys(codes) as F[])
    .filter((name) => printable(row[name]) === '')
    .map((name) => ({ field: `${owner}.${name}`, code: codes[name] }));

export const operatorGaps = (operator: Parties['operator']): Gap[] =>
  blanks('operator', operator, { name: 'missing_operator_name', oib: 'missing_operator_oib' });

export function sellerGaps(seller: Parties['seller']): Gap[] {
  if (seller.country !== 'HR') return [{ field: 'seller.country', code: 'seller_foreign' }];
  return blanks<'name' | 'oib' | 'address' | 'postal_code' | 'city' | 'iban'>('seller', seller, {
    name: 'missing_seller_name',
    oib: 'missing_seller_oib',
    address: 'missing_seller_address',
    postal_code: 'missing_seller_postal_code',
    city: 'missing_seller_city',
    iban: 'missing_seller_iban',
  });
}

function buyerGaps(buyer: IssueFacts['buyer']): Gap[] {
  if (!buyer) return [{ field: 'buyer_id', code: 'missing_buyer' }];
  if (buyer.country !== 'HR') return [{ field: 'buyer.country', code: 'buyer_foreign' }];
  if (buyer.private_person) return [{ field: 'buyer.private_person', code: 'buyer_private' }];
  return blanks<'name' | 'oib' | 'address' | 'postal_code' | 'city'>('buyer', buyer, {
    name: 'missing_buyer_name',
    oib: 'missing_buyer_oib',
    address: 'missing_buyer_address',
    postal_code: 'missing_buyer_postal_code',
    city: 'missing_buyer_city',
  });
}

/** The e-invoice rules take no date outside these years. */
export const isPlausible = (day: Day | null): boolean => !day || (day >= '1900' && day < '2100');

const dateGaps = (invoice: Invoice): Gap[] =>
  (['due_date', 'delivery_date'] as const)
    .filter((field) => !isPlausible(invoice[field]))
    .map((field) => ({ field, code: `implausible_${field}` }));

function gapsOfLine(line: InvoiceLine, { seller, buyer, isKnownKpd, unitCodeOf }: IssueFacts): Gap[] {
  const { classification_code: kpd, unit, vat_category } = line;
  const gaps: Gap[] = [];
  if (!kpd) gaps.push({ field: 'classification_code', code: 'missing_kpd' });
  else if (!isKnownKpd(kpd))
    gaps.push({ field: 'classification_code', code: 'unknown_kpd', params: { kpd } });
  if (!unitCodeOf(unit)) gaps.push({ field: 'unit', code: 'missing_unit_code', params: { unit } });
  if (!seller.vat_payer && vat_category !== 'E')
    gaps.push({ field: 'vat_category', code: 'seller_outside_vat' });
  else if (vat_category === 'AE' && buyer?.vat_payer === false)
    gaps.push({ field: 'vat_category', code: 'buyer_outside_vat' });
  return gaps;
}

/** Lines with the same fault make one entry, which leads to the first of them. */
function lineGaps(lines: InvoiceLine[], facts: IssueFacts): Gap[] {
  if (lines.length === 0) return [{ field: 'lines', code: 'missing_lines' }];
  const found = lines.flatMap((line, index) => gapsOfLine(line, facts).map((gap) => ({ ...gap, index })));
  const alike = groupBy(found, ({ code, params }) => code + JSON.stringify(params));
  return [...alike.values()].flatMap((group) => {
    const named = group.slice(0, LINES_NAMED).map(({ index }) => index + 1);
    const list = named.join(', ') + (group.length > LINES_NAMED ? ` … (${group.length})` : '');
    const where =
      group.length > 1
        ? { en: `Lines ${list}`, hr: `Stavke ${list}` }
        : { en: `Line ${list}`, hr: `Stavka ${list}` };
    return group.slice(0, 1).map(({ index, field, code, params }) => ({
      field: `lines.${index}.${field}`,
      code,
      params: { ...params, where },
    }));
  });
}

/** All that keeps a draft from becoming a valid e-invoice. */
export const gapsOf = (invoice: Invoice, facts: IssueFacts): Gap[] => [
  ...lineGaps(invoice.lines, facts),
  ...dateGaps(invoice),
  ...buyerGaps(facts.buyer),
  ...sellerGaps(facts.seller),
  ...operatorGaps(facts.operator),
];

export function incomplete(gaps: Gap[]): Refusal {
  const details = (language: Language): FieldProblem[] =>
    gaps.map(({ field, code, params = {} }) => ({ field, message: refusalText(code, params, language) }));
  const summary = (language: Language): string =>
    details(language)
      .map(({ message }) => message)
      .join(' ');
  return new Refusal('invoice_incomplete', { problems: { en: summary('en'), hr: summary('hr') } }, details);
}
