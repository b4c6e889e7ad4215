import type { BoqNode } from '../models';
import { Refusal } from '../refusal';
import type { Place } from './operations';
import { childLists, type NodePlace } from './tree';

export type DraftNode = NodePlace & Partial<BoqNode>;

/** Positions leave gaps, so that placing a row seldom touches its neighbours. */
const POSITION_STEP = 1024;
const SMALLEST_STEP = 8;

/** A bill's tree while operations change it. It records which rows must be stored. */
export class BoqDraft<N extends DraftNode = BoqNode> {
  readonly written = new Set<string>();
  readonly removed = new Set<string>();
  private order?: Map<string | null, string[]>;

  /** Takes the map over. Rows in it are replaced, never altered. */
  constructor(readonly nodes: Map<string, N | BoqNode>) {}

  get(id: string): N | BoqNode {
    const node = this.nodes.get(id);
    if (!node) throw new Refusal('row_missing');
    return node;
  }

  /** Built on first use, because plain updates never need the order. */
  childIds(parentId: string | null): string[] {
    this.order ??= new Map(
      Array.from(childLists(this.nodes.values()), ([parent, siblings]) => [
        parent,
        siblings.map(({ id }) => id),
      ]),
    );
    let ids = this.order.get(parentId);
    if (!ids) this.order.set(parentId, (ids = []));
    return ids;
  }

  /** The row and everything under it, in document order. */
  subtree(id: string): (N | BoqNode)[] {
    const node = this.get(id);
    return node.kind === 'item'
      ? [node]
      : [node, ...this.childIds(id).flatMap((child) => this.subtree(child))];
  }

  /** The section and those above it. */
  lineage(sectionId: string | null): string[] {
    return sectionId === null ? [] : [sectionId, ...this.lineage(this.get(sectionId).parent_id)];
  }

  /** Where a place falls among its siblings. A row that has since gone anchors nothing, so the end is used. */
  indexAt({ parent_id, after_id }: Place): number {
    const siblings = this.childIds(parent_id);
    if (after_id === null) return 0;
    return (after_id ? siblings.lastIndexOf(after_id) + 1 : 0) || siblings.length;
  }

  change(id: string, fields: Partial<BoqNode>): void {
    this.nodes.set(id, { ...this.get(id), ...fields, rev: 0 });
    this.written.add(id);
  }

  /** Takes a row out of its parent's order, and returns the place that it had. */
  detach(id: string): Place {
    const { parent_id } = this.get(id);
    const siblings = this.childIds(parent_id);
    const index = siblings.lastIndexOf(id);
    siblings.splice(index, 1);
    return { parent_id, after_id: siblings[index - 1] ?? null };
  }

  attach(ids: string[], parentId: string | null, index: number): void {
    const siblings = this.childIds(parentId);
    const following = siblings.splice(index);
    const positionOf = (id: string | undefined): number | undefined =>
      id ? this.get(id).position : undefined;
    const lower = positionOf(siblings.at(-1)) ?? 0;

    // Where the gap is too small, the rows that follow move along until there is room.
    let shifted = 0;
    const stepFor = (): number => {
      const upper = positionOf(following[shifted]);
      return upper === undefined ? POSITION_STEP : Math.floor((upper - lower) / (ids.length + shifted + 1));
    };
    while (stepFor() < (shifted ? SMALLEST_STEP : 1)) shifted++;
    const step = Math.min(stepFor(), POSITION_STEP);

    [...ids, ...following.slice(0, shifted)].forEach((id, at) => {
      this.change(id, { parent_id: parentId, position: lower + step * (at + 1) });
    });
    this.order?.set(parentId, siblings.concat(ids, following));
  }

  /** The row has no place until it is attached. */
  add(node: BoqNode): void {
    this.childIds(null);
    this.nodes.set(node.id, node);
    this.removed.delete(node.id);
  }

  drop(id: string): void {
    this.nodes.delete(id);
    this.order?.delete(id);
    this.written.delete(id);
    this.removed.add(id);
  }
}
