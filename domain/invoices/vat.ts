import { divideRounded } from '../decimal';
import { type Cents, lineAmount } from '../money';

export const VAT_RATES = [25, 13, 5, 0] as const;
/** Standard or reduced rate, reverse charge, exempt, zero rate. */
export const VAT_CATEGORIES = ['S', 'AE', 'E', 'Z'] as const;

export interface Vat {
  vat_category: (typeof VAT_CATEGORIES)[number];
  vat_rate: (typeof VAT_RATES)[number];
}

/** Every way to tax a line. */
export const VAT_KINDS = {
  S25: { vat_category: 'S', vat_rate: 25 },
  S13: { vat_category: 'S', vat_rate: 13 },
  S5: { vat_category: 'S', vat_rate: 5 },
  Z0: { vat_category: 'Z', vat_rate: 0 },
  AE0: { vat_category: 'AE', vat_rate: 0 },
  E0: { vat_category: 'E', vat_rate: 0 },
} as const satisfies Record<string, Vat>;
export type VatKind = keyof typeof VAT_KINDS;

export const vatKindOf = ({ vat_category, vat_rate }: Vat): VatKind =>
  `${vat_category}${vat_rate}` as VatKind;

export interface Taxpayer {
  vat_payer: boolean;
}

export const vatForSale = (seller: Taxpayer): Vat => (seller.vat_payer ? VAT_KINDS.S25 : VAT_KINDS.E0);

/** Construction work between two firms in the VAT system is reverse charged. */
export const vatForWorks = (seller: Taxpayer, buyer: Taxpayer | undefined): Vat =>
  seller.vat_payer && buyer?.vat_payer ? VAT_KINDS.AE0 : vatForSale(seller);

export interface VatSubtotal extends Vat {
  net: Cents;
  vat: Cents;
}

export interface InvoiceTotals {
  net: Cents;
  vat: Cents;
  subtotals: VatSubtotal[];
}

/** VAT is rounded once for each category and rate, never for a line. */
export function totalsOf(lines: readonly (Vat & { quantity: string; unit_price: string })[]): InvoiceTotals {
  const nets = new Map<string, Cents>();
  for (const line of lines) {
    const kind = vatKindOf(line);
    nets.set(kind, (nets.get(kind) ?? 0n) + lineAmount(line.quantity, line.unit_price));
  }
  const subtotals = Object.entries(VAT_KINDS).flatMap(([kind, vat]) => {
    const net = nets.get(kind);
    return net === undefined ? [] : { ...vat, net, vat: divideRounded(net * BigInt(vat.vat_rate), 100n) };
  });
  const sum = (part: 'net' | 'vat'): Cents => subtotals.reduce((total, each) => total + each[part], 0n);
  return { net: sum('net'), vat: sum('vat'), subtotals };
}
