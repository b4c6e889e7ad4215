import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import type { Tone } from '@/styles/theme';

export interface NoticeOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

let showing: ToastShowParams | undefined;

/** A short message over the screen. Bad news, and a message with a button, stay longer. */
export function showNotice(message: string, options: NoticeOptions = {}): void {
  const brief = !options.action && (options.tone ?? 'success') === 'success';
  const notice: ToastShowParams = {
    type: 'notice',
    text1: message,
    props: options,
    visibilityTime: brief ? 2500 : 7000,
    onHide() {
      if (showing === notice) showing = undefined;
    },
  };
  Toast.show((showing = notice));
  // A phone's screen reader does not speak an alert by its role.
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideNotice = (): void => Toast.hide();

/** For an overlay that opens. Returns what to call once it has closed, so that its last notice is not lost with it. */
export function handNoticesDown(): () => void {
  const earlier = showing;
  return () => {
    if (showing && showing !== earlier) Toast.show(showing);
  };
}
