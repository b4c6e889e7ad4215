import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { planBoqImport } from '@cbq/domain/sheets/boq-import';
import { readSheets } from '@cbq/domain/sheets/choose-sheets';
import { describe, expect, it } from 'vitest';

import { readLibraryCsv, SHARED } from '../../bench/support/samples';
import { startTestServer } from '../test/test-server';
import { formOf } from './test/files';
import { parseWorkbook } from './workbook';

const server = await startTestServer();
const folder = `${SHARED}samples/boq/`;
const { files } = JSON.parse(readFileSync(`${folder}expected.json`, 'utf8'));

// The expected counts include these recap rows.
const recapRows = (name: string) => (name.includes('auto-promet') ? 14 : name.includes('bukevje') ? 1 : 0);
// Its other sheets measure the same items again.
const CHOICES = { 'en-road-running-bill.xlsx': { sheet: 'BOQ' } };

describe.each(Object.entries<any>(files))('%s', (name, expected) => {
  const form = () => formOf(readFileSync(folder + name), CHOICES[name]);

  it('gives the expected total, an item for each quantity row, and titles that name something', async () => {
    const user = await server.founder();
    const { id } = await user.createBoq();
    const result = await user.ok('POST', `/boqs/${id}/import`, form());
    const { total, nodes } = await user.ok('GET', `/boqs/${id}`);

    expect([total, result.total]).toEqual([expected.sum_at_spec_precision, expected.sum_at_spec_precision]);
    expect(result.items.filter((item) => item.quantity !== null)).toHaveLength(
      expected.rows_with_numeric_quantity - recapRows(name),
    );
    expect(result.stated_total?.amount).toBe(expected.stated_total_before_vat?.value);
    expect(
      nodes
        .filter((node) => /^\W*(obračun (se |je |po )|$)/i.test(node.short_text))
        .map((node) => node.description),
    ).toEqual([]);
  });

  it('drops no text unlisted', () => {
    const sheets = parseWorkbook(readFileSync(folder + name));
    const chosen = readSheets(sheets, { mappings: CHOICES[name] && [CHOICES[name]] });
    const { nodes, result } = planBoqImport(sheets, chosen, {
      language: 'en',
      withPrices: true,
      newId: randomUUID,
    });
    const letters = (text: string) => text.replace(/[^\p{L}\d]/gu, '');
    const stored = letters(nodes.map((node) => node.number + node.short_text + node.description).join(''));
    const listed = new Set(
      [...result.skipped, ...result.rejected].map(({ sheet, row }) => `${sheet}!${row}`),
    );
    const lost = chosen.flatMap(({ sheet, layout }) =>
      sheet.rows
        .filter(({ row }) => !listed.has(`${sheet.name}!${row}`))
        .map(({ cells }) => cells[layout.columns.description])
        .filter((text) => typeof text === 'string' && !stored.includes(letters(text).slice(-60))),
    );
    expect(lost).toEqual([]);
  });

  it('fills the library once, however often it is imported', async () => {
    const user = await server.founder();
    const first = await user.ok('POST', '~/library-items/import', form());
    const second = await user.ok('POST', '~/library-items/import', form());
    expect(first.created_ids).toHaveLength(first.imported);
    expect(second).toMatchObject({ imported: first.imported, created_ids: [], updated: [] });
  });
});

it('imports a price list field for field', async () => {
  const path = `${SHARED}samples/library/sr-predmer-opisi.csv`;
  const user = await server.founder();
  await user.ok('POST', '~/library-items/import', formOf(readFileSync(path)));
  const key = ({ code, category, short_text, default_price }) =>
    [code, category, short_text, Number(default_price)].join('|');
  expect((await user.list('library-items')).map(key).sort()).toEqual(readLibraryCsv(path).map(key).sort());
});
