import type { BillColumn } from '@cbq/domain/boq/cells';
import type { NodePatch } from '@cbq/domain/boq/operations';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BillEdits } from '@/hooks/boq/useBillEdits';
import type { BillView } from '@/hooks/boq/useBillView';
import { useStableCallback } from '@/hooks/core/useStableCallback';
import { layout } from '@/styles/theme';

import { EmptyState } from '../ui/EmptyState';
import { BillRow } from './BillRow';
import type { RowEvent } from './row-props';
import { TableHeading } from './TableCells';

interface BillListProps {
  view: BillView;
  edits: BillEdits;
  table: boolean;
  onOpen: (node: BoqNode) => void;
  onEdit: (node: BoqNode) => void;
  onMenu: (node: BoqNode) => void;
}

export function BillList({ view, edits, table, onOpen, onEdit, onMenu }: BillListProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<OutlineRow>>(null);
  const [cell, setCell] = useState<{ id: string; column: BillColumn }>();
  const { shown, marked, selected } = view;
  const selecting = selected.size > 0;

  const scrollTo = useStableCallback((ids: ReadonlySet<string>) => {
    const index = shown.findIndex(({ node }) => ids.has(node.id));
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    const frame = requestAnimationFrame(() => scrollTo(marked));
    return () => cancelAnimationFrame(frame);
  }, [marked, scrollTo]);

  const onEvent = useStableCallback((node: BoqNode, event: RowEvent) => {
    if (event.type === 'leave') {
      const items = shown.filter((row) => row.node.kind === 'item');
      const next = event.by ? items[items.findIndex((row) => row.node.id === node.id) + event.by] : undefined;
      setCell(next && { id: next.node.id, column: event.column });
    } else if (selecting || event.type === 'select') view.toggleSelected(node.id);
    else if (event.type === 'cell') setCell({ id: node.id, column: event.column });
    else if (event.type === 'menu') onMenu(node);
    else if (node.kind === 'section') view.toggleCollapsed(node.id);
    else if (event.type === 'edit' && edits.editable) onEdit(node);
    else onOpen(node);
  });
  const onSave = useStableCallback(({ id }: BoqNode, fields: NodePatch) =>
    edits.perform([{ type: 'update', id, fields }]),
  );

  return (
    <View style={layout.fill}>
      {table && shown.length > 0 && <TableHeading />}
      <FlashList
        ref={list}
        data={shown}
        keyExtractor={({ node }) => node.id}
        getItemType={({ node }) => node.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          view.query ? (
            <EmptyState icon="search-off" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="playlist-add"
              title={t('boq.empty')}
              hint={edits.editable ? t('boq.emptyHint') : undefined}
            />
          )
        }
        renderItem={({ item }) => (
          <BillRow
            {...item}
            {...{ table, selecting, onEvent, onSave }}
            editable={edits.editable}
            mayPrice={edits.mayPrice}
            collapsed={view.collapsed.has(item.node.id)}
            marked={marked.has(item.node.id)}
            selected={selected.has(item.node.id)}
            editing={cell?.id === item.node.id ? cell.column : undefined}
          />
        )}
      />
    </View>
  );
}
