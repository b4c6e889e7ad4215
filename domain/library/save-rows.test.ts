import { expect, test } from 'vitest';

import { newNode, type NewNodeInput } from '../boq/operations';
import { outlineOf } from '../boq/outline';
import { type BoqNode, ENTITIES, type LibraryItem } from '../models';
import { priceChanges } from './price-review';
import { candidatesOf, factorOf } from './save-rows';

let made = 0;
const newId = (): string => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;
const [section, concrete] = [newId(), newId()];
const inputs: Omit<NewNodeInput, 'id'>[] = [
  { short_text: 'ŽBUKA', unit: 'm²', quantity: '100', unit_price: '12' },
  { short_text: 'Beton', unit: 'm³', quantity: '10', unit_price: '150', library_item_id: concrete },
  { short_text: 'Oplata', unit: 'm²', quantity: '100' },
];
const { rows } = outlineOf(
  [
    { id: section, kind: 'section', short_text: 'Zidovi' },
    ...inputs.map((row) => ({ ...row, id: newId(), parent_id: section })),
  ].map((input, position) => ({ ...newNode.parse(input), position }) as BoqNode),
);
const library = new Map(
  [
    { id: newId(), short_text: 'zbuka', unit: 'm2' },
    { id: concrete, short_text: 'Beton C25/30', unit: 'm³', default_price: '160' },
  ].map(({ id, ...item }) => [id, { ...ENTITIES['library-items'].input.parse(item), id } as LibraryItem]),
);

test('rows match the library by text or by link, and the rest are filed under their section', () => {
  const candidates = candidatesOf(rows, [section], library, newId);
  expect(candidates.map(({ known }) => known?.short_text)).toEqual(['zbuka', 'Beton C25/30', undefined]);
  expect(candidates[2]?.content).toMatchObject({ category: 'Zidovi', default_price: null });
  expect(candidates.map((item) => factorOf(item, '50'))).toEqual(['2.0000', '0.2000', '2.0000']);
});

test('a review gives the effect of the library price on the total', () => {
  expect(priceChanges(rows, library)).toMatchObject([{ price: '160.00', effect: 10_000n }]);
});
