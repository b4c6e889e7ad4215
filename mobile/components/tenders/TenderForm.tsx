import { compareBills } from '@cbq/domain/boq/order';
import type { Row } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectId, useRows } from '@/hooks/core/useStore';
import { useTenderForm } from '@/hooks/tenders/useTenderForm';

import { bind, ChoiceField, DayField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { BiddersBox } from './BiddersBox';

const BiddersField = bind(BiddersBox);

export function TenderForm({ tender }: { tender?: Row<'tenders'> }): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectId();
  const bills = [...useRows('boqs')]
    .sort(compareBills)
    .map(({ id, title, version }) => ({ id, label: `${title} · ${t('detail.version', { version })}` }));
  const form = useTenderForm(tender, bills.length === 1 ? bills[0]?.id : undefined);
  const { control } = form;

  return (
    <FormScreen
      title={t(tender ? 'tenders.edit' : 'tenders.new')}
      form={form}
      onSaved={tender ? undefined : () => router.replace(`/projects/${projectId}/tenders/${form.id}`)}
    >
      <TextField control={control} name="title" label={t('common.title')} required autoFocus={!tender} />
      <ChoiceField
        control={control}
        name="boq_id"
        label={t('tenders.bill')}
        required
        choices={bills}
        disabled={!!tender}
      />
      <DayField control={control} name="deadline" label={t('tenders.deadline')} />
      {tender?.status !== 'awarded' && (
        <BiddersField
          control={control}
          name="partner_ids"
          label={t('tenders.bidders')}
          saved={form.savedPartnerIds}
        />
      )}
    </FormScreen>
  );
}
