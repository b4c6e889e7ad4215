import { randomUUID } from 'node:crypto';

import * as XLSX from '@e965/xlsx';
import { describe, expect, it } from 'vitest';

import { formOf } from '../sheets/test/files';
import { startTestServer } from '../test/test-server';
import { shapeOf } from './test/bills';

const server = await startTestServer();
const nodes = (earth = randomUUID(), trench = randomUUID()) => [
  { id: earth, kind: 'section', short_text: 'Zemljani radovi', description: 'Opći uvjeti.' },
  { parent_id: earth, short_text: '=1+1', unit: 'm³', quantity: '1.005', unit_price: '1' },
  { id: trench, parent_id: earth, kind: 'section', short_text: 'Rov' },
  { parent_id: trench, short_text: 'Ručno', unit: 'm³', quantity: '-2', unit_price: '77.77' },
  { kind: 'section', short_text: 'Prazna grupa' },
  { short_text: 'Čišćenje', unit: 'kpl', quantity: '1', unit_price: '300' },
];

const rowsOf = (file: Buffer, sheet: string) =>
  XLSX.utils
    .sheet_to_json<unknown[]>(XLSX.read(file).Sheets[sheet], { header: 1, defval: '', range: 4 })
    .map((row) => row.slice(0, 6).join('|'))
    .filter((row) => /\w/.test(row));

describe('a bill', () => {
  it("has its numbers, figures and totals, in the caller's language", async () => {
    const user = await server.founder();
    const { id } = await user.createBoq(nodes());
    const { body, headers } = await user.call('GET', `/boqs/${id}/export.xlsx`, undefined, {
      'accept-language': 'hr',
    });

    expect(headers.get('content-disposition')).toContain('"obiteljska kuca - troskovnik.xlsx"');
    expect(rowsOf(body, 'Troškovnik')).toEqual([
      'R. br.|Opis stavke|Jed. mj.|Količina|Jed. cijena (€)|Iznos (€)',
      '1.|Zemljani radovi||||',
      '|Opći uvjeti.||||',
      '1.1.|=1+1|m³|1.005|1|1.01',
      '1.2.|Rov||||',
      '1.2.1.|Ručno|m³|-2|77.77|-155.54',
      '|Ukupno 1.2. Rov||||-155.54',
      '|Ukupno 1. Zemljani radovi||||-154.53',
      '2.|Prazna grupa||||',
      '3.|Čišćenje|kpl|1|300|300',
      '|Sveukupno bez PDV-a||||145.47',
    ]);
    expect(rowsOf(body, 'Rekapitulacija').slice(1)).toEqual([
      '1. Zemljani radovi|-154.53',
      '2. Prazna grupa|0',
      'Stavke izvan grupa|300',
      'Sveukupno bez PDV-a|145.47',
    ]);
  });

  it('shows no price or amount anywhere when sent without prices', async () => {
    const user = await server.founder();
    const { id } = await user.createBoq(nodes());
    const { Sheets } = XLSX.read(await user.ok('GET', `/boqs/${id}/export.xlsx?prices=false`));
    const figures = Object.values(Sheets).flatMap((sheet) =>
      Object.values(sheet).filter(({ t, v }) => t === 'n' && v),
    );
    expect(figures.map(({ v }) => v)).toEqual([1.005, -2, 1]);
    expect(Sheets['Bill of quantities'].F8.f).toBe('ROUND(ROUND(D8*E8,5),2)');
  });

  it('imports back whole when it is longer than a page, and leaves deleted rows out', async () => {
    const user = await server.founder();
    const items = Array.from({ length: 1100 }, (_, at) => ({
      short_text: `Stavka ${at}`,
      quantity: '1',
      unit_price: '2',
    }));
    const { id, nodes: rows } = await user.createBoq([...nodes(), ...items]);
    await user.ok('DELETE', `~/boq-nodes/${rows[1].id}`);
    const copy = await user.createBoq();
    const result = await user.ok(
      'POST',
      `/boqs/${copy.id}/import`,
      formOf(await user.ok('GET', `/boqs/${id}/export.xlsx`)),
    );

    expect([result.total, result.stated_total.amount]).toEqual(['2344.46', '2344.46']);
    expect(shapeOf((await user.ok('GET', `/boqs/${copy.id}`)).nodes)).toEqual(
      shapeOf((await user.ok('GET', `/boqs/${id}`)).nodes),
    );
  });

  it('goes only to those who may read it', async () => {
    const admin = await server.founder();
    const { id, project_id } = await admin.createBoq(nodes());
    const users = [
      await server.colleague(admin, 'accountant', [project_id]),
      await server.colleague(admin, 'estimator'),
      await server.colleague(admin, 'warehouse'),
      await server.founder(),
    ];
    const statuses = (path: string) =>
      Promise.all(users.map(async (user) => (await user.call('GET', path)).status));
    expect(await statuses(`/boqs/${id}/export.xlsx`)).toEqual([200, 404, 403, 404]);
    expect(await statuses(`/companies/${admin.company}/library-items/export.xlsx`)).toEqual([
      403, 200, 403, 404,
    ]);
  });
});

describe('the library', () => {
  const ITEMS = [
    { code: '007', category: 'Beton', short_text: 'Ukupno', unit: 'm2', default_price: '12.50' },
    { code: '1.2.', short_text: 'Bez svega' },
    { short_text: 'Blizanac', category: 'A', unit: 'kom', default_price: '2.00' },
    { short_text: 'Blizanac', category: 'A', unit: 'kom', default_price: '1.00' },
    { short_text: 'Uvjeti', description: `${'Dugi tekst. '.repeat(6000)}\n\nKraj`, unit: 'kpl' },
  ];
  const fields = (items: any[]) =>
    items
      .map((item) =>
        [item.code, item.category, item.short_text, item.description, item.unit, item.default_price].join(
          '|',
        ),
      )
      .sort();

  it('imports back without a change, and into another company field for field', async () => {
    const [user, other] = [await server.founder(), await server.founder()];
    for (const item of ITEMS) await user.create('library-items', item);
    const items = await user.list('library-items');
    await user.create('library-items', { short_text: 'Staro', archived: true });
    const file = await user.ok('GET', '~/library-items/export.xlsx');

    const again = await user.ok('POST', '~/library-items/import', formOf(file));
    expect(again).toMatchObject({ imported: 5, created_ids: [], updated: [], rejected: [] });
    await other.ok('POST', '~/library-items/import', formOf(file));
    expect(fields(await other.list('library-items'))).toEqual(fields(items));
  });
});
