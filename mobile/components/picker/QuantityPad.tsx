import { shortTitle } from '@cbq/domain/library/search/preview';
import { canPrice } from '@cbq/domain/roles';
import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useIsWide } from '@/hooks/core/useIsWide';
import { useActor } from '@/hooks/core/useStore';
import type { Measured } from '@/hooks/picker/useMeasuring';
import { type PadField, usePad } from '@/hooks/picker/usePad';
import { dropAndroidKeyboard } from '@/services/device/keyboard';
import { layout, palette, space } from '@/styles/theme';
import { justTapped } from '@/utils/doubleTaps';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { TextBox, type TextBoxProps } from '../form/TextBox';
import { WhichNumber } from '../form/WhichNumber';
import { AppText } from '../ui/AppText';
import { Keypad } from './Keypad';
import { Shortcuts } from './Shortcuts';

/** The chosen item's quantity, price and live amount. */
export function QuantityPad({ measured, onNext }: { measured: Measured; onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mayPrice = canPrice(useActor());
  const pad = usePad(measured, onNext);
  const quantityBox = useRef<TextInput>(null);
  const hasKeyboard = useIsWide() && Platform.OS === 'web';
  const title = useMemo(() => shortTitle(measured.title), [measured.title]);
  const { unread } = pad;
  useLayoutEffect(() => dropAndroidKeyboard(), []);

  // The price box may rise under a double tap on a result, and the quantity would then be typed into it.
  const enterPrice = (): void =>
    justTapped() && measured.quantity.text === '' ? quantityBox.current?.focus() : pad.enter('price');

  const box = (field: PadField, label: string): TextBoxProps => ({
    label,
    placeholder: label,
    hideLabel: true,
    inputMode: hasKeyboard ? 'decimal' : 'none',
    showSoftInputOnFocus: false,
    blurOnSubmit: false,
    active: pad.field === field,
    value: measured[field]?.text ?? '',
    onChange: (text) => pad.type(field, text),
    onFocus: () => pad.enter(field),
    onSubmitEditing: pad.next,
  });

  return (
    <View style={styles.pad}>
      <View style={layout.row}>
        <AppText variant="small" bold numberOfLines={2} style={layout.fill}>
          {title}
        </AppText>
        <View>
          {!!pad.computed && (
            <AppText figure variant="small">{`= ${format.quantity(pad.computed)} ${measured.unit}`}</AppText>
          )}
          <AppText testID="line-amount" figure variant="title" tone="primary">
            {format.euro(measured.amount)}
          </AppText>
        </View>
      </View>
      <View style={[layout.row, styles.fields]}>
        <TextBox
          {...box('quantity', t('common.quantity'))}
          ref={quantityBox}
          autoFocus
          suffix={measured.unit}
          style={styles.quantity}
        />
        {measured.price && (
          <TextBox
            {...box('price', t('picker.price'))}
            readOnly={!mayPrice}
            onFocus={mayPrice ? enterPrice : undefined}
            selectTextOnFocus={mayPrice}
            suffix="€"
            style={styles.price}
          />
        )}
        <IconButton
          icon="delete-outline"
          label={t('common.remove')}
          color={palette.dangerDark}
          onPress={() => {
            measured.remove();
            onNext();
          }}
        />
      </View>
      {unread?.reading.kind === 'ambiguous' && (
        <WhichNumber reading={unread.reading} onChoose={(text) => pad.type(unread.field, text)} />
      )}
      {unread?.reading.kind === 'invalid' && (
        <AppText role="alert" variant="small" tone="danger">
          {t(`picker.unread_${unread.field}`)}
        </AppText>
      )}
      <Shortcuts measured={measured} onUsed={() => quantityBox.current?.focus()} />
      {hasKeyboard ? (
        <PushButton
          label={t('picker.next')}
          icon="keyboard-return"
          onPress={pad.next}
          style={styles.fields}
        />
      ) : (
        <Keypad onKey={pad.press} onErase={pad.erase} onNext={pad.next} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { padding: space.sm, borderTopWidth: 2, borderColor: palette.primary, backgroundColor: palette.panel },
  fields: { gap: space.xs, marginTop: space.xs },
  quantity: { flex: 3 },
  price: { flex: 2 },
});
