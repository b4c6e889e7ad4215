import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import type { BasketState } from '@/hooks/picker/useBasket';
import { layout, palette, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface BasketBarProps {
  basket: BasketState;
  reviewing: boolean;
  onReview: () => void;
  onInsert: () => void;
}

export function BasketBar({ basket, reviewing, onReview, onInsert }: BasketBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const count = basket.lines.length;
  return (
    <View style={[layout.row, styles.bar]}>
      <Tappable
        testID="basket"
        aria-expanded={reviewing}
        onPress={onReview}
        style={[layout.row, layout.fill]}
      >
        <Icon name={reviewing ? 'expand-more' : 'shopping-basket'} />
        <View style={layout.fill}>
          <AppText variant="title" tone="primary">
            {t('picker.count', { count, sum: format.euro(basket.sum) })}
          </AppText>
          <AppText variant="small" tone="neutral">
            {t('picker.newTotal', { total: format.euro(basket.newTotal) })}
          </AppText>
        </View>
      </Tappable>
      <PushButton
        variant="add"
        label={t('picker.insert')}
        disabled={count === 0}
        onPress={onInsert}
        style={styles.insert}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  insert: { minWidth: 96 },
});
