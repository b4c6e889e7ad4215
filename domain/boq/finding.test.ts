import { expect, test } from 'vitest';

import { findRows, nextRow } from './finding';
import { isUnpriced, rowTitle } from './outline';
import { TestBill } from './test/bill';

test('a match is found without its diacritics or by its number, under its sections', () => {
  const { rows } = new TestBill('A(a B(b c)) C(d)', { c: { short_text: 'Žbukanje zidova' } });
  const found = findRows(rows, 'zid zbuk');
  expect(found.rows.map(rowTitle)).toEqual(['1. A', '1.2. B', '1.2.2. Žbukanje zidova']);
  expect(found.matches.size).toBe(1);
  expect(findRows(rows, '2.1. d').rows.map(rowTitle)).toEqual(['2. C', '2.1. d']);
});

test('the jump to an unpriced item passes over sections and goes round', () => {
  const bill = new TestBill('A(a b) B(c)', { b: { unit_price: '1' } });
  const after = (name?: string) =>
    nextRow(bill.rows, name && bill.row(name).node.id, isUnpriced)?.node.short_text;
  expect([after(), after('a'), after('c')]).toEqual(['a', 'c', 'a']);
});
