import { describe, expect, it } from 'vitest';

import { itemsOf } from './entries';
import { readFigure } from './figures';
import { fromDate } from './item-number';
import { HEADER, plan, read, sheetOf } from './test/sheets';

const items = (rows: any[], options?: any) =>
  itemsOf(read(rows, options).entries).map(({ number, title, unit, quantity, price }) =>
    [number, title, unit, quantity, price].join('|'),
  );

describe('columns', () => {
  it.each([
    ['English headings', ['No.|Description|Unit|Qty|Unit price|Amount', '1|Iskop|m3|10|2|20']],
    ['another order', ['KOLIČINA|CIJENA (€)|JM|NAZIV|RB', '10|2|M3|Iskop|1']],
    [
      'a header on two rows',
      ['Red.|Opis|Jed.|Količina|Jedinična|Ukupna', 'broj||mjere||cijena|cijena', '1|Iskop|m3|10|2|20'],
    ],
    [
      'prices under one heading',
      ['Br.|Opis|Mjera|Kol.|Cijena', '||||jedinična|ukupna', '1|Iskop|m3|10|2|20'],
    ],
    ['a title and blank rows', ['Troškovnik za kuću', '', HEADER, '', '1|Iskop|m3|10|2']],
    ['no header', ['1|Iskop|m3|10|2']],
    ['no header and the quantity first', ['1|Iskop|10|m3|2|20']],
    ['no header and signs between', ['|1|Iskop|m3|10|x|2|=|20']],
    ['headings that we do not know', ['Zap.|Postavka|EM|Obseg|Tarifa|Skupaj', '1|Iskop|m3|10|2|20']],
    [
      'material and labour before the unit price',
      [
        'Br.|Opis|JM|Količina|Cijena materijala|Cijena rada|Ukupna jed. cijena|Iznos',
        '1|Iskop|m3|10|0,5|1,5|2|20',
      ],
    ],
    [
      'an empty column for measurements',
      ['Br.|Opis|Dokaznica količina|JM|Količina|Cijena', '1|Iskop||m3|10|2'],
    ],
    [
      'a unit price with VAT first',
      ['Br.|Opis|JM|Količina|Jed. cijena s PDV-om|Jed. cijena bez PDV-a', '1|Iskop|m3|10|2,5|2'],
    ],
  ])('are found with %s', (_, rows) => {
    expect(items(rows)).toEqual(['1|Iskop|m³|10|2']);
  });

  it('are found without a header where no unit is known', () => {
    expect(items(['Iskop|kubik|10|2', 'Nasip|kamion|3|4'])).toEqual([
      '|Iskop|kubik|10|2',
      '|Nasip|kamion|3|4',
    ]);
  });

  it('keep the items above a header that comes late', () => {
    expect(items(['1|Iskop|m3|10|2', HEADER, '2|Nasip|m3|1|2'])).toHaveLength(2);
  });

  it('follow a later header that puts them elsewhere', () => {
    expect(items([HEADER, '1|Iskop|m3|10|2', 'Br.|Opis|Količina|J.mj.|Cijena', '2|Nasip|3|m3|4'])).toEqual([
      '1|Iskop|m³|10|2',
      '2|Nasip|m³|3|4',
    ]);
  });

  it('join a number that is split', () => {
    expect(items(['Red.|br.|Opis|JM|Kol.', 'A.1.|2|Iskop|m3|10'])).toEqual(['A.1.2|Iskop|m³|10|']);
  });

  it("take the user's corrections, and list text that they leave out", () => {
    const rows = [`${HEADER}|Napomena`, '1|Iskop|m3|10|2|20|hitno'];
    expect(items(rows, { mappings: [{ quantity: 'E', price: 'D', number: null }] })).toEqual([
      '|Iskop|m³|2|10',
    ]);
    expect(plan([sheetOf(rows)]).result.skipped).toContainEqual(
      expect.objectContaining({ code: 'column_left_out', text: 'hitno' }),
    );
  });
});

describe('figures', () => {
  it.each([
    ['3,5', '3.5'],
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['1\u00a0250,5', '1250.5'],
    ["1'250.5", '1250.5'],
    ['1.250.000', '1250000'],
    ['0,125', '0.125'],
    ['12,50 €', '12.50'],
    ['EUR 12.50', '12.50'],
    ['12,-', '12'],
    ['(4,5)', '-4.5'],
    [244.20000000000002, '244.2'],
    [1e-7, '0.0000001'],
  ])('%s is %s', (cell, value) => expect(readFigure(cell)).toEqual({ kind: 'number', value }));

  it.each(['abc', '12 kom', '1.5.2027.', '3-4', '1,2,3', '#REF!'])('%s is none', (cell) =>
    expect(readFigure(cell).kind).toBe('invalid'),
  );

  it("reads 1.250 by the column's other figures, then by the sheet's", () => {
    expect(items([HEADER, '1|A|m|1.250|2', '2|B|m|3,5|2'])[0]).toBe('1|A|m|1250|2');
    expect(items([HEADER, '1|A|m|1.250|2', '2|B|m|3.5|2,5'])[0]).toBe('1|A|m|1.250|2');
    expect(items([HEADER, '1|A|m|1.250|2,50'])[0]).toBe('1|A|m|1250|2.50');
  });

  it('asks when nothing tells', () => {
    const sheets = [sheetOf([HEADER, '1|A|m|1.250|2'])];
    expect(() => plan(sheets)).toThrow(/“1.250” in row 2/);
    expect(plan(sheets, { mappings: [{ decimal_mark: ',' }] }).result.total).toBe('2500.00');
    expect(plan(sheets, { mappings: [{ decimal_mark: '.' }] }).result.total).toBe('2.50');
  });

  it('says where rounding changed a figure, and by how much in all', () => {
    const { result } = plan([sheetOf([HEADER, ['1', 'A', 'm', 1000, 1.004], ['2', 'B', 'm', 1.0005, 1]])]);
    expect(result.flagged.map(({ row, code }) => [row, code])).toEqual([
      [2, 'price_rounded'],
      [3, 'quantity_rounded'],
    ]);
    expect(result).toMatchObject({ total: '1001.00', rounding: '-4.00' });
  });
});

it.each([
  ['1.2.2027.', '1.2.'],
  ['01.02.2003', '1.2.3.'],
  ['02.ožu', '2.3.'],
  ['4-Jan', '4.1.'],
  ['sij.13', '1.13.'],
  ['2027-02-01', '1.2.'],
  ['1.2.3.', '1.2.3.'],
])('the item number shown as %s is %s', (shown, number) => expect(fromDate(shown)).toBe(number));
