import * as XLSX from '@e965/xlsx';
import Fastify from 'fastify';
import { expect, it } from 'vitest';

import { amountFormula, firstRowUnder, sendWorkbook, type Table } from './workbook';

const titles = ['Ponuda'];
const row = firstRowUnder(titles);
const table = (text: string): Table => ({
  name: 'Popis [1/2]',
  titles,
  columns: [
    { heading: 'Opis', width: 40 },
    { heading: 'Količina', width: 10, format: 'quantity' },
    { heading: 'Iznos', width: 10, format: 'money' },
  ],
  rows: [{ cells: [text, '1.005', { formula: amountFormula(`B${row}`, '0'), result: '0.00' }] }],
});

async function download(name: string, text: string) {
  const app = Fastify().get('/', (_request, reply) => sendWorkbook(reply, name, [table(text)]));
  const { headers, rawPayload } = await app.inject('/');
  return { headers, sheet: XLSX.read(rawPayload).Sheets['Popis  1 2 '] };
}

it('writes figures as numbers and formulas with their results, under a safe name', async () => {
  const { headers, sheet } = await download('../Kuća "Đurđa"\r\n(1)', 'Iskop');
  expect(headers['content-disposition']).toBe(
    `attachment; filename="-kuca -durda- (1).xlsx"; filename*=UTF-8''-Ku%C4%87a%20-%C4%90ur%C4%91a-%20%281%29.xlsx`,
  );
  expect([sheet.A1.v, sheet.A3.v, sheet.B4.v]).toEqual(['Ponuda', 'Opis', 1.005]);
  expect(sheet.C4).toMatchObject({ f: 'ROUND(ROUND(B4*0,5),2)', v: 0 });
});

it.each([
  ['=SUM(A1:A2)', '=SUM(A1:A2)'],
  ['007', '007'],
  ['<b>&amp; _x0041_', '<b>&amp; _x0041_'],
  ['a\x01b\uffff\vc\r\nd', 'ab\nc\nd'],
  ['č'.repeat(40_000), `${'č'.repeat(32_766)}…`],
])('keeps text as text (%#)', async (text, expected) => {
  const { A4 } = (await download('x', text)).sheet;
  expect([A4.t, A4.f, A4.v]).toEqual(['s', undefined, expected]);
});
