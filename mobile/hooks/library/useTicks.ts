import { useState } from 'react';

export interface Ticks {
  has: (id: string) => boolean;
  toggle: (id: string) => void;
  setAll: (ticked: boolean) => void;
}

/** A tick for each row of a list, which starts as `initially` says. */
export function useTicks(initially: (id: string) => boolean): Ticks {
  const [{ all, changed }, setState] = useState<{ all?: boolean; changed: Record<string, boolean> }>({
    changed: {},
  });
  const has = (id: string): boolean => changed[id] ?? all ?? initially(id);
  return {
    has,
    toggle: (id) => setState({ all, changed: { ...changed, [id]: !has(id) } }),
    setAll: (ticked) => setState({ all: ticked, changed: {} }),
  };
}
