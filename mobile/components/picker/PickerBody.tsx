import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { useStableCallback } from '@/hooks/core/useStableCallback';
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
      ) : picker.offers.ready ? (
        <ResultList picker={picker} basket={basket} />
      ) : (
        <View style={layout.fill} />
      )}
      {measured && <QuantityPad key={measured.key} measured={measured} onNext={picker.next} />}
      <BasketBar
        count={basket.lines.length}
        sum={basket.sum}
        newTotal={basket.newTotal}
        reviewing={reviewing}
        onInsert={useStableCallback(picker.insert)}
        onReview={useStableCallback(() => picker.review(!reviewing))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: 0, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  filters: { paddingHorizontal: space.md },
});
