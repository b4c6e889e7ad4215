import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LineEdit } from '@/hooks/core/useLineEdit';
import type { SchemaForm } from '@/hooks/core/useSchemaForm';

import { MenuRow } from '../data/MenuRow';
import { FormSheet } from './FormSheet';

interface LineFormSheetProps<V extends FieldValues> extends Omit<LineEdit<V>, 'save'> {
  form: SchemaForm<V>;
  onClose: () => void;
  children: ReactNode;
}

/** One line of an invoice or a stock document. */
export function LineFormSheet<V extends FieldValues>({
  remove,
  children,
  ...sheet
}: LineFormSheetProps<V>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSheet {...sheet}>
      {children}
      {remove && (
        <MenuRow
          danger
          icon="delete-outline"
          label={t('common.removeLine')}
          onPress={async () => (await remove()) && sheet.onClose()}
        />
      )}
    </FormSheet>
  );
}
