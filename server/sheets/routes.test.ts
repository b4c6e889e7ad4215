import { randomBytes, randomUUID } from 'node:crypto';

import * as XLSX from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../test/test-server';
import { formOf, workbookOf } from './test/files';

const server = await startTestServer();
const user = await server.founder();

const HEADER = ['R.br.', 'Opis stavke', 'J.mj.', 'Količina', 'Jed. cijena'];
const BILL = [
  HEADER,
  ['1.', 'ČIŠĆENJE'],
  ['1.1.', 'Žbuka, vanjska', 'm2', 1250.5, 12.4],
  ['1.2.', 'Građa', 'm3', 2, 0.5],
];
const CSV =
  'R.BR.;OPIS STAVKE;J.MJ.;KOLIČINA;JED. CIJENA\r\n1.;ČIŠĆENJE\r\n1.1.;Žbuka, vanjska;M2;1.250,5;12,40 €\r\n\r\n1.2.;Građa;m³;2;0,5\r\n';

async function imported(file: Uint8Array | string, fields?: Record<string, unknown>) {
  const { id } = await user.createBoq();
  const { status, body } = await user.call('POST', `/boqs/${id}/import`, formOf(file, fields));
  const { nodes, total } = await user.ok('GET', `/boqs/${id}`);
  const rows = nodes.map((node) => [node.number, node.short_text, node.unit, node.quantity].join('|'));
  return { id, status, body, nodes, rows, total };
}

const edited = (rows: unknown[][], edit: (sheet: XLSX.WorkSheet) => void) =>
  workbookOf({ List1: rows }, 'xlsx', (book) => edit(book.Sheets.List1));

const windows1250 = (text: string) => {
  const characters = new TextDecoder('windows-1250').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Uint8Array.from(text.replace('³', '3'), (character) => characters.indexOf(character));
};

