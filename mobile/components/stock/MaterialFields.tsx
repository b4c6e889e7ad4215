import type { ReactNode } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/hooks/core/useStore';
import { useMaterialChoices } from '@/hooks/stock/useStockChoices';

import { ChoiceField, DecimalField } from '../form/fields';

type Counted = { material_id: string; quantity: string };

interface MaterialFieldsProps<V extends FieldValues> {
  control: Control<V>;
  /** The store whose stock is shown. */
  storeId: string | null | undefined;
}

/** A material and its quantity, on a document's line and in the diary. */
export function MaterialFields<V extends Counted>({ storeId, ...form }: MaterialFieldsProps<V>): ReactNode {
  const { t } = useTranslation();
  const control = form.control as unknown as Control<Counted>;
  const material = useRow('materials', useWatch({ control, name: 'material_id' }));
  const choices = useMaterialChoices(storeId);
  const hint =
    choices.length > 0 ? choices.find(({ id }) => id === material?.id)?.detail : t('stock.noMaterialsHint');
  return (
    <>
      <ChoiceField
        control={control}
        name="material_id"
        label={t('stock.material')}
        required
        choices={choices}
        hint={hint}
      />
      <DecimalField
        control={control}
        name="quantity"
        label={t('common.quantity')}
        required
        suffix={material?.unit}
      />
    </>
  );
}
