import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTable } from '@/hooks/core/useStore';
import type { BasketState } from '@/hooks/picker/useBasket';
import type { Picker } from '@/hooks/picker/usePicker';
import { layout, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { EmptyLibraryActions } from '../library/EmptyLibraryActions';
import { ResultRow } from '../library/ResultRow';
import { SearchNote } from '../library/SearchNote';
import { SetRow } from '../library/SetRow';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { CreateItemButton } from './CreateItemButton';

/** More results are added this far before the list's end. */
const LOOK_AHEAD = 300;

export function ResultList({ picker, basket }: { picker: Picker; basket: BasketState }): ReactNode {
  const { t } = useTranslation();
  const { offers, outlined, query, filter } = picker;
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollTo({ y: 0, animated: false });
    scrolled.current = false;
  }, [query, filter]);

  const emptyLibrary = useTable('library-items').size === 0;
  const inBasket = new Set(basket.lines.map(({ node }) => node.library_item_id));
  const nothing = offers.listed.length === 0;
  const missed = query.trim() !== '' && offers.progress === 1 && (nothing || !offers.complete);

  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        scrolled.current = true;
        if (contentOffset.y + layoutMeasurement.height + LOOK_AHEAD > contentSize.height) offers.showMore();
      }}
      style={layout.fill}
      contentContainerStyle={styles.list}
    >
      {!!picker.problem && <Banner tone="danger" message={picker.problem} />}
      {emptyLibrary ? (
        <EmptyState icon="menu-book" title={t('library.empty')}>
          <EmptyLibraryActions />
        </EmptyState>
      ) : nothing && offers.progress === 1 ? (
        <Banner tone="neutral" message={t('common.noMatches')} />
      ) : (
        <SearchNote results={offers} />
      )}
      <CreateItemButton offered={missed} title={query.trim()} onCreated={picker.pick} />
      {/* Keyed by place, so that a keystroke rewrites the rows and does not build new ones. */}
      {offers.listed.map((row, at) =>
        'lines' in row ? (
          <SetRow
            key={at}
            set={row}
            withParts={filter?.only === 'sets'}
            outlined={row.id === outlined}
            onPick={picker.pickSet}
          />
        ) : (
          <ResultRow
            key={at}
            item={row}
            preview={offers.previews.get(row.id)}
            alreadyAt={offers.alreadyAt.get(row.id)}
            inBasket={inBasket.has(row.id)}
            outlined={row.id === outlined}
            reason={offers.reasons.get(row.id)}
            onPick={picker.pick}
          />
        ),
      )}
      {offers.more && <PushButton variant="tinted" label={t('picker.showMore')} onPress={offers.showMore} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.md, paddingTop: 1, paddingBottom: space.md },
});
