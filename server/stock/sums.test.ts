import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { openYard } from './test/yard';

const server = await startTestServer();

const step = fc.record({
  action: fc.constantFrom('receipt', 'receipt', 'issue', 'issue', 'transfer', 'transfer', 'reverse', 'draft'),
  pick: fc.nat(),
  lines: fc.array(fc.tuple(fc.nat(1), fc.integer({ min: 1, max: 5000 })), { minLength: 1, maxLength: 3 }),
});

/** Thousandths by store and material, added up without the product's code. */
function sumOf(docs: any[]): Record<string, number> {
  const sums = {};
  for (const { store_from, store_to, lines } of docs)
    for (const { material_id, quantity } of lines)
      for (const [store, sign] of [
        [store_from, -1],
        [store_to, 1],
      ]) {
        const key = `${store} ${material_id}`;
        if (store) sums[key] = (sums[key] ?? 0) + sign * Math.round(quantity * 1000);
      }
  return sums;
}

test('stock is the sum of the posted documents, and just what would take it below zero is refused', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
    const { admin, main, site, cement, sand, draft, post, reverse } = await openYard(server);
    const posted: any[] = [];
    for (const { action, pick, lines: picks } of steps) {
      const [here, there] = pick % 2 ? [main, site] : [site, main];
      const lines = picks.map(([at, thousandths]) => ({
        material_id: [cement, sand][at],
        quantity: (thousandths / 1000).toFixed(3),
      }));
      const open = posted.filter(
        (doc) => !doc.reverses_id && !posted.some(({ reverses_id }) => reverses_id === doc.id),
      );
      // The oldest documents are the likeliest to have had their stock used.
      const original = action === 'reverse' && open[pick % 3 ? 0 : pick % open.length];
      const kind = action === 'issue' || action === 'transfer' ? action : 'receipt';
      const doc = original
        ? { ...original, store_from: original.store_to, store_to: original.store_from }
        : await draft(kind, '', {
            lines,
            store_from: kind === 'receipt' ? null : here,
            store_to: kind === 'issue' ? null : there,
          });
      if (action === 'draft') continue;

      const covered = Object.values(sumOf([...posted, doc])).every((sum) => sum >= 0);
      const { status, body } = await (original ? reverse(original) : post(doc));
      expect(status).toBe(covered ? 200 : 409);
      if (covered) posted.push(body);
      outcomes.add(`${original ? 'reverse' : kind} ${status}`);
    }
    const levels = (await admin.list('stock')).map((level) => [
      `${level.store_id} ${level.material_id}`,
      Math.round(level.quantity * 1000),
    ]);
    const sums = Object.entries(sumOf(await admin.list('stock-docs', 'status=posted')));
    expect(levels.sort()).toEqual(sums.filter(([, sum]) => sum !== 0).sort());
  });
  await fc.assert(property, { seed: 7, unbiased: true, numRuns: 5, endOnFailure: true });
  const refusable = ['issue', 'transfer', 'reverse'].flatMap((action) => [`${action} 200`, `${action} 409`]);
  expect(outcomes).toEqual(new Set(['receipt 200', ...refusable]));
});
