import { userIdFor } from '../auth/sessions';
import type { Feature } from '../feature';

export const team: Feature = {
  guards: {
    members: {
      async beforeSave(writer, member, before) {
        if (!before) member.user_id = await userIdFor(writer.db, member.email);
      },
    },
  },
};
