import type { Style } from 'exceljs';

import type { RowStyle, TableColumn } from './table';

export type Look = Partial<Style>;

const [INK, GREY, TEAL, TINT, RULE] = ['FF11181C', 'FF444B50', 'FF065D7A', 'FFE3F1F5', 'FFC9CDD1'];

const font = (more: Look['font'] = {}): Look['font'] => ({
  name: 'Arial',
  size: 10,
  color: { argb: INK },
  ...more,
});
const fill = (argb: string): Look['fill'] => ({ type: 'pattern', pattern: 'solid', fgColor: { argb } });
const ruled = (style: 'hair' | 'thin' | 'medium', argb: string): Look['border'] => ({
  top: { style, color: { argb } },
});

const ROWS: Record<RowStyle | 'header', Look> = {
  header: { font: font({ bold: true, color: { argb: 'FFFFFFFF' } }), fill: fill(TEAL) },
  plain: { font: font(), border: ruled('thin', RULE) },
  detail: { font: font({ size: 9, color: { argb: GREY } }) },
  section: { font: font({ bold: true, size: 11, color: { argb: TEAL } }), fill: fill(TINT) },
  subsection: { font: font({ bold: true }), border: ruled('thin', RULE) },
  subtotal: { font: font({ bold: true }), border: ruled('thin', INK) },
  total: { font: font({ bold: true, size: 11 }), fill: fill(TINT), border: ruled('medium', TEAL) },
};

const FORMATS: Record<NonNullable<TableColumn['format']> | 'text', Look> = {
  text: { alignment: { vertical: 'top', horizontal: 'left', wrapText: true } },
  // Formatted as text, so that a 1.2. typed there does not become a date.
  code: { alignment: { vertical: 'top', horizontal: 'left', wrapText: true }, numFmt: '@' },
  centred: { alignment: { vertical: 'top', horizontal: 'center', wrapText: true } },
  quantity: { alignment: { vertical: 'top', horizontal: 'right' }, numFmt: '#,##0.00#' },
  money: { alignment: { vertical: 'top', horizontal: 'right' }, numFmt: '#,##0.00' },
};

export const TITLE: Look = { font: font({ bold: true, size: 14, color: { argb: TEAL } }) };
export const SUBTITLE: Look = { font: font() };

/** For each kind of row, a style for each column. The library writes a style once if it is the same object. */
export function stylesFor(columns: readonly TableColumn[]): Record<keyof typeof ROWS, Look[]> {
  const entries = Object.entries(ROWS).map(([name, look]) => [
    name,
    // Wrapped text would make its row higher, even where it is hidden.
    columns.map(({ format, hidden }) => (hidden ? {} : { ...look, ...FORMATS[format ?? 'text'] })),
  ]);
  return Object.fromEntries(entries);
}
