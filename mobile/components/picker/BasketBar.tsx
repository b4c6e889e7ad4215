import type { Cents } from '@cbq/domain/money';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface BasketBarProps {
  count: number;
  sum: Cents;
  newTotal: Cents;
  reviewing: boolean;
  onReview: () => void;
  onInsert: () => void;
}

export const BasketBar = memo(function BasketBar({
  count,
  sum,
  newTotal,
  reviewing,
  onReview,
  onInsert,
}: BasketBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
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
            {t('picker.count', { count, sum: format.euro(sum) })}
          </AppText>
          <AppText variant="small" tone="neutral">
            {t('picker.newTotal', { total: format.euro(newTotal) })}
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
});

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  insert: { minWidth: 96 },
});
