import { totalOf } from '../certificates/statement';
import { isZero } from '../decimal';
import type { Project } from '../models';
import type { Certificate } from '../models/certificate';
import type { Invoice, InvoiceLine } from '../models/invoice';
import { toCents } from '../money';
import { Refusal } from '../refusal';
import { isPlausible } from './missing';
import type { Vat } from './vat';

/** One line for each item that has work in this period. Its KPD code is the item's, else the project's. */
export const linesFromCertificate = (certificate: Certificate, project: Project, vat: Vat): InvoiceLine[] =>
  certificate.lines
    .filter(({ period_qty }) => !isZero(period_qty))
    .map((line) => ({
      text: `${line.number} ${line.short_text}`.trim(),
      unit: line.unit,
      quantity: line.period_qty,
      unit_price: line.unit_price,
      classification_code: line.classification_code || project.classification_code,
      ...vat,
    }));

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

/** What an invoice says about its certificate. An e-invoice is in Croatian whatever the app's language. */
export const certificateNote = ({ number }: Certificate): string => `${number}. privremena situacija`;
