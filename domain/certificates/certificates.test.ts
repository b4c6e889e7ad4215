import { expect, test } from 'vitest';

import { entryWrites } from './entry-form';
import { nextSpan, seriesOf } from './periods';
import { isExtraWork } from './statement';

test.each([
  ['16', '16.000', false],
  ['16', '16.001', true],
  ['0', '1', true],
  ['-10', '-4', false],
  ['-10', '-11', true],
])('with %s contracted, a cumulative %s is extra work: %s', (contracted_qty, cumulative_qty, extra) => {
  expect(isExtraWork({ contracted_qty, cumulative_qty } as any)).toBe(extra);
});

test('the next period runs from the day after the last, or from the month of the first work', () => {
  expect(nextSpan([], '2024-02-14')).toEqual({ period_from: '2024-02-01', period_to: '2024-02-29' });
  expect(nextSpan([{ period_to: '2024-12-31' } as any], '2024-02-14')).toEqual({
    period_from: '2025-01-01',
    period_to: '2025-01-31',
  });
});

test('an unsent draft takes the next number of its own bill', () => {
  const rows: any[] = [
    { boq_id: 'a', number: 0, period_from: '2025-02-01' },
    { boq_id: 'b', number: 1, period_from: '2024-01-01' },
    { boq_id: 'a', number: 1, period_from: '2025-01-01' },
  ];
  expect(seriesOf(rows, 'a').map(({ number }) => number)).toEqual([1, 2]);
});

test('saving an entry sends only what changed, so a certified sheet can serve a new one', () => {
  const place = { node_id: 'item', date: '2025-01-10', location: '' };
  const lines = [
    { text: 'Zid', formula: '2*5', result: '10.000' },
    { text: '', formula: '', result: '0.000' },
  ];
  const entry = { id: 'entry', opened: { ...place, proof_sheet_id: 'sheet', rev: 7 } as any };
  const sheet = { id: 'sheet', opened: { project_id: 'project', title: '', lines, rev: 6 } as any };
  const values = { ...place, location: 'Os A', method: 'sheet', quantity: null, title: '', lines } as const;
  expect(entryWrites(values, 'project', entry, sheet)).toEqual([
    { method: 'patch', resource: 'log-entries', id: 'entry', values: { location: 'Os A' }, base_rev: 7 },
  ]);
});
