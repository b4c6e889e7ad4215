import { checkNoCycle } from '@cbq/domain/classifications';

import type { Feature } from '../feature';

export const projects: Feature = {
  guards: {
    classifications: {
      async beforeSave(writer, row, before) {
        if (before) checkNoCycle(await writer.list('classifications'), row);
      },
    },
    projects: {
      async afterSave({ actor }, project, before) {
        // The rest of the same batch may already fill the new project.
        if (!before && actor.projects !== 'all') actor.projects = new Set([...actor.projects, project.id]);
      },
    },
  },
};
