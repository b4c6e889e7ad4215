import { createHash } from 'node:crypto';

import { MEGABYTE } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import type { FastifyRequest } from 'fastify';

interface Upload {
  file: Buffer;
  fileName: string;
  mime: string;
  /** The other parts of the form. A name may repeat. */
  fields: Record<string, string[]>;
}

/** The file in a multipart request, refused once it passes the size limit. */
export async function readMultipart(
  request: FastifyRequest,
  fileSize: number,
  tooLarge: 'spreadsheet_too_large' | 'document_too_large',
): Promise<Upload> {
  const limits = { fileSize, files: 1, fields: 300 };
  if (!request.isMultipart()) throw new Refusal('file_missing');
  const fields = new Map<string, string[]>();
  let found: Omit<Upload, 'fields'> | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file')
        found = { file: await part.toBuffer(), fileName: part.filename, mime: part.mimetype };
      else {
        const value = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
        if (value) fields.set(part.fieldname, [...(fields.get(part.fieldname) ?? []), value]);
      }
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal(tooLarge, { max: limits.fileSize / MEGABYTE });
    throw new Refusal('bad_request', { cause: message });
  }
  if (!found) throw new Refusal('file_missing');
  // An Idempotency-Key is tied to the body, and this one was never text.
  request.bodyText = createHash('sha256')
    .update(found.file)
    .update(JSON.stringify([...fields]))
    .digest('hex');
  return { ...found, fields: Object.fromEntries(fields) };
}
