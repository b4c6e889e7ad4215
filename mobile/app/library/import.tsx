import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ImportWizard } from '@/components/sheets/ImportWizard';
import { useCanWrite } from '@/hooks/core/useStore';
import { goBack } from '@/utils/navigation';

export default function ImportLibraryRoute(): ReactNode {
  const { t } = useTranslation();
  if (!useCanWrite('library-items')) return <Screen title={t('sheets.libraryTitle')} state="missing" />;
  return <ImportWizard onClose={() => goBack()} />;
}
