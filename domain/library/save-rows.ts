import { type OutlineRow, withDescendants } from '../boq/outline';
import { changedFields, groupBy } from '../collections';
import { type Decimal, divideRounded, fromScaled, isZero, toScaled } from '../decimal';
import { LIMITS } from '../limits';
import type { BoqNode, LibraryItem } from '../models';
import { FACTOR_PLACES } from '../models/library';
import { QUANTITY_PLACES } from '../money';
import type { RowWrite } from '../sync';
import { foldText } from '../text';
import { unifyUnit } from '../units';

type Content = Pick<
  LibraryItem,
  'category' | 'short_text' | 'description' | 'spec' | 'unit' | 'default_price' | 'classification_code'
>;

/** A bill's item as the library would hold it. */
export interface Candidate {
  /** The library item's id, whether it exists yet or not. */
  id: string;
  content: Content;
  /** The rows that are this same item. */
  nodes: BoqNode[];
  known?: LibraryItem;
  /** What would change in `known`. */
  changes: Partial<Content>;
}

const plain = (text: string): string =>
  foldText(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

const keyOf = ({ short_text, description, unit }: Content): string =>
  `${unifyUnit(unit)}|${plain(short_text)}|${plain(description)}`;

/** Finds the library's item with a key. Only items of the same title are keyed, since descriptions are long. */
function twinFinder(
  library: Iterable<LibraryItem>,
): (content: Content, key: string) => LibraryItem | undefined {
  const unread = groupBy(library, (item) => plain(item.short_text));
  const byKey = new Map<string, LibraryItem>();
  return ({ short_text }, key) => {
    const title = plain(short_text);
    for (const item of unread.get(title) ?? []) byKey.set(keyOf(item), item);
    unread.delete(title);
    return byKey.get(key);
  };
}

/** A parent with a description is the shared text of its sub-items; one without is only a heading. */
function contentOf(node: BoqNode, ancestors: readonly BoqNode[]): Content {
  const parent = ancestors.at(-1);
  const lead = parent?.description && !node.description ? parent : undefined;
  const title = [lead?.short_text, node.short_text].filter(Boolean).join(' – ');
  return {
    category: ancestors.at(lead ? -2 : -1)?.short_text ?? '',
    short_text: (title || node.description).trim().slice(0, LIMITS.titleLength),
    description: lead?.description ?? node.description,
    spec: node.spec,
    unit: node.unit,
    default_price: isZero(node.unit_price) ? null : node.unit_price,
    classification_code: node.classification_code,
  };
}

/** An empty field erases nothing, and a bill's section does not refile an item. */
function changesTo(known: LibraryItem, content: Content): Partial<Content> {
  const given: Partial<Content> = Object.fromEntries(Object.entries(content).filter(([, value]) => value));
  if (known.category) delete given.category;
  return changedFields(known, given);
}

/** The distinct items among the chosen rows, or without `ids` in the whole bill. */
export function candidatesOf(
  rows: readonly OutlineRow[],
  ids: readonly string[] | undefined,
  library: ReadonlyMap<string, LibraryItem>,
  newId: () => string,
): Candidate[] {
  const chosen = new Set(ids ? withDescendants(rows, new Set(ids)) : rows);
  const twinOf = twinFinder(library.values());
  const candidates = new Map<string, Candidate>();
  const claimed = new Set<string>();
  const ancestors: BoqNode[] = [];

  for (const row of rows) {
    const { node } = row;
    ancestors.length = row.depth;
    if (node.kind === 'section') ancestors.push(node);
    if (node.kind !== 'item' || !chosen.has(row)) continue;
    const content = contentOf(node, ancestors);
    const key = keyOf(content);
    const repeated = candidates.get(key);
    if (repeated) repeated.nodes.push(node);
    if (repeated || !content.short_text) continue;
    // Two differently worded copies of one item cannot both update it.
    const known = [twinOf(content, key), library.get(node.library_item_id ?? '')].find(
      (item) => item && !claimed.has(item.id),
    );
    const id = known?.id ?? newId();
    claimed.add(id);
    candidates.set(key, {
      id,
      content,
      nodes: [node],
      known,
      changes: known ? changesTo(known, content) : {},
    });
  }
  return [...candidates.values()];
}

export const libraryWrite = ({ id, known, content, changes }: Candidate): RowWrite =>
  known
    ? { method: 'patch', resource: 'library-items', id, values: changes }
    : { method: 'put', resource: 'library-items', id, values: content };

/** How much of the item goes into one unit of a set. */
export function factorOf({ nodes }: Candidate, base: Decimal): Decimal {
  const quantity = nodes.reduce(
    (sum, node) => sum + toScaled(node.quantity, QUANTITY_PLACES + FACTOR_PLACES),
    0n,
  );
  return fromScaled(divideRounded(quantity, toScaled(base, QUANTITY_PLACES)), FACTOR_PLACES);
}
