import { ENTITIES, type RowInput } from '@cbq/domain/models';
import type { DocumentTags } from '@cbq/domain/models/document';
import { useRef, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { PickedFile } from '@/services/device/pickFile';
import { uploadDocument } from '@/services/entities/documents';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';

export type DocumentForm = SchemaForm<RowInput<'documents'>>;

/** `progress` runs from 0 to 1 during the upload. After a failure, the form can be sent again as it is. */
export function useUploadForm(
  file: PickedFile,
  tags: Partial<DocumentTags>,
): { form: DocumentForm; progress: number | undefined } {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState<number>();
  const lastTry = useRef({ sent: '', key: '' });

  async function upload(values: RowInput<'documents'>): Promise<void> {
    // The same form keeps its key, in case the first try arrived and only its answer was lost.
    const sent = JSON.stringify(values);
    if (lastTry.current.sent !== sent) lastTry.current = { sent, key: workspace.newId() };
    const options = { key: lastTry.current.key, onProgress: setProgress };
    setProgress(0);
    await workspace
      .online((api) => uploadDocument(api, file, { ...values, company_id: workspace.companyId }, options))
      .finally(() => setProgress(undefined));
  }
  const untagged = { project_id: null, boq_id: null, node_id: null, partner_id: null };
  return {
    form: useSchemaForm(ENTITIES.documents.input, { ...untagged, ...tags, name: file.name }, upload),
    progress,
  };
}
