import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LibraryIndex } from '.';

const item = (short_text: string, more = {}) => ({
  id: short_text,
  code: '',
  short_text,
  description: '',
  ...more,
});
const mapOf = (items) => new Map(items.map((one) => [one.id, one]));

function indexOf(...items) {
  const index = new LibraryIndex<any>();
  Array.from(index.sync(mapOf(items.map((one) => (typeof one === 'string' ? item(one) : one)))));
  return index;
}

const found = (index, query: string) => index.search(query, { limit: Infinity }).items.length;
const titles = (result) => result.items.map((one) => one.short_text);
const marked = (index, query, text) =>
  index
    .matcher(query)(text)
    .map(([start, end]) => text.slice(start, end));

describe('a query finds its item, and marks what it matched', () => {
  test.each([
    ['ZBUKANJE', 'Žbukanje zidova', 'Žbukanje'],
    ['žbukanje', 'Z\u030cbuka\u200bnje zidova', 'Z\u030cbuka\u200bnje'],
    ['gradjevinska', 'Građevinska skela', 'Građevinska'],
    ['gradevinska', 'Gradjevinska skela', 'Gradjevinska'],
    ['pločiće', 'Zidne pločice', 'pločice'],
    ['rova iskop', 'Iskop dubokog rova', 'Iskop|rova'],
    ['iskop za rov', 'Iskop rova', 'Iskop|rova'],
    ['bet tem', 'Betoniranje temelja', 'Betoniranje|temelja'],
    ['temeljima', 'Oplata temelja', 'temelja'],
    ['poklopci', 'Lijevani poklopac', 'poklopac'],
    ['poklopac', 'Lijevani poklopci', 'poklopci'],
    ['priključci', 'Priključak vode', 'Priključak'],
    ['rubnjak', 'Parkovni rubnjaci', 'rubnjaci'],
    ['kotlovi', 'Plinski kotao', 'kotao'],
    ['žljebovi', 'Viseći žlijeb', 'žlijeb'],
    ['svijetiljka', 'Zidna svjetiljka', 'svjetiljka'],
    ['žbukanje', 'Vapnena žbuka', 'žbuka'],
    ['izolacija', 'Hidroizolacija poda', 'Hidroizolacija'],
    ['pisaor', 'Zidni pisoar', 'pisoar'],
    ['radjator', 'Čelični radijator', 'radijator'],
    ['kanalizacjska', 'Kanalizacijskih cijevi', 'Kanalizacijskih'],
    ['hidorizol', 'Hidroizolacija poda', 'Hidroizolacija'],
    ['hidro izolacija', 'Hidroizolacija poda', 'Hidroizolacija'],
    ['vodonepropusni', 'Vodo-nepropusni premaz', 'Vodo|nepropusni'],
    ['oplatastupova', 'Oplata okruglih stupova', 'Oplata|stupova'],
    ['AB', 'Armirano-betonska ploča', 'Armirano-betonska'],
    ['armirani beton', 'AB ploča', 'AB'],
    ['knaufa', 'Gipskartonski zid', 'Gipskartonski'],
    ['stiropor', 'Ekspandirani polistiren', 'Ekspandirani polistiren'],
    ['stirodr', 'Ploče XPS', 'XPS'],
    ['šalu', 'Glatka oplata', 'oplata'],
    ['c 25/30', 'Beton C25/30', 'C25/30'],
    ['C25/30', 'Beton C 25 / 30', 'C 25 / 30'],
    ['dn50', 'Ventil DN 50', 'DN 50'],
    ['fi 20', 'Cijev Ø20mm', 'Ø20'],
    ['ø20 mm', 'Cijev Φ 20', 'Φ 20'],
    ['3x1,5', 'Kabel NYM-J 3 × 1.50mm²', '3 × 1.50'],
    ['3x1,5 mm2', 'Kabel 3x1,5 mm²', '3x1,5 mm²'],
    ['5 cm', 'Ploče d=5,0cm', '5,0cm'],
    ['5 cm', 'Ploče 50 mm', '50 mm'],
    ['80 l', 'Bojler 80 litara', '80 litara'],
    ['90x210', 'Vrata 90/210', '90/210'],
    ['1/2"', 'Slavina ½"', '½'],
    ['b 500 b', 'Šipke B500B', 'B500B'],
  ])('%s in %s', (query, title, marks) => {
    const index = indexOf('Nešto sasvim drugo', title);
    const result = index.search(query);
    expect([titles(result), result.complete]).toEqual([[title], true]);
    expect(marked(index, query, title).join('|')).toBe(marks);
  });
});

