import { getDocumentAsync } from 'expo-document-picker';

import { pickerGone } from './systemPicker';

export interface PickedFile {
  name: string;
  mime: string;
  size?: number;
  uri: string;
  /** The browser's own handle; phones have only the `uri`. */
  file?: Blob;
}

/** Undefined when the user cancels. */
export async function pickFile(mimeTypes?: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  await pickerGone();
  const { name, size, uri, file } = asset;
  return { name, size, uri, file, mime: asset.mimeType || 'application/octet-stream' };
}

/** A multipart body. The fields go first, so that the server has them before the file. */
export function formWith(
  { name, mime, uri, file }: PickedFile,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  if (file) form.append('file', file, name);
  // React Native's FormData takes this description in place of a Blob.
  else form.append('file', { uri, name, type: mime } as unknown as Blob);
  return form;
}
