import type { StockDoc, StockDocSummary } from '@cbq/domain/models/stock';
import type { StockLevel } from '@cbq/domain/stock/levels';

import { useWorkspace } from '@/context/WorkspaceContext';
import { postedDocsPath, stockDocPath, stockPath } from '@/services/entities/stock';

import type { ScopeState } from '../core/useScopeState';
import { useServerData } from '../core/useServerData';
import { useRow, useRows } from '../core/useStore';

export interface Posted<T> {
  data: T | undefined;
  state: ScopeState;
  /** `data` is the device's last copy, as the server is out of reach. */
  stale: boolean;
}

/** A device holds only drafts. Every posting moves a store's revision, and then this is fetched again. */
function usePostedData<T>(path: string | undefined): Posted<T> {
  const version = useRows('stores').reduce((latest, { rev }) => Math.max(latest, rev), 0);
  const { data, failure } = useServerData<T>(path, version);
  if (failure && [404, 422].includes(failure.status))
    return { data: undefined, state: 'missing', stale: false };
  return { data, state: data ? 'ready' : failure ? 'unreachable' : 'loading', stale: !!data && !!failure };
}

export const useStock = (): Posted<{ items: StockLevel[] }> =>
  usePostedData(stockPath(useWorkspace().companyId));

/** `month` is `YYYY-MM`. */
export const usePostedDocs = (month: string): Posted<{ items: StockDocSummary[] }> =>
  usePostedData(postedDocsPath(useWorkspace().companyId, month));

export function useStockDoc(id: string): Posted<StockDoc> {
  const { companyId } = useWorkspace();
  const draft = useRow('stock-docs', id);
  const posted = usePostedData<StockDoc>(draft ? undefined : stockDocPath(companyId, encodeURIComponent(id)));
  return draft ? { data: draft, state: 'ready', stale: false } : posted;
}
