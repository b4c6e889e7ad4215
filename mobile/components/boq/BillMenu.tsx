import { renumberRows } from '@cbq/domain/boq/editing';
import type { Boq } from '@cbq/domain/models';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { NO_IDS } from '@/hooks/boq/id-sets';
import { useCanWrite } from '@/hooks/core/useStore';

import { IconButton } from '../buttons/IconButton';
import { ActionMenu, type MenuAction } from '../dialogs/ActionMenu';
import type { EditorParts } from './dialog-props';

/** The title bar's actions on the whole bill. */
export function BillMenu({ boq, rows, view, selection, edits, show }: EditorParts & { boq: Boq }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const maySave = useCanWrite('library-items');
  const [open, setOpen] = useState(false);
  if (rows.length === 0) return null;

  const collapseAll = (): void =>
    view.setCollapsed(new Set(rows.filter((row) => row.descendants > 0).map(({ node }) => node.id)));
  const renumber = async (): Promise<void> => {
    const question = { title: t('boq.renumberTitle'), message: t('boq.renumberMessage') };
    if (await confirm({ ...question, confirmLabel: t('boq.renumber') })) edits.perform(renumberRows(rows));
  };
  // Listed only when the menu opens, as this renders with every edit.
  const actions = (): MenuAction[] => [
    {
      label: t('detail.recap'),
      icon: 'bar-chart',
      onPress: () => router.push(`/projects/${boq.project_id}/boqs/recap/${boq.id}`),
    },
    { label: t('boq.collapseAll'), icon: 'unfold-less', onPress: collapseAll },
    view.collapsed.size > 0 && {
      label: t('boq.expandAll'),
      icon: 'unfold-more',
      onPress: () => view.setCollapsed(NO_IDS),
    },
    edits.editable && { label: t('boq.arrange'), icon: 'checklist', onPress: () => selection.choose(NO_IDS) },
    edits.editable &&
      rows.some(({ node }) => node.number) && {
        label: t('boq.renumber'),
        icon: 'format-list-numbered',
        onPress: renumber,
      },
    maySave && { label: t('boq.saveBill'), icon: 'bookmark-add', onPress: () => show({ type: 'library' }) },
    { label: t('exporting.export'), icon: 'ios-share', onPress: () => show({ type: 'export' }) },
  ];
  return (
    <>
      <IconButton icon="search" label={t('boq.find')} onPress={() => view.setQuery(view.query ?? '')} />
      <IconButton icon="more-vert" label={t('common.moreActions')} onPress={() => setOpen(true)} />
      {open && <ActionMenu title={boq.title} actions={actions()} onClose={() => setOpen(false)} />}
    </>
  );
}
