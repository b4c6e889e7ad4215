import { expect, it } from 'vitest';

import { HEADER, outline, plan, read, sheetOf } from './test/sheets';

// Layouts that offices use and the sample workbooks lack.

const items = (rows: string[]) =>
  plan([sheetOf(rows)]).result.items.map(({ number, text, unit, quantity, price }) =>
    [number, text, unit, Number(quantity), Number(price)].join('|'),
  );

it.each([
  [
    "a standard's clause beside the number",
    ['Stavka|O.T.U.|Opis|JM|Količina|Cijena|Iznos', '1.|2-02.1|Iskop|m3|10|2|20'],
  ],
  ['the unit under the text', ['1.|Iskop', '|m3|10,00|à|2,00|€|20,00']],
  [
    'quantities by floor',
    ['R.br.|Opis|JM|Količina prizemlje|Količina kat|Ukupna količina|Cijena', '1.|Iskop|m3|6|4|10|2'],
  ],
  [
    'material and labour',
    ['R.br.|Opis|JM|Kol.|Cijena materijala|Cijena rada|Jed. cijena ukupno', '1.|Iskop|m3|10|0,5|1,5|2'],
  ],
  [
    'kuna beside euro',
    [
      'R.br.|Opis|JM|Kol.|Jed. cijena (kn)|Iznos (kn)|Jed. cijena (€)|Iznos (€)',
      '1.|Iskop|m3|10|15,07|150,7|2|20',
    ],
  ],
  ['spaced-out headings', ['R.B.|O P I S  R A D A|J.M.|C I J E N A|K O L I Č I N A', '1.|Iskop|m3|2|10']],
  ['column letters', [HEADER, 'A|B|C|D|E|F=DxE', '1.|Iskop|m3|10|2|20']],
  ['column numbers with a formula', [HEADER, '|1|2|3|4|5 = 3 x 4', '1.|Iskop|m3|10|2|20']],
  ['subheadings over the figures', [HEADER, '|||ugovorena|bez rabata', '1.|Iskop|m3|10|2|20']],
  [
    'a zero beside the first row of an item',
    [HEADER, '1.|Iskop||0', '|Strojni.', '|Obračun po m3|m3|10|2|20'],
  ],
  [
    'a recap whose title is a broken link',
    [HEADER, '1.|Iskop|m3|10|2|20', '|UKUPNO||||20', '|REKAPITULACIJA', '1|0|kom|1||20'],
  ],
])('reads a bill with %s', (_name, rows) => {
  const { nodes, result } = plan([sheetOf(rows)]);
  expect([items(rows), nodes.length, result.rejected]).toEqual([['1.|Iskop|m³|10|2'], 1, []]);
});

it.each([
  ['a discount', ['R.br.|Opis|JM|Količina|Cijena|Rabat %|Iznos', '1|Kabel|m|100|2|10|180'], 'amount_differs'],
  ['a percentage', [HEADER, '1|Iskop|m3|1|2|2', '2|Nepredviđeno|%|5|1000|50'], 'amount_differs'],
  ['an amount without a price', [HEADER, '1|Iskop|m3|10||200'], 'amount_differs'],
  [
    'prices in kuna',
    ['R.br.|Opis|JM|Količina|Jed. cijena (kn)|Iznos', '1|Kabel|m|100|2|200'],
    'prices_in_kuna',
  ],
])('points out %s', (_name, rows, code) => {
  expect(plan([sheetOf(rows)]).result.flagged.map((note) => note.code)).toEqual([code]);
});

it("leaves each page's letterhead out of the items", () => {
  const page = (number: number) => [
    '',
    '|Investitor: Ivan Horvat',
    `|||||Str. ${number}`,
    HEADER,
    `${number}.|Iskop|m3|1|2|2`,
  ];
  const { nodes, result } = plan([sheetOf([HEADER, '1.|Iskop|m3|1|2|2', ...page(2), ...page(3)])]);
  expect(nodes.map(({ description }) => description)).toEqual(['', '', '']);
  expect(result.skipped.filter(({ code }) => code === 'page_heading')).toHaveLength(4);
});

it('titles an item by its sentence where the lines were wrapped by hand', () => {
  expect(
    items([HEADER, '1.|Strojni iskop rova za kanalizacijske', '|cijevi u tlu C kategorije.', '||m3|10|2']),
  ).toEqual(['1.|Strojni iskop rova za kanalizacijske cijevi u tlu C kategorije.|m³|10|2']);
});

it("tells one item's title from a subheading", () => {
  const tree = (title: string) =>
    read([
      HEADER,
      '8.|OSTALI RADOVI',
      '8.1.|Podloga|m2|1',
      '',
      `|${title}`,
      '8.2.|Trava|m2|1',
      '',
      '8.3.|Golovi|kom|2',
    ]).entries;
  expect(outline(tree('OPREMA IGRALIŠTA')).slice(2)).toEqual([
    '  # OPREMA IGRALIŠTA',
    '    - 8.2. Trava',
    '    - 8.3. Golovi',
  ]);
  expect(outline(tree('TRAVA')).slice(2)).toEqual(['  - 8.2. Trava', '  - 8.3. Golovi']);
  const [{ children }] = tree('Ugradnja umjetne trave');
  expect(children.map(({ number, description }) => `${number}${description}`)).toEqual([
    '8.1.',
    '8.2.Ugradnja umjetne trave',
    '8.3.',
  ]);
});

it('puts tables that are titled in their headers side by side', () => {
  const table = (title: string) => ['Redni|Opis|Jedinica|Količina|Cijena', `broj|${title}|mjere`];
  const rows = [
    ...table('ELEKTRANA'),
    '|MODULI',
    '1|Modul|kom|1',
    '|UKUPNO:|||0',
    '',
    ...table('VATRODOJAVA'),
    '1|Javljač|kom|1',
  ];
  expect(read(rows).entries.map(({ title }) => title)).toEqual(['ELEKTRANA', 'VATRODOJAVA']);
});

it('keeps a level and a remark out of numbers and texts', () => {
  const rows = [
    'Razina|R.br.|Naziv|Opis|JM|Količina|Provjera',
    '1.0|A.|ZEMLJANI RADOVI||||da',
    '2.0|A.1.|Iskop||m3|1|da',
  ];
  const { nodes } = plan([sheetOf(rows)]);
  expect(nodes.map(({ number, description }) => number + description)).toEqual(['A.', 'A.1.']);
});
