import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useStoreValue } from '@/hooks/core/useStore';
import { layout, palette, radius, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

/** How far a download of several pages has come. */
export function SyncProgress(): ReactNode {
  const { t } = useTranslation();
  const { decimal } = useFormat();
  const received = useStoreValue(({ store }) => store.company.received + (store.project?.received ?? 0));
  const remaining = useStoreValue(({ store }) => store.company.remaining + (store.project?.remaining ?? 0));
  if (received === 0) return null;

  const total = received + remaining;
  const label = t('sync.progress', { received: decimal(received), total: decimal(total) });
  return (
    <View style={[layout.tightStack, styles.frame]}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={received}
        aria-valuemax={total}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${(received / total) * 100}%` }]} />
      </View>
      <AppText variant="small" tone="neutral" centred>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 260 },
  track: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
  done: { height: '100%', backgroundColor: palette.primary },
});
