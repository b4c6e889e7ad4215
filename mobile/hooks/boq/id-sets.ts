export type Ids = ReadonlySet<string>;

export const NO_IDS: Ids = new Set();

export function toggled(ids: Ids, id: string): Ids {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}