describe('a bill', () => {
  it('gets two items and one rejected row from a sheet with the quantity abc', async () => {
    const { body, total } = await imported(
      workbookOf({
        List1: [HEADER, [1, 'Iskop', 'm3', 10, 2], [2, 'Nasip', 'm3', 'abc', 3], [3, 'Beton', 'm3', 1, 5]],
      }),
    );
    expect(body).toMatchObject({
      imported: 2,
      rejected: [{ sheet: 'List1', row: 3, reason: expect.stringContaining('abc') }],
    });
    expect(total).toBe('25.00');
  });

  it.each([
    ['.xlsx', workbookOf({ List1: BILL })],
    ['.xls', workbookOf({ List1: BILL }, 'xls')],
    ['HTML named .xls', workbookOf({ List1: BILL }, 'html')],
    ['CSV', CSV],
    ['CSV with a byte order mark', `\ufeff${CSV}`],
    ['CSV from Croatian Windows', windows1250(CSV)],
    ['UTF-16 text', Buffer.from(`\ufeff${CSV.replaceAll(';', '\t')}`, 'utf16le')],
    ['CSV with full-width digits', CSV.replace('1.250,5', '１．２５０，５').replace('12,40', '１２,４０')],
    ['CSV that names its separator', `sep=|\n${CSV.replaceAll(';', '|')}`],
  ])('is the same from %s', async (_, file) => {
    const { rows, total } = await imported(file);
    expect(rows).toEqual(['1.|ČIŠĆENJE||0.000', '1.1.|Žbuka, vanjska|m²|1250.500', '1.2.|Građa|m³|2.000']);
    expect(total).toBe('15507.20');
  });

  it.each([
    ['an address', 'r="D2"'],
    ['none', ''],
  ])('keeps its column after a blank styled cell, for a cell with %s', async (_, address) => {
    const parts = unzipSync(workbookOf({ List1: [HEADER, ['1.', 'Iskop', null, 7, 2]] }));
    const path = 'xl/worksheets/sheet1.xml';
    const xml = strFromU8(parts[path]).replace('<c r="D2"', `<c r="C2" s="0"/><c ${address}`.trim());
    expect(xml).toContain('s="0"/>');
    const { rows, total } = await imported(zipSync({ ...parts, [path]: strToU8(xml) }));
    expect([rows, total]).toEqual([['1.|Iskop||7.000'], '14.00']);
  });

  it('takes pasted lines with a quoted cell of several lines and no header', async () => {
    const { nodes, total } = await imported('1\t"Iskop\nu tlu ""C"""\tm3\t3,5\t2\n2\tCijev 1/2"\tm\t1\t4\n');
    expect(nodes).toMatchObject([
      { short_text: 'Iskop', description: 'u tlu "C"' },
      { short_text: 'Cijev 1/2"' },
    ]);
    expect(total).toBe('11.00');
  });

  it('decodes a short text with a single Croatian letter', async () => {
    const line = '1;Vidljiva leđa;m;1;2';
    for (const file of [line, windows1250(line)])
      expect((await imported(file)).rows).toEqual(['1|Vidljiva leđa|m|1.000']);
  });

  it('decodes text as told', async () => {
    const { rows } = await imported(Buffer.from('1;Système;m;1;2', 'latin1'), { encoding: 'windows-1252' });
    expect(rows).toEqual(['1|Système|m|1.000']);
  });

  it('counts a merged range once, and gives a merged unit to each of its rows', async () => {
    const file = edited(
      [HEADER, [1, 'Vrata', 'kom', 2, 10], [2, 'Prozor', null, 3, 1], [null, 'Sa staklom.', null, 3, 1]],
      (sheet) => {
        sheet['!merges'] = ['C2:C3', 'D3:D4', 'E3:E4'].map(XLSX.utils.decode_range);
      },
    );
    expect((await imported(file)).rows).toEqual(['1|Vrata|kom|2.000', '2|Prozor|kom|3.000']);
  });

  it('keeps numbers as they showed, and takes no date or uncalculated formula for a figure', async () => {
    const file = edited([HEADER, ...['A', 'B', 'C', 'D'].map((text) => [1, text, 'm', 1, 1])], (sheet) => {
      sheet.A2 = { t: 'n', v: 46419, z: 'd.mmm' };
      sheet.A3 = { t: 'n', v: 1.1, z: '0.00' };
      sheet.D4 = { t: 'n', v: 46508, z: 'd.mmm' };
      sheet.E5 = { t: 'n', f: '2*3' };
    });
    const { rows, body } = await imported(file);
    expect(rows).toEqual(['1.2.|A|m|1.000', '1.10|B|m|1.000']);
    expect(body.rejected.map(({ code }) => code)).toEqual(['quantity_not_numeric', 'formula_not_calculated']);
  });

  it('takes hidden sheets, or only the sheet and columns that are named', async () => {
    const file = workbookOf({ Naslov: [['Troškovnik']], Zgrada: BILL, Okoliš: BILL }, 'xlsx', (book) =>
      XLSX.utils.book_set_sheet_visibility(book, 'Okoliš', 1),
    );
    const { id, total } = await imported(file);
    expect(total).toBe('31014.40');
    const { sheets } = await user.ok('POST', `/boqs/${id}/import/preview`, formOf(file));
    expect(sheets.map(({ hidden, reading }) => [hidden, reading?.items])).toEqual([
      [false, undefined],
      [false, 2],
      [true, 2],
    ]);
    expect((await imported(file, { sheet: 'Okoliš', mapping: { price: null } })).body).toMatchObject({
      imported: 2,
      total: '0.00',
    });
  });

  it('previews from where the items start', async () => {
    const { id } = await user.createBoq();
    const conditions = Array.from({ length: 40 }, () => [null, 'Izvođač je dužan čuvati gradilište.']);
    const file = workbookOf({ List1: [HEADER, ...conditions, ...BILL.slice(1)] });
    const { sheets } = await user.ok('POST', `/boqs/${id}/import/preview`, formOf(file));
    expect(sheets[0].reading.rows.map(({ row, kind }) => `${row} ${kind}`)).toEqual([
      '42 section',
      '43 item',
      '44 item',
    ]);
  });

  it('is imported once for one key, and is undone by deleting its top rows', async () => {
    const { id } = await user.createBoq([{ short_text: 'Staro', quantity: '1', unit_price: '7' }]);
    const key = { 'idempotency-key': randomUUID() };
    const send = (text: string) => user.call('POST', `/boqs/${id}/import`, formOf(text), key);
    const { body } = await send(CSV);
    expect((await send(CSV)).body).toEqual(body);
    expect((await send(`${CSV}2;Novo;m;1;1`)).body.code).toBe('key_reused');
    await user.ok('POST', `/boqs/${id}/operations`, { operations: [{ type: 'delete', ids: body.top_ids }] });
    expect((await user.ok('GET', `/boqs/${id}`)).total).toBe('7.00');
  });

  it('obeys roles and the lock', async () => {
    const { id, project_id } = await user.createBoq();
    const send = async (who) => who.call('POST', `/boqs/${id}/import`, formOf(CSV));
    expect((await send(await server.founder())).status).toBe(404);
    expect((await send(await server.colleague(user, 'accountant', [project_id]))).status).toBe(403);
    const site = await server.colleague(user, 'site', [project_id]);
    expect((await send(site)).body).toMatchObject({ imported: 2, total: '0.00', without_prices: true });
    expect((await site.call('POST', '~/library-items/import', formOf(CSV))).status).toBe(403);
    await user.ok('PATCH', `~/boqs/${id}`, { locked: true });
    expect((await send(user)).body.code).toBe('boq_locked');
  });
});

