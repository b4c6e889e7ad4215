import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout, palette, radius, TOUCH_SIZE } from '@/styles/theme';

import { AppText } from './AppText';

/** How much of the file has been sent, and then what the server is `working` on. */
export function UploadProgress({ share, working }: { share: number; working: string }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor(share * 100);
  const label = share < 1 ? t('sheets.sending', { percent }) : working;
  return (
    <View role="progressbar" aria-label={label} style={[layout.row, styles.frame]}>
      <View style={[styles.sent, { width: `${percent}%` }]} />
      <ActivityIndicator aria-hidden color={palette.primaryDark} />
      <AppText bold tone="primary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.primaryTint,
  },
  sent: { position: 'absolute', left: 0, bottom: 0, height: 4, backgroundColor: palette.primary },
});
