import { isKnownUnit } from '../units';
import { isFigure, roughValue } from './figures';
import { type Cell, cellAt, type Sheet, type SheetRow, textOf } from './grid';
import { type Heading, headingOf, isColumnNumberRow, isHeaderRow } from './headings';
import { countersOf, fromDate, isLetter } from './item-number';
import { type Columns, type ImportTarget, type Layout, mappedColumns } from './mapping';
import { markColumnIn } from './marks';
import { namesKuna } from './wording';

const ROWS_SAMPLED = 1500;
const COLUMNS_SAMPLED = 40;
const COLUMNS = Array.from({ length: COLUMNS_SAMPLED }, (_, column) => column);

const isUnit = (cell: Cell): boolean => typeof cell === 'string' && isKnownUnit(cell);
const isItemNumber = (cell: Cell): boolean => countersOf(fromDate(textOf(cell))) !== undefined;
const isWords = (cell: Cell): cell is string =>
  typeof cell === 'string' &&
  (cell.length > 30 || (/\p{L}{2}/u.test(cell) && !isItemNumber(cell) && !isUnit(cell)));

function count(rows: readonly SheetRow[], column: number | undefined, test: (cell: Cell) => boolean): number {
  let found = 0;
  for (const row of rows) {
    const cell = cellAt(row, column);
    if (cell !== undefined && test(cell)) found++;
  }
  return found;
}

const share = (rows: readonly SheetRow[], column: number, test: (cell: Cell) => boolean): number =>
  count(rows, column, test) / (count(rows, column, () => true) || 1);

/** The first of the best, or none if nothing scores. */
function best<T>(candidates: readonly T[], score: (candidate: T) => number): T | undefined {
  const scores = candidates.map(score);
  const top = Math.max(0, ...scores);
  return top > 0 ? candidates[scores.indexOf(top)] : undefined;
}

/** Each column's heading. A header may take two rows, so a neighbour fills in what this row leaves open. */
function headingsAt(rows: readonly SheetRow[], at: number): (Heading | undefined)[] {
  const header = rows[at];
  const neighbours = [rows[at + 1], rows[at - 1]].filter(
    (row) =>
      row &&
      Math.abs(row.row - (header?.row ?? 0)) === 1 &&
      !row.cells.some(isFigure) &&
      row.cells.some((cell, column) => column > 1 && headingOf(cell)),
  );
  return COLUMNS.map((column) => {
    const own = header?.cells[column];
    const [other] = neighbours.flatMap((row) => row?.cells[column] ?? []);
    if (own === undefined) return headingOf(other);
    const alone = headingOf(own);
    const needsMore = other !== undefined && (alone === undefined || alone === 'unit');
    return (needsMore ? headingOf(`${own} ${other}`) : undefined) ?? alone;
  });
}

/** Of two columns with one heading, a sum comes before its parts, and euro before kuna. */
const rank = (heading: Cell): number =>
  Number(namesKuna(textOf(heading))) * 2 - Number(/ukupn|total/i.test(textOf(heading)));

function columnsByHeading(
  headings: (Heading | undefined)[],
  header: readonly Cell[],
  rows: readonly SheetRow[],
): Columns {
  const all = (...wanted: Heading[]): number[] =>
    COLUMNS.filter((column) => wanted.some((heading) => heading === headings[column]));
  const ranked = (heading: Heading): number[] =>
    all(heading).sort((a, b) => rank(header[a]) - rank(header[b]));
  const [price] = [...ranked('price'), ...ranked('money')];
  const after = (column: number): boolean => column > (price ?? -1);
  const [title] = all('short_text', 'item').filter(
    (column) => headings[column] === 'short_text' || share(rows, column, isWords) > 0.5,
  );
  const [description] = all('description');
  return {
    number: all('number', 'item').filter((column) => column !== title),
    code: all('code')[0],
    category: all('category')[0],
    short_text: description === undefined ? undefined : title,
    description: description ?? title,
    unit: all('unit')[0],
    quantity: ranked('quantity').find((column) => count(rows, column, isFigure) > 0) ?? all('quantity')[0],
    price,
    amount: [...all('amount').filter(after), ...all('money').filter(after), ...all('amount')][0],
  };
}

/** In how many rows the first column times the second gives the third. */
function products(rows: readonly SheetRow[], columns: readonly (number | undefined)[]): number {
  return rows.filter((row) => {
    const [quantity = 0, price = 0, amount = 0] = columns.map((column) => roughValue(cellAt(row, column)));
    return amount !== 0 && Math.abs(quantity * price - amount) < 0.51;
  }).length;
}

