import { expect, test } from 'vitest';

import { dropAt } from './dropping';
import { visibleRows } from './editing';
import { withDescendants } from './outline';
import { TestBill } from './test/bill';

const SKETCH = 'A(a b B(c)) C(d e) D';

/** The first of `names` is held, and let go above the row `before`. */
function drag(names: string[], before: string | undefined, collapsed: string[] = [], sketch = SKETCH) {
  const bill = new TestBill(sketch);
  const shown = visibleRows(bill.rows, bill.ids(...collapsed));
  const indexOf = (name?: string) => shown.findIndex(({ node }) => node.short_text === name);
  const moving = new Set(withDescendants(bill.rows, bill.ids(...names)).map(({ node }) => node.id));
  const drop = dropAt(shown, before ? indexOf(before) : shown.length, shown[indexOf(names[0])], moving);
  bill.apply([{ type: 'move', ids: [...moving], ...drop.place }]);
  return { sketch: bill.sketch, stays: drop.stays };
}

test.each([
  [['b'], 'a', [], 'A(b a B(c)) C(d e) D'],
  [['a'], 'e', [], 'A(b B(c)) C(d a e) D'],
  [['d'], 'C', [], 'A(a b B(c d)) C(e) D'],
  [['a'], undefined, [], 'A(b B(c)) C(d e) D(a)'],
  [['a'], 'A', [], 'a A(b B(c)) C(d e) D'],
  [['a'], 'D', ['C'], 'A(b B(c)) C(d e a) D'],
  [['A'], 'D', [], 'C(d e) A(a b B(c)) D'],
  [['A'], 'D', ['A', 'C'], 'C(d e) A(a b B(c)) D'],
  [['D'], 'C', [], 'A(a b B(c)) D C(d e)'],
  [['B'], 'D', [], 'A(a b) C(d e B(c)) D'],
  [['D'], 'e', [], 'A(a b B(c)) C(d D e)'],
  [['e', 'a'], 'c', [], 'A(b B(a e c)) C(d) D'],
])('%j dropped above %s, with %j collapsed, gives %s', (names, before, collapsed, sketch) => {
  expect(drag(names, before, collapsed)).toEqual({ sketch, stays: false });
});

test('every row dropped at every gap keeps the tree, and says when it has not moved', () => {
  const sketch = 'A(a B(b C(c)) d) e D(E f) F';
  const names = sketch.match(/\w/g)!;
  for (const name of names) {
    expect(drag([name], name, [], sketch).stays).toBe(true);
    for (const before of [...names, undefined]) {
      const after = drag([name], before, [], sketch);
      expect(after.sketch.match(/\w/g)!.sort()).toEqual([...names].sort());
      expect(after.stays).toBe(after.sketch === sketch);
    }
  }
});
