import { type Outline, outlineOf } from '@cbq/domain/boq/outline';
import { groupBy } from '@cbq/domain/collections';
import type { BoqNode } from '@cbq/domain/models';

import { useTable } from '../core/useStore';

type NodeTable = ReadonlyMap<string, BoqNode>;

// Shared by every component that shows the bill, so one edit costs one pass over it.
const outlines = new WeakMap<NodeTable, Map<string, Outline>>();
const NO_ROWS = outlineOf([]);

/** The outline of each bill of the active project, by the bill's id. */
export function outlinesOf(nodes: NodeTable): ReadonlyMap<string, Outline> {
  let known = outlines.get(nodes);
  if (!known) {
    const bills = groupBy(nodes.values(), (node) => node.boq_id);
    known = new Map(Array.from(bills, ([boqId, rows]) => [boqId, outlineOf(rows)]));
    outlines.set(nodes, known);
  }
  return known;
}

export const useOutlines = (): ReadonlyMap<string, Outline> => outlinesOf(useTable('boq-nodes'));
export const useOutline = (boqId: string | undefined): Outline => useOutlines().get(boqId ?? '') ?? NO_ROWS;
