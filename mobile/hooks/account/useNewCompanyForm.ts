import { ENTITIES, type RowInput } from '@cbq/domain/models';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { createCompany, fetchAccount } from '@/services/entities/account';
import { newId } from '@/utils/ids';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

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
