import { rowTitle } from '@cbq/domain/boq/outline';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, space, TOUCH_SIZE } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../ui/Icon';
import { type BillRowProps, HANDLE_WIDTH } from './row-props';
import { ItemLines, SectionLine } from './RowLines';
import { SwipeActions } from './SwipeActions';
import { TableCells } from './TableCells';

function RowControl(row: BillRowProps): ReactNode {
  const { node, control, selected, table, onEvent } = row;
  const { t } = useTranslation();
  if (!control) return <View style={table ? styles.noControl : styles.margin} />;
  return control === 'tick' ? (
    <IconButton
      role="checkbox"
      aria-checked={selected}
      icon={selected ? 'check-box' : 'check-box-outline-blank'}
      label={rowTitle(row)}
      onPress={() => onEvent(node, 'select')}
    />
  ) : (
    <IconButton
      icon="more-vert"
      color={palette.textSecondary}
      label={t('boq.actionsFor', { name: rowTitle(row) })}
      onPress={() => onEvent(node, 'menu')}
    />
  );
}

export const BillRow = memo(function BillRow(given: BillRowProps): ReactNode {
  const { node, table, marked, selected, lifted, draggable, swipe, onEvent } = given;
  // A mouse ends its swipe with a click.
  const row = swipe ? { ...given, onEvent: () => undefined } : given;
  const section = node.kind === 'section';
  return (
    <View
      testID="bill-row"
      style={[
        styles.row,
        section && styles.section,
        marked && styles.marked,
        selected && styles.selected,
        lifted && styles.lifted,
      ]}
    >
      <View style={draggable ? styles.handle : styles.margin}>
        {draggable && <Icon name="drag-indicator" size={20} color={palette.textSecondary} />}
      </View>
      {section ? <SectionLine {...row} /> : table ? <TableCells {...row} /> : <ItemLines {...row} />}
      <RowControl {...row} />
      {swipe && <SwipeActions swipe={swipe} onCommand={(command) => onEvent(node, command)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.ground,
    // A browser would otherwise take a sideways touch for itself.
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle }),
  },
  section: { backgroundColor: palette.primaryTint },
  marked: { backgroundColor: palette.successTint },
  selected: { backgroundColor: palette.warningTint },
  lifted: { opacity: 0.35 },
  handle: { width: HANDLE_WIDTH, alignItems: 'center' },
  margin: { width: space.sm },
  noControl: { width: TOUCH_SIZE },
});
