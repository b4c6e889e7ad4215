import { randomUUID } from 'node:crypto';

import { priceReader } from '@cbq/domain/tenders/prices';
import * as XLSX from '@e965/xlsx';
import { describe, expect, it } from 'vitest';

import { formOf, workbookOf } from '../sheets/test/files';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const admin = await server.founder();

const [ground, upper] = [randomUUID(), randomUUID()];
const item = (parent_id, number, short_text, unit, quantity, more = {}) => ({
  ...{ parent_id, number, short_text, unit, quantity, unit_price: '777.77' },
  ...more,
});
// As in real bills, rows share their number and text, within a section and across sections.
const boq = await admin.createBoq([
  { id: ground, kind: 'section', number: 'A.', short_text: 'Prizemlje', description: 'Opći uvjeti.' },
  item(ground, '1.', 'Zidanje', 'm³', '12.5', {
    description: 'Blok opeka.\nObračun po m³.',
    spec: '- **HRN** 771',
  }),
  item(ground, 'a)', 'beton', 'm³', '4'),
  item(ground, 'a)', 'beton', 'm³', '6'),
  item(ground, '2.', '=Žbuka & "glet"', 'm²', '100'),
  { id: upper, kind: 'section', number: 'B.', short_text: 'Kat' },
  item(upper, 'a)', 'beton', 'm³', '4'),
  item(upper, '2.', 'Čišćenje', 'paušal', '1', { description: 'Dugi opis. '.repeat(100) }),
  // Text pasted from a PDF has decomposed letters and invisible marks.
  item(upper, '3.', 'Dizalica \u200bs vozac\u030cem', 'dan', '3'),
]);
const ids = boq.nodes.filter(({ kind }) => kind === 'item').map(({ id }) => id);
const PRICES = ['1250.50', '110.00', '105.25', '0.00', '120.00', '2000.00', null];
const TOTAL = '19182.75';
const [NUMBER, TEXT, UNIT, QUANTITY, PRICE, , ID] = [0, 1, 2, 3, 4, 5, 6];

const tender = await admin.create('tenders', {
  boq_id: boq.id,
  title: 'Grubi radovi',
  deadline: '2027-03-01',
});

async function blankSheet(language = 'hr', id = tender.id) {
  const path = `/tenders/${id}/sheet.xlsx`;
  const { body } = await admin.call('GET', path, undefined, { 'accept-language': language });
  const [sheet] = Object.values(XLSX.read(body, { cellStyles: true }).Sheets);
  return { sheet, rows: XLSX.utils.sheet_to_json<any[]>(sheet, { header: 1, defval: null }) };
}

async function filledIn(language?: string) {
  const { rows } = await blankSheet(language);
  for (const row of rows) {
    const price = PRICES[ids.indexOf(row[ID])];
    if (price) row[PRICE] = Number(price);
  }
  return rows;
}

const rowOf = (rows, at) => rows.find((row) => row[ID] === ids[at]);
const newBidder = async () => (await admin.create('partners', { name: 'Zidar d.o.o.' })).id;

async function send(rows, { bookType = 'xlsx' as XLSX.BookType, partner = '', fields = {} } = {}) {
  partner ||= await newBidder();
  const form = formOf(workbookOf({ Ponuda: rows }, bookType), fields);
  const { body } = await admin.call('POST', `/tenders/${tender.id}/offers/${partner}/import`, form);
  const table = await admin.ok('GET', `/tenders/${tender.id}/prices`);
  return { ...body, prices: ids.map(priceReader(table)(partner)) };
}

const withoutIds = (rows) => rows.map((row) => row.slice(0, ID));
const asText = (rows) =>
  rows.map((row) =>
    row.map((cell, column) =>
      column === PRICE && typeof cell === 'number'
        ? cell.toLocaleString('de', { minimumFractionDigits: 2 })
        : cell,
    ),
  );
function sorted(rows) {
  const body = rows.findIndex((row) => row[ID] === 'UUID') + 1;
  return [...rows.slice(0, body), ...rows.slice(body).sort((a, b) => `${b[TEXT]}`.localeCompare(a[TEXT]))];
}
const withNotes = (rows) =>
  rows.flatMap((row) =>
    ids.includes(row[ID]) ? [row, [], [null, 'Napomena: cijena vrijedi 30 dana']] : [row],
  );

it('sends bidders the whole text, a hidden id and none of our prices', async () => {
  const { sheet, rows } = await blankSheet();
  expect(sheet['!cols']![ID].hidden).toBe(true);
  expect(JSON.stringify(rows.map((cells) => cells.slice(0, ID)))).not.toContain('777');
  expect(rowOf(rows, 0).slice(0, 5)).toEqual([
    '1.',
    'Zidanje\nBlok opeka.\nObračun po m³.\n– HRN 771',
    'm³',
    12.5,
    null,
  ]);
  expect(rowOf(rows, 3)[TEXT]).toBe('=Žbuka & "glet"');
});

