import { changesTerms, checkNoneApproved, checkTermsOpen } from '@cbq/domain/certificates/certified';
import { quantityOf } from '@cbq/domain/certificates/log-book';
import { checkDeletedFromEnd, checkSpan } from '@cbq/domain/certificates/periods';
import { indexById } from '@cbq/domain/collections';

import type { Feature } from '../feature';
import { readLogBook, readSeries } from './reading';

export const guards: Feature['guards'] = {
  'log-entries': {
    async beforeSaveAll(writer, entries, stored) {
      const book = await readLogBook(writer, [...entries, ...stored.values()]);
      const sheetIds = entries.flatMap(({ proof_sheet_id }) => proof_sheet_id ?? []);
      const sheets = await writer.byId('proof-sheets', sheetIds);
      for (const entry of entries) {
        book.checkSave(entry, stored.get(entry.id));
        entry.quantity = quantityOf(entry, sheets);
      }
    },
    async beforeDelete(writer, entries) {
      const book = await readLogBook(writer, entries);
      for (const entry of entries) book.checkOpen(entry);
    },
  },

  'proof-sheets': {
    async beforeSaveAll(writer, rows) {
      const sheets = indexById(rows);
      const users = await writer.listBy('log-entries', 'proof_sheet_id', sheets.keys());
      (await readLogBook(writer, users)).checkSheetOpen(users);
      const stale = users.filter((entry) => entry.quantity !== quantityOf(entry, sheets));
      await writer.save(
        'log-entries',
        stale.map((entry) => ({ ...entry, quantity: quantityOf(entry, sheets) })),
      );
    },
  },

  certificates: {
    async beforeSave(writer, draft, before) {
      const series = await readSeries(writer, draft.boq_id);
      checkSpan(series, draft);
      if (!before) draft.number = series.length + 1;
    },
    async beforeDelete(writer, drafts) {
      const doomed = new Set(drafts.map(({ id }) => id));
      for (const boqId of new Set(drafts.map(({ boq_id }) => boq_id)))
        checkDeletedFromEnd(await readSeries(writer, boqId), doomed);
    },
  },

  'boq-nodes': {
    async beforeSave(writer, node, before) {
      if (!changesTerms(node, before)) return;
      const entries = await writer.list('log-entries', { node_id: node.id });
      checkTermsOpen([node], await readSeries(writer, node.boq_id), entries);
    },
  },

  projects: {
    async beforeDelete(writer, projects) {
      for (const { id } of projects) checkNoneApproved(await writer.list('certificates', { project_id: id }));
    },
  },
};
