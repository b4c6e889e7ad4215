import { NUMBER_MARKS } from '@cbq/domain/language';
import { readTypedQuantity } from '@cbq/domain/typed-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useIsWide } from '@/hooks/core/useIsWide';
import type { Measuring } from '@/hooks/picker/usePickerLoop';
import { layout, palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { TextBox } from '../form/TextBox';
import { WhichNumber } from '../form/WhichNumber';
import { AppText } from '../ui/AppText';

const ERASE = '⌫';

/** The phone's keyboard lacks brackets beside its digits, so the app draws its own keys. */
export function QuantityPad({
  title,
  unit,
  typed,
  amount,
  previous,
  otherPrice,
  onType,
  onNext,
}: Omit<Measuring, 'key'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const wide = useIsWide();
  const reading = readTypedQuantity(typed, language);
  const next = (): void => void (reading.kind !== 'invalid' && reading.kind !== 'ambiguous' && onNext());
  const keyRows = ['789/(', '456×)', `123-${ERASE}`, `0${NUMBER_MARKS[language].decimal}+`];

  return (
    <View style={styles.pad}>
      <AppText variant="small" bold numberOfLines={1}>
        {title}
      </AppText>
      <View style={layout.columns}>
        <TextBox
          hideLabel
          autoFocus
          inputMode="none"
          showSoftInputOnFocus={false}
          label={t('common.quantity')}
          placeholder={t('common.quantity')}
          suffix={unit}
          value={typed}
          onChange={onType}
          onSubmitEditing={next}
          blurOnSubmit={false}
          error={reading.kind === 'invalid' ? t('picker.invalidFormula') : undefined}
          style={layout.fill}
        >
          {reading.kind === 'ambiguous' && <WhichNumber reading={reading} onChoose={onType} />}
        </TextBox>
        {!!amount && (
          <AppText figure variant="title" tone="primary" style={styles.amount}>
            {amount}
          </AppText>
        )}
      </View>
      {!!previous && (
        <Chip
          icon="history"
          label={t('picker.sameAsPrevious', { quantity: previous })}
          onPress={() => onType(previous)}
        />
      )}
      {otherPrice && <PushButton {...otherPrice} variant="tinted" icon="sell" />}
      {(wide ? [''] : keyRows).map((keys) => (
        <View key={keys} style={styles.keys}>
          {[...keys].map((key) => (
            <Tappable
              key={key}
              aria-label={key === ERASE ? t('common.delete') : key}
              onPress={() => onType(key === ERASE ? typed.slice(0, -1) : typed + key)}
              style={[styles.key, !/[\d.,]/.test(key) && styles.sign]}
            >
              <AppText variant="heading">{key}</AppText>
            </Tappable>
          ))}
          {keys.length < 5 && <PushButton label={t('picker.next')} onPress={next} style={styles.next} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.panel,
  },
  amount: { paddingVertical: space.md },
  keys: { flexDirection: 'row', justifyContent: 'space-between' },
  key: {
    width: '19%',
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.ground,
  },
  sign: { backgroundColor: palette.border },
  next: { width: '39.25%' },
});