describe('a file that cannot be imported', () => {
  const encrypted = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(encrypted, '/EncryptedPackage', Buffer.alloc(64));
  XLSX.CFB.utils.cfb_add(encrypted, '/EncryptionInfo', Buffer.alloc(64));
  // The size that the archive's directory declares.
  const swollen = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(400_000) }));
  swollen.writeUInt32LE(300_000_000, swollen.lastIndexOf('PK\x01\x02') + 24);

  it.each([
    ['file_empty', ''],
    ['spreadsheet_damaged', workbookOf({ List1: BILL }).subarray(0, 3000)],
    ['spreadsheet_damaged', workbookOf({ List1: BILL }, 'xls').subarray(0, 1500)],
    ['spreadsheet_encrypted', XLSX.CFB.write(encrypted, { type: 'buffer' })],
    ['spreadsheet_too_large', Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
    ['spreadsheet_unpacks_too_large', swollen],
    ['not_a_spreadsheet', '%PDF-1.7\n1 0 obj'],
    ['not_a_spreadsheet', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['not_a_spreadsheet', zipSync({ 'word/document.xml': Buffer.from('<w/>') })],
    ['quote_not_closed', '1;Iskop;m3;1;2\n2;"Nasip;m3;1;2\n3;Beton;m3;1;2'],
    ['ambiguous_figure', '1\tIskop\tm3\t1.250\t2'],
    ['nothing_to_import', HEADER.join(';')],
    ['too_many_imported_rows', '1;Iskop;m3;1;2\n'.repeat(5001)],
    ['too_many_text_rows', 'a;1\n'.repeat(120_001)],
    ['too_many_imported_rows', '1;Iskop;m3;1;2\n'.repeat(5001) + ';;;;\n'.repeat(200_000)],
    ['imported_text_too_long', `1;${'a'.repeat(200_001)};m3;1;2`],
    ['sheet_missing', CSV, { sheet: 'Nema' }],
    ['invalid_mapping', CSV, { mapping: '{' }],
    ['invalid_input', CSV, { mapping: { quantity: 3 } }],
  ])('is refused as %s, and changes nothing', async (code, file, fields?) => {
    const { body, rows } = await imported(file, fields);
    expect([body.code, rows]).toEqual([code, []]);
  });
});

describe('the library', () => {
  const send = (who, text: string) => who.ok('POST', '~/library-items/import', formOf(text));
  const listed = async (who, ...fields: string[]) =>
    (await who.list('library-items')).map((item) => fields.map((field) => item[field]).join('|')).sort();

  it('takes a price list, and updates by code without erasing what a cell leaves empty', async () => {
    const owner = await server.founder();
    const header = 'Šifra;Kategorija;Naziv;Opis;JM;Cijena\n';
    await send(owner, `${header}Z-1;Zemlja;Iskop;Strojno.;m3;12,5\nB-1;Beton;Beton;;m3;100`);
    const again = await send(
      owner,
      `${header}Z-1;Zemlja;Široki iskop;;m3;14\nB-1;Beton;Beton;;m3;\nB-2;Beton;Oplata;;m2;`,
    );
    expect(again).toMatchObject({
      imported: 3,
      updated: [{ before: { short_text: 'Iskop', default_price: '12.50' } }],
    });
    expect(
      await listed(owner, 'code', 'category', 'short_text', 'description', 'unit', 'default_price'),
    ).toEqual([
      'B-1|Beton|Beton||m³|100.00',
      'B-2|Beton|Oplata||m²|',
      'Z-1|Zemlja|Široki iskop|Strojno.|m³|14.00',
    ]);
  });

  it("does not take another list's 1, 2, 3 for the same items", async () => {
    const owner = await server.founder();
    await send(owner, 'Šifra;Naziv;JM;Cijena\n1;Cement;kg;1');
    await send(owner, 'Šifra;Naziv;JM;Cijena\n1;Crijep;kom;2');
    expect(await listed(owner, 'short_text')).toEqual(['Cement', 'Crijep']);
  });

  it('takes an old bill: sections as categories, parts with their text, variants told apart, repeats once', async () => {
    const owner = await server.founder();
    const bill = (price: number) =>
      [
        HEADER.join(';'),
        '1.;BETONSKI RADOVI',
        '1.1.;Izrada temelja.',
        `a);beton;m3;1;${price}`,
        '1.2.;"Vrata\nširine 80 cm";kom;1;2',
        '1.3.;"Vrata\nširine 90 cm";kom;1;3',
        '1.4.;"Vrata\nširine 90 cm";kom;5;3',
      ].join('\n');
    await send(owner, bill(100));
    expect(await send(owner, bill(110))).toMatchObject({ imported: 3, created_ids: [] });
    expect(await listed(owner, 'category', 'short_text', 'description', 'default_price')).toEqual([
      'BETONSKI RADOVI|Izrada temelja – beton|Izrada temelja.\nbeton|110.00',
      'BETONSKI RADOVI|Vrata · širine 80 cm|širine 80 cm|2.00',
      'BETONSKI RADOVI|Vrata · širine 90 cm|širine 90 cm|3.00',
    ]);
  });
});
