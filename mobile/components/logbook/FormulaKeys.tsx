import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';

const KEYS = [
  { symbol: '(', face: '(', name: 'open' },
  { symbol: ')', face: ')', name: 'close' },
  { symbol: '+', face: '+', name: 'plus' },
  { symbol: '-', face: '−', name: 'minus' },
  { symbol: '*', face: '×', name: 'times' },
  { symbol: '/', face: '÷', name: 'over' },
] as const;

/** The formula field that the keys type into. */
export interface KeyTarget {
  insert: (symbol: string) => void;
}

/** What a phone's number pad lacks, in a row just above it. */
export function FormulaKeys({ target }: { target: KeyTarget }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.keys}>
      {KEYS.map(({ symbol, face, name }) => (
        <Tappable
          key={name}
          aria-label={t(`certificates.key_${name}`)}
          onPress={() => target.insert(symbol)}
          style={styles.key}
        >
          <AppText variant="heading" tone="primary">
            {face}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.primaryTint,
  },
});
