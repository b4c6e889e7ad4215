import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/core/useIsWide';
import { type SyncStatus, useIsSlow, useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { radius, space, type Tone, tones, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface Sign {
  icon: IconName;
  tone: Tone;
  text: string;
  count?: number;
}

/** The most pressing thing to say, if there is any. */
function signFor(status: SyncStatus, slow: boolean, t: TFunction): Sign | undefined {
  const { offline, serverProblem, storageProblem, unsent, refused, conflicts } = status;
  const waiting = t('sync.unsent', { count: unsent });
  if (storageProblem === 'edits')
    return { icon: 'sd-card-alert', tone: 'danger', text: t('sync.storageFull') };
  if (refused > 0)
    return {
      icon: 'error-outline',
      tone: 'danger',
      text: t('sync.refusedCount', { count: refused }),
      count: refused,
    };
  if (offline) {
    const text = unsent > 0 ? `${t('sync.offline')}, ${waiting}` : t('sync.offline');
    return { icon: 'cloud-off', tone: 'warning', text, count: unsent };
  }
  if (serverProblem)
    return { icon: 'sync-problem', tone: 'warning', text: t('sync.serverProblem'), count: unsent };
  if (slow) return { icon: 'cloud-upload', tone: 'neutral', text: waiting, count: unsent };
  if (conflicts > 0)
    return {
      icon: 'people-outline',
      tone: 'warning',
      text: t('sync.conflictCount', { count: conflicts }),
      count: conflicts,
    };
  return storageProblem && { icon: 'sd-card-alert', tone: 'warning', text: t('sync.storageFull') };
}

/** Shows nothing while all is well. A phone's title bar has room only for an icon and a count. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const status = useSyncStatus();
  const sign = signFor(status, useIsSlow(status.unsent > 0), t);
  if (!sign) return null;

  const { icon, tone, text, count } = sign;
  const shown = wide ? text : count;
  return (
    <Tappable
      aria-label={text}
      testID="sync-indicator"
      onPress={() => router.navigate('/sync')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={16} color={tones[tone].ink} />
        {!!shown && (
          <AppText variant="caption" bold tone={tone}>
            {shown}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
});
