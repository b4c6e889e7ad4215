import { z } from 'zod';

import { sheetMapping } from './mapping';

// What the import routes answer. The app takes its types from here.

const rowNote = z.object({
  sheet: z.string(),
  row: z.int(),
  code: z.string(),
  reason: z.string(),
  /** The start of the row's text. */
  text: z.string(),
});
export type RowNote = z.infer<typeof rowNote>;

const importedRow = z.object({
  sheet: z.string(),
  row: z.int(),
  number: z.string(),
  text: z.string(),
  unit: z.string(),
  quantity: z.string().nullable(),
  price: z.string().nullable(),
});
export type ImportedRow = z.infer<typeof importedRow>;

const report = z.object({
  /** How many items. */
  imported: z.int(),
  items: z.array(importedRow),
  rejected: z.array(rowNote),
  skipped: z.array(rowNote),
  /** Imported rows to check: rounded figures, a missing quantity, an unreadable price. */
  flagged: z.array(rowNote),
});
export type ImportReport = z.infer<typeof report>;

const statedTotal = z.object({ amount: z.string(), sheet: z.string(), row: z.int() });
export type StatedTotal = z.infer<typeof statedTotal>;

export const boqImportResult = report.extend({
  sections: z.int(),
  total: z.string(),
  /** What rounding quantities to 3 places and prices to 2 added to the total. */
  rounding: z.string(),
  stated_total: statedTotal.nullable(),
  /** The importer's role may not set prices, so they were left out. */
  without_prices: z.boolean(),
  /** Deleting these rows undoes the import. */
  top_ids: z.array(z.string()),
});
export type BoqImportResult = z.infer<typeof boqImportResult>;

export const libraryImportResult = report.extend({
  /** Deleting these, and putting back the earlier values of `updated`, undoes the import. */
  created_ids: z.array(z.string()),
  updated: z.array(z.object({ id: z.string(), before: z.record(z.string(), z.unknown()) })),
});
export type LibraryImportResult = z.infer<typeof libraryImportResult>;

const previewRow = importedRow.omit({ sheet: true }).extend({
  /** `text` became part of a description. */
  kind: z.enum(['section', 'item', 'text', 'skipped', 'rejected']),
  reason: z.string(),
  /** The cells as the sheet has them, where they are text. */
  written: z.object({ quantity: z.string(), price: z.string() }),
});
export type PreviewRow = z.infer<typeof previewRow>;

const sheetPreview = z.object({
  name: z.string(),
  hidden: z.boolean(),
  /** Null for a sheet that is not chosen. */
  reading: z
    .object({
      mapping: sheetMapping,
      columns: z.array(z.object({ letter: z.string(), sample: z.string() })),
      items: z.int(),
      rejected: z.int(),
      total: z.string(),
      doubt: z.object({ row: z.int(), text: z.string() }).nullable(),
      rows: z.array(previewRow),
    })
    .nullable(),
});
export type SheetPreview = z.infer<typeof sheetPreview>;

export const importPreview = z.object({ sheets: z.array(sheetPreview) });
export type ImportPreview = z.infer<typeof importPreview>;
