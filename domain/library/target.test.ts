import { expect, test } from 'vitest';

import { outlineOf } from '../boq/outline';
import { insertsAt, landingOf } from './target';

const node = (id: string, parent_id: string | null, position: number, kind = 'item'): any => ({
  ...{ id, parent_id, position, kind },
  ...{ short_text: id, number: '', quantity: '0', unit_price: '0' },
});
const outline = outlineOf([
  node('ZEMLJANI RADOVI', null, 1, 'section'),
  node('a', 'ZEMLJANI RADOVI', 1),
  node('Betonski', null, 2, 'section'),
  node('b', 'Betonski', 1),
]);

test('without a place, or when its section has gone, rows land at the end of the bill', () => {
  for (const place of [undefined, { parent_id: 'gone' }])
    expect(landingOf(outline, place)).toMatchObject({
      place: { parent_id: 'Betonski' },
      after: { number: '2.1.' },
    });
});

test('by category, rows join the section of that name, or a new one, in one batch', () => {
  const categories = { 1: 'Zemljani radovi', 2: 'Krov', 3: '', 4: 'krov' };
  const rows = Object.keys(categories).map((id) => ({ id }));
  expect(
    insertsAt(
      outline,
      { byCategory: true },
      rows,
      () => 'new',
      ({ id }) => categories[id],
    ),
  ).toEqual([
    { type: 'insert', parent_id: 'ZEMLJANI RADOVI', nodes: [{ id: '1' }] },
    {
      type: 'insert',
      parent_id: null,
      nodes: [
        { id: 'new', kind: 'section', short_text: 'Krov' },
        { id: '2', parent_id: 'new' },
        { id: '4', parent_id: 'new' },
      ],
    },
    { type: 'insert', parent_id: 'Betonski', nodes: [{ id: '3' }] },
  ]);
});
