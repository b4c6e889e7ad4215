import { safeFileName } from '@cbq/domain/file-name';

import { shareFile } from '@/services/device/shareFile';

import { type OnlineAction, useOnlineAction } from './useOnlineAction';

export interface ShareDownload extends Omit<OnlineAction, 'run'> {
  /** Says whether the file was handed over. `title` is any text, and becomes the file's name. */
  share: (path: string, title: string, extension: string) => Promise<boolean>;
}

/** Sends the queued edits, downloads a file and opens the share sheet. With `quiet`, the screen shows `failure`. */
export function useShareDownload(options?: { quiet?: boolean }): ShareDownload {
  const { run, ...state } = useOnlineAction(options);
  const share: ShareDownload['share'] = async (path, title, extension) => {
    const file = await run((api) => api.download(path));
    if (file) await shareFile(safeFileName(title, extension), file);
    return file !== undefined;
  };
  return { ...state, share };
}
