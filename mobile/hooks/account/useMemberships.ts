import type { Membership } from '@cbq/domain/account';
import { compareText } from '@cbq/domain/text';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/context/SessionContext';
import { fetchAccount } from '@/services/entities/account';

const REFRESH_MS = 5000;

/** The user's companies: those known to the device at once, then the server's list, so that an invitation appears. */
export function useMemberships(): Membership[] {
  const { session, change, api } = useSession();
  useFocusEffect(
    useCallback(() => {
      // An answer that comes after a sign-out, or after a company was made, must not put the old account back.
      let focused = true;
      const refresh = (): void =>
        void fetchAccount(api).then(
          (account) => focused && change({ account }),
          () => undefined,
        );
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => {
        focused = false;
        clearInterval(timer);
      };
    }, [api, change]),
  );
  return [...(session.account?.memberships ?? [])].sort((a, b) =>
    compareText(a.company_name, b.company_name),
  );
}