it('runs a text that no cell can hold on into the rows below', async () => {
  const long = await admin.createBoq([{ short_text: 'Uvjeti', description: 'Dugi opis. '.repeat(9000) }]);
  const { id } = await admin.create('tenders', { boq_id: long.id, title: 'Dugi' });
  const { rows } = await blankSheet('hr', id);
  expect(
    rows
      .map((row) => row[TEXT])
      .join('')
      .match(/Dugi opis/g),
  ).toHaveLength(9000);
});

describe.each<[string, (rows: any[][]) => any[][], XLSX.BookType?]>([
  ['as sent', (rows) => rows],
  ['resaved as .xls', (rows) => rows, 'xls'],
  ['resaved as CSV', (rows) => rows, 'csv'],
  ['with prices as text', asText],
  ['sorted', sorted],
  ['with inserted rows', withNotes],
  ['with an inserted column', (rows) => rows.map((row) => [null, ...row])],
  ['without the ids', withoutIds],
  ['without the ids, with inserted rows', (rows) => withoutIds(withNotes(rows))],
])('a sheet returned %s', (_, resave, bookType) => {
  it.each(['hr', 'en'])('gives the same offer (%s)', async (language) => {
    expect(await send(resave(await filledIn(language)), { bookType })).toEqual({
      ...{ imported: 6, missing: 1, total: TOTAL, unmatched: [], flagged: [] },
      prices: PRICES,
    });
  });
});

it.each<[string, (rows: any[][]) => any[][], XLSX.BookType?]>([
  ['without the ids, sorted, as text in .xls', (rows) => withoutIds(asText(sorted(rows))), 'xls'],
  [
    'sorted without the hidden column',
    (rows) => withoutIds(sorted(rows)).map((row, at) => [...row, rows[at][ID]]),
  ],
])(
  'gives the same offer %s, and flags the twins that only order tells apart',
  async (_, resave, bookType) => {
    const result = await send(resave(await filledIn()), { bookType });
    expect(result).toMatchObject({ total: TOTAL, prices: PRICES, unmatched: [] });
    expect(result.flagged.map(({ text, code }) => `${text} ${code}`)).toEqual(
      Array(2).fill('a) beton matched_by_order'),
    );
  },
);

it.each([
  ['with', (rows) => rows],
  ['without', withoutIds],
])('lists what the bidder changed or added, %s ids', async (_, resave) => {
  const rows = await filledIn();
  rowOf(rows, 0)[QUANTITY] = 10;
  rowOf(rows, 3)[UNIT] = 'm';
  rowOf(rows, 6)[PRICE] = 'po dogovoru';
  const extra = rows.indexOf(rowOf(rows, 6)) + 1;
  rows.splice(extra, 0, ['4.', 'Skela', 'm²', 50, 9]);

  const result = await send(resave(rows));
  expect(result).toMatchObject({ total: TOTAL, prices: PRICES.with(3, null) });
  expect(result.unmatched).toMatchObject([{ row: extra + 1, text: '4. Skela', code: 'unmatched' }]);
  expect(result.flagged.map(({ reason }) => reason)).toEqual([
    'The quantity is 10.00 instead of 12.50. The total uses 12.50.',
    'The unit is m instead of m², so the price was not taken.',
    'The price “po dogovoru” is not a number, so the item has no price.',
  ]);
});

it('prefers our row to an alternative copied from it, and flags reworded text', async () => {
  const rows = await filledIn();
  const original = rowOf(rows, 0);
  rowOf(rows, 3)[TEXT] = 'Žbuka bez gleta';
  rows.splice(
    rows.indexOf(original),
    0,
    original.with(TEXT, 'Porobeton').with(PRICE, 900).with(NUMBER, '1.a'),
  );
  expect(await send(rows)).toMatchObject({
    prices: PRICES,
    unmatched: [{ text: '1.a Porobeton' }],
    flagged: [{ code: 'text_changed' }],
  });
});

it('asks about a price that could be wrong a thousandfold', async () => {
  const { rows } = await blankSheet();
  rowOf(rows, 0)[PRICE] = '1.250';
  expect((await send(rows)).code).toBe('ambiguous_figure');
  expect((await send(rows, { fields: { mapping: { decimal_mark: ',' } } })).prices[0]).toBe('1250.00');
});

it('takes a revised sheet over the first, and loses nothing to a blank one', async () => {
  const partner = await newBidder();
  const rows = await filledIn();
  await send(rows, { partner });
  expect(await send((await blankSheet()).rows, { partner })).toMatchObject({
    code: 'no_prices_matched',
    prices: PRICES,
  });

  rowOf(rows, 0)[PRICE] = 1200;
  rowOf(rows, 1)[PRICE] = null;
  const shortened = rows.filter((row) => row[ID] !== ids[2]);
  expect((await send(shortened, { partner })).prices).toEqual(PRICES.with(0, '1200.00').with(1, null));
});
