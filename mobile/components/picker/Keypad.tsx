import { NUMBER_MARKS } from '@cbq/domain/language';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ERASE = '⌫';

interface KeypadProps {
  onKey: (key: string) => void;
  onErase: (what: 'last' | 'all') => void;
  onNext: () => void;
}

/** A phone's own keyboard has no brackets beside its digits. */
export const Keypad = memo(function Keypad({ onKey, onErase, onNext }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { decimal } = NUMBER_MARKS[useFormat().language];
  return ['789/(', '456×)', `123-${ERASE}`, `${decimal}0+`].map((keys) => (
    <View key={keys} style={styles.keys}>
      {[...keys].map((key) =>
        key === ERASE ? (
          <Tappable
            key={key}
            aria-label={t('picker.erase')}
            onPress={() => onErase('last')}
            onLongPress={() => onErase('all')}
            style={[styles.key, styles.sign]}
          >
            <Icon name="backspace" size={22} color={palette.text} />
          </Tappable>
        ) : (
          <Tappable
            key={key}
            onPress={() => onKey(key)}
            style={[styles.key, !/[\d.,]/.test(key) && styles.sign]}
          >
            <AppText variant="heading">{key}</AppText>
          </Tappable>
        ),
      )}
      {keys.length < 5 && <PushButton label={t('picker.next')} onPress={onNext} style={styles.next} />}
    </View>
  ));
});

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xs },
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
