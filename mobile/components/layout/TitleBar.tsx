import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, children }: TitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={[layout.fill, styles.titles, !leading && styles.inset]}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  titles: { paddingRight: space.sm },
  inset: { paddingLeft: space.md },
});
