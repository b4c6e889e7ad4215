import { randomUUID } from 'node:crypto';

import { requireWrite } from '@cbq/domain/access';
import { LIMITS } from '@cbq/domain/limits';
import { documentFields, type StoredDocument } from '@cbq/domain/models/document';
import * as field from '@cbq/domain/models/fields';
import { Refusal } from '@cbq/domain/refusal';
import { parseOrRefuse } from '@cbq/domain/validation';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { readIn, visibleRow, writeAs } from '../plugins/company-access';
import { readMultipart } from '../plugins/multipart';
import { withNewFile } from './files';
import { placeOf } from './guards';

const uploadForm = z.object({ ...documentFields, company_id: field.id });

export async function upload(request: FastifyRequest): Promise<StoredDocument> {
  const { file, fileName, mime, fields } = await readMultipart(
    request,
    LIMITS.documentBytes,
    'document_too_large',
  );
  const sent = Object.fromEntries(Object.entries(fields).map(([name, [value]]) => [name, value]));
  const values = parseOrRefuse(uploadForm, { name: fileName, ...sent });
  const { actor } = await readIn(request, values.company_id);
  requireWrite(actor, 'documents');
  if (file.length === 0) throw new Refusal('file_empty');

  const id = randomUUID();
  return withNewFile(request.server.settings, id, file, (keep) =>
    writeAs(request, actor, async (writer) => {
      if (values.partner_id) await visibleRow(writer, 'partners', values.partner_id);
      const row = {
        ...values,
        ...(await placeOf(writer, values)),
        ...{ id, rev: 0, mime, size: file.length },
        file_path: `/documents/${id}/file`,
        uploaded_at: new Date().toISOString(),
      };
      await writer.save('documents', [row]);
      await keep();
      return row;
    }),
  );
}
