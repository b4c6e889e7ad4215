import type { PickedFile } from './pickFile';

export function textFile(name: string, text: string): PickedFile {
  const file = new Blob([text], { type: 'text/plain' });
  return { name, mime: file.type, size: file.size, uri: '', file };
}
