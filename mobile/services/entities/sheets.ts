import type { Encoding, SheetMapping } from '@cbq/domain/sheets/mapping';
import type { BoqImportResult, ImportPreview, LibraryImportResult } from '@cbq/domain/sheets/report';

import type { Api } from '../core/api';
import { formWith, type PickedFile } from '../device/pickFile';

export type ImportResult = BoqImportResult | LibraryImportResult;

/** A file, and what the user has said about reading it. The server guesses the rest. */
export interface ImportRequest {
  file: PickedFile;
  sheets?: string[];
  corrections: ReadonlyMap<string, SheetMapping>;
  recognise: boolean;
  encoding?: Encoding;
}

type OnProgress = (share: number) => void;

export const importPath = (companyId: string, boqId: string | undefined): string =>
  boqId ? `/boqs/${boqId}/import` : `/companies/${companyId}/library-items/import`;

export const libraryExportPath = (companyId: string): string =>
  `/companies/${companyId}/library-items/export.xlsx`;

export const projectBillsPath = (companyId: string, projectId: string): string =>
  `/companies/${companyId}/boqs?project_id=${projectId}`;

export const billRowsPath = (boqId: string): string => `/boqs/${boqId}`;

function importForm(request: ImportRequest, parentId?: string | null): FormData {
  const { file, sheets = [], corrections, recognise, encoding } = request;
  return formWith(file, {
    mapping: JSON.stringify(sheets.map((sheet) => ({ ...corrections.get(sheet), sheet }))),
    recognise: String(recognise),
    ...(encoding && { encoding }),
    ...(parentId && { parent_id: parentId }),
  });
}

export const previewImport = (
  api: Api,
  path: string,
  request: ImportRequest,
  onProgress: OnProgress,
): Promise<ImportPreview> => api.upload(`${path}/preview`, importForm(request), { onProgress });

export const runImport = (
  api: Api,
  path: string,
  request: ImportRequest,
  { parentId, ...options }: { parentId?: string | null; key: string; onProgress: OnProgress },
): Promise<ImportResult> => api.upload(path, importForm(request, parentId), options);
