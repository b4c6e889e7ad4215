import { starterRemovals } from '@cbq/domain/library/starter-writes';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { attempt } from '@/hooks/core/attempt';
import { useCanWrite, useRows } from '@/hooks/core/useStore';
import { useLibraryExport } from '@/hooks/sheets/useLibraryExport';

import { MenuButton } from '../dialogs/ActionMenu';

export function LibraryMenu(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const mayWrite = useCanWrite('library-items');
  const exportLibrary = useLibraryExport();
  const items = useRows('library-items');
  const sets = useRows('library-sets');
  const removals = useMemo(() => starterRemovals(items, sets), [items, sets]);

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
      actions={[
        mayWrite && {
          label: t('sheets.importLibrary'),
          icon: 'upload-file',
          onPress: () => router.push('/library/import'),
        },
        items.length > 0 && { label: t('sheets.exportLibrary'), icon: 'ios-share', onPress: exportLibrary },
        mayWrite && removals.length > 0 && { label, icon: 'delete-sweep', danger: true, onPress: remove },
      ]}
    />
  );
}
