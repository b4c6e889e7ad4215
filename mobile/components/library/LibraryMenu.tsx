import { useTranslation } from 'react-i18next';
import { useMemo, type ReactNode } from 'react';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useConfirm } from '@/context/ConfirmContext';
import { attempt } from '@/hooks/core/attempt';
import { useRows, useCanWrite } from '@/hooks/core/useStore';
import { MenuButton } from '../dialogs/ActionMenu';
import { starterRemovals } from '@cbq/domain/library/starter-writes';

export function LibraryMenu(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const items = useRows('library-items');
  const sets = useRows('library-sets');
  const removals = useMemo(() => starterRemovals(items, sets), [items, sets]);
  if (!useCanWrite('library-items') || removals.length === 0) return null;

  const label = t('library.removeStarter');
  const remove = async (): Promise<void> => {
    const question = {
      title: label,
      message: t('library.removeStarterHint'),
      confirmLabel: t('common.remove'),
    };
    if (await confirm({ ...question, danger: true })) attempt(() => workspace.write(removals));
  };
  return (
    <MenuButton
      title={t('common.tabLibrary')}
      actions={[{ label, icon: 'delete-sweep', danger: true, onPress: remove }]}
    />
  );
}
