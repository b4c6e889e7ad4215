import { groupBy } from '../collections';
import type { BoqNode } from '../models';

/** The fields that place a row. The server loads no more than these for rows that it does not change. */
export type NodePlace = Pick<BoqNode, 'id' | 'parent_id' | 'kind' | 'position' | 'number'>;

type ChildLists<N> = Map<string | null, N[]>;

/** Each section's rows in order. The top level is under `null`. */
export function childLists<N extends NodePlace>(nodes: Iterable<N>): ChildLists<N> {
  const lists = groupBy(nodes, (node) => node.parent_id);
  for (const siblings of lists.values()) siblings.sort((a, b) => a.position - b.position);
  return lists;
}
