import { expect, test } from 'vitest';

import { amongItems, setSearch } from './set-search';

const find = setSearch([
  { id: '1', name: 'AB zid 20 cm' },
  { id: '2', name: 'Pregradni zid sa žbukom' },
] as any);
const listed = (query: string) =>
  amongItems(['best', 'next'], find(query), query).map((row: any) => row.id ?? row);

test('a set leads only when the query opens its name', () => {
  expect(listed('ab zida')).toEqual(['1', 'best', 'next']);
  expect(listed('zbuka')).toEqual(['best', '2', 'next']);
  expect(listed('parket')).toEqual(['best', 'next']);
});
