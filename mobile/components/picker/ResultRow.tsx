import type { Preview, Span } from '@cbq/domain/library/search/preview';
import type { Reason } from '@cbq/domain/library/usage';
import type { LibraryItem } from '@cbq/domain/models';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useFavourites } from '@/hooks/library/useFavourites';
import { layout, palette, radius, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

interface ResultRowProps {
  item: LibraryItem;
  preview: Preview | undefined;
  alreadyAt: string | undefined;
  inBasket: boolean;
  /** Why it is offered before any typing. */
  reason: Reason | undefined;
  outlined: boolean;
  onPick: (item: LibraryItem) => void;
}

const marked = (spans: Span[] = []): ReactNode =>
  spans.map(({ text, mark }, at) =>
    mark ? (
      <Text key={at} style={styles[mark]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

export const ResultRow = memo(function ResultRow({
  item,
  preview,
  alreadyAt,
  inBasket,
  reason,
  outlined,
  onPick,
}: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const favourites = useFavourites();
  const [open, setOpen] = useState(false);
  const starred = favourites.ids.has(item.id);
  const price = item.default_price === null ? t('picker.noPrice') : format.euro(item.default_price);

  return (
    <View style={[styles.card, outlined && styles.outlined]}>
      <View style={styles.top}>
        <Tappable testID="result" onPress={() => onPick(item)} style={styles.main}>
          <AppText>{open ? item.short_text : marked(preview?.title)}</AppText>
          {!open && !!preview?.detail.length && (
            <AppText variant="small" tone="neutral" numberOfLines={2}>
              {marked(preview.detail)}
            </AppText>
          )}
          <View style={layout.wrap}>
            <AppText variant="small" bold tone="primary">
              {[price, item.unit].filter(Boolean).join(' / ')}
            </AppText>
            {!!item.price_date && (
              <AppText variant="caption" tone="neutral">
                {format.day(item.price_date)}
              </AppText>
            )}
            {!!alreadyAt && <Pill tone="warning" label={t('picker.alreadyAt', { number: alreadyAt })} />}
            {!!reason && <Pill tone="primary" label={t(`picker.reason_${reason}`)} />}
            {inBasket && <Pill tone="success" label={t('picker.inBasket')} />}
          </View>
        </Tappable>
        <IconButton
          icon={open ? 'expand-less' : 'expand-more'}
          label={t('picker.fullText')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <View style={styles.full}>
          <AppText variant="caption" tone="neutral">
            {[item.code, item.category].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="small">{item.description}</AppText>
          <PushButton
            variant="tinted"
            icon={starred ? 'star' : 'star-border'}
            label={t(starred ? 'picker.unstar' : 'picker.star')}
            onPress={() => favourites.toggle(item.id)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.field,
  },
  outlined: layout.focused,
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1, gap: 2, paddingVertical: space.sm, paddingLeft: space.md },
  full: { gap: space.sm, padding: space.md, paddingTop: 0 },
  match: { fontWeight: '700', color: palette.primaryDark },
  differs: { fontWeight: '600', color: palette.text, backgroundColor: palette.warningTint },
});
