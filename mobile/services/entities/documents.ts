import type { StoredDocument } from '@cbq/domain/models/document';

import type { Api } from '../core/api';
import { formWith, type PickedFile } from '../device/pickFile';

export function uploadDocument(
  api: Api,
  file: PickedFile,
  fields: Record<string, string | null | undefined>,
  options: Parameters<Api['upload']>[2],
): Promise<StoredDocument> {
  const given = Object.entries(fields).flatMap(([name, value]) => (value ? [[name, value]] : []));
  return api.upload('/documents', formWith(file, Object.fromEntries(given)), options);
}
