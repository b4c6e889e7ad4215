import { requireWrite } from '@cbq/domain/access';
import { canPrice } from '@cbq/domain/roles';
import { boqImportResult, importPreview, libraryImportResult } from '@cbq/domain/sheets/report';
import type { FastifyRequest } from 'fastify';

import { editBoq } from '../boqs/edit';
import type { CompanyReader } from '../db/reader';
import { companyParams, type Feature, idParams } from '../feature';
import { readIn, readRow, writeIn, writeRow } from '../plugins/company-access';
import { FORM_DESCRIPTION, readImportForm } from './import-form';
import { runReader } from './reader-pool';
import { storeInLibrary } from './store-library';

const form = { tags: ['import'], consumes: ['multipart/form-data'], description: FORM_DESCRIPTION };
const preview = {
  ...form,
  summary: 'How an import would read the file; stores nothing',
  response: { 200: importPreview },
};

// Access is checked before the upload is read, and again under the lock when rows are stored.

async function boqEditor(request: FastifyRequest, boqId: string): Promise<CompanyReader['actor']> {
  const { actor } = (await readRow(request, 'boqs', boqId)).reader;
  requireWrite(actor, 'boq-nodes');
  return actor;
}

async function requireLibraryEditor(request: FastifyRequest, company: string): Promise<void> {
  requireWrite((await readIn(request, company)).actor, 'library-items');
}

export const sheets: Feature = {
  routes(api) {
    api.post('/boqs/:id/import/preview', { schema: { ...preview, params: idParams } }, async (request) => {
      await boqEditor(request, request.params.id);
      return runReader('preview', await readImportForm(request, 'boq'));
    });

    api.post(
      '/boqs/:id/import',
      {
        schema: {
          ...form,
          summary: "Add a spreadsheet's rows to the bill, all or none",
          params: idParams,
          response: { 200: boqImportResult },
        },
      },
      async (request) => {
        const withPrices = canPrice(await boqEditor(request, request.params.id));
        const input = await readImportForm(request, 'boq');
        const { nodes, result } = await runReader('boq', { ...input, withPrices });
        return writeRow(request, 'boqs', request.params.id, async (writer, boq) => {
          await editBoq(writer, boq, [{ type: 'insert', parent_id: input.parentId, nodes }]);
          return result;
        });
      },
    );

    const library = '/companies/:company/library-items/import';

    api.post(`${library}/preview`, { schema: { ...preview, params: companyParams } }, async (request) => {
      await requireLibraryEditor(request, request.params.company);
      return runReader('preview', await readImportForm(request, 'library'));
    });

    api.post(
      library,
      {
        schema: {
          ...form,
          summary:
            'Add the items of a price list or an old bill to the library, and update those that it has',
          params: companyParams,
          response: { 200: libraryImportResult },
        },
      },
      async (request) => {
        await requireLibraryEditor(request, request.params.company);
        const { items, report } = await runReader('library', await readImportForm(request, 'library'));
        return writeIn(request, request.params.company, async (writer) => ({
          ...report,
          ...(await storeInLibrary(writer, items)),
        }));
      },
    );
  },
};
