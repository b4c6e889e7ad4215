import type { BriefRow } from '@cbq/domain/tenders/rows';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bid } from '@/hooks/tenders/useComparison';
import { layout, palette } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { ComparedRow } from './ComparedRow';
import { ComparedTotals } from './ComparedTotals';
import { GridCell, type GridFrame, GridLine } from './GridLine';

/** A bidder's column grows within these where the window has room. */
const BID_WIDTH = { least: 112, most: 180 };
/** The item column takes at least this share of the screen, and whatever the bidders leave. */
const ITEM_SHARE = 0.34;

function useGridFrame(bidCount: number): GridFrame {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(0));
  return useMemo(() => {
    const room = width - left - right;
    const even = Math.min(BID_WIDTH.most, (room * (1 - ITEM_SHARE)) / bidCount);
    const bidWidth = Math.floor(Math.max(even, BID_WIDTH.least * Math.max(1, fontScale)));
    return {
      offset,
      room,
      bidWidth,
      itemWidth: Math.floor(Math.max(room * ITEM_SHARE, room - bidWidth * bidCount)),
    };
  }, [offset, width, left, right, fontScale, bidCount]);
}

/** Items down and bidders across. The names, the totals and the item column stay in view. */
export function ComparisonGrid({ rows, bids }: { rows: BriefRow[]; bids: Bid[] }): ReactNode {
  const { t } = useTranslation();
  const frame = useGridFrame(bids.length);
  const follow = Animated.event([{ nativeEvent: { contentOffset: { x: frame.offset } } }], {
    useNativeDriver: Platform.OS !== 'web',
  });
  const heading = (text: string, figure = false): ReactNode => (
    <AppText variant="caption" bold figure={figure} numberOfLines={3}>
      {text}
    </AppText>
  );

  return (
    <Animated.ScrollView
      horizontal
      testID="comparison"
      tabIndex={0}
      bounces={false}
      onScroll={follow}
      scrollEventThrottle={1}
      style={layout.fill}
      contentContainerStyle={[styles.grid, { width: frame.itemWidth + frame.bidWidth * bids.length }]}
    >
      <GridLine frame={frame} ground={palette.panel} label={heading(t('tenders.item'))}>
        {bids.map(({ partnerId, name }) => (
          <GridCell key={partnerId} frame={frame}>
            {heading(name, true)}
          </GridCell>
        ))}
      </GridLine>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ComparedRow row={item} bids={bids} frame={frame} />}
      />
      <ComparedTotals frame={frame} />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'column' } });
