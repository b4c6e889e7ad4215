import type { OutlineRow } from '../boq/outline';
import { groupBy } from '../collections';
import type { Day } from '../days';
import { type Decimal, isZero } from '../decimal';
import type { LibraryItem } from '../models';
import { toCents } from '../money';
import { unifyUnit } from '../units';

/** One row of a bill that came from the library. */
interface Use {
  library_item_id: string;
  /** Identifies the row's section, or its bill at the top level. */
  section: string;
  unit: string;
  unit_price: Decimal;
  project: string;
  /** When its bill was made, as an ISO time. */
  made: string;
}

export interface ItemUsage {
  count: number;
  /** 0 for the item used most recently. */
  recency: number;
  /** Its price in the newest bill that gives it one, and the day that the bill was made. */
  last?: Pick<Use, 'unit' | 'unit_price' | 'project'> & { date: Day };
  /** The items that most often share its section, with how often. */
  companions: [id: string, count: number][];
}

export type LibraryUsage = Record<string, ItemUsage>;

/** Only this many rows either side count, which keeps a huge section cheap and its far ends unrelated. */
const NEIGHBOURS = 8;
const COMPANIONS_KEPT = 8;

const commonestFirst = (counts: Map<string, number>): [string, number][] =>
  [...counts].sort((a, b) => b[1] - a[1]);

/** Plain counts over `uses`, the latest changed first. */
export function usageOf(uses: readonly Use[]): LibraryUsage {
  const together = new Map<string, Map<string, number>>();
  for (const rows of groupBy(uses, (use) => use.section).values()) {
    const ids = [...new Set(rows.map((use) => use.library_item_id))];
    ids.forEach((id, at) => {
      const counts = together.get(id) ?? new Map<string, number>();
      together.set(id, counts);
      for (const other of ids.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1)) {
        if (other !== id) counts.set(other, (counts.get(other) ?? 0) + 1);
      }
    });
  }
  const items = Array.from(
    groupBy(uses, (use) => use.library_item_id),
    ([id, own], recency) => {
      // Locking or renumbering an old bill changes its rows, and must not make its prices the latest.
      let priced: Use | undefined;
      for (const use of own) if (!isZero(use.unit_price) && use.made > (priced?.made ?? '')) priced = use;
      const last = priced && {
        unit: priced.unit,
        unit_price: priced.unit_price,
        project: priced.project,
        date: priced.made.slice(0, 10),
      };
      const companions = commonestFirst(together.get(id) ?? new Map()).slice(0, COMPANIONS_KEPT);
      return [id, { count: own.length, recency, last, companions }] as const;
    },
  );
  return Object.fromEntries(items);
}

interface SourcedPrice {
  unit_price: Decimal;
  date: Day | null;
  /** Where it was last used. The library's own price has none. */
  project?: string;
}

/**
 * The price to offer a line that has `current`: the last used, or once it has that, the library's again.
 * A price for another unit is no price.
 */
export function otherPrice(item: LibraryItem, usage: LibraryUsage, current = '0'): SourcedPrice | undefined {
  const used = usage[item.id]?.last;
  const listed = item.default_price ? { unit_price: item.default_price, date: item.price_date } : undefined;
  const last =
    used && used.unit_price !== item.default_price && unifyUnit(used.unit) === unifyUnit(item.unit)
      ? used
      : undefined;
  return [last, listed].find((price) => price && toCents(price.unit_price) !== toCents(current)) ?? last;
}

/** The library items of a bill's latest edit, which the server's counts may not have yet. */
export function latestIn(rows: readonly OutlineRow[]): string[] {
  let newest = 0;
  let ids: string[] = [];
  for (const { node } of rows) {
    const rev = node.rev || Infinity;
    if (!node.library_item_id || rev < newest) continue;
    if (rev > newest) [newest, ids] = [rev, []];
    ids.push(node.library_item_id);
  }
  return ids.reverse();
}

export type Reason = 'companion' | 'favourite' | 'recent';
const SUGGESTED_EACH = 5;

/** What to offer before any typing, in order, each with its reason. */
export function suggestionsFor(
  usage: LibraryUsage,
  {
    inSection,
    favourites,
    justUsed,
  }: Record<'inSection' | 'favourites', ReadonlySet<string>> & { justUsed: string[] },
): Map<string, Reason> {
  const counts = new Map<string, number>();
  for (const id of inSection) {
    for (const [other, count] of usage[id]?.companions ?? []) {
      if (!inSection.has(other)) counts.set(other, (counts.get(other) ?? 0) + count);
    }
  }
  const recent = Object.entries(usage).sort((a, b) => a[1].recency - b[1].recency);
  const offered = new Map<string, Reason>();
  const offer = (reason: Reason, ids: string[]): void => {
    for (const id of ids.filter((other) => !offered.has(other)).slice(0, SUGGESTED_EACH))
      offered.set(id, reason);
  };
  offer(
    'companion',
    commonestFirst(counts).map(([id]) => id),
  );
  offer('favourite', [...favourites]);
  offer(
    'recent',
    [...new Set([...justUsed, ...recent.map(([id]) => id)])].filter((id) => !inSection.has(id)),
  );
  return offered;
}
