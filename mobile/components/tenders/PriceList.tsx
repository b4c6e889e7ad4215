import { type BriefRow, itemsIn, titleOf } from '@cbq/domain/tenders/rows';
import { wordFilter } from '@cbq/domain/text';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import type { Bid } from '@/hooks/tenders/useComparison';
import type { OnTyped } from '@/hooks/tenders/useTypedBid';
import { layout, palette, space } from '@/styles/theme';

import { SearchPanel } from '../data/SearchPanel';
import { EmptyState } from '../ui/EmptyState';
import { PriceRow } from './PriceRow';
import { RowLabel } from './RowLabel';

interface PriceListProps {
  rows: BriefRow[];
  bid: Bid;
  onTyped: OnTyped;
}

/** A price field for each item. Enter goes on to the next. It stays as it is while the total follows a key. */
export const PriceList = memo(function PriceList({ rows, bid, onTyped }: PriceListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const list = useRef<FlashListRef<BriefRow>>(null);
  const shown = useMemo(() => {
    const matches = wordFilter(query);
    return query.trim() ? itemsIn(rows).filter((item) => matches(titleOf(item))) : rows;
  }, [rows, query]);

  const focusAfter = async (from: number): Promise<void> => {
    const index = shown.findIndex(({ kind }, at) => at > from && kind === 'item');
    const next = shown[index];
    if (!next) return Keyboard.dismiss();
    if (!inputs.get(next.id)) await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    inputs.get(next.id)?.focus();
  };

  return (
    <View style={[layout.fill, layout.column, layout.tightStack]}>
      <SearchPanel label={t('tenders.searchItems')} query={query} onQuery={setQuery} />
      <FlashList
        ref={list}
        data={shown}
        extraData={bid}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          query ? (
            <EmptyState icon="search-off" title={t('common.noMatches')} />
          ) : (
            <EmptyState icon="list-alt" title={t('tenders.noItems')} hint={t('tenders.noItemsHint')} />
          )
        }
        renderItem={({ item, index }) =>
          item.kind === 'section' ? (
            <View style={styles.section}>
              <RowLabel row={item} />
            </View>
          ) : (
            // The key keeps a half-typed price from passing to another item when the cell is reused.
            <PriceRow
              key={item.id}
              item={item}
              bid={bid}
              inputRef={(input) => void inputs.set(item.id, input)}
              onTyped={onTyped}
              onNext={() => focusAfter(index)}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.primaryTint,
  },
});
