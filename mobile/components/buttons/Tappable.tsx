import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { isStrayTap } from '@/utils/doubleTaps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It shows the press, and fades when disabled. */
export function Tappable({ style, onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => isStrayTap(event) || onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
