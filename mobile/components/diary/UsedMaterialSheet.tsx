import type { Day } from '@cbq/domain/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProjectId } from '@/hooks/core/useStore';
import { useUsedMaterialForm } from '@/hooks/diary/useUsedMaterialForm';
import { useStoreChoices } from '@/hooks/stock/useStockChoices';

import { BillItemField } from '../form/BillItemBox';
import { ChoiceField, DayField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { MaterialFields } from '../stock/MaterialFields';

/** `onClose` is given the day that the entry is on. */
export function UsedMaterialSheet({ day, onClose }: { day: Day; onClose: (day: Day) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useUsedMaterialForm(day);
  const { control } = form;
  const stores = useStoreChoices(useProjectId());
  return (
    <FormSheet
      title={t('diary.materialsUsed')}
      form={form}
      onClose={() => onClose(day)}
      onSaved={() => onClose(form.getValues('date'))}
    >
      <ChoiceField control={control} name="store_from" label={t('stock.store_from')} required {...stores} />
      <MaterialFields control={control} storeId={useWatch({ control, name: 'store_from' })} />
      <BillItemField control={control} name="node_id" label={t('diary.item')} noneLabel={t('common.none')} />
      <DayField control={control} name="date" label={t('common.date')} required />
    </FormSheet>
  );
}
