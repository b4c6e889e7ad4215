import { entityOf, type Resource, type Row } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { currentLanguage } from '@/locales';
import { type ApiFailure, asFailure } from '@/services/core/api';
import { deleteNow } from '@/services/entities/team';
import type { Workspace } from '@/services/store/workspace';
import { showNotice } from '@/utils/notices';

/** Only the server knows every use of these, so it is asked while it is within reach. */
const USED_ACROSS_PROJECTS: Resource[] = ['partners', 'workers', 'machines', 'materials', 'stores'];

async function erase(workspace: Workspace, resource: Resource, row: Row<Resource>): Promise<void> {
  if (USED_ACROSS_PROJECTS.includes(resource) && !workspace.sync.failure) {
    try {
      await workspace.online((api, key) => deleteNow(api, resource, row, key));
      return;
    } catch (error) {
      if (!asFailure(error, currentLanguage()).unreachable) throw error;
    }
  }
  workspace.remove(resource, row.id);
}

/** Asks, then deletes. Resolves to whether the row is gone. */
export function useDeleteRow<R extends Resource>(
  resource: R,
  onRefused = ({ message }: ApiFailure): unknown => showNotice(message, { tone: 'danger' }),
): (row: Row<R>, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  return async (row, message = t('common.cannotUndo')) => {
    const title = t('common.deleteTitle', { name: entityOf(resource).label(row) });
    if (!(await confirm({ title, message, confirmLabel: t('common.delete'), danger: true }))) return false;
    try {
      await erase(workspace, resource, row as Row<Resource>);
      return true;
    } catch (error) {
      onRefused(asFailure(error, currentLanguage()));
      return false;
    }
  };
}
