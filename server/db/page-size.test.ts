import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { PAGE_BYTES } from './page-size';

const server = await startTestServer();
const admin = await server.founder();

// Two of these fill a page.
const lines = Array(Math.ceil(PAGE_BYTES / 2 / 4000)).fill({
  text: 'x'.repeat(4000),
  quantity: '1',
  unit_price: '1',
});
const ids: string[] = [];
for (let count = 0; count < 5; count++) ids.push((await admin.create('invoices', { lines })).id);
const PAGES = [ids.slice(0, 2), ids.slice(2, 4), ids.slice(4)];

test('a list of large rows comes in short pages', async () => {
  const pages = [];
  for (let next = ''; next !== undefined;) {
    const page = await admin.ok('GET', `~/invoices${next && `?next=${next}`}`);
    pages.push(page.items.map(({ id }) => id));
    next = page.next;
  }
  expect(pages).toEqual(PAGES);
});

test('so does the change feed', async () => {
  const pages = [];
  for (let page: any = { cursor: 0, head: 1 }; page.cursor < page.head;) {
    page = await admin.ok('GET', `~/changes?since=${page.cursor}`);
    pages.push(page.changes.invoices.map(({ id }) => id).sort());
  }
  expect(pages).toEqual(PAGES.map((page) => [...page].sort()));
});
