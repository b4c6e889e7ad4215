import { screenAbove } from './screenAbove';

test.each([
  ['/projects/p/boqs/b', '/projects/p'],
  ['/projects/p/boqs/recap/b', '/projects/p/boqs/b'],
  ['/projects/p/certificates/c', '/projects/p/certificates'],
  ['/projects/p/log-entries/edit/e', '/projects/p/log-book'],
  ['/projects/p/tenders/edit/t', '/projects/p/tenders'],
  ['/projects/p/tenders/t/offers/o', '/projects/p/tenders/t'],
  ['/projects/p/tenders', '/'],
  ['/projects/edit/p', '/'],
  ['/partners/edit/p', '/partners'],
  ['/settings/members/edit/m', '/settings/members'],
  ['/settings/members', '/more'],
  ['/stock-docs/d', '/warehouse'],
])('%s is reached from %s', (path, above) => {
  expect(screenAbove(path)).toBe(above);
});
