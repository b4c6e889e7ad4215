import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { LibraryMenu } from '@/components/library/LibraryMenu';
import { useCanRead } from '@/hooks/core/useStore';

export default function LibraryRoute(): ReactNode {
  const { t } = useTranslation();
  if (!useCanRead('library-items')) return <Redirect href="/" />;
  return (
    <Screen title={t('common.tabLibrary')} onBack={null} overTabs actions={<LibraryMenu />}>
      <LibraryBrowser />
    </Screen>
  );
}
