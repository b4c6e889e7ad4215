import { LogBook } from '@cbq/domain/certificates/log-book';
import type { LogEntry } from '@cbq/domain/models/certificate';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { useCanWrite, useRows, useTable } from '../core/useStore';

export function useLogBook(): LogBook {
  const certificates = useRows('certificates');
  const nodes = useTable('boq-nodes');
  return useMemo(() => new LogBook(certificates, nodes), [certificates, nodes]);
}

export function useCanEditEntry(): (entry: LogEntry) => boolean {
  const book = useLogBook();
  const writable = useCanWrite('log-entries');
  return (entry) => writable && !book.isCertified(entry);
}

/** Opens an entry in its form, or for reading when it cannot be changed. */
export function useOpenEntry(): (entry: LogEntry) => void {
  const canEdit = useCanEditEntry();
  return (entry) => {
    const { project_id, id } = entry;
    if (canEdit(entry)) router.push(`/projects/${project_id}/log-entries/edit/${id}`);
    else router.push(`/projects/${project_id}/log-entries/${id}`);
  };
}
