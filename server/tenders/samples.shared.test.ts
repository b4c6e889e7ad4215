import { readFileSync } from 'node:fs';

import * as XLSX from '@e965/xlsx';
import { expect, it } from 'vitest';

import { SHARED } from '../../bench/support/samples';
import { formOf, workbookOf } from '../sheets/test/files';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const folder = `${SHARED}samples/boq/`;
const { files } = JSON.parse(readFileSync(`${folder}expected.json`, 'utf8'));
const admin = await server.founder();
const sample = (name: string) => formOf(readFileSync(folder + name));

async function tenderOn(name: string) {
  const { id: boq_id } = await admin.createBoq();
  await admin.ok('POST', `/boqs/${boq_id}/import`, sample(name));
  const { id } = await admin.create('tenders', { boq_id, title: name });
  const takeOffer = async (form: FormData) => {
    const partner = await admin.create('partners', { name: 'Ponuditelj' });
    const result = await admin.ok('POST', `/tenders/${id}/offers/${partner.id}/import`, form);
    return { ...result, offers: await admin.ok('GET', `/tenders/${id}/prices`), partner: partner.id };
  };
  return { id, takeOffer, nodes: (await admin.ok('GET', `/boqs/${boq_id}`)).nodes };
}

it("imports three bidders' sheets as offers on one bill, each with its expected total", async () => {
  const names = Object.keys(files).filter((name) => name.startsWith('hr-auto-promet-sisak-offer-'));
  expect(names).toHaveLength(3);
  const { takeOffer } = await tenderOn(names[0]);
  for (const name of names) {
    const { total, unmatched, flagged, missing } = await takeOffer(sample(name));
    expect([name, total, unmatched, flagged]).toEqual([name, files[name].sum_at_spec_precision, [], []]);
    expect(missing).toBeGreaterThan(0);
  }
});

it.each(['hr-pos-delnice.xlsx', 'hr-skladista-jastrebarsko.xlsx', 'hr-nk-neretvanac.xlsx'])(
  'gives every item of %s its own price back from our sheet, with the ids removed',
  async (name) => {
    const { id, nodes, takeOffer } = await tenderOn(name);
    const [sheet] = Object.values(XLSX.read(await admin.ok('GET', `/tenders/${id}/sheet.xlsx`)).Sheets);
    const prices = new Map(nodes.flatMap((node, at) => (node.kind === 'item' ? [[node.id, at]] : [])));
    const rows = XLSX.utils
      .sheet_to_json<any[]>(sheet, { header: 1, defval: null })
      .map((row) => row.with(4, prices.get(row[6]) ?? row[4]).slice(0, 6));

    const { unmatched, flagged, offers, partner } = await takeOffer(formOf(workbookOf({ Ponuda: rows })));
    expect([unmatched, flagged]).toEqual([[], []]);
    expect(new Map(offers.node_ids.map((node, at) => [node, Number(offers.prices[partner][at])]))).toEqual(
      prices,
    );
  },
);
