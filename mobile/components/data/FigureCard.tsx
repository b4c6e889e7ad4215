import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';

interface FigureCardProps {
  title: string;
  /** Those that are missing are left out. */
  details?: (string | false | null | undefined)[];
  figure?: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** A low card for long lists: a name at the left, and its figure at the right. */
export function FigureCard({ title, details = [], figure, onPress, children }: FigureCardProps): ReactNode {
  const Frame = onPress ? Tappable : View;
  const detail = details.filter(Boolean).join(' · ');
  return (
    <View style={[layout.card, styles.card]}>
      <Frame style={[layout.row, styles.head]} {...(onPress && { onPress })}>
        <View style={layout.fill}>
          <AppText bold numberOfLines={2}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="small" tone="neutral" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </View>
        {!!figure && (
          <AppText figure variant="title" tone="primary">
            {figure}
          </AppText>
        )}
      </Frame>
      {!!children && <View style={styles.foot}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: { minHeight: TOUCH_SIZE, paddingHorizontal: space.lg, paddingVertical: space.md },
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
