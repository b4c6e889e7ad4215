import { rowTitle } from '@cbq/domain/boq/outline';
import { LogBook } from '@cbq/domain/certificates/log-book';
import type { LogEntry } from '@cbq/domain/models/certificate';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { useOutlines } from '../boq/useOutline';
import { useCanWrite, useRows, useTable } from '../core/useStore';

export function useLogBook(): LogBook {
  const certificates = useRows('certificates');
  const nodes = useTable('boq-nodes');
  return useMemo(() => new LogBook(certificates, nodes), [certificates, nodes]);
}

/** Each row's number and text, by its id. */
export function useItemTitles(): ReadonlyMap<string, string> {
  const outlines = useOutlines();
  return useMemo(
    () =>
      new Map([...outlines.values()].flatMap(({ rows }) => rows.map((row) => [row.node.id, rowTitle(row)]))),
    [outlines],
  );
}

/** Opens an entry in its form, or for reading when it cannot be changed. */
export function useOpenEntry(): (entry: LogEntry) => void {
  const book = useLogBook();
  const writable = useCanWrite('log-entries');
  return (entry) => {
    const { project_id, id } = entry;
    if (writable && !book.isCertified(entry)) router.push(`/projects/${project_id}/log-entries/edit/${id}`);
    else router.push(`/projects/${project_id}/log-entries/${id}`);
  };
}
