import Toast from 'react-native-toast-message';

import type { Tone } from '@/styles/theme';

export interface NoticeOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A short message over the screen. Bad news, and a message with a button, stay longer. */
export function showNotice(message: string, options: NoticeOptions = {}): void {
  const brief = !options.action && (options.tone ?? 'success') === 'success';
  Toast.show({ type: 'notice', text1: message, props: options, visibilityTime: brief ? 2500 : 7000 });
}

export const hideNotice = (): void => Toast.hide();
