import { starterWrites } from '@cbq/domain/library/starter-writes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { attempt } from '@/hooks/core/attempt';
import { useCanWrite } from '@/hooks/core/useStore';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { AppText } from '../ui/AppText';

/** `withImport` leads to another screen, so it is not for use in an overlay. */
export function EmptyLibraryActions({ withImport }: { withImport?: boolean }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  if (!useCanWrite('library-items')) return null;
  const add = (): boolean => attempt(() => workspace.write(starterWrites(workspace.newId)));
  return (
    <View style={layout.tightStack}>
      {withImport && (
        <PushButton
          label={t('sheets.importLibrary')}
          icon="upload-file"
          variant="tinted"
          onPress={() => router.push('/library/import')}
        />
      )}
      <PushButton label={t('library.addStarter')} icon="library-add" variant="tinted" onPress={add} />
      <AppText variant="small" tone="neutral" centred>
        {t('library.starterHint')}
      </AppText>
    </View>
  );
}
