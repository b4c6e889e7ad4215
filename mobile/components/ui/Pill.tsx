import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, tonesAs } from '@/styles/theme';

import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, grounds[tone]]}>
      <AppText variant="caption" bold tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const grounds = StyleSheet.create(tonesAs(({ tint }) => ({ backgroundColor: tint })));

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: 3, maxWidth: '100%' },
});
