import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { steady } from './steady';
import { Tappable, type TappableProps } from './Tappable';

const VARIANTS = {
  primary: { ground: palette.primaryDark, ink: palette.ground },
  add: { ground: palette.successDark, ink: palette.ground },
  danger: { ground: palette.dangerDark, ink: palette.ground },
  quiet: { ground: palette.border, ink: palette.text },
  tinted: { ground: palette.primaryTint, ink: palette.primaryDark },
  text: { ground: palette.clear, ink: palette.primaryDark },
};

interface PushButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
}

export const PushButton = steady(function PushButton({
  label,
  icon,
  variant = 'primary',
  busy,
  disabled,
  style,
  ...rest
}: PushButtonProps): ReactNode {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Tappable
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText bold centred style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
