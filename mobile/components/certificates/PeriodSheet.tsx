import type { Certificate } from '@cbq/domain/models/certificate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { billName } from '@/hooks/boq/useItemChoices';
import { usePeriodForm } from '@/hooks/certificates/usePeriodForm';
import { useProjectId } from '@/hooks/core/useStore';
import { layout } from '@/styles/theme';

import { DayField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { SelectBox } from '../form/SelectBox';

/** Changes a draft's period, or creates a draft and opens it. */
export function PeriodSheet({ draft, onClose }: { draft?: Certificate; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectId();
  const { id, form, bills, chooseBill } = usePeriodForm(draft);
  const { control } = form;
  const boqId = useWatch({ control, name: 'boq_id' });
  const finish = (): void => {
    onClose();
    if (!draft) router.push(`/projects/${projectId}/certificates/${id}`);
  };

  return (
    <FormSheet
      title={t(draft ? 'certificates.changePeriod' : 'certificates.newCertificate')}
      form={form}
      onClose={onClose}
      onSaved={finish}
    >
      {!draft && bills.length > 1 && (
        <SelectBox
          label={t('certificates.bill')}
          options={bills.map((bill) => ({ value: bill.id, label: billName(bill) }))}
          value={boqId}
          onChange={chooseBill}
        />
      )}
      <View style={layout.columns}>
        <DayField
          control={control}
          name="period_from"
          label={t('certificates.from')}
          required
          style={layout.fill}
        />
        <DayField
          control={control}
          name="period_to"
          label={t('certificates.to')}
          required
          style={layout.fill}
        />
      </View>
    </FormSheet>
  );
}
