import { foldText } from '../../text';

/** A word, a number or a sign of a term, with its place in the original text. */
export interface Atom {
  text: string;
  start: number;
  end: number;
}

const LETTER = 'a-zA-ZÀ-ÖÙ-öù-ǽȀ-ɏµμλ';
const UNSEEN = '\\u0300-\\u036f\\u00ad\\u200b-\\u200d\\ufeff';
const DIAMETER_SIGNS = 'Øø∅⌀ΦφϕɸФф';
const ATOM = new RegExp(
  [
    '[cCmM]?[mM](?:[²³]|[23](?![.,]?\\d))',
    '\\d+(?:[.,]\\d+)?',
    `[${LETTER}][${LETTER}${UNSEEN}]*`,
    '[\\u0400-\\u04ff]{2,}',
    `[/×*½¼¾${DIAMETER_SIGNS}]`,
  ].join('|'),
  'g',
);

const SIGNS = new Map<string, string[]>([
  ['×', ['x']],
  ['*', ['x']],
  ['½', ['1', '/', '2']],
  ['¼', ['1', '/', '4']],
  ['¾', ['3', '/', '4']],
  ...[...DIAMETER_SIGNS].map((sign): [string, string[]] => [sign, ['fi']]),
]);

export const isNumber = (atom: string): boolean => atom >= '0' && atom < ':';

/** One spelling for one value: 1,50 is 1.5, 5,0 is 5 and 1.000 is 1000. */
function plainNumber(written: string): string {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(written)) return written.replace('.', '');
  return /[.,]/.test(written) ? written.replace(',', '.').replace(/\.?0*$/, '') : written;
}

function plainWord(written: string): string {
  const folded = /[^ -~]/.test(written)
    ? foldText(written).replace('²', '2').replace('³', '3')
    : written.toLowerCase();
  return folded.includes('dj') ? folded.replaceAll('dj', 'd') : folded;
}

/** Cuts text so that "C25/30" and "c 25 / 30" give the same atoms. */
export function atomsOf(text: string): Atom[] {
  const atoms: Atom[] = [];
  ATOM.lastIndex = 0;
  for (let found = ATOM.exec(text); found; found = ATOM.exec(text)) {
    const written = found[0];
    const plain = SIGNS.get(written) ?? [isNumber(written) ? plainNumber(written) : plainWord(written)];
    for (const atom of plain) atoms.push({ text: atom, start: found.index, end: ATOM.lastIndex });
  }
  return atoms;
}

export const wordsOf = (text: string): string[] => atomsOf(text).map((atom) => atom.text);

export const wordSet = (text: string): Set<string> => new Set(wordsOf(text));
