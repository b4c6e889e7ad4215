import { type Atom, isNumber, wordSet } from './atoms';
import { QUALITY, reading, type Reading } from './readings';
import type { Vocabulary } from './vocabulary';

/** Letters that belong to the number after them: DN 50, C 25/30, HEA 200. */
const MARKS = wordSet('fi dn no pn sn sdr c b q r m mb ip ik ei rei hea heb ipe upn ral cat rš rs');
const UNITS = wordSet('mm cm m km mm2 cm2 m2 m3 kg g t l w kw kwh kva v kv a ma ka bar kn mpa lm db');
/** Thickness, height and length, which texts name in too many ways to insist on. */
const DIMENSIONS = wordSet('d h l');
const MILLIMETRES = new Map([
  ['mm', 1],
  ['cm', 10],
  ['m', 1000],
]);
const SAME_MARKS = new Map([
  ['fi', ['promjer', 'promjera', 'd']],
  ['dn', ['no']],
  ['no', ['dn']],
  ['cat', ['kat', 'kategorije']],
]);

const SAME_UNITS = new Map([
  ['l', ['lit', 'litara', 'litre', 'litra']],
  ['m', ['metara', 'metra']],
  ['bar', ['bara']],
  ['t', ['tona', 'tone']],
  ['p', ['polni', 'polna']],
]);

/** How many atoms from `start` make one term with a number in it, or 0. */
export function measureLength(atoms: Atom[], start: number): number {
  const text = (at: number): string => atoms[at]?.text ?? '';
  const isGlued = (at: number): boolean => atoms[at]?.start === atoms[at - 1]?.end;
  const isShortWord = (at: number): boolean => /^[a-z]{1,2}$/.test(text(at));

  let end = start;
  if (MARKS.has(text(end)) || DIMENSIONS.has(text(end)) || (isShortWord(end) && isGlued(end + 1))) end++;
  if (!isNumber(text(end))) return 0;
  end++;
  while (/^[x/]$/.test(text(end)) && isNumber(text(end + 1))) end += 2;
  const opensNext = MARKS.has(text(end)) && isNumber(text(end + 1));
  if ((UNITS.has(text(end)) && !opensNext) || (isShortWord(end) && isGlued(end) && text(end) !== 'x')) end++;
  return end - start;
}

/** Other ways to write the same size. None of them changes its value. */
function equivalents(atoms: string[]): string[][] {
  const [first = '', ...afterFirst] = atoms;
  const last = atoms.at(-1) ?? '';
  const found = (SAME_MARKS.get(first) ?? []).map((mark) => [mark, ...afterFirst]);

  for (const unit of SAME_UNITS.get(last) ?? []) found.push([...atoms.slice(0, -1), unit]);

  // "Ø20" and "3x1,5" seldom spell out their unit.
  const isProduct = atoms.includes('x');
  if (UNITS.has(last) && (isProduct || (MARKS.has(first) && last === 'mm'))) found.push(atoms.slice(0, -1));
  // An opening is 90/210 or 90x210, but 5/16 is an inch size and 5x16 a cable.
  const numbers = atoms.filter(isNumber);
  if (isNumber(first) && numbers.length > 1 && numbers.every((number) => Number(number) >= 40))
    found.push(atoms.map((atom) => (atom === 'x' ? '/' : atom === '/' ? 'x' : atom)));

  const scale = MILLIMETRES.get(last);
  if (scale && atoms.length === 2)
    for (const [unit, other] of MILLIMETRES)
      if (unit !== last) found.push([String(Number(((Number(first) * scale) / other).toFixed(6))), unit]);
  return found;
}

export function measureReadings(typed: string[], vocabulary: Vocabulary): Reading[] {
  const atoms = DIMENSIONS.has(typed[0] ?? '') && UNITS.has(typed.at(-1) ?? '') ? typed.slice(1) : typed;
  const exactly = (quality: number, texts: string[]): Reading[] =>
    reading(quality, ...texts.map((text) => vocabulary.exactly(text)));
  return [
    ...exactly(QUALITY.exact, atoms),
    ...equivalents(atoms).flatMap((texts) => exactly(QUALITY.related, texts)),
  ];
}

/** "C25/3" on its way to C25/30. It is never a match, only a guide to the nearest items. */
export const unfinishedMeasure = (atoms: string[], vocabulary: Vocabulary): Reading[] =>
  reading(
    QUALITY.guessed,
    ...atoms.map((text, at) =>
      at === atoms.length - 1 ? vocabulary.startingWith(text) : vocabulary.exactly(text),
    ),
  );