/** The quantity, price and amount whose arithmetic holds, keeping to the header's where that does. */
function provenFigures(
  columns: Columns,
  items: readonly SheetRow[],
  free: readonly number[],
): number[] | undefined {
  const named = [columns.quantity, columns.price, columns.amount];
  const amountsIn = (column: number | undefined): number =>
    count(items, column, (cell) => Boolean(roughValue(cell)));
  const ownProofs = products(items, named);
  if (ownProofs * 2 > amountsIn(columns.amount)) return named as number[];
  const [quantities = [], prices = [], amounts = []] = named.map((column) =>
    [column ?? [], ...free.slice(0, 6)].flat(),
  );
  const triples = quantities.flatMap((quantity) =>
    prices.flatMap((price) => amounts.map((amount) => [quantity, price, amount])),
  );
  // A column of ones beside two equal columns proves nothing, so the header's quantity or amount must take part.
  const keepsToHeader = ([quantity, , amount]: number[]): boolean =>
    columns.quantity === undefined || quantity === columns.quantity || amount === columns.amount;
  const found = best(triples, (triple) => {
    const proofs = new Set(triple).size === 3 && keepsToHeader(triple) ? products(items, triple) : 0;
    return proofs > ownProofs && proofs * 2 >= amountsIn(triple[2]) ? proofs : 0;
  });
  return found ?? (ownProofs > 0 ? (named as number[]) : undefined);
}

/** Finds the figures that the header did not name, by their arithmetic or else their order. */
function findFigures(
  columns: Columns,
  rows: readonly SheetRow[],
  open: readonly number[],
  target: ImportTarget,
): void {
  const { description = -1, unit = description } = columns;
  const hasHeader = (columns.quantity ?? columns.price) !== undefined;
  if (hasHeader && target === 'library' && columns.quantity === undefined) return;
  const withUnit = rows.filter((row) => isUnit(cellAt(row, columns.unit)));
  const items = (withUnit.length > 0 ? withUnit : rows).slice(0, 100);
  const taken = mappedColumns(columns);
  const free = open.filter((column) => !taken.has(column) && share(items, column, isFigure) >= 0.5);
  const inPlace = free.filter((column) => column > description || (unit < description && column >= unit - 1));

  const proven = provenFigures(columns, items, inPlace);
  if (proven && (hasHeader || proven[0] === inPlace[0]))
    [columns.quantity, columns.price, columns.amount] = proven;
  else if (hasHeader) columns.quantity ??= inPlace[0];
  else if (target === 'library' && inPlace.length === 1) [columns.price] = inPlace;
  else {
    const [quantity, next, last] = inPlace.length > 0 ? inPlace : free.slice(-1);
    // An unpriced bill has formulas that give 0 two columns on, and nothing between.
    const isUnpriced =
      next === (quantity ?? NaN) + 2 && count(items, next, (cell) => Boolean(roughValue(cell))) === 0;
    [columns.quantity, columns.price, columns.amount] = isUnpriced
      ? [quantity, next - 1, next]
      : [quantity, next, last];
  }
}

/** Units that we do not know still stand as short words between the text and the figures. */
function unknownUnits(rows: readonly SheetRow[], free: readonly number[]): number | undefined {
  const isShort = (cell: Cell): boolean => isWords(cell) && cell.length <= 10;
  const [text = Infinity] = free.filter((column) => share(rows, column, isWords) > 0.5);
  return free.find(
    (column) =>
      column > text && share(rows, column, isShort) > 0.8 && share(rows, column + 1, isFigure) > 0.5,
  );
}

function findText(columns: Columns, rows: readonly SheetRow[]): void {
  const free = (): number[] => {
    const taken = mappedColumns(columns);
    return COLUMNS.filter((column) => !taken.has(column));
  };
  if (count(rows, columns.unit, () => true) === 0) {
    // "m" and "t" may as well be lettered parts of an item, so a unit column has little else.
    const found = best(free(), (column) =>
      share(rows, column, isUnit) > 0.15 ? count(rows, column, isUnit) : 0,
    );
    columns.unit = found ?? columns.unit ?? unknownUnits(rows, free());
  }
  if ([columns.description, columns.short_text].every((column) => count(rows, column, () => true) === 0)) {
    const measured = rows.filter(({ cells }) => cells.some(isFigure));
    const length = (some: readonly SheetRow[], column: number): number =>
      some.reduce(
        (sum, { cells: { [column]: cell } }) => sum + (isWords(cell) ? Math.min(cell.length, 80) : 0),
        0,
      );
    // Bills typed by hand put the unit under the text, in the same column.
    const candidates = [
      ...free(),
      ...COLUMNS.filter((column) => column === columns.unit && count(rows, column, isUnit)),
    ];
    columns.description =
      best(candidates, (column) => length(rows, column) + 10 * length(measured, column)) ??
      columns.description;
  }
}

