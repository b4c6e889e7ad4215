import { entityOf, type Resource, type Row } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from './attempt';

/** Asks, then deletes. Resolves to whether the row is gone. */
export function useDeleteRow<R extends Resource>(
  resource: R,
): (row: Row<R>, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  return async (row, message = t('common.cannotUndo')) => {
    const title = t('common.deleteTitle', { name: entityOf(resource).label(row) });
    const agreed = await confirm({ title, message, confirmLabel: t('common.delete'), danger: true });
    return agreed && attempt(() => workspace.remove(resource, row.id));
  };
}
