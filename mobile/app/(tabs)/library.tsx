import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { LibraryMenu } from '@/components/library/LibraryMenu';

export default function LibraryRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabLibrary')} onBack={null} overTabs actions={<LibraryMenu />}>
      <LibraryBrowser />
    </Screen>
  );
}
