import type { People } from '../../test/api-user';
import { certifyThreeMonths } from './certified';
import { BUYER, LINE, openOffice } from './office';

export const AWKWARD = `Čelik & "žica" <Ø 8> 'đ' ]]> &amp; $& ŠĆ\ndrugi red`;

const lineOf = (values: object) => ({ ...LINE, ...values });

/** The server's own XML for every kind of invoice, by name. */
export async function exportEveryKind(server: People): Promise<Record<string, string>> {
  const office = await openOffice(server);
  const small = await openOffice(server, { vat_payer: false });
  const { admin, issued, reverse } = office;
  const { certificates } = await certifyThreeMonths(office);
  const certified = (at: number) => issued({ certificate_id: certificates[at].id, lines: [] });
  const oddBuyer = await admin.create('partners', { ...BUYER, name: AWKWARD, vat_payer: false });

  const mixed = await issued({ lines: [25, 13, 5, 0].map((vat_rate) => lineOf({ vat_rate })) });
  const third = await certified(2);
  const invoices = {
    standard: await issued({ payment_ref: 'hr01 12-345', contract_ref: 'UG-14/2026', order_ref: 'N 7' }),
    mixed,
    reverseCharge: await issued({ lines: [lineOf({ vat_rate: 0, vat_category: 'AE' })] }),
    everyCategory: await issued({
      lines: [LINE, ...['AE', 'E', 'Z'].map((vat_category) => lineOf({ vat_rate: 0, vat_category }))],
    }),
    firstCertificate: await certified(0),
    negativeCorrection: await certified(1),
    thirdCertificate: third,
    reversal: await reverse(mixed),
    certificateReversal: await reverse(third),
    discount: await issued({ lines: [LINE, lineOf({ quantity: '1', unit_price: '-20' })] }),
    pennies: await issued({ lines: Array(30).fill(lineOf({ quantity: '1.005', unit_price: '1' })) }),
    awkwardText: await issued({
      buyer_id: oddBuyer.id,
      note: `Ugovor #12/#3 ${AWKWARD}`,
      lines: [lineOf({ text: AWKWARD.replace('\n', '\u0002\r\n') }), lineOf({ text: 'Opis 🏗'.repeat(500) })],
    }),
  };
  const outsideVat = await small.issued({ lines: [lineOf({ vat_rate: 0 })] });
  const files = await Promise.all(
    Object.entries(invoices).map(async ([name, row]) => [name, await office.xmlOf(row)]),
  );
  return {
    ...Object.fromEntries(files),
    outsideVat: await small.xmlOf(outsideVat),
    outsideVatReversal: await small.xmlOf(await small.reverse(outsideVat)),
  };
}
