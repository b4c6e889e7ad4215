import type { ReactNode } from 'react';
import { Animated, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, space } from '@/styles/theme';

export interface GridFrame {
  /** The width in view. */
  room: number;
  itemWidth: number;
  bidWidth: number;
  /** How far the grid is scrolled sideways. */
  offset: Animated.Value;
}

interface GridLineProps {
  frame: GridFrame;
  label: ReactNode;
  ground?: string;
  /** A `GridCell` for each bidder. Without them the label takes the whole width in view. */
  children?: ReactNode;
}

/** A line of the grid. Its label moves back by as much as the grid scrolls, and so stays in place. */
export function GridLine({ frame, label, ground = palette.ground, children }: GridLineProps): ReactNode {
  const fixed = {
    width: children ? frame.itemWidth : frame.room,
    backgroundColor: ground,
    transform: [{ translateX: frame.offset }],
  };
  return (
    <View style={[styles.line, { backgroundColor: ground }]}>
      <Animated.View style={[styles.label, fixed]}>{label}</Animated.View>
      {children}
    </View>
  );
}

interface GridCellProps {
  frame: GridFrame;
  /** What a screen reader says in place of the content. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GridCell({ frame, spoken, style, children }: GridCellProps): ReactNode {
  return (
    <View
      role="group"
      accessible={!!spoken}
      aria-label={spoken}
      style={[styles.cell, { width: frame.bidWidth }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.border },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    padding: space.sm,
    paddingLeft: space.md,
    borderRightWidth: 1,
    borderColor: palette.fieldBorder,
  },
  cell: { alignItems: 'flex-end', justifyContent: 'center', padding: space.sm },
});
