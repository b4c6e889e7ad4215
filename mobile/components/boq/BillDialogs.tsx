import { duplicateRows, lastPlace, outermost, placeBelow, shiftRow } from '@cbq/domain/boq/editing';
import type { OperationInput, Place } from '@cbq/domain/boq/operations';
import { type OutlineRow, rowTitle, withDescendants } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillEdits } from '@/hooks/boq/useBillEdits';
import type { BillView } from '@/hooks/boq/useBillView';
import type { NodeSubject } from '@/hooks/boq/useNodeForm';
import { useCanWrite } from '@/hooks/core/useStore';
import { newId } from '@/utils/ids';

import { ActionMenu, type MenuAction } from '../dialogs/ActionMenu';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';
import { SaveAsSetSheet } from '../library/SaveAsSetSheet';
import { SaveToLibrarySheet } from '../library/SaveToLibrarySheet';
import { BringRows, type RowSource } from '../sheets/BringRows';
import type { IconName } from '../ui/Icon';
import { NodeSheet } from './NodeSheet';

export type BillDialog =
  | { type: 'add' }
  | { type: 'bring'; source: RowSource; target?: Place }
  | { type: 'form'; subject: NodeSubject }
  | { type: 'library'; ids?: string[] }
  | { type: 'menu' | 'move' | 'set'; ids: string[] };

interface BillDialogsProps {
  boqId: string;
  dialog: BillDialog;
  rows: OutlineRow[];
  view: BillView;
  edits: BillEdits;
  show: (dialog: BillDialog | undefined) => void;
  onOpen: (node: BoqNode) => void;
  onLibrary: (target: Place) => void;
}

/** The one menu or sheet that is open over the bill. */
export function BillDialogs({
  boqId,
  dialog,
  rows,
  view,
  edits,
  show,
  onOpen,
  onLibrary,
}: BillDialogsProps): ReactNode {
  const { t } = useTranslation();
  const maySave = useCanWrite('library-items');
  const { editable, mayPrice } = edits;
  const onClose = (): void => show(undefined);
  const add = (kind: BoqNode['kind'], place: Place): MenuAction => ({
    label: t(`boq.new_${kind}`),
    icon: kind === 'item' ? 'add' : 'create-new-folder',
    onPress: () => show({ type: 'form', subject: { kind, place } }),
  });
  const bring = (source: RowSource, icon: IconName): MenuAction => ({
    label: t(`boq.bring_${source}`),
    icon,
    onPress: () => show({ type: 'bring', source }),
  });

  if (dialog.type === 'bring')
    return (
      <BringRows
        {...{ boqId, onClose }}
        source={dialog.source}
        target={dialog.target}
        onInserted={view.reveal}
      />
    );
  if (dialog.type === 'add')
    return (
      <ActionMenu
        title={t('common.add')}
        actions={[
          add('item', lastPlace(rows)),
          add('section', { parent_id: null }),
          bring('file', 'upload-file'),
          bring('paste', 'content-paste'),
          bring('copy', 'file-copy'),
        ]}
        onClose={onClose}
      />
    );
  if (dialog.type === 'form')
    return <NodeSheet {...{ boqId, mayPrice, onClose }} subject={dialog.subject} onAdded={view.reveal} />;
  if (dialog.type === 'library')
    return <SaveToLibrarySheet boqId={boqId} ids={dialog.ids} onClose={onClose} />;
  if (dialog.type === 'set') return <SaveAsSetSheet boqId={boqId} ids={dialog.ids} onClose={onClose} />;

  const chosen = new Set(dialog.ids);
  const ids = outermost(rows, chosen).map(({ id }) => id);
  const perform = (operations: OperationInput[]): void => {
    if (edits.perform(operations)) view.clearSelection();
  };

  if (dialog.type === 'move') {
    const moving = new Set(withDescendants(rows, chosen));
    const choices = rows
      .filter((row) => row.node.kind === 'section' && !moving.has(row))
      .map((row) => ({ id: row.node.id, label: rowTitle(row), depth: row.depth }));
    return (
      <ChoiceSheet
        title={t('boq.moveTo')}
        choices={choices}
        noneLabel={t('boq.topLevel')}
        onClose={onClose}
        onChoose={(parent_id) => {
          perform([{ type: 'move', ids, parent_id }]);
          view.reveal(ids);
        }}
      />
    );
  }

  const actionsOfOne = (node: BoqNode): MenuAction[] => {
    const item = node.kind === 'item';
    const place = item ? placeBelow(node) : { parent_id: node.id };
    const up = shiftRow(rows, node, -1);
    const down = shiftRow(rows, node, 1);
    return [
      editable && {
        label: t('common.edit'),
        icon: 'edit',
        onPress: () => show({ type: 'form', subject: { node } }),
      },
      item && { label: t('boq.details'), icon: 'notes', onPress: () => onOpen(node) },
      editable && {
        label: t(item ? 'boq.insertBelow' : 'boq.insertInside'),
        icon: 'library-add',
        onPress: () => onLibrary(place),
      },
      editable && add('item', place),
      editable && !item && add('section', place),
      editable && !!up && { label: t('boq.moveUp'), icon: 'arrow-upward', onPress: () => perform([up]) },
      editable &&
        !!down && { label: t('boq.moveDown'), icon: 'arrow-downward', onPress: () => perform([down]) },
      { label: t('boq.select'), icon: 'checklist', onPress: () => view.toggleSelected(node.id) },
    ];
  };
  const only = view.selected.size === 0 ? rows.find(({ node }) => chosen.has(node.id)) : undefined;

  return (
    <ActionMenu
      title={only ? rowTitle(only) : t('boq.selected', { count: chosen.size })}
      onClose={onClose}
      actions={[
        ...(only ? actionsOfOne(only.node) : []),
        editable && {
          label: t('boq.duplicate'),
          icon: 'content-copy',
          onPress: () => perform(duplicateRows(rows, chosen, { newId, withPrices: mayPrice })),
        },
        editable && {
          label: t('boq.moveTo'),
          icon: 'drive-file-move',
          onPress: () => show({ type: 'move', ids }),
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
          onPress: () => perform([{ type: 'delete', ids }]),
        },
      ]}
    />
  );
}
