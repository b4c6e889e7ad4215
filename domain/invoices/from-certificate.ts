import { citedItems } from '../boq/citing';
import type { Outline } from '../boq/outline';
import { lineFor, totalOf } from '../certificates/statement';
import { isZero } from '../decimal';
import type { Project } from '../models';
import type { Certificate, CertificateLine } from '../models/certificate';
import type { Invoice, InvoiceLine } from '../models/invoice';
import { toCents } from '../money';
import { Refusal } from '../refusal';
import { isPlausible } from './missing';
import { type Vat, vatKindOf } from './vat';

const textFor = ({ number, short_text }: CertificateLine): string => `${number} ${short_text}`.trim();

/** One line for each item that has work in this period. Its KPD code is the item's, else the project's. */
export const linesFromCertificate = (certificate: Certificate, project: Project, vat: Vat): InvoiceLine[] =>
  certificate.lines
    .filter(({ period_qty }) => !isZero(period_qty))
    .map((line) => ({
      text: textFor(line),
      unit: line.unit,
      quantity: line.period_qty,
      unit_price: line.unit_price,
      classification_code: line.classification_code || project.classification_code,
      ...vat,
    }));

/** New lines with the KPD codes and VAT chosen on the old. An added item takes the VAT that all of those share. */
export function withChoicesOf(old: readonly InvoiceLine[], lines: InvoiceLine[]): InvoiceLine[] {
  const byText = new Map(old.map((line) => [line.text, line]));
  const shared = new Set(old.map(vatKindOf)).size === 1 ? old[0] : undefined;
  return lines.map((line) => {
    const same = byText.get(line.text);
    const { vat_category, vat_rate } = same ?? shared ?? line;
    const classification_code = same?.classification_code || line.classification_code;
    return { ...line, classification_code, vat_category, vat_rate };
  });
}

/** The invoice, draft or issued, that bills this certificate and has not been reversed. */
export function liveInvoiceOf<T extends Pick<Invoice, 'id' | 'certificate_id' | 'reverses_id'>>(
  invoices: readonly T[],
  certificateId: string,
): T | undefined {
  const own = invoices.filter(({ certificate_id }) => certificate_id === certificateId);
  return own.find(({ id, reverses_id }) => !reverses_id && !own.some((other) => other.reverses_id === id));
}

/** An invoice bills an approved certificate, for that period's amount only. */
export function checkBillsCertificate(invoice: Invoice, certificate: Certificate): void {
  const { number, status, period_from, period_to } = certificate;
  if (status === 'draft') throw new Refusal('invoice_needs_approval', { number }).at('certificate_id');
  if (![period_from, period_to].every(isPlausible)) throw new Refusal('implausible_period', { number });
  if (toCents(invoice.total_net) !== totalOf(certificate.lines))
    throw new Refusal('invoice_amount_differs', { number }).at('lines');
}

/** The lines that are not the certificate's own, by text and quantity. */
export function uncertifiedLines({ lines }: Invoice, certificate: Certificate): InvoiceLine[] {
  const certified = new Set(certificate.lines.map((line) => `${line.period_qty} ${textFor(line)}`));
  return lines.filter(({ text, quantity }) => !certified.has(`${quantity} ${text}`));
}

/** Such lines may be worded freely, but not as an item of the bill. */
export function checkCiteNoItem(lines: InvoiceLine[], { number }: Certificate, { rows }: Outline): void {
  const items = new Set(citedItems(rows).map((row) => textFor(lineFor(row))));
  if (lines.some(({ text }) => items.has(text)))
    throw new Refusal('invoice_lines_outdated', { number }).at('lines');
}

/** What an invoice says about its certificate. An e-invoice is in Croatian whatever the app's language. */
export const certificateNote = ({ number }: Certificate): string => `${number}. privremena situacija`;
