import { isPicture } from '@cbq/domain/documents';
import type { StoredDocument } from '@cbq/domain/models/document';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { showableFile } from '@/services/device/shareFile';

/** The address of a picture, once it has been downloaded. Nothing for other files, or without signal. */
export function usePicture({ id, mime, file_path }: StoredDocument): string | undefined {
  const { api } = useWorkspace();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!isPicture(mime)) return;
    const shown = api.download(file_path).then(
      (file) => showableFile(id, file),
      () => undefined,
    );
    void shown.then((file) => setUri(file?.uri));
    return () => void shown.then((file) => file?.release());
  }, [api, id, mime, file_path]);
  return uri;
}
