import { sectionsAround, visibleRows } from '@cbq/domain/boq/editing';
import { type OutlineRow, rowTitle } from '@cbq/domain/boq/outline';
import { wordFilter } from '@cbq/domain/text';
import { useMemo, useState } from 'react';

type Ids = ReadonlySet<string>;

export interface BillView {
  shown: OutlineRow[];
  collapsed: Ids;
  selected: Ids;
  /** The rows last added or jumped to. */
  marked: Ids;
  /** Undefined while Find is closed. */
  query: string | undefined;
  setQuery: (query: string | undefined) => void;
  setCollapsed: (ids: Ids) => void;
  toggleCollapsed: (id: string) => void;
  toggleSelected: (id: string) => void;
  clearSelection: () => void;
  reveal: (ids: string[]) => void;
}

const NONE: Ids = new Set();

function toggled(ids: Ids, id: string): Ids {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Which of a bill's rows are shown, selected and marked. */
export function useBillView(rows: readonly OutlineRow[], startCollapsed: Ids = NONE): BillView {
  const [collapsed, setCollapsed] = useState(startCollapsed);
  const [selected, setSelected] = useState(NONE);
  const [marked, setMarked] = useState(NONE);
  const [query, setQuery] = useState<string>();

  // Opened while rendering, because new rows reach `rows` only after `reveal` is called.
  const [opened, setOpened] = useState(marked);
  if (opened !== marked) {
    const around = sectionsAround(rows, marked);
    setOpened(marked);
    setCollapsed(new Set([...collapsed].filter((id) => !around.has(id))));
  }

  const shown = useMemo(() => {
    if (!query?.trim()) return visibleRows(rows, collapsed);
    const matches = wordFilter(query);
    return rows.filter((row) => matches(rowTitle(row)));
  }, [rows, collapsed, query]);

  return {
    shown,
    collapsed,
    selected,
    marked,
    query,
    setQuery,
    setCollapsed,
    toggleCollapsed: (id) => setCollapsed((ids) => toggled(ids, id)),
    toggleSelected: (id) => setSelected((ids) => toggled(ids, id)),
    clearSelection: () => setSelected(NONE),
    reveal: (ids) => {
      setQuery(undefined);
      setMarked(new Set(ids));
    },
  };
}
