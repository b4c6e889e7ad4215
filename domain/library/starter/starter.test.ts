import { expect, test } from 'vitest';

import { STANDARD_UNITS } from '../../units';
import { LibraryIndex } from '../search';
import { SAMPLE_BILL, STARTER_ITEMS, STARTER_SETS } from '.';

const byCode = new Map(STARTER_ITEMS.map((item) => [item.code, { ...item, id: item.code }]));

test('the items are distinct, in standard units, classified, and say how they are measured', () => {
  expect(byCode.size).toBeGreaterThanOrEqual(180);
  expect(byCode.size).toBe(STARTER_ITEMS.length);
  expect(new Set(STARTER_ITEMS.map((item) => item.short_text)).size).toBe(STARTER_ITEMS.length);
  for (const item of STARTER_ITEMS) {
    expect(STANDARD_UNITS.map((unit) => unit.name)).toContain(item.unit);
    expect(item.classification_code).toMatch(/^\d\d\.\d\d\.\d\d$/);
    expect(item.description).toMatch(/\. Obračun [^.]+\.$/);
  }
});

test('sets and the sample bill hold starter items and plain decimals', () => {
  for (const { code, ...figures } of [...STARTER_SETS, ...SAMPLE_BILL].flatMap(({ lines }) => lines)) {
    expect(byCode.has(code), code).toBe(true);
    for (const figure of Object.values(figures)) expect(figure).toMatch(/^\d+(\.\d{1,2})?$/);
  }
});

test('a square metre of the 20 cm wall takes its concrete, two faces of formwork and rebar', () => {
  const { lines } = STARTER_SETS.find((set) => set.name === 'AB zid 20 cm');
  const amounts = lines.map(({ code, factor }) => `${factor} ${byCode.get(code).unit}`);
  expect(amounts).toEqual(['0.2 m³', '2 m²', '12 kg', '4 kg']);
});

test('every item is the first result for its own title', () => {
  const index = new LibraryIndex();
  Array.from(index.sync(byCode));
  const firsts = STARTER_ITEMS.map((item) => index.search(item.short_text).items[0].short_text);
  expect(firsts).toEqual(STARTER_ITEMS.map((item) => item.short_text));
});
