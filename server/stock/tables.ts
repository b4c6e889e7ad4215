import { groupBy } from '@cbq/domain/collections';
import type { Language } from '@cbq/domain/language';
import { EXPORT_TEXTS } from '@cbq/domain/locales/sheets';
import { STOCK_TEXTS } from '@cbq/domain/locales/stock';
import type { Row } from '@cbq/domain/models';
import { byName } from '@cbq/domain/text';

import type { CompanyReader } from '../db/reader';
import type { Table, TableColumn } from '../exports/table';
import { stockOnHand } from './ledger';

const materialColumns = (language: Language): TableColumn[] => [
  { heading: EXPORT_TEXTS[language].code, width: 16, format: 'code' },
  { heading: STOCK_TEXTS[language].material, width: 48 },
  { heading: EXPORT_TEXTS[language].unit, width: 10, format: 'centred' },
];

const materialCells = ({ code, name, unit }: Row<'materials'>): string[] => [code, name, unit];

export async function materialsTable(reader: CompanyReader, language: Language): Promise<Table> {
  const materials = (await reader.list('materials')).sort(byName);
  return {
    name: STOCK_TEXTS[language].materials,
    columns: materialColumns(language),
    rows: materials.map((material) => ({ cells: materialCells(material) })),
  };
}

/** A row for each material in each store that holds some. */
export async function stockTable(reader: CompanyReader, language: Language): Promise<Table> {
  const materials = (await reader.list('materials')).sort(byName);
  const stores = (await reader.list('stores')).sort(byName);
  const byStore = groupBy(await stockOnHand(reader), ({ store_id }) => store_id);
  return {
    name: STOCK_TEXTS[language].stock,
    columns: [
      { heading: STOCK_TEXTS[language].store, width: 28 },
      ...materialColumns(language),
      { heading: EXPORT_TEXTS[language].quantity, width: 15, format: 'quantity' },
    ],
    rows: stores.flatMap((store) => {
      const held = new Map(
        byStore.get(store.id)?.map(({ material_id, quantity }) => [material_id, quantity]),
      );
      return materials.flatMap((material) => {
        const quantity = held.get(material.id);
        return quantity ? { cells: [store.name, ...materialCells(material), quantity] } : [];
      });
    }),
  };
}
