import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

/** A few headline figures on a tinted strip. */
export function SummaryStrip({
  figures,
}: {
  figures: { label: string; value: string | number }[];
}): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <AppText variant="title" tone="primary">
            {value}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.primaryTint,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
