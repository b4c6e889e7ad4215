import { undoWrites } from '@cbq/domain/bring-in/library-undo';
import { useRef, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { ApiFailure } from '@/services/core/api';
import { type ImportRequest, type ImportResult, runImport } from '@/services/entities/sheets';

import { useOnlineAction } from '../core/useOnlineAction';

export type { ImportResult };

export interface ImportRun {
  result: ImportResult | undefined;
  /** How much of the file has been sent, while it is imported or undone. */
  progress: number | undefined;
  failure: ApiFailure | undefined;
  undone: boolean;
  canUndo: boolean;
  start: () => Promise<ImportResult | undefined>;
  undo: () => Promise<void>;
}

interface Attempt {
  request: ImportRequest;
  parentId: string | null | undefined;
  key: string;
}

/** Imports what was previewed, into a bill or else the library, and undoes it. */
export function useImportRun(
  path: string,
  request: ImportRequest | undefined,
  bill: { id: string; parentId: string | null } | undefined,
): ImportRun {
  const workspace = useWorkspace();
  const action = useOnlineAction({ quiet: true });
  const [result, setResult] = useState<ImportResult>();
  const [progress, setProgress] = useState(0);
  const [last, setLast] = useState<{ request?: ImportRequest; undone?: boolean }>({});
  const unanswered = useRef<Attempt>(undefined);
  const writes = result && 'created_ids' in result ? undoWrites(result) : [];

  const start: ImportRun['start'] = async () => {
    if (!request) return undefined;
    const parentId = bill?.parentId;
    setLast({ request });
    setProgress(0);
    const imported = await action.run(async (api, newKey) => {
      // The same key again, so that an import whose answer was lost is not made twice.
      const earlier = unanswered.current;
      const key = earlier?.request === request && earlier.parentId === parentId ? earlier.key : newKey;
      unanswered.current = { request, parentId, key };
      const answer = await runImport(api, path, request, { parentId, key, onProgress: setProgress });
      unanswered.current = undefined;
      return answer;
    });
    if (bill && imported && 'top_ids' in imported && imported.top_ids.length > 0)
      workspace.history.record(bill.id, [{ type: 'delete', ids: imported.top_ids }]);
    setResult(imported);
    return imported;
  };

  const undo: ImportRun['undo'] = async () => {
    setProgress(1);
    const done = await action.run(async (api, key) =>
      bill
        ? workspace.history.step('undo', bill.id)
        : api.save(workspace.companyId, key, { type: 'rows', writes }),
    );
    if (!done) return;
    setResult(undefined);
    setLast({ request, undone: true });
  };

  const isCurrent = last.request === request;
  return {
    result,
    progress: action.busy ? progress : undefined,
    failure: isCurrent ? action.failure : undefined,
    undone: isCurrent && !!last.undone,
    canUndo: result && 'top_ids' in result ? result.top_ids.length > 0 : writes.length > 0,
    start,
    undo,
  };
}
