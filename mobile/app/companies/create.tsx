import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyFields } from '@/components/account/CompanyFields';
import { FormScreen } from '@/components/form/FormScreen';
import { useNewCompanyForm } from '@/hooks/account/useNewCompanyForm';
import { restartAt } from '@/utils/navigation';

export default function NewCompanyRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useNewCompanyForm();
  return (
    <FormScreen
      title={t('account.newCompany')}
      form={form}
      saveLabel={t('common.create')}
      onSaved={() => restartAt('/')}
    >
      <CompanyFields control={form.control} isNew />
    </FormScreen>
  );
}
