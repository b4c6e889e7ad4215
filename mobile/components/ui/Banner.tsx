import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, space, type Tone, tones, TOUCH_SIZE } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  primary: 'info-outline',
  neutral: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line of news, with at most one thing to do about it. */
export function Banner({ message, tone = 'primary', icon = ICONS[tone], action }: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[layout.row, styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={20} color={tones[tone].ink} />
      <AppText variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <PushButton {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
});
