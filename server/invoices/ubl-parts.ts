import { negated } from '@cbq/domain/decimal';
import { printable } from '@cbq/domain/invoices/text';
import type { Vat, VatSubtotal } from '@cbq/domain/invoices/vat';
import type { InvoiceLine, Parties } from '@cbq/domain/models/invoice';
import { type Cents, fromCents, lineAmount } from '@cbq/domain/money';

/** Children by name, in the order that the schema fixes. `@` marks an attribute, and an undefined child is left out. */
export type Element = Record<string, unknown>;

/** The legal wording for the categories that need one. */
export type Reasons = Partial<Record<Vat['vat_category'], string>>;

const OIB_SCHEME = '9934';
const NAME_LENGTH = 1024;
const VAT_SCHEME = { 'cbc:ID': 'VAT' };

export const euros = (amount: Cents | string): Element => ({
  '@currencyID': 'EUR',
  '#text': typeof amount === 'bigint' ? fromCents(amount) : amount,
});

export function partyElement(party: Parties['buyer'], hasVatId: boolean): Element {
  const { oib } = party;
  return {
    'cbc:EndpointID': { '@schemeID': OIB_SCHEME, '#text': oib },
    'cac:PostalAddress': {
      'cbc:StreetName': printable(party.address),
      'cbc:CityName': printable(party.city),
      'cbc:PostalZone': printable(party.postal_code),
      'cac:Country': { 'cbc:IdentificationCode': party.country },
    },
    'cac:PartyTaxScheme': {
      'cbc:CompanyID': hasVatId ? `HR${oib}` : oib,
      'cac:TaxScheme': hasVatId ? VAT_SCHEME : { 'cbc:ID': 'FRE' },
    },
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': printable(party.name),
      'cbc:CompanyID': hasVatId ? undefined : oib,
    },
  };
}

/** The Croatian rules also name the category; EN 16931's own VAT breakdown does not. */
function categoryElement({ vat_category, vat_rate }: Vat, reasons: Reasons, named: boolean): Element {
  return {
    'cbc:ID': vat_category,
    'cbc:Name': named ? `HR:${vat_category === 'S' ? `PDV${vat_rate}` : vat_category}` : undefined,
    'cbc:Percent': vat_rate,
    'cbc:TaxExemptionReason': reasons[vat_category],
  };
}

const subtotalAmounts = ({ net, vat }: VatSubtotal): Element => ({
  'cbc:TaxableAmount': euros(net),
  'cbc:TaxAmount': euros(vat),
});

export const subtotalElement = (subtotal: VatSubtotal, reasons: Reasons): Element => ({
  ...subtotalAmounts(subtotal),
  'cac:TaxCategory': { ...categoryElement(subtotal, reasons, false), 'cac:TaxScheme': VAT_SCHEME },
});

export const croatianSubtotalElement = (subtotal: VatSubtotal, reasons: Reasons): Element => ({
  ...subtotalAmounts(subtotal),
  'hrextac:HRTaxCategory': { ...categoryElement(subtotal, reasons, true), 'hrextac:HRTaxScheme': VAT_SCHEME },
});

export function lineElement(line: InvoiceLine, id: number, unitCode: unknown, reasons: Reasons): Element {
  // A price may not be negative, so a discount's sign moves to its quantity.
  const signed = line.unit_price.startsWith('-') ? negated : (figure: string) => figure;
  const text = printable(line.text);
  const isLong = text.length > NAME_LENGTH;
  return {
    'cbc:ID': id,
    'cbc:InvoicedQuantity': { '@unitCode': unitCode, '#text': signed(line.quantity) },
    'cbc:LineExtensionAmount': euros(lineAmount(line.quantity, line.unit_price)),
    'cac:Item': {
      'cbc:Description': isLong ? text : undefined,
      'cbc:Name': isLong ? `${printable(text.slice(0, NAME_LENGTH - 1))}…` : text,
      'cac:CommodityClassification': {
        'cbc:ItemClassificationCode': { '@listID': 'CG', '#text': line.classification_code },
      },
      'cac:ClassifiedTaxCategory': { ...categoryElement(line, reasons, true), 'cac:TaxScheme': VAT_SCHEME },
    },
    'cac:Price': { 'cbc:PriceAmount': euros(signed(line.unit_price)) },
  };
}
