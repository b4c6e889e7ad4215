import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

/** Related rows or fields under a ruled heading. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <AppText role="heading" variant="title" style={styles.heading}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingBottom: space.sm,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
});
