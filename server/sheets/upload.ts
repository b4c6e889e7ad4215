import { createHash } from 'node:crypto';

import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import type { FastifyRequest } from 'fastify';

export interface Upload {
  file: Buffer;
  /** The other parts of the form. A name may repeat. */
  fields: Record<string, string[]>;
}

const limits = { fileSize: LIMITS.spreadsheetBytes, files: 1, fields: 300 };

/** The spreadsheet in a multipart request, refused once it passes the size limit. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('file_missing');
  const fields = new Map<string, string[]>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = await part.toBuffer();
      else {
        const value = typeof part.value === 'string' ? part.value : JSON.stringify(part.value);
        if (value) fields.set(part.fieldname, [...(fields.get(part.fieldname) ?? []), value]);
      }
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'FST_REQ_FILE_TOO_LARGE')
      throw new Refusal('spreadsheet_too_large', { max: limits.fileSize / 2 ** 20 });
    throw new Refusal('bad_request', { cause: message });
  }
  if (!file) throw new Refusal('file_missing');
  // An Idempotency-Key is tied to the body, and this one was never text.
  request.bodyText = createHash('sha256')
    .update(file)
    .update(JSON.stringify([...fields]))
    .digest('hex');
  return { file, fields: Object.fromEntries(fields) };
}
