import { foldText } from '../text';
import { type Cell, columnLetter } from './grid';
import { type ColumnRole, type Columns, mappedColumns, ROLES } from './mapping';
import { closeUp, includesVat } from './wording';

/** `money` is a bare "cijena", and `item` a bare "stavka": their place or content decides what they are. */
export type Heading = ColumnRole | 'number' | 'money' | 'item' | 'withVat';

/** In order, since "jedinična cijena" must be seen before "jedinica", and "ukupna količina" before "ukupno". */
const HEADINGS: [Heading, RegExp][] = [
  [
    'price',
    /\b(?:j|jed\w*) ?(?:cij?\w*|cena)\b|^j ?c$|\bcij?ena (?:po|na|za) (?:jed|enot|j ?m)|\bunit (?:price|rate|cost)|^rate\b|^default price|\bprix unit|^p ?u\b|^einheitspreis/,
  ],
  ['quantity', /^(?:\w+ )?(?:kol|kolic\w*|qty|quantit\w+|qte|menge)\b/],
  [
    'amount',
    /^(?:(?:sve)?ukup\w*|uk|iznos|vrij?ednost|svega|znesek|(?:sub|line )?total|amount|montant|gesamt\w*)\b/,
  ],
  ['money', /^(?:\w+ )?(?:cij?ena|price|cost|prix|vpc)\b/],
  [
    'unit',
    /^(?:j ?mj?|m ?j|e ?m|jed\w*(?: (?:mj?\w*))?|mj?er[ae]|mj\w* jed\w*|enota|units?(?: of measure\w*)?|uom|unite|einheit)$/,
  ],
  ['code', /^(?:sifra|kod|code|item code|sku)\b/],
  ['category', /^(?:kategorija|grupa|skupina|category|group)\b/],
  [
    'short_text',
    /^(?:kratki (?:opis|tekst|naziv)|skraceni opis|short (?:text|description)|naziv|naslov|name|title|item name|artikl?)\b/,
  ],
  [
    'description',
    /^(?:\w+ )?(?:opis|description|designation|particulars|beschreibung)\b|^(?:vrsta rad\w+|tekst|text|rad(?:ovi)?)\b/,
  ],
  [
    'number',
    /^(?:r ?br?|r(?:ed\w*)? ?br\w*|red|redni|br|broj|poz\w*|pos|oznaka|no|nr|number|s ?n|s ?l? no|item no|ref|id|identification)\b/,
  ],
  ['item', /^(?:stavka|st|item)$/],
];

const HEADING_LENGTH = 50;

export function headingOf(cell: Cell): Heading | undefined {
  if (typeof cell !== 'string' || cell.length > HEADING_LENGTH) return undefined;
  const words = foldText(cell)
    .split(/ {2,}|\n/)
    .map((part) => (/^(?:\w ){3}\w$/.test(part) ? part.replaceAll(' ', '') : closeUp(part)))
    .join(' ')
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const heading = HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
  // A bill's prices are net.
  return heading && includesVat(cell) ? 'withVat' : heading;
}

const FIGURE_HEADINGS: (Heading | undefined)[] = ['quantity', 'price', 'money', 'unit'];

/** A row that names columns: several different headings, one of them over figures, and no figure of its own. */
export function isHeaderRow(cells: readonly Cell[]): boolean {
  const filled = cells.filter((cell) => cell !== undefined);
  if (filled.length < 2 || filled.some((cell) => typeof cell === 'number' || /^[\d.,]+$/.test(cell)))
    return false;
  const named = filled.map(headingOf).filter(Boolean);
  const needed = filled.length === 2 ? 2 : 3;
  return new Set(named).size >= needed && named.some((heading) => FIGURE_HEADINGS.includes(heading));
}

/** `5`, `(5)` or `5 = 3 x 4`. */
const COLUMN_LABEL = /^\(?(\w)[.)]*(?:\s*[=(][\s=(]*\w\.?\s*[x×*].*)?$/i;

/** 1, 2, 3, 4, 5 under the header would read as 4 units at a price of 5. */
export function isColumnNumberRow(cells: readonly Cell[]): boolean {
  const filled = cells.filter((cell) => cell !== undefined).slice(0, 5);
  const counts = (cell: string | number, at: number, from: number): boolean =>
    typeof cell === 'number' ? cell === from + at : COLUMN_LABEL.exec(cell)?.[1] === `${from + at}`;
  const isLetter = (cell: string | number, at: number): boolean =>
    COLUMN_LABEL.exec(String(cell))?.[1]?.toUpperCase() === columnLetter(at);
  if (filled.length < 4) return false;
  return (
    filled.every(isLetter) || [0, 1, 2].some((from) => filled.every((cell, at) => counts(cell, at, from)))
  );
}

/** The columns under a later header, which may put the same headings elsewhere. */
export function movedColumns(
  columns: Columns,
  first: readonly Cell[],
  later: readonly Cell[],
): Columns | undefined {
  if (!isHeaderRow(later)) return undefined;
  const moved = { ...columns };
  for (const role of ROLES) {
    const column = columns[role] ?? -1;
    const heading = headingOf(first[column]);
    const found = later.findIndex((cell) => heading && headingOf(cell) === heading);
    if (found >= 0 && headingOf(later[column]) !== heading) moved[role] = found;
  }
  return mappedColumns(moved).size === mappedColumns(columns).size ? moved : undefined;
}
