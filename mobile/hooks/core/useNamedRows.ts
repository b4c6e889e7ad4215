import type { Row } from '@cbq/domain/models';
import { byName } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRows } from './useStore';

export type NamedResource =
  'workers' | 'machines' | 'materials' | 'stores' | 'projects' | 'units' | 'invoice-series' | 'partners';

/** A resource's rows in the order of their names. */
export function useNamedRows<R extends NamedResource>(resource: R): Row<R>[] {
  const rows = useRows(resource);
  return useMemo(() => [...rows].sort(byName), [rows]);
}
