import { groupBy } from '@cbq/domain/collections';
import type { Row } from '@cbq/domain/models';
import type { StockLevel } from '@cbq/domain/stock/levels';
import { wordFilter } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useNamedRows } from '../core/useNamedRows';
import { type Posted, useStock } from './usePostedData';

export type StockedMaterial = Row<'materials'> & { levels: StockLevel[] };

/** Every material with its stock, or only what one store holds. */
export function useStockList(
  query: string,
  storeId: string | null,
): Omit<Posted<unknown>, 'data'> & { materials: StockedMaterial[]; total: number } {
  const all = useNamedRows('materials');
  const { data, ...status } = useStock();
  const stocked = useMemo(() => {
    const counted = data?.items.filter(({ store_id }) => !storeId || store_id === storeId) ?? [];
    const levels = groupBy(counted, ({ material_id }) => material_id);
    return all
      .filter(({ id }) => !storeId || levels.has(id))
      .map((material) => ({ ...material, levels: levels.get(material.id) ?? [] }));
  }, [all, data, storeId]);
  const materials = useMemo(() => {
    const matches = wordFilter(query);
    return stocked.filter(({ code, name }) => matches(`${code} ${name}`));
  }, [stocked, query]);
  return { ...status, materials, total: all.length };
}
