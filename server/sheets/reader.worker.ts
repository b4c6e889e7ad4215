import { randomUUID } from 'node:crypto';

import type { Language } from '@cbq/domain/language';
import type { RefusalCode } from '@cbq/domain/locales';
import { Refusal, type RefusalParams } from '@cbq/domain/refusal';
import { planBoqImport } from '@cbq/domain/sheets/boq-import';
import { type ReadOptions, readSheets } from '@cbq/domain/sheets/choose-sheets';
import { planLibraryImport } from '@cbq/domain/sheets/library-import';
import type { Encoding } from '@cbq/domain/sheets/mapping';
import { previewOf } from '@cbq/domain/sheets/preview';
import type { Sheet } from '@cbq/domain/sheets/grid';
import { returnedRows } from '@cbq/domain/tenders/returned-rows';

import { parseWorkbook } from './workbook';

export interface JobInput extends ReadOptions {
  file: Uint8Array;
  encoding?: Encoding;
  language: Language;
  withPrices?: boolean;
}

const JOBS = {
  preview: (sheets: Sheet[], input: JobInput) =>
    // Among several sheets, the preview is where an overlong one gets unticked.
    previewOf(
      sheets,
      readSheets(sheets, sheets.length > 1 ? { ...input, mostItems: undefined } : input),
      input.language,
    ),
  boq: (sheets: Sheet[], { language, withPrices = true, ...input }: JobInput) =>
    planBoqImport(sheets, readSheets(sheets, input), { language, withPrices, newId: randomUUID }),
  library: (sheets: Sheet[], input: JobInput) =>
    planLibraryImport(sheets, readSheets(sheets, input), input.language),
  offer: (sheets: Sheet[], input: JobInput) => returnedRows(readSheets(sheets, input), input.language),
};

export type JobName = keyof typeof JOBS;
export type JobResult<N extends JobName> = ReturnType<(typeof JOBS)[N]>;

/** A refusal loses its class between threads, so it travels as data. */
export type JobAnswer<N extends JobName> =
  { result: JobResult<N> } | { code: RefusalCode; params: RefusalParams };

export default function runJob({ name, input }: { name: JobName; input: JobInput }): JobAnswer<JobName> {
  try {
    return { result: JOBS[name](parseWorkbook(input.file, input.encoding), input) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, params: error.params };
    throw error;
  }
}
