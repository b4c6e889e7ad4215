import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRun } from '@/hooks/sheets/useImportRun';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Banner } from '../ui/Banner';
import { UploadProgress } from '../ui/UploadProgress';

export function ResultFooter({ run, onDone }: { run: ImportRun; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  if (run.progress !== undefined)
    return (
      <UploadProgress share={run.progress} working={t(run.undoing ? 'sheets.undoing' : 'common.loading')} />
    );
  return (
    <>
      {run.failure && <Banner tone="danger" message={run.failure.message} />}
      <View style={layout.row}>
        {run.canUndo && (
          <PushButton variant="quiet" icon="undo" label={t('sheets.undo')} onPress={run.undo} />
        )}
        <PushButton label={t('common.done')} onPress={onDone} style={layout.fill} />
      </View>
    </>
  );
}
