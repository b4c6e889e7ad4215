import { type Outline, outlineOf, revisedOutline } from '@cbq/domain/boq/outline';
import { groupBy } from '@cbq/domain/collections';
import type { BoqNode } from '@cbq/domain/models';

import { useTable } from '../core/useStore';

type NodeTable = ReadonlyMap<string, BoqNode>;
type Outlines = ReadonlyMap<string, Outline>;

// Shared by every component that shows a bill, so one edit is worked in once.
let latest: { nodes: NodeTable; outlines: Outlines } = { nodes: new Map(), outlines: new Map() };
const NO_ROWS = outlineOf([]);

/** Most edits only change figures or text, and then the last outlines are revised. */
function revised(nodes: NodeTable): Outlines | undefined {
  if (nodes.size !== latest.nodes.size) return undefined;
  const changed = new Map<BoqNode, BoqNode>();
  for (const node of nodes.values()) {
    const before = latest.nodes.get(node.id);
    if (!before) return undefined;
    if (before !== node) changed.set(before, node);
  }
  const outlines = new Map(latest.outlines);
  for (const boqId of new Set(Array.from(changed.keys(), (node) => node.boq_id))) {
    const outline = revisedOutline(outlines.get(boqId) ?? NO_ROWS, changed);
    if (!outline) return undefined;
    outlines.set(boqId, outline);
  }
  return outlines;
}

function built(nodes: NodeTable): Outlines {
  const bills = groupBy(nodes.values(), (node) => node.boq_id);
  return new Map(Array.from(bills, ([boqId, rows]) => [boqId, outlineOf(rows)]));
}

/** The outline of each bill of the active project, by the bill's id. */
export function outlinesOf(nodes: NodeTable): Outlines {
  if (latest.nodes !== nodes) latest = { nodes, outlines: revised(nodes) ?? built(nodes) };
  return latest.outlines;
}

export const useOutlines = (): Outlines => outlinesOf(useTable('boq-nodes'));
export const useOutline = (boqId: string | undefined): Outline => useOutlines().get(boqId ?? '') ?? NO_ROWS;
