import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useStoreValue } from '@/hooks/core/useStore';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { layout } from '@/styles/theme';

import { CardList } from '../data/CardList';
import { Banner } from '../ui/Banner';
import { ConflictCard } from './ConflictCard';
import { RefusedCard } from './RefusedCard';

function StatusBanners(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { queue, conflicts: notes } = workspace.store;
  const { offline, serverProblem, storageProblem, unsent, refused, conflicts } = useSyncStatus();
  // In their own order, since a later edit may need an earlier one.
  const retryAll = (): void => queue.thatAre('refused').forEach(({ key }) => workspace.retry(key));
  const dismissAll = (): void => workspace.dismissConflicts(notes.entries.map(({ key }) => key));

  return (
    <View style={layout.tightStack}>
      {storageProblem && <Banner tone="danger" message={t(`sync.storage_${storageProblem}`)} />}
      {offline && <Banner tone="warning" icon="cloud-off" message={t('sync.offlineHint')} />}
      {!!serverProblem && <Banner tone="warning" message={serverProblem} />}
      {unsent > 0 && (
        <Banner
          icon="cloud-upload"
          message={t('sync.unsent', { count: unsent })}
          action={{ label: t('sync.sendNow'), onPress: () => void workspace.sync.run() }}
        />
      )}
      {refused > 1 && (
        <Banner
          tone="danger"
          message={t('sync.refusedCount', { count: refused })}
          action={{ label: t('sync.retryAll'), onPress: retryAll }}
        />
      )}
      {conflicts > 1 && (
        <Banner
          tone="warning"
          message={t('sync.conflictCount', { count: conflicts })}
          action={{ label: t('sync.keepAllMine'), onPress: dismissAll }}
        />
      )}
    </View>
  );
}

/** The connection's state, then the refused edits and the conflicts. */
export function SyncList(): ReactNode {
  const { t } = useTranslation();
  const edits = useStoreValue(({ store }) => store.queue.edits);
  const notes = useStoreValue(({ store }) => store.conflicts.entries);
  const items = useMemo(
    () => [
      ...edits.flatMap((edit) =>
        edit.state === 'refused' ? { id: edit.key, card: <RefusedCard key={edit.key} edit={edit} /> } : [],
      ),
      ...notes.map((note) => ({ id: note.key, card: <ConflictCard note={note} /> })),
    ],
    [edits, notes],
  );
  const allSent = edits.every(({ state }) => state === 'sent');

  return (
    <CardList
      items={items}
      renderCard={({ card }) => card}
      header={<StatusBanners />}
      empty={{
        icon: allSent ? 'cloud-done' : 'cloud-queue',
        title: t(allSent ? 'sync.allSent' : 'sync.nothingRefused'),
        hint: t('sync.emptyHint'),
      }}
    />
  );
}
