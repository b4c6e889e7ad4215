import { COLUMNS } from '@cbq/domain/boq/cells';
import type { Place } from '@cbq/domain/boq/operations';
import { type OutlineRow, withDescendants } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Ids, NO_IDS } from '@/hooks/boq/id-sets';
import type { BillEdits } from '@/hooks/boq/useBillEdits';
import type { BillView } from '@/hooks/boq/useBillView';
import { useRowSwipe } from '@/hooks/boq/useRowSwipe';
import { useScrollToRows } from '@/hooks/boq/useScrollToRows';
import type { Selection } from '@/hooks/boq/useSelection';
import { useTableCursor } from '@/hooks/boq/useTableCursor';
import { useStableCallback } from '@/hooks/core/useStableCallback';
import { useCanWrite } from '@/hooks/core/useStore';
import { DRAWN_AHEAD, layout, space } from '@/styles/theme';

import { EmptyState } from '../ui/EmptyState';
import { BillRow } from './BillRow';
import { CellProblem } from './CellProblem';
import { DragLayer } from './DragLayer';
import { COMMANDS, HANDLE_WIDTH, type RowCommand, type RowEvent } from './row-props';
import { TableHeading } from './TableCells';

interface BillListProps {
  rows: readonly OutlineRow[];
  view: BillView;
  selection: Selection;
  edits: BillEdits;
  table: boolean;
  onCommand: (node: BoqNode, command: RowCommand) => void;
  onMove: (ids: Ids, place: Place) => void;
}

const keyOf = ({ node }: OutlineRow): string => node.id;
const kindOf = ({ node }: OutlineRow): string => node.kind;
const STAY_PUT = { disabled: true };

export function BillList({
  rows,
  view,
  selection,
  edits,
  table,
  onCommand,
  onMove,
}: BillListProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<OutlineRow>>(null);
  const { shown } = view;
  const { editable, mayPrice } = edits;
  const selectable = useCanWrite('library-items') || editable;
  const finding = !!view.matches;
  const draggable = editable && !finding && shown.length > 0 && (table || selection.active);
  const typable = COLUMNS.filter((column) => editable && (mayPrice || column !== 'unit_price'));
  const [cursor, cells] = useTableCursor(shown, typable, edits);
  const [swiping, swipe] = useRowSwipe(list, shown, editable && !table && !selection.active);
  const [lifted, setLifted] = useState(NO_IDS);

  useScrollToRows(list, shown, view.revealed);
  // A search starts at its first match.
  useEffect(() => {
    if (view.query) list.current?.scrollToTop();
  }, [view.query]);
  const cursorId = cursor?.id;
  useScrollToRows(
    list,
    shown,
    useMemo(() => (cursorId ? new Set([cursorId]) : NO_IDS), [cursorId]),
  );

  const onEvent = useStableCallback((node: BoqNode, event: RowEvent) => {
    const column = typable.find((name) => name === event);
    const command = COMMANDS.find((name) => name === event) ?? 'open';
    swipe?.close();
    if (selection.active || event === 'select') {
      if (selectable) selection.toggle(node.id);
    } else if (column) cells.open({ id: node.id, column });
    else if (command !== 'open' || node.kind === 'item') onCommand(node, command);
    else if (finding) view.reveal([node.id]);
    else view.toggleCollapsed(node.id);
  });
  const lift = ({ node }: OutlineRow): Ids => {
    const chosen = selection.ids.has(node.id) ? selection.ids : new Set([node.id]);
    const moving = new Set(withDescendants(rows, chosen).map(keyOf));
    setLifted(moving);
    return moving;
  };

  const { collapsed, marked } = view;
  const selected = selection.ids;
  const control = selection.active ? 'tick' : selectable || finding ? 'menu' : undefined;
  // The list renders every row again when this function changes.
  const renderRow = useCallback(
    ({ item, item: { node } }: ListRenderItemInfo<OutlineRow>) => (
      <BillRow
        {...item}
        {...{ table, draggable, control, cells, onEvent }}
        collapsed={collapsed.has(node.id)}
        marked={marked.has(node.id)}
        selected={selected.has(node.id)}
        lifted={lifted.has(node.id)}
        cursor={cursor?.id === node.id ? cursor : undefined}
        swipe={swipe?.rowId === node.id ? swipe : undefined}
      />
    ),
    [table, draggable, control, cells, onEvent, collapsed, marked, selected, lifted, cursor, swipe],
  );

  const empty = finding ? (
    <EmptyState icon="search-off" title={t('common.noMatches')} />
  ) : (
    <EmptyState icon="playlist-add" title={t('boq.empty')} hint={editable ? t('boq.emptyHint') : undefined} />
  );
  return (
    <View style={layout.fill}>
      {table && shown.length > 0 && <TableHeading inset={draggable ? HANDLE_WIDTH : space.sm} />}
      <GestureDetector gesture={swiping} touchAction="pan-y">
        <View collapsable={false} style={styles.window}>
          <FlashList
            ref={list}
            data={shown}
            keyExtractor={keyOf}
            getItemType={kindOf}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={STAY_PUT}
            ListEmptyComponent={empty}
            drawDistance={DRAWN_AHEAD}
            renderItem={renderRow}
          />
          {draggable && (
            <DragLayer
              list={list}
              shown={shown}
              onLift={lift}
              onRelease={(moving, place) => {
                setLifted(NO_IDS);
                if (place) onMove(moving, place);
              }}
            />
          )}
        </View>
      </GestureDetector>
      {cursor?.refusedText !== undefined && (
        <CellProblem text={cursor.refusedText} column={cursor.column} cells={cells} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
