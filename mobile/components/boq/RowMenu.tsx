import { placeAt } from '@cbq/domain/boq/editing';
import { rowTitle } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ids } from '@/hooks/boq/id-sets';
import { useCanWrite } from '@/hooks/core/useStore';

import { ActionMenu, type MenuAction } from '../dialogs/ActionMenu';
import type { EditorParts } from './dialog-props';
import type { RowCommand } from './row-props';

interface RowMenuProps extends EditorParts {
  ids: Ids;
  onCommand: (node: BoqNode, command: RowCommand) => void;
}

/** The menu of one row or of the ticked rows: change, add, arrange, keep, and last of all delete. */
export function RowMenu({
  ids,
  rows,
  view,
  selection,
  edits: { editable },
  actions,
  show,
  onCommand,
}: RowMenuProps): ReactNode {
  const { t } = useTranslation();
  const maySave = useCanWrite('library-items');
  const only = selection.active ? undefined : rows.find(({ node }) => ids.has(node.id));

  const actionsOfOne = (node: BoqNode): MenuAction[] => {
    const item = node.kind === 'item';
    return [
      !!view.matches && {
        label: t('boq.showInBill'),
        icon: 'my-location',
        onPress: () => view.reveal([node.id]),
      },
      editable && { label: t('common.edit'), icon: 'edit', onPress: () => onCommand(node, 'edit') },
      { label: t('boq.details'), icon: 'notes', onPress: () => onCommand(node, 'open') },
      editable && {
        label: t(item ? 'boq.insertBelow' : 'boq.insertInside'),
        icon: 'library-add',
        onPress: () => onCommand(node, 'insert'),
      },
      editable && {
        label: t(item ? 'boq.addBelow' : 'boq.addInside'),
        detail: t('boq.addHint'),
        icon: 'add',
        onPress: () => show({ type: 'add', target: placeAt(node) }),
      },
    ];
  };

  return (
    <ActionMenu
      title={only ? rowTitle(only) : t('boq.selected', { count: ids.size })}
      onClose={() => show(undefined)}
      actions={[
        ...(only ? actionsOfOne(only.node) : []),
        editable && {
          label: t('boq.duplicate'),
          icon: 'content-copy',
          onPress: () => actions.duplicate(ids),
        },
        editable && {
          label: t(only ? 'boq.move' : 'boq.moveTo'),
          icon: 'drive-file-move',
          onPress: () => show({ type: only ? 'move' : 'section', ids }),
        },
        !!only &&
          (editable || maySave) && {
            label: t('boq.select'),
            icon: 'checklist',
            onPress: () => selection.choose(ids),
          },
        maySave && {
          label: t('boq.saveToLibrary'),
          icon: 'bookmark-add',
          onPress: () => show({ type: 'library', ids }),
        },
        maySave && { label: t('boq.saveAsSet'), icon: 'layers', onPress: () => show({ type: 'set', ids }) },
        editable && {
          label: t('common.delete'),
          icon: 'delete',
          danger: true,
          onPress: () => actions.remove(ids),
        },
      ]}
    />
  );
}
