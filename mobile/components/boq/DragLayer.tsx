import { rowTitle } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type RowDragOptions, useRowDrag } from '@/hooks/boq/useRowDrag';
import { elevation, palette, radius, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { HANDLE_WIDTH } from './row-props';

const CARD_HEIGHT = 52;

/** Lies over the list: takes drags on the rows' handles, and shows the held row and where it will land. */
export function DragLayer(options: RowDragOptions): ReactNode {
  const { t } = useTranslation();
  const [gesture, drag] = useRowDrag(options);
  const { list } = options;
  const passWheel = Platform.OS === 'web' && {
    onWheel: ({ deltaY }: WheelEvent) =>
      list.current?.scrollToOffset({
        offset: list.current.getAbsoluteLastScrollOffset() + deltaY,
        animated: false,
      }),
  };
  const section = drag?.drop.section;
  // The card keeps clear of the finger and of the line.
  const cardTop = drag && Math.min(drag.pointerY, drag.gapY) - CARD_HEIGHT - space.md;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} {...passWheel} style={styles.handles} />
      </GestureDetector>
      {drag && (
        <>
          <View
            style={[styles.line, { top: drag.gapY - 1, left: ((section?.depth ?? -1) + 1) * space.xxl }]}
          />
          <View role="status" style={[styles.card, { top: Math.max(0, cardTop ?? 0) }]}>
            <AppText variant="small" bold tone="inverse" numberOfLines={1}>
              {rowTitle(drag.row)}
            </AppText>
            <AppText variant="caption" tone="inverse" numberOfLines={1}>
              {section ? t('boq.dropInto', { name: rowTitle(section) }) : t('boq.topLevel')}
            </AppText>
          </View>
        </>
      )}
    </>
  );
}

const floating = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  handles: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    ...Platform.select({ web: { cursor: 'grab' } as unknown as ViewStyle }),
  },
  line: { ...floating, right: 0, height: 3, backgroundColor: palette.primary },
  card: {
    ...floating,
    ...elevation.floating,
    left: HANDLE_WIDTH + space.lg,
    width: 300,
    minHeight: CARD_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.primaryDark,
  },
});
