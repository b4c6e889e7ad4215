import { type Outline, outlineOf, revisedOutline } from '@cbq/domain/boq/outline';
import { groupBy } from '@cbq/domain/collections';
import type { BoqNode } from '@cbq/domain/models';

import { useTable } from '../core/useStore';

type NodeTable = ReadonlyMap<string, BoqNode>;
type Outlines = ReadonlyMap<string, Outline>;

// Shared by every component that shows a bill, so one edit is worked in once.
let latest: { nodes: NodeTable; outlines: Outlines } = { nodes: new Map(), outlines: new Map() };
const NO_ROWS = outlineOf([]);

/** Past this many changed rows, one new walk is quicker than revising for each. */
const FEW_ROWS = 20;

/** Most edits only change a row's figures or text, and then the last outlines are revised. */
function revised(nodes: NodeTable): Outlines | undefined {
  if (nodes.size !== latest.nodes.size) return undefined;
  const outlines = new Map(latest.outlines);
  // A table keeps its order through such edits, so the two can be read side by side.
  const earlier = latest.nodes.values();
  let changed = 0;
  for (const node of nodes.values()) {
    const before = earlier.next().value as BoqNode;
    if (before === node) continue;
    if (before.id !== node.id || ++changed > FEW_ROWS) return undefined;
    const outline = revisedOutline(outlines.get(node.boq_id) ?? NO_ROWS, before, node);
    if (!outline) return undefined;
    outlines.set(node.boq_id, outline);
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
