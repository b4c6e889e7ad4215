import type { SheetMapping } from '@cbq/domain/sheets/mapping';
import type { SheetPreview } from '@cbq/domain/sheets/report';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { type ApiFailure, asFailure } from '@/services/core/api';
import { type ImportRequest, previewImport } from '@/services/entities/sheets';

export type ReadSheet = NonNullable<SheetPreview['reading']> & { name: string };

export interface ImportPreviewState {
  request: ImportRequest | undefined;
  /** From the last answer about this file. They stay in view while a correction is being read. */
  sheets: SheetPreview[];
  /** The chosen sheets, with the corrections that the server has not answered yet. */
  read: ReadSheet[];
  /** How much of the file has been sent, while an answer is awaited. */
  progress: number | undefined;
  failure: ApiFailure | undefined;
  start: (request: ImportRequest | undefined) => void;
  /** With nothing to change, it tries again. */
  change: (fields: Partial<ImportRequest>) => void;
  correct: (sheet: string, correction: SheetMapping) => void;
}

/** Each preview uploads the file again, so quick corrections go together. */
const PAUSE_MS = 250;

/** Keeps the server's reading of a file in step with the user's corrections. */
export function useImportPreview(path: string): ImportPreviewState {
  const workspace = useWorkspace();
  const [request, setRequest] = useState<ImportRequest>();
  const [sheets, setSheets] = useState<SheetPreview[]>([]);
  const [status, setStatus] = useState<{ of?: ImportRequest; progress?: number; failure?: ApiFailure }>({});

  useEffect(() => {
    if (!request) return;
    let current = true;
    const report = (news: typeof status): void => void (current && setStatus({ ...news, of: request }));
    // `online` sends the queue first, which may hold the bill itself.
    const ask = (): Promise<void> =>
      workspace
        .online(async (api) => {
          if (!current) return;
          const preview = await previewImport(api, path, request, (progress) => report({ progress }));
          if (current) setSheets(preview.sheets);
          report({});
        })
        .catch((error) => report({ failure: asFailure(error, currentLanguage()) }));
    const timer = setTimeout(ask, request.sheets ? PAUSE_MS : 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [workspace, path, request]);

  const read = sheets.flatMap(({ name, reading }) =>
    reading && request?.sheets?.includes(name) !== false
      ? { ...reading, name, mapping: { ...reading.mapping, ...request?.corrections.get(name) } }
      : [],
  );
  // Naming the sheets keeps a correction from changing which of them are taken.
  const taken = request?.sheets ?? (read.length > 0 ? read.map(({ name }) => name) : undefined);
  const change: ImportPreviewState['change'] = (fields) =>
    setRequest(request && { ...request, sheets: taken, ...fields });
  const { progress, failure } =
    !request || status.of === request ? status : { progress: 0, failure: undefined };

  return {
    request,
    sheets,
    read,
    progress,
    failure,
    change,
    start(fresh) {
      setRequest(fresh);
      setSheets([]);
      setStatus({});
    },
    correct(sheet, correction) {
      const corrections = new Map(request?.corrections);
      change({ corrections: corrections.set(sheet, { ...corrections.get(sheet), ...correction }) });
    },
  };
}
