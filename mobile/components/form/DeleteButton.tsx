import type { Resource, Row } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useCanWrite } from '@/hooks/core/useStore';
import { palette } from '@/styles/theme';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';

interface DeleteButtonProps<R extends Resource> {
  resource: R;
  /** Nothing is shown for a row that is not saved yet. */
  row: Row<R> | undefined;
  message?: string;
  /** Goes back by default. */
  onDeleted?: () => void;
}

/** The bin in a title bar. It asks first. */
export function DeleteButton<R extends Resource>({
  resource,
  row,
  message,
  onDeleted = goBack,
}: DeleteButtonProps<R>): ReactNode {
  const { t } = useTranslation();
  const deleteRow = useDeleteRow(resource);
  const allowed = useCanWrite(resource);
  if (!row || !allowed) return null;
  return (
    <IconButton
      icon="delete-outline"
      label={t('common.delete')}
      color={palette.dangerDark}
      onPress={async () => (await deleteRow(row, message)) && onDeleted()}
    />
  );
}
