import { changesTerms, checkNoneApproved, checkTermsOpen } from '@cbq/domain/certificates/certified';
import { quantityOf } from '@cbq/domain/certificates/log-book';
import { checkDeletedFromEnd, checkSpan, type Period } from '@cbq/domain/certificates/periods';
import { groupBy, indexById } from '@cbq/domain/collections';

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
    async beforeSaveAll(writer, nodes, stored) {
      const changed = nodes.filter((node) => changesTerms(node, stored.get(node.id)));
      for (const [boqId, own] of groupBy(changed, ({ boq_id }) => boq_id)) {
        const series = await readSeries(writer, boqId);
        if (series.length === 0) continue;
        const ids = own.map(({ id }) => id);
        checkTermsOpen(own, series, await writer.listBy('log-entries', 'node_id', ids));
      }
    },
  },

  projects: {
    async beforeDelete(writer, projects) {
      for (const { id } of projects) {
        const certificates = writer.matching('certificates', { project_id: id }).clearSelect();
        checkNoneApproved(await certificates.select('status').$castTo<Pick<Period, 'status'>>().execute());
      }
    },
  },
};
