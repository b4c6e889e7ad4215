import type { Outline } from '../boq/outline';
import type { BoqNode } from '../models';
import { parseRichText } from '../rich-text';

/** A row of a bill as bidders see it: without our price. */
export type TenderRow = Pick<
  BoqNode,
  'id' | 'parent_id' | 'kind' | 'number' | 'short_text' | 'description' | 'spec' | 'unit' | 'quantity'
>;

/** What the screens show of a row. */
export type BriefRow = Pick<TenderRow, 'id' | 'kind' | 'number' | 'short_text' | 'unit' | 'quantity'>;

export const tenderRowsOf = ({ rows }: Outline): TenderRow[] =>
  rows.map(({ node: { id, parent_id, kind, short_text, description, spec, unit, quantity }, number }) => ({
    id,
    parent_id,
    kind,
    number,
    short_text,
    description,
    spec,
    unit,
    quantity,
  }));

export const itemsIn = <R extends BriefRow>(rows: readonly R[]): R[] =>
  rows.filter(({ kind }) => kind === 'item');

export const titleOf = ({ number, short_text }: BriefRow): string => `${number} ${short_text}`.trim();

/** A row's description and specification as plain text. */
export function detailsOf({ description, spec }: TenderRow): string {
  const lines = parseRichText(spec).map(
    ({ kind, spans }) => (kind === 'bullet' ? '– ' : '') + spans.map(({ text }) => text).join(''),
  );
  return [description, ...lines].filter(Boolean).join('\n');
}

/** An item's text in the bidders' sheet. A title that was cut from the description is not said twice. */
export function wordingOf(row: TenderRow): string {
  const repeats = row.description.startsWith(row.short_text.replace(/…$/, ''));
  return [repeats ? '' : row.short_text, detailsOf(row)].filter(Boolean).join('\n');
}
