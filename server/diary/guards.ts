import { groupBy } from '@cbq/domain/collections';
import { checkDailyHours } from '@cbq/domain/diary/hours';

import type { Feature } from '../feature';

export const diary: Feature = {
  guards: {
    'time-entries': {
      // Every project counts, also those that the author cannot see.
      async beforeSaveAll(writer, entries) {
        const byWorker = groupBy(entries, ({ worker_id }) => worker_id);
        const stored = [];
        for (const [worker_id, own] of byWorker) {
          const dates = own.map(({ date }) => date);
          stored.push(await writer.listBy('time-entries', 'date', dates, { worker_id }));
        }
        checkDailyHours(entries, stored.flat(), await writer.byId('workers', byWorker.keys()));
      },
    },
  },
};
