import { groupBy } from './collections';
import type { Row } from './models';
import { Refusal } from './refusal';
import { compareText } from './text';

type Classification = Row<'classifications'>;

/** The branch under `parentId`, or the whole tree, in reading order. */
export function classificationTree(
  all: Iterable<Classification>,
  parentId: string | null = null,
): { row: Classification; depth: number }[] {
  const children = groupBy(all, (row) => row.parent_id);
  const branch = (id: string | null, depth: number): { row: Classification; depth: number }[] =>
    (children.get(id) ?? [])
      .sort((a, b) => compareText(a.code, b.code) || compareText(a.name, b.name))
      .filter((row) => row.id !== parentId)
      .flatMap((row) => [{ row, depth }, ...branch(row.id, depth + 1)]);
  return branch(parentId, 0);
}

/** A classification and everything under it. */
export function branchIds(all: Iterable<Classification>, id: string): Set<string> {
  return new Set([id, ...classificationTree(all, id).map(({ row }) => row.id)]);
}

export function checkNoCycle(all: Iterable<Classification>, { id, parent_id }: Classification): void {
  if (parent_id && branchIds(all, id).has(parent_id))
    throw new Refusal('classification_cycle').at('parent_id');
}
