import type { LibraryItem } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useFavourites } from '@/hooks/library/useFavourites';
import { layout, space } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { RichText } from '../detail/RichText';
import { AppText } from '../ui/AppText';

/** All that a library item says, under its result. */
export function FullText({ item }: { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const favourites = useFavourites();
  const starred = favourites.ids.has(item.id);
  const facts = [
    item.code,
    item.category,
    item.price_date && t('picker.pricedOn', { date: format.day(item.price_date) }),
  ];
  return (
    <View style={styles.full}>
      {!!item.description && (
        <AppText selectable variant="small">
          {item.description}
        </AppText>
      )}
      {!!item.spec && <RichText source={item.spec} />}
      <View style={layout.row}>
        <AppText variant="caption" tone="neutral" style={layout.fill}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <Chip
          icon={starred ? 'star' : 'star-border'}
          label={t('picker.reason_favourite')}
          selected={starred}
          onPress={() => favourites.toggle(item.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  full: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.xs },
});
