import { lastPlace } from '../boq/editing';
import type { NewNodeInput, OperationInput, Place } from '../boq/operations';
import type { Outline, OutlineRow } from '../boq/outline';
import { groupBy } from '../collections';
import { foldText } from '../text';

/** Where new rows are wanted. With nothing set, it is the end of the bill. */
export interface Target {
  place?: Place;
  /** The title of a section to create at the place, around the rows. */
  newSection?: string;
  /** Each row goes to the section named as its category, which is created if the bill lacks it. */
  byCategory?: boolean;
}

interface Landing {
  place: Place;
  section?: OutlineRow;
  after?: OutlineRow;
}

/** Where a place is today. Without one, or when its section has gone, it is the end of the bill. */
export function landingOf({ rows }: Outline, wanted: Place | undefined): Landing {
  const known =
    wanted && (wanted.parent_id === null || rows.some(({ node }) => node.id === wanted.parent_id));
  const place = known ? wanted : lastPlace(rows);
  const siblings = rows.filter(({ node }) => node.parent_id === place.parent_id);
  const after =
    place.after_id === null
      ? undefined
      : (siblings.find(({ node }) => node.id === place.after_id) ?? siblings.at(-1));
  return { place, section: rows.find(({ node }) => node.id === place.parent_id), after };
}

function inNewSection(short_text: string, nodes: NewNodeInput[], id: string): NewNodeInput[] {
  const inside = nodes.map((node) => ({ ...node, parent_id: node.parent_id ?? id }));
  return [{ id, kind: 'section', short_text }, ...inside];
}

/** The batch that puts `nodes` at the target. A row without a category goes to the target's place. */
export function insertsAt<T extends NewNodeInput>(
  outline: Outline,
  { place: wanted, newSection, byCategory }: Target,
  nodes: T[],
  newId: () => string,
  categoryOf: (node: T) => string = () => '',
): (OperationInput & { type: 'insert' })[] {
  const { place } = landingOf(outline, wanted);
  if (newSection) return [{ type: 'insert', ...place, nodes: inNewSection(newSection, nodes, newId()) }];
  const groups = groupBy(nodes, (node) => (byCategory ? foldText(categoryOf(node)) : ''));
  return Array.from(groups, ([name, own]) => {
    if (!name) return { type: 'insert', ...place, nodes: own };
    const section = outline.rows.find(
      ({ node }) => node.kind === 'section' && foldText(node.short_text) === name,
    );
    return section
      ? { type: 'insert', parent_id: section.node.id, nodes: own }
      : { type: 'insert', parent_id: null, nodes: inNewSection(categoryOf(own[0] as T), own, newId()) };
  });
}
