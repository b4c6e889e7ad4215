import type { BoqNode } from '@cbq/domain/models';
import type { Sheet } from '@cbq/domain/sheets/grid';
import { plan, sheetOf } from '@cbq/domain/sheets/test/sheets';
import { titled } from '@cbq/domain/sheets/titles';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseWorkbook } from '../sheets/workbook';
import { billTables } from './bill-tables';
import { anyBill, billOf, shapeOf } from './test/bills';
import { writeTables } from './write-tables';

const exported = async (nodes: BoqNode[], language: 'en' | 'hr' = 'hr'): Promise<Sheet[]> =>
  parseWorkbook(
    await writeTables(billTables(nodes, { titles: ['1. Troškovnik', 'Kuća'], language, withPrices: true })),
  );

it('gives any bill back as it was', async () => {
  await fc.assert(
    fc.asyncProperty(anyBill, fc.constantFrom('en', 'hr'), async (nodes, language) => {
      expect(shapeOf(plan(await exported(nodes, language)).nodes)).toEqual(shapeOf(nodes));
    }),
    { seed: 4, numRuns: 60 },
  );
});

it('prints a cut title once, and keeps a description that is longer than a cell', async () => {
  const { title, description } = titled(`Strojni iskop ${'u tlu C kategorije, '.repeat(9000)}kraj`);
  const nodes = billOf([{ short_text: title, description }]);
  const sheets = await exported(nodes);
  expect(sheets[0].rows.filter(({ cells }) => `${cells[1]}`.startsWith('Strojni'))).toHaveLength(1);
  expect(shapeOf(plan(sheets).nodes)).toEqual(shapeOf(nodes));
});

it('takes the rows that someone has added, cleared or typed over', async () => {
  const [sheet] = await exported(
    billOf([
      { kind: 'section', short_text: 'Zemljani radovi' },
      { parent_id: '0', short_text: 'Iskop', description: 'Strojni.', quantity: '2', unit_price: '3' },
    ]),
  );
  const [header, section, item, text, subtotal, total] = sheet.rows.slice(2).map(({ cells }) => cells);
  const { nodes, result } = plan([
    sheetOf([
      ...[
        header,
        section,
        item,
        text,
        '|Do dubine 2 m.',
        '||||||item 2',
        '1.2.|Nasip|m3|1,5|10',
        '1.3.|Odvoz|t|1|4||text',
      ],
      ...[
        '1.4.|Planiranje|m2|abc|4||item 2',
        '|Ručno.|||||text',
        subtotal,
        '2.|DODATNI RADOVI',
        '2.1.|Ograda|m|1|100',
        '|UKUPNO||||100',
      ],
      ...[total, '|PDV 25%||||31,25', '|U Zagrebu, potpis'],
    ]),
  ]);
  expect(
    shapeOf(nodes).map((row) => [row.depth, row.number, row.short_text, row.description].join('|')),
  ).toEqual([
    '0|1.|Zemljani radovi|',
    '1|1.1.|Iskop|Strojni.\nDo dubine 2 m.',
    '1|1.2.|Nasip|',
    '1|1.3.|Odvoz|',
    '0|2.|DODATNI RADOVI|',
    '1|2.1.|Ograda|',
  ]);
  expect([result.total, result.rejected.length]).toEqual(['125.00', 1]);
});
