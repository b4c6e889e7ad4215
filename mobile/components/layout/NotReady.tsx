import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { WorkspaceContext } from '@/context/WorkspaceContext';
import type { ScopeState } from '@/hooks/core/useScopeState';
import { palette, space } from '@/styles/theme';
import { restartAt } from '@/utils/navigation';

import { PushButton } from '../buttons/PushButton';
import { SyncProgress } from '../sync/SyncProgress';
import { EmptyState } from '../ui/EmptyState';

/** What stands in for content that is loading, out of reach or gone. */
export function NotReady({ state }: { state: Exclude<ScopeState, 'ready'> }): ReactNode {
  const { t } = useTranslation();
  if (state === 'unreachable')
    return <EmptyState icon="cloud-off" title={t('common.notCached')} hint={t('common.notCachedHint')} />;
  if (state === 'missing') {
    return (
      <EmptyState icon="search-off" title={t('common.notFound')} hint={t('common.notFoundHint')}>
        <PushButton label={t('common.toStart')} variant="tinted" onPress={() => restartAt('/')} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={palette.primary} aria-label={t('common.loading')} />
      {use(WorkspaceContext) && <SyncProgress />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
