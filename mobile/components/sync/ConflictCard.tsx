import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useEditWords } from '@/hooks/sync/useEditWords';
import { usePutBack } from '@/hooks/sync/usePutBack';
import type { ConflictNote } from '@/services/store/conflicts';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';
import { WhereAndWhen } from './WhereAndWhen';

export function ConflictCard({ note }: { note: ConflictNote }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const putBack = usePutBack();
  const lines = useEditWords().conflictLines(note);

  return (
    <RecordCard title={note.name} status={{ label: t('sync.changedByBoth'), tone: 'warning' }}>
      <WhereAndWhen projectId={note.project_id} at={note.at} />
      {lines.map((line) => (
        <AppText key={line} selectable variant="small" numberOfLines={12}>
          {line}
        </AppText>
      ))}
      <View style={layout.row}>
        <PushButton
          label={t('sync.putBack')}
          variant="quiet"
          onPress={() => putBack(note)}
          style={layout.fill}
        />
        <PushButton
          label={t('sync.keepMine')}
          variant="tinted"
          onPress={() => workspace.dismissConflicts([note.key])}
          style={layout.fill}
        />
      </View>
    </RecordCard>
  );
}
