import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { libraryExportPath } from '@/services/entities/sheets';
import { hideNotice, showNotice } from '@/utils/notices';

import { useShareDownload } from '../core/useShareDownload';

/** The menu closes at once, so a notice stands in while a large library is written. */
export function useLibraryExport(): () => Promise<void> {
  const { t } = useTranslation();
  const { companyId } = useWorkspace();
  const { share } = useShareDownload();
  return async () => {
    showNotice(t('sheets.exportingLibrary'), { tone: 'primary' });
    if (await share(libraryExportPath(companyId), t('common.tabLibrary'), 'xlsx')) hideNotice();
  };
}
