import type { Invoice, InvoiceLine } from '../models/invoice';
import { Refusal } from '../refusal';
import { type Taxpayer, VAT_KINDS } from './vat';

const CONSTRUCTION_KPD = /^4[123]\./;

/** A rate of 0 can mean three things. Where a line was sent without a category, only the law may choose one. */
export function withZeroRatesSettled(
  { lines, certificate_id }: Invoice,
  { seller, buyer }: { seller: Taxpayer; buyer: Taxpayer | undefined },
  sent: { lines?: Partial<InvoiceLine>[] } = {},
): InvoiceLine[] {
  return lines.map((line, at) => {
    if (line.vat_category !== 'Z') return line;
    // Outside the VAT system there is no zero rate.
    if (!seller.vat_payer) return { ...line, ...VAT_KINDS.E0 };
    const sentLine = sent.lines?.[at];
    if (!sentLine || sentLine.vat_category) return line;
    const isWorks = certificate_id !== null || CONSTRUCTION_KPD.test(line.classification_code);
    if (isWorks && buyer?.vat_payer) return { ...line, ...VAT_KINDS.AE0 };
    throw new Refusal('zero_rate_unclear', { line: at + 1 }).at(`lines.${at}.vat_category`);
  });
}
