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
  /** Undo was the last thing asked for. Once there is no result, it is done. */
  undoing: boolean;
  canUndo: boolean;
  start: () => Promise<void>;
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
  const [last, setLast] = useState<{ request?: ImportRequest; undoing?: boolean }>({});
  const unanswered = useRef<Attempt>(undefined);
  const writes = result && 'created_ids' in result ? undoWrites(result) : [];

  const start: ImportRun['start'] = async () => {
    if (!request) return;
    const parentId = bill?.parentId;
    setLast({ request });
    setProgress(0);
    await action.run(async (api, newKey) => {
      // The same key again, so that an import whose answer was lost is not made twice.
      const earlier = unanswered.current;
      const key = earlier?.request === request && earlier.parentId === parentId ? earlier.key : newKey;
      unanswered.current = { request, parentId, key };
      const answer = await runImport(api, path, request, { parentId, key, onProgress: setProgress });
      unanswered.current = undefined;
      if (bill && 'top_ids' in answer && answer.top_ids.length > 0)
        workspace.history.record(bill.id, [{ type: 'delete', ids: answer.top_ids }]);
      // It can be read while the new rows are still on their way to this device.
      setResult(answer);
    });
  };

  const undo: ImportRun['undo'] = async () => {
    setLast({ request, undoing: true });
    setProgress(1);
    const done = await action.run(async (api, key) =>
      bill
        ? workspace.history.step('undo', bill.id)
        : api.save(workspace.companyId, key, { type: 'rows', writes }),
    );
    if (done) setResult(undefined);
  };

  const isCurrent = last.request === request;
  return {
    result,
    progress: action.busy ? progress : undefined,
    failure: isCurrent ? action.failure : undefined,
    undoing: isCurrent && !!last.undoing,
    canUndo: result && 'top_ids' in result ? result.top_ids.length > 0 : writes.length > 0,
    start,
    undo,
  };
}
