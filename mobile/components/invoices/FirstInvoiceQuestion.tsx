import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useActor, useRow } from '@/hooks/core/useStore';
import { useFirstInvoiceQuestion } from '@/hooks/invoices/useFirstInvoiceQuestion';

import { CompanyFields } from '../account/CompanyFields';
import { PushButton } from '../buttons/PushButton';
import { FormScreen } from '../form/FormScreen';
import { Screen } from '../layout/Screen';
import { ProfileFields } from '../team/ProfileFields';
import { Banner } from '../ui/Banner';

interface Step {
  title: string;
  footer: ReactNode;
  onSaved: () => void;
}

function OperatorStep(step: Step): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('members', useRow('members', useActor().member_id));
  return (
    <FormScreen {...step} form={form}>
      <Banner message={t('invoices.askOperator')} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

function SellerStep(step: Step): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('companies', useRow('companies', useActor().company_id));
  return (
    <FormScreen {...step} form={form}>
      <Banner message={t('invoices.askSeller')} />
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}

/** Asks once for the details that e-invoices need, then shows its children. */
export function FirstInvoiceQuestion({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { topic, next } = useFirstInvoiceQuestion();
  if (!topic) return children;
  if (topic === 'loading') return <Screen title={t('invoices.new')} state="loading" />;
  const Question = topic === 'operator' ? OperatorStep : SellerStep;
  return (
    <Question
      title={t('invoices.beforeFirst')}
      footer={<PushButton label={t('invoices.later')} variant="text" onPress={next} />}
      onSaved={next}
    />
  );
}
