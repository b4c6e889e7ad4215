import type { LogEntry } from '@cbq/domain/models/certificate';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { useRows } from '../core/useStore';
import { useLogBook } from './useLogBook';

/** Asks, then deletes an entry with a sheet that only it uses. Resolves to whether it is gone. */
export function useDeleteEntry(): (entry: LogEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const book = useLogBook();
  const entries = useRows('log-entries');

  return async (entry) => {
    const { id, proof_sheet_id: sheetId } = entry;
    const withSheet =
      sheetId !== null && !entries.some((row) => row.id !== id && row.proof_sheet_id === sheetId);
    const agreed = await confirm({
      title: t('certificates.deleteEntry'),
      message: t(withSheet ? 'certificates.deleteWithSheet' : 'common.cannotUndo'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    const erase = (): void => {
      book.checkOpen(entry);
      workspace.write([
        { method: 'delete', resource: 'log-entries', id },
        ...(withSheet ? [{ method: 'delete', resource: 'proof-sheets', id: sheetId } as const] : []),
      ]);
    };
    return agreed && attempt(erase);
  };
}
