import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useRows } from '@/hooks/core/useStore';

import { CompanyFields } from '../account/CompanyFields';
import { FormScreen } from '../form/FormScreen';

export function CompanyForm(): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('companies', useRows('companies')[0]);
  return (
    <FormScreen title={t('team.company')} form={form}>
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}