/** Columns of numbers before the text. A heading that we do not know may head a level or a standard's clause. */
function findNumbers(columns: Columns, rows: readonly SheetRow[], header: SheetRow | undefined): void {
  const taken = mappedColumns(columns);
  const unnamed = COLUMNS.slice(0, columns.short_text ?? columns.description ?? 0).filter((column) => {
    if (taken.has(column) || count(rows, column, isItemNumber) === 0) return false;
    const isCount = (cell: Cell): boolean => /^\d+(?:[.,]0)?$/.test(textOf(cell));
    const isPart = (cell: Cell): boolean => isLetter(countersOf(textOf(cell)));
    const follows = column > Math.max(...columns.number) && share(rows, column, isPart) < 0.5;
    const hasOwnHeading = columns.number.length > 0 && header?.cells[column] !== undefined;
    if (hasOwnHeading && (follows || share(rows, column, isCount) > 0.9)) return false;
    return count(rows, column, isItemNumber) >= count(rows, column, (cell) => textOf(cell).length <= 30) / 4;
  });
  columns.number = [...columns.number, ...unnamed].sort((a, b) => a - b);
}

const isItem = (row: SheetRow, { unit, quantity }: Columns): boolean =>
  isUnit(cellAt(row, unit)) && isFigure(cellAt(row, quantity));

/** `headerRow` is the user's choice, if they made one. */
export function guessLayout({ rows }: Sheet, target: ImportTarget, headerRow?: number): Layout {
  const at = rows.findIndex((row) =>
    headerRow === undefined ? isHeaderRow(row.cells) : row.row === headerRow,
  );
  const header = rows[at];
  const body = rows.slice(at + 1, at + 1 + ROWS_SAMPLED).filter(({ cells }) => !isColumnNumberRow(cells));
  const markColumn = markColumnIn(header);
  if (header && markColumn !== undefined)
    return {
      headerRow: header.row,
      columns: columnsByHeading(header.cells.map(headingOf), header.cells, body),
      markColumn,
    };
  const headings = header ? headingsAt(rows, at) : [];
  const columns = columnsByHeading(headings, header?.cells ?? [], body);

  findText(columns, body);
  if (target === 'boq') {
    if (columns.number.length === 0 && (columns.code ?? Infinity) < (columns.description ?? 0))
      columns.number = [columns.code ?? 0];
    columns.code = columns.category = undefined;
  }
  findFigures(
    columns,
    body,
    COLUMNS.filter((column) => headings[column] !== 'withVat'),
    target,
  );
  findNumbers(columns, body, header);

  // Some bills first print the header over their second section.
  const above = rows.slice(0, Math.max(at, 0)).filter((row) => isItem(row, columns));
  const itemsAbove = above.some((row) =>
    [...columns.number, columns.price, columns.amount].some(
      (column) => isItemNumber(cellAt(row, column)) || isFigure(cellAt(row, column)),
    ),
  );
  return { headerRow: headerRow ?? (itemsAbove ? 0 : (header?.row ?? 0)), columns };
}

/** Covers, conditions and recaps have no quantities; a price list has prices in their place. */
export function holdsItems(
  { name, rows }: Sheet,
  { headerRow, columns, markColumn }: Layout,
  target: ImportTarget,
): boolean {
  if (markColumn !== undefined) return true;
  if (/^\W*(?:\w{1,4}\W+)*(?:(?:sve)?ukupna |zbirna )?re[kc]ap/i.test(name)) return false;
  const measure = columns.quantity ?? (target === 'library' ? columns.price : undefined);
  const body = rows.filter(({ row, cells }) => row > headerRow && !isColumnNumberRow(cells));
  if (headerRow === 0) {
    if (products(body, [columns.quantity, columns.price, columns.amount]) > body.length / 20) return true;
    const beside =
      Math.abs((measure ?? NaN) - (columns.unit ?? NaN)) <= 2 && (measure ?? 0) > (columns.description ?? 0);
    return beside && body.some((row) => isItem(row, { ...columns, quantity: measure }));
  }
  return body.some((row) => isUnit(cellAt(row, columns.unit)) || isFigure(cellAt(row, measure)));
}
