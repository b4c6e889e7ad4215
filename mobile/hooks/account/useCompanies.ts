import type { Membership } from '@cbq/domain/account';
import { ENTITIES, type RowInput } from '@cbq/domain/models';
import { compareText } from '@cbq/domain/text';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { createCompany, fetchAccount } from '@/services/entities/account';
import { newId } from '@/utils/ids';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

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

export function useNewCompanyForm(): SchemaForm<RowInput<'companies'>> {
  const { change, api } = useSession();
  // The same details sent again after a timeout must not make a second company.
  const [keys] = useState(new Map<string, string>());

  return useSchemaForm(
    ENTITIES.companies.input,
    { name: '', oib: '', address: '', vat_payer: true },
    async (values) => {
      const details = JSON.stringify(values);
      const key = keys.get(details) ?? newId();
      keys.set(details, key);
      const { id } = await createCompany(api, values, key);
      change({ account: await fetchAccount(api), companyId: id });
    },
  );
}