test.each([
  ['C25/30', 'Beton C30/37'],
  ['C25/30', 'Beton C20/25, 30 cm'],
  ['C25/3', 'Beton C25/30'],
  ['DN50', 'Ventil DN500'],
  ['dn 25', 'Ventil DN 32, 25 bara'],
  ['fi 20', 'Cijev Ø200'],
  ['3x1,5', 'Kabel 3x15'],
  ['3x1,5', 'Kabel 13x1,5'],
  ['5x16', 'Cijev 5/16"'],
  ['5 cm', 'Ploče 2,5 cm'],
  ['5 cm', 'Ploče 5 mm'],
  ['2', 'Obračun po m2'],
  ['1200', 'Radijator 1300'],
  ['montaža', 'Demontaža kotla'],
  ['kada', 'Sat rada'],
])('%s is no match for %s', (query, title) => {
  expect(indexOf(title).search(query).complete).toBe(false);
});

describe('ranking', () => {
  test('goes by code, title, description and then use', () => {
    const index = indexOf(
      item('Ploča', { description: 'Uključen je estrih.' }),
      item('Estrih u sobi'),
      item('Estrih u hali'),
      item('Nasip', { code: 'ESTRIH' }),
    );
    const uses = new Map(Object.entries({ Ploča: 1000, 'Estrih u sobi': 2 }));
    expect(titles(index.search('estrih', { uses }))).toEqual([
      'Nasip',
      'Estrih u sobi',
      'Estrih u hali',
      'Ploča',
    ]);
  });

  test('prefers a title that is about the words', () => {
    const order = [
      'Dobava i ugradnja kliznih vrata',
      'Ormar s policama i kliznim vratima',
      'Demontaža kliznih vrata',
    ];
    expect(titles(indexOf(...order.toReversed()).search('klizna vrata'))).toEqual(order);
  });

  test('finds codes whole, by their start, by their tail and beside a word', () => {
    const index = indexOf(
      item('Iskop', { code: 'ZR-0012' }),
      item('Nasip', { code: 'ZR-001' }),
      item('Odvoz', { code: '1.11' }),
    );
    expect(titles(index.search('zr 001'))).toEqual(['Nasip', 'Iskop']);
    expect(titles(index.search('0012'))).toEqual(['Iskop']);
    expect(index.search('iskop ZR-001')).toMatchObject({ items: [{}], complete: true });
    expect(index.search('11.1').items).toEqual([]);
  });

  test('counts what passes the filter, beyond the limit', () => {
    const index = indexOf(
      ...Array.from({ length: 400 }, (_, at) => item('Cijev', { id: `${at}`, code: `${1399 - at}` })),
    );
    const { items, more } = index.search('cijev', { limit: 2, filter: ({ id }) => id % 2 === 0 });
    expect([items.map(({ code }) => code), more]).toEqual([['1001', '1003'], true]);
  });

  test('shows the nearest when no item has every word', () => {
    const index = indexOf('Beton C30/37', 'Beton temelja C30/37', 'Oplata');
    const result = index.search('beton temelja C25/30');
    expect([titles(result), result.complete]).toEqual([['Beton temelja C30/37', 'Beton C30/37'], false]);
    expect(index.search('žirafa')).toEqual({ items: [], more: false, complete: false });
  });

  test('the same thing in another size is nearer than another thing in that size', () => {
    const index = indexOf('Oplata zida 20', 'Oplata ploče', 'Oplata stupa', 'Pećnica 77');
    expect(titles(index.search('oplata 77')).at(-1)).toBe('Pećnica 77');
  });

  test('lists everything for a query without words, the most used first', () => {
    const result = indexOf('Iskop', 'Nasip').search(' ', { uses: new Map([['Nasip', 1]]) });
    expect([titles(result), result.complete]).toEqual([['Nasip', 'Iskop'], true]);
  });
});

