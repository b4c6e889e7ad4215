export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<T extends { id: string }>(rows: Iterable<T>): Map<string, T> {
  const index = new Map<string, T>();
  for (const row of rows) index.set(row.id, row);
  return index;
}

export function inChunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

/** `Object.entries`, keeping the key type. */
export function entriesOf<K extends string, V>(record: Partial<Record<K, V>>): [K, V][] {
  return Object.entries(record) as [K, V][];
}

/** The values that `source` has for the keys of `shape`. */
export function valuesFor<T extends object>(source: T, shape: object): Partial<T> {
  return Object.fromEntries(Object.keys(shape).map((key) => [key, source[key as keyof T]])) as Partial<T>;
}

/** Equality for field values, which are plain JSON. */
export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** The fields of `after` whose values are not those of `before`. */
export function changedFields<T extends object>(before: object, after: T): Partial<T> {
  const changed = Object.entries(after).filter(
    ([key, value]) => !sameValue(before[key as keyof object], value),
  );
  return Object.fromEntries(changed) as Partial<T>;
}
