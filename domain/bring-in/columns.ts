import { columnIndex } from '../sheets/grid';
import { type ColumnRole, type ImportTarget, ROLES, type SheetMapping } from '../sheets/mapping';

type ColumnUse = ColumnRole | 'number';

const BILL_USES = ['number', 'short_text', 'description', 'unit', 'quantity', 'price', 'amount'] as const;

/** The library keeps no quantities, but needs them to find the items of an old bill. */
export const COLUMN_USES: Record<ImportTarget, readonly ColumnUse[]> = {
  boq: BILL_USES,
  library: ['code', 'category', ...BILL_USES],
};

const numberColumns = (mapping: SheetMapping): string[] => [mapping.number ?? []].flat();

export const columnUseOf = (mapping: SheetMapping, letter: string): ColumnUse | undefined =>
  numberColumns(mapping).includes(letter) ? 'number' : ROLES.find((role) => mapping[role] === letter);

/** The correction that gives a column another use, or none. Only the number may span several columns. */
export function reassignColumn(
  mapping: SheetMapping,
  letter: string,
  use: ColumnUse | undefined,
): SheetMapping {
  const correction: SheetMapping = {};
  for (const role of ROLES) if (mapping[role] === letter) correction[role] = null;
  const others = numberColumns(mapping).filter((each) => each !== letter);
  if (use === 'number')
    correction.number = [...others, letter].sort((a, b) => columnIndex(a) - columnIndex(b));
  else if (columnUseOf(mapping, letter) === 'number') correction.number = others;
  if (use && use !== 'number') correction[use] = letter;
  return correction;
}
