import { placePast } from '@cbq/domain/boq/editing';
import { rowTitle, withDescendants } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ids } from '@/hooks/boq/id-sets';

import { ActionMenu } from '../dialogs/ActionMenu';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';
import type { EditorParts } from './dialog-props';

type MoveProps = EditorParts & { ids: Ids };

/** The ways to move one row without dragging it. */
export function MoveMenu({ ids, rows, actions, show }: MoveProps): ReactNode {
  const { t } = useTranslation();
  const row = rows.find(({ node }) => ids.has(node.id));
  const up = row && placePast(rows, row.node, -1);
  const down = row && placePast(rows, row.node, 1);
  return (
    <ActionMenu
      title={row ? rowTitle(row) : t('boq.move')}
      onClose={() => show(undefined)}
      actions={[
        !!up && { label: t('boq.moveUp'), icon: 'arrow-upward', onPress: () => actions.move(ids, up) },
        !!down && {
          label: t('boq.moveDown'),
          icon: 'arrow-downward',
          onPress: () => actions.move(ids, down),
        },
        { label: t('boq.moveTo'), icon: 'drive-file-move', onPress: () => show({ type: 'section', ids }) },
      ]}
    />
  );
}

/** Offers every section but those that are being moved. */
export function MoveToSection({ ids, rows, actions, show }: MoveProps): ReactNode {
  const { t } = useTranslation();
  const moving = new Set(withDescendants(rows, ids));
  const choices = rows
    .filter((row) => row.node.kind === 'section' && !moving.has(row))
    .map((row) => ({ id: row.node.id, label: rowTitle(row), depth: row.depth }));
  return (
    <ChoiceSheet
      title={t('boq.moveTo')}
      choices={choices}
      noneLabel={t('boq.topLevel')}
      onClose={() => show(undefined)}
      onChoose={(parent_id) => actions.move(ids, { parent_id })}
    />
  );
}
