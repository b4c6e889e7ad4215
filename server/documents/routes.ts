import { randomUUID } from 'node:crypto';

import { requireWrite } from '@cbq/domain/access';
import { fileNameOf, servedType } from '@cbq/domain/documents';
import { LIMITS } from '@cbq/domain/limits';
import { ENTITIES } from '@cbq/domain/models';
import { documentFields, type DocumentTags, type StoredDocument } from '@cbq/domain/models/document';
import * as field from '@cbq/domain/models/fields';
import { Refusal } from '@cbq/domain/refusal';
import { parseOrRefuse } from '@cbq/domain/validation';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { CompanyReader } from '../db/reader';
import { type Feature, idParams } from '../feature';
import { attachment } from '../plugins/attachment';
import { readIn, readRow, visibleRow, writeAs } from '../plugins/company-access';
import { readMultipart } from '../plugins/multipart';
import { openFile, removeFile, withNewFile } from './files';

const uploadForm = z.object({ ...documentFields, company_id: field.id });

/** The bill and the project that the tags imply, which decide who may read the document. */
async function placeOf(
  reader: CompanyReader,
  tags: DocumentTags,
): Promise<Pick<DocumentTags, 'boq_id' | 'project_id'>> {
  const boq_id = tags.node_id ? (await visibleRow(reader, 'boq-nodes', tags.node_id)).boq_id : tags.boq_id;
  const project_id = boq_id ? (await visibleRow(reader, 'boqs', boq_id)).project_id : tags.project_id;
  if (tags.project_id && tags.project_id !== project_id)
    throw new Refusal('unknown_reference', { field: 'boq_id' });
  if (project_id) await visibleRow(reader, 'projects', project_id);
  return { boq_id, project_id };
}

async function upload(request: FastifyRequest): Promise<StoredDocument> {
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

const tags = ['documents'];

export const documents: Feature = {
  routes(api) {
    const summary =
      'Upload multipart `file` with `company_id`, and any of `name`, `project_id`, `boq_id`, `node_id`, `partner_id`';
    api.post(
      '/documents',
      {
        schema: {
          tags,
          summary,
          consumes: ['multipart/form-data'],
          response: { 200: ENTITIES.documents.row },
        },
      },
      upload,
    );

    api.get(
      '/documents/:id/file',
      { compress: false, schema: { tags, summary: "The document's file, as a download", params: idParams } },
      async (request, reply) => {
        const { row } = await readRow(request, 'documents', request.params.id);
        const file = await openFile(api.settings, row.id);
        return reply
          .type(servedType(row.mime))
          .header('content-length', row.size)
          .header('content-disposition', attachment(fileNameOf(row)))
          .header('content-security-policy', "sandbox; default-src 'none'")
          .header('cache-control', 'private, no-store')
          .send(file.createReadStream());
      },
    );
  },

  guards: {
    documents: {
      async beforeSave(writer, row, before) {
        if (row.node_id === before?.node_id && row.boq_id === before.boq_id) return;
        // Moved to another bill, it leaves its item behind.
        if (row.node_id === before?.node_id) row.node_id = null;
        Object.assign(row, await placeOf(writer, row));
      },
      afterDelete(writer, ids) {
        writer.afterCommit.push(async ({ server, log }) => {
          for (const id of ids) await removeFile(server.settings, id).catch((error) => log.error(error));
        });
      },
    },
  },
};
