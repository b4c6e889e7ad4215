import { expect, test } from 'vitest';

import { LibraryIndex } from '.';
import { previewResults } from './preview';

/** Each preview's title and detail, with [matches] and {differences} marked. */
function previews(query: string, ...texts: [title: string, description?: string][]) {
  const items = texts.map(([short_text, description = ''], at) => ({
    id: `${at}`,
    code: '',
    short_text,
    description,
  }));
  const index = new LibraryIndex();
  Array.from(index.sync(new Map(items.map((item) => [item.id, item]))));
  const show = (spans) =>
    spans.map(({ text, mark }) => (mark === 'match' ? `[${text}]` : mark ? `{${text}}` : text)).join('');
  return previewResults(items, index.matcher(query)).map(({ title, detail }) => [show(title), show(detail)]);
}

test('a short title is shown whole, and a description that adds nothing is not', () => {
  expect(previews('zbuka zid', ['Žbuka\n zidova (unutarnja)', 'Žbuka zidova u dva sloja.'])).toEqual([
    ['[Žbuka zidova] (unutarnja)', ''],
  ]);
});

test('a long title loses its opening, and keeps the match and the size', () => {
  const opening =
    'Dobava, doprema, prijenos i ugradnja sveg potrebnog materijala za kuglasti ventil s ručicom';
  const [[first], [second]] = previews('ventil', [`${opening} DN 25`], [`${opening} DN 32`]);
  expect(first).toMatch(/^… .*kuglasti \[ventil\] s ručicom DN \{25\}$/);
  expect(second).toMatch(/^… .*DN \{32\}$/);
});

test('equal titles are told apart by their descriptions', () => {
  const filler = 'U cijenu je uključen sav rad, materijal i pribor do pune gotovosti. '.repeat(3);
  const [[, first], [, second]] = previews(
    'prozor',
    ['Prozor', `${filler}Okvir je od hrasta. ${filler}`],
    ['Prozor', `${filler}Okvir je od ariša. ${filler}`],
  );
  expect(first).toMatch(/^… .*Okvir je od \{hrasta\.\}.*\u00a0…$/);
  expect(second).toContain('{ariša.}');
});

test('the detail shows the word that the title lacks', () => {
  expect(previews('estrih vlakna', ['Estrih', 'Glazura armirana vlaknima.'])).toEqual([
    ['[Estrih]', 'Glazura armirana [vlaknima].'],
  ]);
});

test('a title without spaces is cut to fit', () => {
  const [[title]] = previews('', ['a'.repeat(1000)]);
  expect(title).toMatch(/^a{40}\u00a0…$/);
});
