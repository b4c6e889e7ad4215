import type { BoqNode } from '../models';
import { wordFilter } from '../text';
import { type OutlineRow, rowTitle } from './outline';

type Rows = readonly OutlineRow[];

/** The sections that the rows are inside, at any depth. */
export function sectionsAround(rows: Rows, ids: ReadonlySet<string>): Set<string> {
  const around = new Set<string>();
  for (const { node } of [...rows].reverse())
    if (node.parent_id && (ids.has(node.id) || around.has(node.id))) around.add(node.parent_id);
  return around;
}

/** The rows whose number or short text has every word, under the sections that they are in. */
export function findRows(rows: Rows, query: string): { rows: OutlineRow[]; matches: Set<string> } {
  const passes = wordFilter(query);
  const matches = new Set<string>();
  for (const row of rows) if (passes(rowTitle(row))) matches.add(row.node.id);
  const around = sectionsAround(rows, matches);
  return { rows: rows.filter(({ node }) => matches.has(node.id) || around.has(node.id)), matches };
}

/** The first row after `afterId` that passes, going round to the start. */
export function nextRow(
  rows: Rows,
  afterId: string | undefined,
  passes: (node: BoqNode) => boolean,
): OutlineRow | undefined {
  const from = rows.findIndex(({ node }) => node.id === afterId);
  return (
    rows.find(({ node }, index) => index > from && passes(node)) ?? rows.find(({ node }) => passes(node))
  );
}
