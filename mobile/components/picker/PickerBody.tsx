import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { useIsWide } from '@/hooks/core/useIsWide';
import { useTable } from '@/hooks/core/useStore';
import type { BasketState } from '@/hooks/picker/useBasket';
import { usePickerLoop } from '@/hooks/picker/usePickerLoop';
import { type ResultFilter, useResults } from '@/hooks/picker/useResults';
import { useUsage } from '@/hooks/picker/useUsage';
import { layout, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { MenuRow } from '../data/MenuRow';
import { SearchBox } from '../data/SearchBox';
import { StarterSetButton } from '../library/StarterSetButton';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { BasketBar } from './BasketBar';
import { BasketLines } from './BasketLines';
import { CreateItemButton } from './CreateItemButton';
import { FilterChips } from './FilterChips';
import { QuantityPad } from './QuantityPad';
import { ResultRow } from './ResultRow';

/** The loop: search, tap, type the quantity, Next. */
export function PickerBody({
  boqId,
  basket,
  onInsert,
}: {
  boqId: string;
  basket: BasketState;
  onInsert: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const search = useRef<TextInput>(null);
  const list = useRef<ScrollView>(null);
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ResultFilter>();
  const filtering = filter !== undefined;
  const usage = useUsage();
  const [reviewing, setReviewing] = useState(false);
  const [cursor, setCursor] = useState(0);
  const results = useResults({ boqId, sectionId: basket.landing.place.parent_id, query, filter, usage });
  const loop = usePickerLoop(basket, usage, () => !reviewing && search.current?.focus());
  const emptyLibrary = useTable('library-items').size === 0;
  const { key: padKey, ...pad } = loop.measuring ?? { key: undefined };

  const insert = (): void => {
    const unread = basket.lines[basket.rows.indexOf(undefined)];
    if (unread) loop.measure(unread.node.id);
    else onInsert();
  };
  const onKey = (event: { key: string }): void => {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step) setCursor(Math.max(0, Math.min(results.items.length - 1, cursor + step)));
  };
  // Enter on an empty search ends the loop.
  const submit = (): void => {
    const item = results.items[cursor];
    if (query === '' && cursor === 0 && basket.lines.length > 0) insert();
    else if (item) loop.pick(item);
  };

  return (
    <>
      <View style={[layout.row, styles.search]}>
        <SearchBox
          ref={search}
          autoFocus
          selectTextOnFocus
          blurOnSubmit={false}
          label={t('picker.search')}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            setCursor(0);
            list.current?.scrollTo({ y: 0, animated: false });
          }}
          onFocus={() => {
            loop.measure();
            setReviewing(false);
          }}
          onKeyPress={({ nativeEvent }) => onKey(nativeEvent)}
          onSubmitEditing={submit}
        />
        <IconButton
          icon={filtering ? 'filter-list-off' : 'filter-list'}
          label={t('common.filters')}
          aria-expanded={filtering}
          onPress={() => setFilter(filter ? undefined : {})}
        />
      </View>
      {filter && <FilterChips filter={filter} onChange={setFilter} />}
      <ScrollView
        ref={list}
        key={String(reviewing)}
        keyboardShouldPersistTaps="always"
        style={layout.fill}
        contentContainerStyle={styles.list}
      >
        {!!loop.problem && <Banner tone="danger" message={loop.problem} />}
        {reviewing ? (
          <BasketLines basket={basket} onEdit={loop.measure} />
        ) : emptyLibrary ? (
          <EmptyState icon="menu-book" title={t('picker.emptyLibrary')}>
            <StarterSetButton />
          </EmptyState>
        ) : (
          <>
            {results.progress < 1 ? (
              <Banner message={t('picker.indexing')} />
            ) : results.items.length === 0 ? (
              <Banner tone="neutral" message={t('common.noMatches')} />
            ) : (
              !results.complete && <Banner tone="warning" message={t('picker.nearest')} />
            )}
            <CreateItemButton
              offered={
                query.trim() !== '' && results.progress === 1 && (!results.complete || results.total === 0)
              }
              title={query.trim()}
              onCreated={loop.pick}
            />
            {results.sets.map((set) => (
              <MenuRow
                key={set.id}
                icon="layers"
                label={set.name}
                detail={t('picker.set', { unit: set.unit })}
                onPress={() => loop.pickSet(set)}
              />
            ))}
            {results.items.map((item, at) => (
              <ResultRow
                key={item.id}
                item={item}
                preview={results.previews[at]}
                alreadyAt={results.alreadyAt.get(item.id)}
                inBasket={basket.lines.some(({ node }) => node.library_item_id === item.id)}
                outlined={
                  padKey
                    ? basket.lines.some(({ node }) => node.id === padKey && node.library_item_id === item.id)
                    : wide && at === cursor
                }
                reason={results.reasons.get(item.id)}
                onPick={loop.pick}
              />
            ))}
            {results.total > results.items.length && (
              <PushButton variant="tinted" label={t('picker.showMore')} onPress={results.showMore} />
            )}
          </>
        )}
      </ScrollView>
      {'title' in pad && <QuantityPad key={padKey} {...pad} />}
      <BasketBar
        basket={basket}
        reviewing={reviewing}
        onInsert={insert}
        onReview={() => {
          loop.measure();
          search.current?.blur();
          setReviewing(!reviewing);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: 0, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  list: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
