import fc from 'fast-check';
import { expect, test } from 'vitest';

import { indexOf, sampleQueries, withIds } from '../../../bench/search/library';
import { sampleItems } from '../../../bench/support/samples';
import { foldText } from '../../text';
import { previewResults } from './preview';

const items = withIds(sampleItems(6848));
const index = indexOf(items);

test('the first result is right for at least 57 of the 59 sample queries', () => {
  const queries = sampleQueries();
  const wrong = queries.filter(({ query, title_matches }) => {
    const title = foldText(index.search(query).items[0]?.short_text ?? '');
    return !title_matches.every((pattern) => new RegExp(pattern).test(title));
  });
  expect(queries).toHaveLength(59);
  expect(wrong.length, wrong.map(({ query }) => query).join(', ')).toBeLessThanOrEqual(2);
});

const SLIPS: ((word: string, at: number) => string)[] = [
  (word) => foldText(word.replaceAll('đ', 'dj')),
  (word) => word.slice(0, Math.max(5, word.length - 3)),
  (word, at) => word.replace(/[aeiou]$/, ['a', 'e', 'i', 'u', 'om'][at % 5]),
  (word, at) => word.slice(0, at) + word.slice(at + 1),
  (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  (word, at) => word.slice(0, at) + word[at] + word.slice(at),
  (word, at) => `${word.slice(0, at)}e${word.slice(at + 1)}`,
];

test('an item is in the top three for its rarer words, typed with a slip, 95% of the time', () => {
  const wordsOf = (text: string) => [
    ...new Set(text.toLowerCase().match(/\p{L}{3,}|[\p{L}\d]*\d[\p{L}\d,./]*[\p{L}\d]/gu)),
  ];
  const holders = new Map<string, Set<string>>();
  for (const item of items)
    for (const word of wordsOf(`${item.short_text} ${item.description}`))
      holders.set(word, (holders.get(word) ?? new Set()).add(item.id));

  const draws = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.boolean())), {
    seed: 3,
    numRuns: 2000,
  });
  const outcomes = draws.flatMap(([itemDraw, slipDraw, placeDraw, isReversed]) => {
    const item = items[itemDraw % items.length];
    const words = wordsOf(item.short_text)
      .sort((a, b) => holders.get(a).size - holders.get(b).size)
      .slice(0, 4);
    const slipping = words.findIndex((word) => /^\p{L}{5,}$/u.test(word));
    // No search could put an item in the top three by words that more than three items hold.
    const rivals = [...(holders.get(words[0]) ?? [])].filter((id) =>
      words.every((word) => holders.get(word).has(id)),
    );
    if (slipping < 0 || rivals.length > 3) return [];

    const word = words[slipping];
    words[slipping] = SLIPS[slipDraw % SLIPS.length](word, 1 + (placeDraw % (word.length - 2)));
    const query = (isReversed ? words.reverse() : words).join(' ');
    return [{ query, isFound: index.search(query, { limit: 3 }).items.includes(item) }];
  });

  const missed = outcomes.filter(({ isFound }) => !isFound).map(({ query }) => query);
  expect(outcomes.length).toBeGreaterThan(800);
  expect(missed.length / outcomes.length, missed.join('\n')).toBeLessThanOrEqual(0.05);
});

test('previews of real results fit their lines, and nearly all differ from the others in their list', () => {
  const textOf = (spans) => spans.map((span) => span.text).join('');
  let different = 0;
  let shown = 0;
  for (const { query } of sampleQueries()) {
    const found = index.search(query, { limit: 20 }).items;
    const previews = previewResults(found, index.matcher(query));
    for (const { title, detail } of previews) {
      expect(textOf(title).length).toBeLessThanOrEqual(80);
      expect(textOf(detail).length).toBeLessThanOrEqual(90);
    }
    different += new Set(found.map((item) => item.description.toLowerCase().replace(/[^\p{L}\d]/gu, '')))
      .size;
    shown += new Set(previews.map(({ title, detail }) => textOf([...title, ...detail]))).size;
  }
  expect(shown / different).toBeGreaterThan(0.97);
});
