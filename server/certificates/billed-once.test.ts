import { randomUUID } from 'node:crypto';

import { addDays } from '@cbq/domain/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { openSite } from './test/site';

const admin = await (await startTestServer()).founder();
const dayAt = (offset: number) => addDays('2025-01-01', offset);
const thousandths = (quantity: string) => Math.round(Number(quantity) * 1000);

const step = fc.record({
  kind: fc.constantFrom(
    ...(['log', 'log', 'measure', 'remeasure', 'move', 'erase'] as const),
    ...(['draft', 'draft', 'shift', 'discard', 'approve', 'approve', 'approve', 'reopen'] as const),
  ),
  pick: fc.nat(99),
  day: fc.nat(29),
  amount: fc.integer({ min: -5000, max: 20_000 }),
});

/** Plays the steps over HTTP. The test's own record of the work changes only when the server says yes. */
async function play(steps, accepted: Set<string>) {
  const site = await openSite(admin);
  const { boq } = site;
  const items = [site.digging.id, site.gravel.id];
  const work = new Map<string, { node_id: string; date: string; amount: number; sheet?: string }>();
  const series = async () =>
    (await admin.list('certificates', `boq_id=${boq.id}`)).sort((a, b) => a.number - b.number);
  const measured = (node: string, from: string, to: string) =>
    [...work.values()]
      .filter(({ node_id, date }) => node_id === node && from <= date && date <= to)
      .reduce((sum, { amount }) => sum + amount, 0);

  /** Each approved period bills its own work, and together they bill all work up to their end. */
  async function checkBilling() {
    const billed = new Map(items.map((id) => [id, 0]));
    for (const { status, lines, period_from, period_to } of await series()) {
      if (status === 'draft') continue;
      for (const id of items) {
        const line = lines.find(({ node_id }) => node_id === id);
        const quantity = thousandths(line?.period_qty ?? '0');
        billed.set(id, billed.get(id) + quantity);
        expect(quantity).toBe(measured(id, period_from, period_to));
        expect(billed.get(id)).toBe(measured(id, '', period_to));
        expect(thousandths(line?.cumulative_qty ?? '0')).toBe(billed.get(id));
      }
    }
  }

  for (const { kind, pick, day, amount } of steps) {
    const send = async (method: string, path: string, body?: object) => {
      const { status } = await admin.call(method, path, body);
      expect([200, 404, 409, 422]).toContain(status);
      accepted.add(`${kind} ${status === 200}`);
      return status === 200;
    };
    const all = await series();
    const certificate = all[pick % all.length]?.id ?? randomUUID();
    const [id, entry] = [...work][pick % work.size] ?? [];
    const place = { node_id: items[pick % 2], date: dayAt(day) };
    const quantity = (amount / 1000).toFixed(3);

    if (kind === 'log' || kind === 'measure') {
      const sheet = kind === 'measure' ? (await site.sheet(`${amount}/1000`)).id : undefined;
      const newId = randomUUID();
      if (await send('PUT', `~/log-entries/${newId}`, { ...place, quantity, proof_sheet_id: sheet }))
        work.set(newId, { ...place, amount, sheet });
    } else if (kind === 'remeasure' && entry) {
      const path = entry.sheet ? `~/proof-sheets/${entry.sheet}` : `~/log-entries/${id}`;
      if (await send('PATCH', path, { quantity, lines: [{ formula: quantity }] })) entry.amount = amount;
    } else if (kind === 'move' && entry) {
      if (await send('PATCH', `~/log-entries/${id}`, place)) Object.assign(entry, place);
    } else if (kind === 'erase' && entry) {
      if (await send('DELETE', `~/log-entries/${id}`)) work.delete(id);
    } else if (kind === 'draft') {
      const period_from = addDays(all.at(-1)?.period_to ?? dayAt(-1), [1, 1, 1, 0, 4][pick % 5]);
      const values = { boq_id: boq.id, period_from, period_to: addDays(period_from, day % 12) };
      await send('PUT', `~/certificates/${randomUUID()}`, values);
    } else if (kind === 'shift') {
      await send('PATCH', `~/certificates/${certificate}`, {
        [pick < 50 ? 'period_from' : 'period_to']: place.date,
      });
    } else if (kind === 'discard') await send('DELETE', `~/certificates/${certificate}`);
    else if (kind === 'approve' || kind === 'reopen')
      await send('POST', `/certificates/${certificate}/${kind}`);
    await checkBilling();
  }

  // Whatever happened, one last certificate must be able to bill all that is left.
  const left = await series();
  for (const { id, status } of left.toReversed())
    if (status === 'draft') await admin.ok('DELETE', `~/certificates/${id}`);
  const closed = left.findLast(({ status }) => status !== 'draft')?.period_to ?? dayAt(-1);
  await site.approve(await site.draft([addDays(closed, 1), '2030-01-01']));
  await checkBilling();
}

test('over any run of entries, approvals and reopenings, each measured quantity is billed exactly once', async () => {
  const accepted = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 45 }), (steps) => play(steps, accepted)),
    { seed: 6, numRuns: 12, endOnFailure: true },
  );
  // The runs are worth something only if they met each rule from both sides.
  for (const kind of ['log', 'remeasure', 'move', 'erase', 'draft', 'shift', 'approve', 'reopen'])
    expect([...accepted]).toEqual(expect.arrayContaining([`${kind} true`, `${kind} false`]));
}, 120_000);
