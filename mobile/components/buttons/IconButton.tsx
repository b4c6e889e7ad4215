import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radius, TOUCH_SIZE } from '@/styles/theme';

import { Icon, type IconName } from '../ui/Icon';
import { steady } from './steady';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: string;
}

export const IconButton = steady(function IconButton({
  icon,
  label,
  color = palette.primaryDark,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
