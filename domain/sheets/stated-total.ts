import { roundTo } from '../decimal';
import { MONEY_PLACES } from '../money';
import type { ChosenSheet } from './choose-sheets';
import { type Entry, flatten } from './entries';
import { readFigure } from './figures';
import type { Sheet, SheetRow } from './grid';
import type { StatedTotal } from './report';
import { includesVat, isVatLine, saysTotal } from './wording';

const LABEL_LENGTH = 200;

const labelOf = ({ cells }: SheetRow): string =>
  cells
    .filter((cell) => typeof cell === 'string' && cell.length <= LABEL_LENGTH && /\p{L}{2}/u.test(cell))
    .join(' ');

function lastFigure({ cells }: SheetRow, column?: number): string | undefined {
  const figures = [cells[column ?? -1], ...cells.slice(1).reverse()].map((cell) => readFigure(cell));
  return figures.find((figure) => figure.kind === 'number')?.value;
}

/** The sheet's totals before VAT. A total that follows the VAT line includes it, whatever it says. */
function totalsOn(sheet: Sheet, reading: ChosenSheet | undefined): StatedTotal[] {
  const leftOut = reading?.lines.filter(({ kind }) => kind === 'total' || kind === 'skipped');
  const rows = leftOut?.map(({ source }) => source) ?? sheet.rows;
  let vatRow = -Infinity;
  return rows.flatMap((source) => {
    const label = labelOf(source);
    const isAfterVat = source.row - vatRow <= 4;
    if (isVatLine(label)) vatRow = source.row;
    const isTotal = label
      ? saysTotal(label) && !includesVat(label)
      : source === reading?.lines.at(-1)?.source;
    const amount = isTotal && !isAfterVat && lastFigure(source, reading?.layout.columns.amount);
    return amount && Number(amount)
      ? [{ amount: roundTo(amount, MONEY_PLACES), sheet: sheet.name, row: source.row }]
      : [];
  });
}

const roughSum = (entries: readonly Entry[]): number =>
  entries.reduce(
    (sum, { quantity, price, children }) => sum + Number(quantity) * Number(price) + roughSum(children),
    0,
  );

/** The workbook's own total for what was chosen: the one nearest to ours, unless it is only that of a part. */
export function statedTotal(sheets: readonly Sheet[], chosen: readonly ChosenSheet[]): StatedTotal | null {
  const ours = roughSum(chosen.flatMap(({ entries }) => entries));
  const distance = ({ amount }: StatedTotal, from = ours): number => Math.abs(Number(amount) - from);
  const [nearest] = sheets
    .flatMap((sheet) =>
      totalsOn(
        sheet,
        chosen.find((each) => each.sheet === sheet),
      ),
    )
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest || distance(nearest) > Math.abs(ours) / 2) return null;
  const parts = chosen.flatMap(({ entries }) => [
    entries,
    ...flatten(entries).map(({ children }) => children),
  ]);
  const isOfPart = parts.some(
    (part) => distance(nearest, roughSum(part)) < Math.min(1, distance(nearest) / 2),
  );
  return isOfPart ? null : nearest;
}
