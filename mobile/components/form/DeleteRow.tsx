import type { Resource, Row } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRow } from '@/hooks/core/useDeleteRow';

import { MenuRow } from '../data/MenuRow';

interface DeleteRowProps<R extends Resource> {
  resource: R;
  /** Nothing is shown for a row that is not saved yet. */
  row: Row<R> | undefined;
  message?: string;
  onDeleted: () => void;
}

/** The last line of a form in a sheet. It asks first. */
export function DeleteRow<R extends Resource>({
  resource,
  row,
  message,
  onDeleted,
}: DeleteRowProps<R>): ReactNode {
  const { t } = useTranslation();
  const deleteRow = useDeleteRow(resource);
  return (
    row && (
      <MenuRow
        danger
        icon="delete-outline"
        label={t('common.delete')}
        onPress={async () => (await deleteRow(row, message)) && onDeleted()}
      />
    )
  );
}
