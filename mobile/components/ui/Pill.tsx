import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, tones } from '@/styles/theme';

import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="caption" bold tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: 3, maxWidth: '100%' },
});
