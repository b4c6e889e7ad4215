import { type StockDoc, stockLine } from '@cbq/domain/models/stock';
import { keepsStock } from '@cbq/domain/stock/drafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLineEdit } from '@/hooks/core/useLineEdit';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useActor, useProjectId } from '@/hooks/core/useStore';

import { BillItemField } from '../form/BillItemBox';
import { DecimalField } from '../form/fields';
import { LineFormSheet } from '../form/LineFormSheet';
import { MaterialFields } from './MaterialFields';

interface DocLineSheetProps {
  doc: StockDoc;
  /** Past the last line for a new one. */
  index: number;
  onClose: () => void;
}

export function DocLineSheet({ doc, index, onClose }: DocLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { save, ...line } = useLineEdit('stock-docs', doc, index);
  const form = useSchemaForm(stockLine, doc.lines[index] ?? {}, save);
  const { control } = form;
  const prices = keepsStock(useActor());
  // Only the active project's bills are on the device.
  const knowsItems = useProjectId() === doc.project_id;
  return (
    <LineFormSheet {...line} form={form} onClose={onClose}>
      <MaterialFields control={control} storeId={doc.store_from ?? doc.store_to} />
      {prices && (
        <DecimalField control={control} name="unit_price" label={t('common.unitPrice')} suffix="€" />
      )}
      {knowsItems && (
        <BillItemField
          control={control}
          name="node_id"
          label={t('diary.item')}
          noneLabel={t('common.none')}
        />
      )}
    </LineFormSheet>
  );
}
