import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} />
      </View>
      <AppText variant="title" centred>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="small" tone="neutral" centred>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl,
  },
  disc: {
    padding: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.primaryTint,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
