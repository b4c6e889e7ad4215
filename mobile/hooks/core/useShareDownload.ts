import { safeFileName } from '@cbq/domain/file-name';
import { useTranslation } from 'react-i18next';

import { shareFile } from '@/services/device/shareFile';
import { showNotice } from '@/utils/notices';

import { type OnlineAction, useOnlineAction } from './useOnlineAction';

interface ShareDownload extends Omit<OnlineAction, 'run'> {
  /** Says whether the file was handed over. `title` is any text, and becomes the file's name. */
  share: (path: string, title: string, extension: string) => Promise<boolean>;
}

/** Sends the queued edits, downloads a file and opens the share sheet. With `quiet`, the screen shows `failure`. */
export function useShareDownload(options?: { quiet?: boolean }): ShareDownload {
  const { t } = useTranslation();
  const { run, ...state } = useOnlineAction(options);
  const share: ShareDownload['share'] = async (path, title, extension) => {
    const file = await run((api) => api.download(path));
    if (!file) return false;
    try {
      await shareFile(safeFileName(title, extension), file);
      return true;
    } catch {
      showNotice(t('common.cannotShare'), { tone: 'danger' });
      return false;
    }
  };
  return { ...state, share };
}
