import { safeFileName } from './file-name';
import type { DocumentTags, StoredDocument } from './models/document';
import { compareText } from './text';

const PICTURE = /^image\/(png|jpeg|gif|webp)$/;
const INERT = /^(image\/hei[cf]|application\/(pdf|zip|msword|vnd\.[\w.-]+)|text\/(plain|csv))$/;

export const isPicture = (mime: string): boolean => PICTURE.test(mime);

/** The type that a file is served as. Whatever a browser could run, such as HTML or SVG, is plain bytes. */
export const servedType = (mime: string): string =>
  isPicture(mime) || INERT.test(mime) ? mime : 'application/octet-stream';

/** A document's name as a title and an extension. */
export function nameParts(name: string): [title: string, extension: string] {
  const [, title = name, extension = ''] = /^(.+)\.([a-z\d]{1,8})$/is.exec(name) ?? [];
  return [title, extension];
}

export const fileNameOf = ({ name }: StoredDocument): string => safeFileName(...nameParts(name));

/** The documents that have every one of the tags, newest first. */
export const documentsWith = (
  all: readonly StoredDocument[],
  tags: Partial<DocumentTags>,
): StoredDocument[] =>
  all
    .filter((row) => Object.entries(tags).every(([tag, id]) => row[tag as keyof DocumentTags] === id))
    .sort((a, b) => compareText(b.uploaded_at, a.uploaded_at));
