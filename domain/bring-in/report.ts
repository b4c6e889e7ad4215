import { type Cents, toCents } from '../money';
import type { BoqImportResult, ImportReport, RowNote } from '../sheets/report';

/** Our total less the workbook's own, and whether that is more than rounding accounts for. */
export function totalGap(result: Pick<BoqImportResult, 'total' | 'stated_total' | 'rounding' | 'imported'>): {
  gap: Cents;
  unexplained: boolean;
} {
  const { total, stated_total, rounding, imported } = result;
  const gap = stated_total ? toCents(total) - toCents(stated_total.amount) : 0n;
  const rest = gap - toCents(rounding);
  // A workbook that does not round its amounts is off by up to half a cent a row.
  return { gap, unexplained: gap !== 0n && 2n * (rest < 0n ? -rest : rest) > BigInt(imported) };
}

/** The rows to check, under their items' titles: the row with the figures may hold only a unit. */
export function flaggedItems({ flagged, items }: Pick<ImportReport, 'flagged' | 'items'>): RowNote[] {
  const byPlace = new Map(items.map((item) => [`${item.row}!${item.sheet}`, item]));
  return flagged.map((note) => ({ ...note, ...byPlace.get(`${note.row}!${note.sheet}`) }));
}
