import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';

import type { Feature } from '../feature';

export const library: Feature = {
  guards: {
    'library-items': {
      async afterCreating(writer) {
        const max = LIMITS.libraryItems;
        if ((await writer.count('library-items')) > max) throw new Refusal('library_full', { max });
      },
    },
  },
};
