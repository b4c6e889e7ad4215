import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { fromScaled } from '@cbq/domain/decimal';
import type { BoqNode } from '@cbq/domain/models';
import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { SHARED } from '../../bench/support/samples';
import { formOf } from '../sheets/test/files';
import { startTestServer } from '../test/test-server';
import { billTables } from './bill-tables';
import { anyBill, billOf, shapeOf } from './test/bills';
import { writeTables } from './write-tables';

const server = await startTestServer();
const folder = `${SHARED}samples/boq/`;
const names = Object.keys(JSON.parse(readFileSync(`${folder}expected.json`, 'utf8')).files);
const sample = (name: string) =>
  formOf(readFileSync(folder + name), name.includes('running') ? { sheet: 'BOQ' } : {});

async function imported(user, form: FormData) {
  const { id } = await user.createBoq();
  const result = await user.ok('POST', `/boqs/${id}/import`, form);
  return { result, ...(await user.ok('GET', `/boqs/${id}`)) };
}

it.each(names)('the export of %s imports back to the same tree and total', async (name) => {
  const user = await server.founder();
  const first = await imported(user, sample(name));
  const second = await imported(user, formOf(await user.ok('GET', `/boqs/${first.id}/export.xlsx`)));
  expect(shapeOf(second.nodes)).toEqual(shapeOf(first.nodes));
  expect([second.total, second.result.stated_total?.amount ?? '0.00']).toEqual([first.total, first.total]);
});

it('a library of old bills imports back without a change', async () => {
  const user = await server.founder();
  for (const name of names.slice(0, 8)) await user.ok('POST', '~/library-items/import', sample(name));
  const result = await user.ok(
    'POST',
    '~/library-items/import',
    formOf(await user.ok('GET', '~/library-items/export.xlsx')),
  );
  expect(result).toMatchObject({ created_ids: [], updated: [], rejected: [] });
  expect(result.imported).toBeGreaterThan(1000);
});

/** With no cached results, the spreadsheet program has to calculate. */
function withoutResults(file: Uint8Array): Uint8Array {
  const parts = unzipSync(file);
  for (const name of Object.keys(parts).filter((path) => /sheet\d+\.xml$/.test(path)))
    parts[name] = strToU8(strFromU8(parts[name]).replace(/<\/f><v>[^<]*<\/v>/g, '</f>'));
  return zipSync(parts);
}

const formulaResults = (file: Uint8Array) =>
  Object.values(XLSX.read(file).Sheets).flatMap((sheet) =>
    Object.entries(sheet).flatMap(([at, { f, v }]) => (f ? `${at} ${Math.round(v * 1000) / 10}` : [])),
  );

it('LibreOffice calculates every amount and total to the same cent', { timeout: 300_000 }, async () => {
  const user = await server.founder();
  // Each product ends in half a cent, and there are more rows and sections than a function takes arguments.
  const halves = fc.sample(fc.tuple(fc.bigInt(-9999n, 99_999n), fc.bigInt(0n, 5000n)), {
    seed: 1,
    numRuns: 3000,
  });
  const bills: BoqNode[][] = [
    [],
    billOf(
      halves.map(([hundredths, euros], at) =>
        at > 400 && at % 8 === 1
          ? { kind: 'section' }
          : {
              parent_id: at > 400 ? `${at - ((at - 1) % 8)}` : null,
              quantity: fromScaled(hundredths * 10n + 5n, 3),
              unit_price: `${euros * 2n + 1n}.00`,
            },
      ),
    ),
    ...fc.sample(anyBill, { seed: 1, numRuns: 8 }),
  ];
  for (const name of names.filter((each) => /bibinje|radost|delnice/.test(each)))
    bills.push((await imported(user, sample(name))).nodes);
  const files = await Promise.all(
    bills.map((nodes, at) =>
      writeTables(billTables(nodes, { titles: ['Kuća'], language: at % 2 ? 'en' : 'hr', withPrices: true })),
    ),
  );

  const cwd = mkdtempSync(join(tmpdir(), 'export-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  files.forEach((file, at) => writeFileSync(join(cwd, `${at}.xlsx`), withoutResults(file)));
  const options = [
    `-env:UserInstallation=file://${cwd}/profile`,
    '--headless',
    '--convert-to',
    'xlsx',
    '--outdir',
    'out',
  ];
  await promisify(execFile)('soffice', [...options, ...files.map((_, at) => `${at}.xlsx`)], { cwd });

  expect(formulaResults(files[1]).length).toBeGreaterThan(3000);
  for (const [at, file] of files.entries())
    expect(formulaResults(readFileSync(join(cwd, 'out', `${at}.xlsx`)))).toEqual(formulaResults(file));
});
