import type { StockDoc } from '@cbq/domain/models/stock';
import { keepsStock } from '@cbq/domain/stock/drafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor, useProjectId } from '@/hooks/core/useStore';
import { useDocLineForm } from '@/hooks/stock/useDocLineForm';

import { MenuRow } from '../data/MenuRow';
import { BillItemField } from '../form/BillItemBox';
import { DecimalField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { MaterialFields } from './MaterialFields';

interface DocLineSheetProps {
  doc: StockDoc;
  /** Past the last line for a new one. */
  index: number;
  onClose: () => void;
}

export function DocLineSheet({ doc, index, onClose }: DocLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useDocLineForm(doc, index);
  const { control } = form;
  const prices = keepsStock(useActor());
  // Only the active project's bills are on the device.
  const knowsItems = useProjectId() === doc.project_id;
  return (
    <FormSheet title={t('common.line', { position: index + 1 })} form={form} onClose={onClose}>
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
      {index < doc.lines.length && (
        <MenuRow
          icon="delete-outline"
          label={t('common.removeLine')}
          danger
          onPress={() => form.remove() && onClose()}
        />
      )}
    </FormSheet>
  );
}
