import { visibleRows } from '@cbq/domain/boq/editing';
import { findRows, sectionsAround } from '@cbq/domain/boq/finding';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { type Ids, NO_IDS, toggled } from './id-sets';

export interface BillView {
  shown: readonly OutlineRow[];
  collapsed: Ids;
  /** The rows last added or jumped to. */
  revealed: Ids;
  /** The same rows, for a few seconds. */
  marked: Ids;
  /** Undefined while Find is closed. */
  query: string | undefined;
  /** Undefined while nothing is typed into Find. */
  matches: Ids | undefined;
  setQuery: (query: string | undefined) => void;
  setCollapsed: (ids: Ids) => void;
  toggleCollapsed: (id: string) => void;
  reveal: (ids: string[]) => void;
}

const MARK_MS = 4000;

/** Which of a bill's rows are shown and marked. */
export function useBillView(rows: readonly OutlineRow[], startCollapsed = NO_IDS): BillView {
  const [collapsed, setCollapsed] = useState(startCollapsed);
  const [revealed, setRevealed] = useState(NO_IDS);
  const [faded, setFaded] = useState(revealed);
  const [query, setQuery] = useState<string>();

  // Opened while rendering, because new rows reach `rows` only after `reveal` is called.
  const [opened, setOpened] = useState(revealed);
  if (opened !== revealed && collapsed.size > 0) {
    const around = sectionsAround(rows, revealed);
    setCollapsed(new Set([...collapsed].filter((id) => !around.has(id))));
  }
  if (opened !== revealed) setOpened(revealed);

  useEffect(() => {
    const timer = setTimeout(() => setFaded(revealed), MARK_MS);
    return () => clearTimeout(timer);
  }, [revealed]);

  // Typing stays ahead of the search in a long bill, but closing Find must show all rows at once.
  const typed = useDeferredValue(query?.trim());
  const words = query && typed;
  const found = useMemo(() => (words ? findRows(rows, words) : undefined), [rows, words]);
  const open = useMemo(() => (collapsed.size > 0 ? visibleRows(rows, collapsed) : rows), [rows, collapsed]);

  return {
    shown: found?.rows ?? open,
    collapsed: found ? NO_IDS : collapsed,
    revealed,
    marked: faded === revealed ? NO_IDS : revealed,
    query,
    matches: found?.matches,
    setQuery,
    setCollapsed,
    toggleCollapsed: (id) => setCollapsed((ids) => toggled(ids, id)),
    reveal: (ids) => {
      if (ids.length === 0) return;
      setQuery(undefined);
      setRevealed(new Set(ids));
    },
  };
}
