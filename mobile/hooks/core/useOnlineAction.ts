import { useRef, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { type Api, type ApiFailure, asFailure } from '@/services/core/api';
import { hideNotice, showNotice } from '@/utils/notices';

export interface OnlineAction {
  busy: boolean;
  /** Why the last run failed. */
  failure: ApiFailure | undefined;
  /** Undefined after a failure, or when a run is already under way. `key` is an Idempotency-Key. */
  run: <T>(work: (api: Api, key: string) => Promise<T>) => Promise<T | undefined>;
}

/** For what needs the server, such as Issue, Post and exports. With `quiet`, the screen shows `failure` itself. */
export function useOnlineAction({ quiet = false } = {}): OnlineAction {
  const workspace = useWorkspace();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure>();

  const run: OnlineAction['run'] = async (work) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    // The last try's notice would otherwise stand over this one's success.
    if (failure && !quiet) hideNotice();
    setFailure(undefined);
    try {
      return await workspace.online(work);
    } catch (error) {
      const reason = asFailure(error, currentLanguage());
      setFailure(reason);
      if (!quiet) showNotice(reason.message, { tone: 'danger' });
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { busy, failure, run };
}
