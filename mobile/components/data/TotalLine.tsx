import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

interface TotalLineProps {
  label: string;
  value: string;
  /** A part of the sum, set smaller. */
  minor?: boolean;
  /** Draws the hairline above it. */
  ruled?: boolean;
}

export function TotalLine({ label, value, minor, ruled }: TotalLineProps): ReactNode {
  return (
    <View style={[layout.row, ruled && styles.ruled]}>
      <AppText bold={!minor} tone={minor ? 'neutral' : undefined} style={layout.fill}>
        {label}
      </AppText>
      <AppText figure variant={minor ? 'body' : 'total'} tone={minor ? undefined : 'primary'}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.border },
});
