import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { type ApiFailure, asFailure } from '@/services/core/api';

import { useStoreValue } from './useStore';

export interface ServerData<T> {
  /** The last answer that this device has had. */
  data?: T;
  failure?: ApiFailure;
}

const RETRY_MS = 3000;

/**
 * What the server computes across projects, cached for use without signal.
 * It is fetched again when the connection returns and when `version` changes, and soon after a passing failure.
 */
export function useServerData<T>(path: string | undefined, version?: unknown): ServerData<T> {
  const { api, shelf } = useWorkspace();
  const online = useStoreValue(({ sync }) => !sync.failure);
  const access = useStoreValue(({ store }) => store.company.snapshot?.access);
  const [state, setState] = useState<ServerData<T> & { path?: string }>({});

  useEffect(() => {
    if (!path) return;
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const cache = shelf.within('computed');
    const merge = (update: (known: ServerData<T>) => ServerData<T>): void => {
      if (current) setState((now) => ({ ...update(now.path === path ? now : {}), path }));
    };

    void cache.get<{ access?: string; data: T }>(path).then((cached) => {
      if (cached && cached.access === access)
        merge((known) => ({ ...known, data: known.data ?? cached.data }));
    });
    const ask = (): void =>
      void api.get<T>(path).then(
        (data) => {
          merge(() => ({ data }));
          // Only a copy, which the server can give again.
          cache.set(path, { access, data }).catch(() => undefined);
        },
        (error) => {
          const failure = asFailure(error, currentLanguage());
          merge((known) => ({ ...known, failure }));
          if (current && online && failure.passing) retry = setTimeout(ask, RETRY_MS);
        },
      );
    ask();
    return () => {
      current = false;
      clearTimeout(retry);
    };
  }, [api, shelf, path, version, online, access]);

  return state.path === path ? state : {};
}