describe('sync', () => {
  const many = Array.from({ length: 3000 }, (_, at) =>
    item(`Cijev broj ${at}`, { description: 'Dobava i ugradnja.' }),
  );

  test('can be searched, and abandoned, between slices', () => {
    const index = new LibraryIndex();
    const abandoned = index.sync(mapOf(many));
    abandoned.next();
    const total = found(index, 'cijev');
    expect(total).toBeGreaterThan(0);
    expect(total).toBeLessThan(300);

    const progress = Array.from(index.sync(mapOf(many.slice(1000))));
    Array.from(abandoned);
    expect(found(index, 'cijev')).toBe(2000);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  test('reads the texts of changed rows only, and hands back the newest row', () => {
    const read = new Set();
    const watched = many.map(
      (one) => new Proxy(one, { get: (row, key) => (key === 'description' && read.add(row.id), row[key]) }),
    );
    const index = indexOf(...watched);
    read.clear();
    const repriced = { ...many[1], price: '9' };
    Array.from(index.sync(mapOf([{ ...many[0], short_text: 'Ventil' }, repriced, ...watched.slice(2)])));
    expect([...read]).toEqual([many[0].id, many[1].id]);
    expect(titles(index.search('ventil'))).toEqual(['Ventil']);
    expect(found(index, 'cijev')).toBe(2999);
    expect(index.search('broj 1').items[0]).toBe(repriced);
  });

  test('survives the removal of most items', () => {
    const index = indexOf(...many);
    Array.from(index.sync(mapOf(many.slice(0, 5))));
    expect(found(index, 'cijev')).toBe(5);
  });

  test('after any edits gives the results of a fresh index', () => {
    const words = fc.constantFrom(
      ...'beton betona betno AB oplata šalung zid zidni C25/30 5 cm Ø20 i A-1'.split(' '),
    );
    const text = fc.array(words, { maxLength: 4 }).map((list) => list.join(' '));
    const row = fc.record({
      id: fc.constantFrom(...'abcdef'),
      code: fc.constantFrom('', 'A-1', 'A-12'),
      short_text: text,
      description: text,
    });
    const property = fc.property(
      fc.array(fc.array(row), { minLength: 1, maxLength: 4 }),
      text,
      (states, query) => {
        const index = new LibraryIndex();
        for (const rows of states) Array.from(index.sync(mapOf(rows)));
        expect(index.search(query)).toEqual(indexOf(...states.at(-1)).search(query));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test('any text finds itself, and is marked in ascending ranges inside it', () => {
  const unit = fc.constantFrom(...'ab dj č Ø x / 1 05 , . - ( * \\ ½ m² İ 😀 \n constructor'.split(' '), ' ');
  const property = fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
    const index = indexOf(text);
    expect(index.search(text)).toMatchObject({ items: [{}], complete: true });
    const edges = index.matcher(text)(text).flat();
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    expect(edges.every((edge) => edge <= text.length)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('finds a word at the end of the longest description', () => {
  const index = indexOf(item('Opći uvjeti', { description: `${'rad '.repeat(49_000)}jamstvo` }), 'Iskop');
  expect(titles(index.search('jamstvo'))).toEqual(['Opći uvjeti']);
});
