import { requireRead } from '@cbq/domain/access';
import { EXPORT_TEXTS } from '@cbq/domain/locales/sheets';
import { z } from 'zod';

import { companyParams, type Feature, idParams } from '../feature';
import { readIn, readRow } from '../plugins/company-access';
import { languageOf } from '../plugins/language';
import { readPacked } from './packed-rows';
import { sendWorkbook } from './workbook';

const tags = ['export'];

export const exporting: Feature = {
  routes(api) {
    api.get(
      '/boqs/:id/export.xlsx',
      {
        schema: {
          tags,
          summary: 'The bill and its recap as a workbook, in the language of Accept-Language',
          params: idParams,
          querystring: z.object({ prices: z.stringbool().default(true) }),
        },
      },
      async (request, reply) => {
        const { reader, row: boq } = await readRow(request, 'boqs', request.params.id);
        const project = await reader.get('projects', boq.project_id);
        const company = await reader.get('companies', boq.company_id);
        return sendWorkbook(reply, `${project.name} - ${boq.title}`, {
          type: 'bill',
          rows: await readPacked(reader, 'boq-nodes', { project_id: project.id, boq_id: boq.id }),
          titles: [boq.title, project.name, company.name],
          language: languageOf(request),
          withPrices: request.query.prices,
        });
      },
    );

    api.get(
      '/companies/:company/library-items/export.xlsx',
      {
        schema: {
          tags,
          summary: 'The library as a price list that can be imported again',
          params: companyParams,
        },
      },
      async (request, reply) => {
        const reader = await readIn(request, request.params.company);
        requireRead(reader.actor, 'library-items');
        const language = languageOf(request);
        const rows = await readPacked(reader, 'library-items');
        return sendWorkbook(reply, EXPORT_TEXTS[language].library, { type: 'library', rows, language });
      },
    );
  },
};
