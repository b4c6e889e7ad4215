import { readCell } from '@cbq/domain/boq/cells';
import { showForTyping } from '@cbq/domain/figures';
import { otherPrice } from '@cbq/domain/library/usage';
import { canPrice } from '@cbq/domain/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useActor, useRow } from '@/hooks/core/useStore';
import { useUsage } from '@/hooks/library/useUsage';
import type { Measured } from '@/hooks/picker/useMeasuring';
import { layout, palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';

function Shortcut({
  label,
  detail,
  onPress,
}: {
  label: string;
  detail: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.shortcut}>
      <AppText variant="small" bold tone="primary" numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="caption" tone="primary" numberOfLines={1}>
        {detail}
      </AppText>
    </Tappable>
  );
}

/** One tap for the previous line's quantity, and one for the price that the line does not have. */
export function Shortcuts({ measured, onUsed }: { measured: Measured; onUsed: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { previous, quantity, price, unit } = measured;
  const item = useRow('library-items', measured.source);
  const usage = useUsage();
  const current = price && readCell(price.text, 'unit_price', format.language)?.unit_price;
  const other = canPrice(useActor()) && item && otherPrice(item, usage, current);
  if (!previous && !other) return null;

  return (
    <View style={[layout.row, styles.shortcuts]}>
      {!!previous && (
        <Shortcut
          label={t('picker.sameAsPrevious')}
          detail={`${previous} ${unit}`}
          onPress={() => {
            quantity.onType(previous);
            onUsed();
          }}
        />
      )}
      {!!other && (
        <Shortcut
          label={t(other.project ? 'picker.lastPrice' : 'picker.libraryPrice', {
            price: format.euro(other.unit_price),
          })}
          detail={[other.date && format.day(other.date), other.project].filter(Boolean).join(' · ')}
          onPress={() => {
            price?.onType(showForTyping(other.unit_price, format.language));
            onUsed();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: space.xs, marginTop: space.xs },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 128,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.primaryLight,
    backgroundColor: palette.primaryTint,
  },
});
