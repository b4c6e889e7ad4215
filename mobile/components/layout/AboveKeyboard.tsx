import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { followKeyboard, keyboardTop } from '@/services/device/keyboard';
import { layout } from '@/styles/theme';

interface AboveKeyboardProps {
  /** Empty room at the content's bottom, kept for the home bar, which the keyboard may cover. */
  spare?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fills a parent that starts at the top of the screen, and keeps its content above the keyboard.
 * On edge-to-edge Android, KeyboardAvoidingView leaves a gap once the keyboard has closed.
 */
export function AboveKeyboard({ spare = 0, style, children }: AboveKeyboardProps): ReactNode {
  const top = useSyncExternalStore(followKeyboard, keyboardTop);
  const [bottom, setBottom] = useState(0);
  const covered = top === undefined ? 0 : Math.max(0, bottom - spare - top);
  return (
    <View
      testID="above-keyboard"
      collapsable={false}
      onLayout={({ nativeEvent: { layout: frame } }) => setBottom(frame.y + frame.height)}
      style={[layout.fill, style, { paddingBottom: covered }]}
    >
      {children}
    </View>
  );
}
