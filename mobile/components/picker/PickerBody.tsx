import { type ReactNode, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import type { BasketState } from '@/hooks/picker/useBasket';
import { usePicker } from '@/hooks/picker/usePicker';
import { layout, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { SearchBox } from '../data/SearchBox';
import { FilterChips } from '../library/FilterChips';
import { BasketBar } from './BasketBar';
import { BasketLines } from './BasketLines';
import { QuantityPad } from './QuantityPad';
import { ResultList } from './ResultList';

const VIEWS = ['favourites', 'sets'] as const;

interface PickerBodyProps {
  boqId: string;
  basket: BasketState;
  onInserted: (ids: string[]) => void;
  onClose: () => void;
}

export function PickerBody({ boqId, basket, ...ends }: PickerBodyProps): ReactNode {
  const { t } = useTranslation();
  const search = useRef<TextInput>(null);
  const picker = usePicker(boqId, basket, search, ends);
  const { filter, measured, reviewing } = picker;
  // The search takes typing a frame before the list is drawn.
  const drawn = useDeferredValue(true, false);

  return (
    <>
      <View style={[layout.row, styles.search]}>
        <SearchBox
          ref={search}
          autoFocus
          selectTextOnFocus={Platform.OS !== 'web'}
          blurOnSubmit={false}
          returnKeyType="next"
          label={t('library.search')}
          value={picker.query}
          onChangeText={picker.type}
          onFocus={() => picker.review(false)}
          onKeyPress={(event) => picker.pressKey(event.nativeEvent.key) && event.preventDefault()}
          onSubmitEditing={picker.pressEnter}
        />
        <IconButton
          icon={filter ? 'filter-list-off' : 'filter-list'}
          label={t('common.filters')}
          aria-expanded={!!filter}
          onPress={() => picker.setFilter(filter ? undefined : {})}
        />
      </View>
      {filter && !reviewing && (
        <View style={styles.filters}>
          <FilterChips filter={filter} views={VIEWS} onChange={picker.setFilter} />
        </View>
      )}
      {reviewing ? (
        <BasketLines basket={basket} openId={measured?.key} onEdit={picker.measure} />
      ) : drawn ? (
        <ResultList picker={picker} basket={basket} />
      ) : (
        <View style={layout.fill} />
      )}
      {measured && <QuantityPad key={measured.key} measured={measured} onNext={picker.next} />}
      <BasketBar
        basket={basket}
        reviewing={reviewing}
        onInsert={picker.insert}
        onReview={() => picker.review(!reviewing)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: 0, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  filters: { paddingHorizontal: space.md },
});
