import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';

export interface TableColumn<T> {
  title: string;
  /** The least width. A `grow` column takes what is left. */
  width: number;
  grow?: boolean;
  figure?: boolean;
  /** Text is set for you. */
  cell: (row: T) => ReactNode;
}

interface DataTableProps<T> {
  columns: TableColumn<T>[];
  rows: readonly T[];
  keyOf: (row: T, index: number) => string;
  onPress?: (row: T) => void;
  /** A short table inside a screen that scrolls. Without it the table fills its parent and scrolls itself. */
  inline?: boolean;
}

function frameOf<T>({ width, grow, figure }: TableColumn<T>): ViewStyle {
  return { width, flexGrow: grow ? 1 : 0, alignItems: figure ? 'flex-end' : 'flex-start' };
}

/** The table of every entity. It scrolls sideways when its columns do not fit. */
export function DataTable<T>({ columns, rows, keyOf, onPress, inline }: DataTableProps<T>): ReactNode {
  const Frame = onPress ? Tappable : View;
  const renderRow = (row: T, index: number): ReactNode => (
    <Frame
      key={inline ? keyOf(row, index) : undefined}
      style={styles.row}
      {...(onPress && { onPress: () => onPress(row) })}
    >
      {columns.map((column, at) => {
        const content = column.cell(row);
        return (
          <View key={at} style={frameOf(column)}>
            {typeof content === 'object' ? (
              content
            ) : (
              <AppText variant="small" figure={column.figure} numberOfLines={3}>
                {content}
              </AppText>
            )}
          </View>
        );
      })}
    </Frame>
  );
  const width = columns.reduce<number>((sum, column) => sum + column.width + space.sm, space.lg);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={!inline && layout.fill}
      contentContainerStyle={[styles.table, { width }]}
    >
      <View style={[styles.row, styles.head]}>
        {columns.map((column, at) => (
          <View key={at} style={frameOf(column)}>
            <AppText variant="caption" bold tone="neutral" figure={column.figure}>
              {column.title}
            </AppText>
          </View>
        ))}
      </View>
      {inline ? (
        rows.map(renderRow)
      ) : (
        <FlashList
          data={rows}
          keyboardShouldPersistTaps="handled"
          keyExtractor={keyOf}
          renderItem={({ item, index }) => <>{renderRow(item, index)}</>}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'column', flexGrow: 1 },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  head: { minHeight: 36, backgroundColor: palette.panel },
});
