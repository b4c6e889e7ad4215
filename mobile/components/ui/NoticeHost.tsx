import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { elevation, radius, space } from '@/styles/theme';
import { hideNotice, type NoticeOptions } from '@/utils/notices';

import { Banner } from './Banner';

function renderNotice({
  text1 = '',
  isVisible,
  props: { tone = 'success', action },
}: ToastConfigParams<NoticeOptions>): ReactNode {
  const onPress = (): void => {
    hideNotice();
    action?.onPress();
  };
  return (
    isVisible && (
      <View style={[styles.notice, { pointerEvents: action ? 'auto' : 'none' }]}>
        <Banner message={text1} tone={tone} action={action && { label: action.label, onPress }} />
      </View>
    )
  );
}

const CONFIG: ToastConfig = { notice: renderNotice, success: () => null };
/** Below the title bar, so that a notice hides neither Back nor the totals. */
const TOP_OFFSET = 60;

export function NoticeHost(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '94%',
    maxWidth: 520,
    borderRadius: radius.field,
    marginHorizontal: space.md,
    ...elevation.floating,
  },
});
