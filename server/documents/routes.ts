import { fileNameOf, servedType } from '@cbq/domain/documents';
import { ENTITIES } from '@cbq/domain/models';

import { type Feature, idParams } from '../feature';
import { attachment } from '../plugins/attachment';
import { readRow } from '../plugins/company-access';
import { openFile } from './files';
import { documentGuards } from './guards';
import { upload } from './upload';

const tags = ['documents'];

export const documents: Feature = {
  guards: documentGuards,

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
};
