import { useEffect, useState } from 'react';

import type { LocalStore } from '@/services/store/localStore';

import { useStoreValue } from '../core/useStore';

export interface SyncStatus {
  offline: boolean;
  /** Why a server that answers does not take edits. */
  serverProblem: string | undefined;
  storageProblem: LocalStore['storageProblem'];
  unsent: number;
  refused: number;
  conflicts: number;
}

export function useSyncStatus(): SyncStatus {
  return {
    offline: useStoreValue(({ sync }) => !!sync.failure?.unreachable),
    serverProblem: useStoreValue(({ sync: { failure } }) =>
      failure?.unreachable ? undefined : failure?.message,
    ),
    storageProblem: useStoreValue(({ store }) => store.storageProblem),
    unsent: useStoreValue(({ store }) => store.queue.thatAre('waiting').length),
    refused: useStoreValue(({ store }) => store.queue.thatAre('refused').length),
    conflicts: useStoreValue(({ store }) => store.conflicts.entries.length),
  };
}

/** An edit is usually sent before this, and then the indicator stays still. */
const USUAL_SEND_MS = 1500;

/** Whether `sending` has gone on for longer than usual. */
export function useIsSlow(sending: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!sending) return;
    const timer = setTimeout(() => setSlow(true), USUAL_SEND_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [sending]);
  return slow;
}
