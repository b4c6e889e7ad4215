import { type Day, today } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import { priceAge } from '@cbq/domain/library/price-age';
import type { Reason } from '@cbq/domain/library/usage';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

interface ResultFactsProps {
  price: Decimal | null;
  priced: Day | null;
  unit: string;
  alreadyAt: string | undefined;
  inBasket: boolean | undefined;
  reason: Reason | undefined;
}

/** A result's price with its unit and age, and what it has to do with this bill. */
export const ResultFacts = memo(function ResultFacts({
  price,
  priced,
  unit,
  alreadyAt,
  inBasket,
  reason,
}: ResultFactsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [now] = useState(today);
  const age = priced && priceAge(priced, now);
  return (
    <View style={[layout.wrap, styles.facts]}>
      <AppText variant="small" bold={price !== null} tone={price === null ? 'neutral' : 'primary'}>
        {[price === null ? t('picker.noPrice') : format.euro(price), unit].filter(Boolean).join(' / ')}
      </AppText>
      {!!age && (
        <AppText variant="caption" tone={age.unit === 'years' ? 'warning' : 'neutral'}>
          {age.count > 0 ? t(`picker.${age.unit}Old`, { count: age.count }) : t('picker.pricedToday')}
        </AppText>
      )}
      {inBasket ? (
        <Pill tone="success" label={t('picker.inBasket')} />
      ) : alreadyAt ? (
        <Pill tone="warning" label={t('picker.alreadyAt', { number: alreadyAt })} />
      ) : (
        !!reason && <Pill tone="primary" label={t(`picker.reason_${reason}`)} />
      )}
    </View>
  );
});

// As high as a pill, so that one appearing moves no row.
const styles = StyleSheet.create({ facts: { minHeight: 22, rowGap: 0 } });
