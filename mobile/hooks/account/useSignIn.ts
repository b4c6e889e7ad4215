import { codeAnswer, codeRequest } from '@cbq/domain/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { currentLanguage } from '@/locales';
import { asFailure } from '@/services/core/api';
import { requestCode, verifyCode } from '@/services/entities/account';
import { showNotice } from '@/utils/notices';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

interface SignIn {
  emailForm: SchemaForm<{ email: string }>;
  codeForm: SchemaForm<{ code: string }>;
  /** The address that a code was sent to. */
  sentTo: string | undefined;
  sendAgain: () => Promise<void>;
  startOver: () => void;
}

const codeOnly = codeAnswer.pick({ code: true });

export function useSignIn(): SignIn {
  const { t } = useTranslation();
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

  async function sendAgain(): Promise<void> {
    try {
      await requestCode(api, sentTo ?? '');
      codeForm.reset();
      showNotice(t('account.sentAgain'));
    } catch (error) {
      codeForm.setError('root', { message: asFailure(error, currentLanguage()).message });
    }
  }

  return { emailForm, codeForm, sentTo, sendAgain, startOver: () => setSentTo(undefined) };
}
