import { type Outline, type OutlineRow, outlineOf, rowTitle } from '@cbq/domain/boq/outline';
import { recapOf } from '@cbq/domain/boq/recap';
import type { Language } from '@cbq/domain/language';
import { EXPORT_TEXTS } from '@cbq/domain/locales/sheets';
import type { BoqNode } from '@cbq/domain/models';
import { type Cents, fromCents, NO_PRICE } from '@cbq/domain/money';
import { inPieces, MARK_HEADING, writeMark } from '@cbq/domain/sheets/marks';
import { shorten, titled } from '@cbq/domain/sheets/titles';

import { amountFormula, firstRowUnder, type Formula, sumFormula, type Table, type TableRow } from './table';

export interface BillOptions {
  titles: string[];
  language: Language;
  withPrices: boolean;
}

/** A row is at most 409 points high, and what does not fit is not printed. */
const PIECE = { length: 900, lines: 10 };

const cached = (formula: string, cents: Cents): Formula => ({ formula, result: fromCents(cents) });

/** A title that an import cut from the description would be printed twice. */
function isCutFrom(description: string, title: string): boolean {
  const cut = description.startsWith(title.slice(0, 10)) && titled(description);
  return cut && cut.title === title && cut.description === description;
}

/** The rows of the bill's sheet, with the sheet's row number for each total. */
class BillRows {
  readonly rows: TableRow[] = [];
  readonly totalRows = new Map<string | null, number>();

  constructor(
    private readonly outline: Outline,
    private readonly options: BillOptions,
  ) {
    const from = this.next;
    this.addRun(0, outline.rows.length);
    this.addTotal(null, EXPORT_TEXTS[options.language].grandTotal, from, outline.total, 0);
  }

  private get next(): number {
    return firstRowUnder(this.options.titles) + this.rows.length;
  }

  private addRun(from: number, to: number): void {
    for (let at = from; at < to;) {
      const row = this.outline.rows[at] as OutlineRow;
      const [start, end] = [this.next, at + 1 + row.descendants];
      this.addEntry(row);
      this.addRun(at + 1, end);
      if (row.descendants > 0) {
        const label = `${EXPORT_TEXTS[this.options.language].total} ${shorten(rowTitle(row), 60)}`;
        this.addTotal(row.node.id, label, start, row.amount, row.depth + 1);
      }
      if (row.depth === 0 && (row.node.kind === 'section' || end === to))
        this.rows.push({ cells: [], style: 'detail' });
      at = end;
    }
  }

  private addEntry({ node, number, depth, amount }: OutlineRow): void {
    const { kind, short_text, description, unit, quantity, unit_price } = node;
    const pieces = inPieces(description, PIECE.length, PIECE.lines);
    const whole = pieces.length > 0 && isCutFrom(description, short_text);
    const text = (whole ? pieces.shift()?.text : short_text) ?? '';
    const mark = writeMark({ kind, level: depth + 1, whole });
    if (kind === 'item') {
      const price = this.options.withPrices ? unit_price : null;
      const product = cached(amountFormula(`D${this.next}`, `E${this.next}`), amount);
      this.rows.push({ cells: [number, text, unit, quantity, price, product, mark] });
    } else {
      const style = whole ? 'plain' : depth === 0 ? 'section' : 'subsection';
      this.rows.push({ cells: [number, text, null, null, null, null, mark], style });
    }
    for (const { gap, text: more } of pieces) {
      const cells = [null, more, null, null, null, null, writeMark({ kind: 'text', gap })];
      this.rows.push({ cells, style: 'detail' });
    }
  }

  private addTotal(id: string | null, label: string, from: number, amount: Cents, level: number): void {
    // An empty bill sums its header, since a range that ends before it starts would take in the total itself.
    const sum = cached(sumFormula('F', Math.min(from, this.next - 1), this.next - 1), amount);
    this.totalRows.set(id, this.next);
    this.rows.push({
      cells: [null, label, null, null, null, sum, writeMark({ kind: 'total', level })],
      style: level > 1 ? 'subtotal' : 'total',
    });
  }
}

function recapTable(outline: Outline, { totalRows }: BillRows, { titles, language }: BillOptions): Table {
  const texts = EXPORT_TEXTS[language];
  const first = firstRowUnder([texts.recap, ...titles]);
  const onBill = (id: string | null): string => `'${texts.bill}'!F${totalRows.get(id)}`;
  const sections = new Set(outline.rows.map(({ node }) => node.id));
  const rows = recapOf(outline, texts.looseItems).map(({ id, title, amount }, at): TableRow => {
    const rest = at === 0 ? onBill(null) : `${onBill(null)}-SUM(B${first}:B${first + at - 1})`;
    const formula = totalRows.has(id) ? onBill(id) : sections.has(id) ? undefined : rest;
    return { cells: [title, formula ? cached(formula, amount) : fromCents(amount)] };
  });
  return {
    name: texts.recap,
    titles: [texts.recap, ...titles],
    columns: [
      { heading: texts.section, width: 70 },
      { heading: texts.amount, width: 20, format: 'money' },
    ],
    rows: [...rows, { cells: [texts.grandTotal, cached(onBill(null), outline.total)], style: 'total' }],
  };
}

/** A bill and its recap. Without prices the formulas stay, for whoever fills the prices in. */
export function billTables(nodes: readonly BoqNode[], options: BillOptions): Table[] {
  const texts = EXPORT_TEXTS[options.language];
  const outline = outlineOf(
    options.withPrices ? nodes : nodes.map((node) => ({ ...node, unit_price: NO_PRICE })),
  );
  const bill = new BillRows(outline, options);
  const columns: Table['columns'] = [
    { heading: texts.number, width: 10, format: 'code' },
    { heading: texts.description, width: 50 },
    { heading: texts.unit, width: 9, format: 'centred' },
    { heading: texts.quantity, width: 12, format: 'quantity' },
    { heading: texts.unitPrice, width: 15, format: 'money' },
    { heading: texts.amount, width: 17, format: 'money' },
    { heading: MARK_HEADING, width: 12, hidden: true },
  ];
  return [
    { name: texts.bill, titles: options.titles, columns, rows: bill.rows },
    recapTable(outline, bill, options),
  ];
}
