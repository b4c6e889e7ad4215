import type { StoredDocument } from '@cbq/domain/models/document';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { showableFile } from '@/services/device/shareFile';

interface Download {
  uri?: string;
  failed?: boolean;
}

/** The address of a picture, once it has been downloaded. */
export function usePicture({ id, file_path }: StoredDocument): Download {
  const { api } = useWorkspace();
  const [download, setDownload] = useState<Download>({});
  useEffect(() => {
    const shown = api.download(file_path).then(
      (file) => showableFile(id, file),
      () => undefined,
    );
    void shown.then((file) => setDownload({ uri: file?.uri, failed: !file }));
    return () => void shown.then((file) => file?.release());
  }, [api, id, file_path]);
  return download;
}
