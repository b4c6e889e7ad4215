import { indexById } from '@cbq/domain/collections';
import { checkInNoSet, checkPartsExist, partIds } from '@cbq/domain/library/set-parts';
import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';

import { companyParams, type Feature } from '../feature';
import { readIn } from '../plugins/company-access';
import { readUsage } from './usage';

export const library: Feature = {
  routes(api) {
    const schema = {
      tags: ['library-items'],
      summary: 'By item: its uses, last price and companions',
      params: companyParams,
    };
    api.get('/companies/:company/library-usage', { schema }, async (request) =>
      readUsage(await readIn(request, request.params.company)),
    );
  },

  guards: {
    'library-items': {
      async afterSaveAll(writer, items, stored) {
        const max = LIMITS.libraryItems;
        const grew = items.length > stored.size;
        if (grew && (await writer.count('library-items')) > max) throw new Refusal('library_full', { max });
        return [];
      },
      beforeDelete: async (writer, items) =>
        checkInNoSet(indexById(items), await writer.list('library-sets')),
    },
    'library-sets': {
      async beforeSaveAll(writer, sets) {
        const items = await writer.byId('library-items', sets.flatMap(partIds));
        for (const set of sets) checkPartsExist(set, items);
      },
    },
  },
};
