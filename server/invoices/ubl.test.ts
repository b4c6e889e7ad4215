import { XMLParser } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';

import { VALID_OIB } from '../test/api-user';
import { startTestServer } from '../test/test-server';
import { AWKWARD, exportEveryKind } from './test/cases';
import { BUYER, IBAN } from './test/office';

// What the official rules let through, checked on the parsed files with arithmetic of the test's own.

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => ['InvoiceLine', 'TaxSubtotal'].includes(name),
});
const files = await exportEveryKind(await startTestServer());
const invoices = Object.fromEntries(
  Object.entries(files).map(([name, xml]) => [name, parser.parse(xml).Invoice]),
);

const scaled = (figure: string) => Number(figure.replace('.', ''));
const rounded = (value: number) => Math.sign(value) * Math.round(Math.abs(value)) + 0;
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

describe.each(Object.entries(invoices))('%s', (_name, invoice) => {
  test('multiplies and adds up to the cent', () => {
    const lines = invoice.InvoiceLine;
    for (const { InvoicedQuantity, Price, LineExtensionAmount } of lines)
      expect(scaled(LineExtensionAmount)).toBe(
        rounded((scaled(InvoicedQuantity) * scaled(Price.PriceAmount)) / 1000),
      );
    for (const { TaxableAmount, TaxAmount, TaxCategory } of invoice.TaxTotal.TaxSubtotal) {
      const own = lines.filter(
        ({
          Item: {
            ClassifiedTaxCategory: { ID, Percent },
          },
        }) => ID === TaxCategory.ID && Percent === TaxCategory.Percent,
      );
      expect(scaled(TaxableAmount)).toBe(sum(own.map((line) => scaled(line.LineExtensionAmount))));
      expect(scaled(TaxAmount)).toBe(rounded((scaled(TaxableAmount) * TaxCategory.Percent) / 100));
    }
  });

  test('has a well-formed number, payment, delivery, addresses and category names', () => {
    expect(invoice.ID).toMatch(/^[1-9]\d*-1-1$/);
    expect(invoice.PaymentMeans).toEqual({
      PaymentMeansCode: '30',
      PaymentID: expect.stringMatching(/^HR\d\d \d+-\d+$/),
      PayeeFinancialAccount: { ID: IBAN },
    });
    expect(invoice.Delivery.ActualDeliveryDate).toMatch(/^\d{4}-\d\d-\d\d$/);
    expect(invoice.AccountingSupplierParty.Party).toMatchObject({
      EndpointID: VALID_OIB,
      PostalAddress: { StreetName: 'Ilica 1', CityName: 'Zagreb', PostalZone: '10000' },
    });
    expect(invoice.AccountingCustomerParty.Party).toMatchObject({
      EndpointID: BUYER.oib,
      PostalAddress: { StreetName: BUYER.address, CityName: BUYER.city, PostalZone: BUYER.postal_code },
    });
    for (const { Item } of invoice.InvoiceLine) {
      const { ID, Percent, Name } = Item.ClassifiedTaxCategory;
      expect([
        'S 25 HR:PDV25',
        'S 13 HR:PDV13',
        'S 5 HR:PDV5',
        'Z 0 HR:Z',
        'AE 0 HR:AE',
        'E 0 HR:E',
      ]).toContain(`${ID} ${Percent} ${Name}`);
    }
  });
});

test('VAT is rounded once, not for each line', () => {
  expect(invoices.pennies.TaxTotal.TaxAmount).toBe('7.58');
});

test('a reversal cites its invoice and mirrors it', () => {
  const { mixed, reversal } = invoices;
  expect(reversal).toMatchObject({
    ProfileID: 'P10',
    InvoiceTypeCode: '384',
    BillingReference: { InvoiceDocumentReference: { ID: mixed.ID, IssueDate: mixed.IssueDate } },
    LegalMonetaryTotal: { PayableAmount: `-${mixed.LegalMonetaryTotal.PayableAmount}` },
  });
});

test("a certificate's invoice is a partial one for its period", () => {
  expect(invoices.thirdCertificate).toMatchObject({
    ProfileID: 'P11',
    InvoiceTypeCode: '326',
    Note: '3. privremena situacija',
    InvoicePeriod: { StartDate: '2025-03-01', EndDate: '2025-03-31' },
    LegalMonetaryTotal: { PayableAmount: '93.75' },
  });
  expect(invoices.negativeCorrection.LegalMonetaryTotal.PayableAmount).toBe('-19.95');
});

test('what users typed stays text, and whole', () => {
  const { AccountingCustomerParty, InvoiceLine } = invoices.awkwardText;
  expect(AccountingCustomerParty.Party.PartyLegalEntity.RegistrationName).toBe(AWKWARD);
  expect(InvoiceLine[0].Item.Name).toBe(AWKWARD);
  expect(InvoiceLine[1].Item.Description).toBe('Opis 🏗'.repeat(500));
  expect(invoices.standard.PaymentMeans.PaymentID).toBe('HR01 12-345');
});
