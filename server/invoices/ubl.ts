import type { IssuedInvoice } from '@cbq/domain/invoices/issuing';
import { printable } from '@cbq/domain/invoices/text';
import { type InvoiceTotals, totalsOf } from '@cbq/domain/invoices/vat';
import type { Row } from '@cbq/domain/models';
import type { Invoice } from '@cbq/domain/models/invoice';
import XmlBuilder from 'fast-xml-builder';

import {
  croatianSubtotalElement,
  type Element,
  euros,
  lineElement,
  partyElement,
  type Reasons,
  subtotalElement,
} from './ubl-parts';

export interface UblContext {
  /** One for each line. */
  unitCodes: (string | undefined)[];
  certificate?: Row<'certificates'>;
  /** The invoice that this one cancels. */
  reversed?: Invoice;
}

const UBL = 'urn:oasis:names:specification:ubl:schema:xsd:';
const NAMESPACES = {
  '@xmlns': `${UBL}Invoice-2`,
  '@xmlns:cac': `${UBL}CommonAggregateComponents-2`,
  '@xmlns:cbc': `${UBL}CommonBasicComponents-2`,
  '@xmlns:ext': `${UBL}CommonExtensionComponents-2`,
  '@xmlns:sac': `${UBL}SignatureAggregateComponents-2`,
  '@xmlns:sig': `${UBL}CommonSignatureComponents-2`,
  '@xmlns:hrextac': 'urn:mfin.gov.hr:schema:xsd:HRExtensionAggregateComponents-1',
};
const CROATIAN_PROFILE =
  'urn:cen.eu:en16931:2017#compliant#urn:mfin.gov.hr:cius-2025:1.0#conformant#urn:mfin.gov.hr:ext-2025:1.0';
const CREDIT_TRANSFER = 30;

const DOCUMENT_KINDS = {
  ordinary: { process: 'P1', type: 380 },
  interim: { process: 'P11', type: 326 },
  reversal: { process: 'P10', type: 384 },
};

const REVERSE_CHARGE = "Prijenos porezne obveze ('Reverse charge') prema čl. 75. st. 3. t. a) Zakona o PDV-u";
const OUTSIDE_VAT = 'Obveznik nije u sustavu PDV-a; oslobođeno prema čl. 90. st. 1. Zakona o PDV-u';
const EXEMPT = 'Oslobođeno PDV-a prema Zakonu o PDV-u';

const WRITING = {
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
  format: true,
  // Otherwise the builder spells out every element's path, which takes a third of its time.
  jPath: false,
};
const builder = new XmlBuilder(WRITING);

/** Exempt lines need the Croatian VAT breakdown. The signature is the empty one of the official examples. */
function extensions({ net, vat, subtotals }: InvoiceTotals, reasons: Reasons): Element[] {
  const signature = { 'sig:UBLDocumentSignatures': { 'sac:SignatureInformation': '' } };
  const breakdown = {
    'hrextac:HRFISK20Data': {
      'hrextac:HRTaxTotal': {
        'cbc:TaxAmount': euros(vat),
        'hrextac:HRTaxSubtotal': subtotals.map((subtotal) => croatianSubtotalElement(subtotal, reasons)),
      },
      'hrextac:HRLegalMonetaryTotal': {
        'cbc:TaxExclusiveAmount': euros(net),
        'hrextac:OutOfScopeOfVATAmount': euros(0n),
      },
    },
  };
  const hasExempt = subtotals.some(({ vat_category }) => vat_category === 'E');
  return (hasExempt ? [breakdown, signature] : [signature]).map((content) => ({
    'ext:ExtensionContent': content,
  }));
}

/** EN 16931 reads what stands between the first two `#` as a subject code, so such a note says "general" first. */
const noteText = (note: string): string | undefined =>
  /#.*#/s.test(note) ? `#AAI#${note}` : note || undefined;

const reference = (text: string): Element | undefined =>
  printable(text) ? { 'cbc:ID': printable(text) } : undefined;

/** The invoice as UBL 2.1 under EN 16931 and the Croatian rules. */
export function writeUbl(invoice: IssuedInvoice, { unitCodes, certificate, reversed }: UblContext): string {
  const { seller, buyer, operator } = invoice.parties;
  const { process, type } = DOCUMENT_KINDS[reversed ? 'reversal' : certificate ? 'interim' : 'ordinary'];
  const totals = totalsOf(invoice.lines);
  const reasons = {
    AE: REVERSE_CHARGE,
    E: printable(invoice.exemption_reason) || (seller.vat_payer ? EXEMPT : OUTSIDE_VAT),
  };

  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    Invoice: {
      ...NAMESPACES,
      'ext:UBLExtensions': { 'ext:UBLExtension': extensions(totals, reasons) },
      'cbc:CustomizationID': CROATIAN_PROFILE,
      'cbc:ProfileID': process,
      'cbc:ID': invoice.number,
      'cbc:IssueDate': invoice.issue_date,
      'cbc:IssueTime': invoice.issue_time,
      'cbc:DueDate': invoice.due_date,
      'cbc:InvoiceTypeCode': type,
      'cbc:Note': noteText(printable(invoice.note)),
      'cbc:DocumentCurrencyCode': 'EUR',
      'cac:InvoicePeriod': certificate && {
        'cbc:StartDate': certificate.period_from,
        'cbc:EndDate': certificate.period_to,
      },
      'cac:OrderReference': reference(invoice.order_ref),
      'cac:BillingReference': reversed && {
        'cac:InvoiceDocumentReference': { 'cbc:ID': reversed.number, 'cbc:IssueDate': reversed.issue_date },
      },
      'cac:ContractDocumentReference': reference(invoice.contract_ref),
      'cac:AccountingSupplierParty': {
        'cac:Party': partyElement(seller, seller.vat_payer),
        'cac:SellerContact': { 'cbc:ID': operator.oib, 'cbc:Name': printable(operator.name) },
      },
      // The rules want a buyer's OIB as a VAT id even outside the VAT system.
      'cac:AccountingCustomerParty': { 'cac:Party': partyElement(buyer, true) },
      'cac:Delivery': { 'cbc:ActualDeliveryDate': invoice.delivery_date },
      'cac:PaymentMeans': {
        'cbc:PaymentMeansCode': CREDIT_TRANSFER,
        'cbc:PaymentID': invoice.payment_ref,
        'cac:PayeeFinancialAccount': { 'cbc:ID': seller.iban },
      },
      'cac:TaxTotal': {
        'cbc:TaxAmount': euros(totals.vat),
        'cac:TaxSubtotal': totals.subtotals.map((subtotal) => subtotalElement(subtotal, reasons)),
      },
      'cac:LegalMonetaryTotal': {
        'cbc:LineExtensionAmount': euros(totals.net),
        'cbc:TaxExclusiveAmount': euros(totals.net),
        'cbc:TaxInclusiveAmount': euros(totals.net + totals.vat),
        'cbc:PayableAmount': euros(totals.net + totals.vat),
      },
      'cac:InvoiceLine': invoice.lines.map((line, at) => lineElement(line, at + 1, unitCodes[at], reasons)),
    },
  });
}
