import { groupBy, inChunks } from '@cbq/domain/collections';
import { checkDailyHours } from '@cbq/domain/diary/hours';

import { IDS_A_QUERY } from '../db/reader';
import type { Feature } from '../feature';

export const diary: Feature = {
  guards: {
    'time-entries': {
      // Every project counts, also those that the author cannot see.
      async beforeSaveAll(writer, entries) {
        const byWorker = groupBy(entries, ({ worker_id }) => worker_id);
        const stored = [];
        for (const [worker_id, own] of byWorker)
          for (const dates of inChunks([...new Set(own.map(({ date }) => date))], IDS_A_QUERY)) {
            const query = writer.matching('time-entries', { worker_id }).where('date', 'in', dates);
            stored.push(await writer.run('time-entries', query));
          }
        checkDailyHours(entries, stored.flat(), await writer.byId('workers', byWorker.keys()));
      },
    },
  },
};
