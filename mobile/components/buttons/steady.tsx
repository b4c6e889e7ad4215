import { type ComponentType, memo, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useStableCallback } from '@/hooks/core/useStableCallback';

import type { TappableProps } from './Tappable';

/** A button that renders again only when it looks different, however often it is given a new `onPress`. */
export function steady<Props extends Pick<TappableProps, 'onPress'>>(
  Button: ComponentType<Props>,
): (props: Props) => ReactNode {
  const Memoised = memo(Button) as unknown as ComponentType<Props>;
  return function SteadyButton(props) {
    const onPress = useStableCallback((event: GestureResponderEvent) => props.onPress?.(event));
    return <Memoised {...props} onPress={onPress} />;
  };
}
