import { codeAnswer, codeRequest } from '@cbq/domain/account';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { requestCode, verifyCode } from '@/services/entities/account';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

interface SignIn {
  emailForm: SchemaForm<{ email: string }>;
  codeForm: SchemaForm<{ code: string }>;
  /** The address that a code was sent to. */
  sentTo: string | undefined;
  startOver: () => void;
}

const codeOnly = codeAnswer.pick({ code: true });

export function useSignIn(): SignIn {
  const { session, change, api } = useSession();
  const [sentTo, setSentTo] = useState<string>();

  const codeForm = useSchemaForm(codeOnly, { code: '' }, async ({ code }) => {
    const { token, ...account } = await verifyCode(api, sentTo ?? '', code);
    const companies = account.memberships.map(({ company_id }) => company_id);
    const companyId =
      companies.length === 1 ? companies[0] : companies.find((id) => id === session.companyId);
    change({ token, account, companyId });
  });

  const emailForm = useSchemaForm(
    codeRequest,
    { email: session.account?.user.email ?? '' },
    async ({ email }) => {
      await requestCode(api, email);
      codeForm.reset();
      setSentTo(email.trim());
    },
  );

  return { emailForm, codeForm, sentTo, startOver: () => setSentTo(undefined) };
}
