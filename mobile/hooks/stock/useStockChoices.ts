import { NO_QUANTITY } from '@cbq/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../core/useFormat';
import { useNamedRows } from '../core/useNamedRows';
import { type Choices, useQuickCreate } from '../projects/useChoices';
import { useStock } from './usePostedData';

/** A document for a project can use the company's stores and that project's own. */
export function useStoreChoices(projectId?: string | null): Choices {
  const choices = useNamedRows('stores')
    .filter(({ project_id }) => !projectId || !project_id || project_id === projectId)
    .map(({ id, name }) => ({ id, label: name }));
  return { choices, onCreate: useQuickCreate('stores') };
}

/** Each material with its code and, once known, how much of it the store holds. */
export function useMaterialChoices(storeId: string | null | undefined): Choices['choices'] {
  const { t } = useTranslation();
  const format = useFormat();
  const materials = useNamedRows('materials');
  const { data } = useStock();
  return useMemo(() => {
    const levels = data?.items.filter(({ store_id }) => store_id === storeId);
    const held = new Map(levels?.map(({ material_id, quantity }) => [material_id, quantity]));
    const label = t('stock.inStock');
    return materials.map(({ id, name, code, unit }) => {
      const stock =
        levels && storeId ? `${label}: ${format.quantity(held.get(id) ?? NO_QUANTITY)} ${unit}` : unit;
      return { id, label: name, detail: [code, stock].filter(Boolean).join(' · ') };
    });
  }, [materials, data, storeId, format, t]);
}
