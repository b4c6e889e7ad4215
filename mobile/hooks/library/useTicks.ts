import { useState } from 'react';

export interface Ticks {
  has: (id: string) => boolean;
  toggle: (id: string) => void;
}

/** A tick for each row of a list, which starts as `initially` says. */
export function useTicks(initially: (id: string) => boolean): Ticks {
  const [changed, setChanged] = useState<Record<string, boolean>>({});
  const has = (id: string): boolean => changed[id] ?? initially(id);
  return { has, toggle: (id) => setChanged({ ...changed, [id]: !has(id) }) };
}
