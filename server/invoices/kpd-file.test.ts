import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { readKpdFile } from './kpd-file';
import { LINE, openOffice } from './test/office';

const folder = mkdtempSync(join(tmpdir(), 'cbq-kpd-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(content: string | Buffer) {
  const path = join(folder, 'kpd.csv');
  writeFileSync(path, content);
  return path;
}

const CODES = [
  { code: '01.11.12', name_hr: 'Pšenica, osim tvrde', name_en: 'Wheat' },
  { code: '43.12.01', name_hr: 'Priprema zemljišta; raščišćavanje', name_en: 'Clearing' },
];
const COMMAS =
  'code,name_hr,name_en\n01.11.12,"Pšenica, osim tvrde",Wheat\n43.12.01,Priprema zemljišta; raščišćavanje,Clearing\n';
const SEMICOLONS =
  'Šifra;Naziv;Name\r\n01.11.12;Pšenica, osim tvrde;Wheat\r\n43.12.01;"Priprema zemljišta; raščišćavanje";Clearing\r\n;;\r\n';
const TABS = CODES.map((row) => Object.values(row).join('\t')).join('\r\n');
const WINDOWS_1250 = { Š: 0x8a, š: 0x9a, č: 0xe8, ć: 0xe6 };

const server = await startTestServer({ KPD_FILE: saved(COMMAS) });

test.each(
  Object.entries({
    commas: COMMAS,
    'a byte order mark and no heading': `\ufeff${COMMAS.slice(COMMAS.indexOf('\n') + 1)}`,
    'Croatian Excel': Buffer.from([...SEMICOLONS].map((char) => WINDOWS_1250[char] ?? char.charCodeAt(0))),
    'columns in another order': `Name_EN;level;name_hr;code\n${CODES.map(({ code, name_hr, name_en }) => `${name_en};6;"${name_hr}";${code}`).join('\n')}`,
    'the names swapped': `code,name_en,name_hr\n${CODES.map(({ code, name_hr, name_en }) => `${code},${name_en},"${name_hr}"`).join('\n')}`,
    'a separator line': `sep=;\r\n${SEMICOLONS}`,
    'Unicode text': Buffer.from(`\ufeff${TABS}`, 'utf16le'),
    'headings, spaces and a credit': `F,Građevine\n43,Radovi\n43.1,Priprema\n43.12.0,Priprema\n\n${COMMAS.replace('43.12.01', ' 43.12.01 ')}Izvor: DZS`,
  }),
)('reads a file with %s', (_name, content) => {
  expect(readKpdFile(saved(content))).toEqual(CODES);
});

test('a file that cannot be trusted is refused with the cause', () => {
  expect(() => readKpdFile(saved(COMMAS.replace('01.11.12', '1.11.2012')))).toThrow(/row 2 .* into dates/);
  expect(() => readKpdFile(saved('code,name_hr,name_en\n'))).toThrow('no rows');
  expect(() => readKpdFile(join(folder, 'absent.csv'))).toThrow(/KPD_FILE.*no such file/);
});

test('the file replaces the built-in codes', async () => {
  const { admin, issued } = await openOffice(server);
  expect((await admin.ok('GET', '/kpd-codes')).items).toEqual(CODES);
  await expect(issued()).rejects.toThrow('43.12.02 is not a known');
  expect((await issued({ lines: [{ ...LINE, classification_code: '01.11.12' }] })).number).toBe('1-1-1');
});
