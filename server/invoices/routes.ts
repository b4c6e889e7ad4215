import { canWrite, requireWrite } from '@cbq/domain/access';
import { einvoiceTitle } from '@cbq/domain/invoices/file-name';
import { BUILT_IN_KPD } from '@cbq/domain/invoices/kpd';
import { incomplete } from '@cbq/domain/invoices/missing';
import { ENTITIES } from '@cbq/domain/models';
import { z } from 'zod';

import { type Feature, idParams } from '../feature';
import { readRow, writeAs, writeRow } from '../plugins/company-access';
import { invoiceGuards } from './guards';
import { checkIssuable, issue, reverse } from './issue';
import { readKpdFile } from './kpd-file';
import { readRegister } from './register';

const tags = ['invoices'];
const invoiceRow: z.ZodType = ENTITIES.invoices.row;
const action = { tags, params: idParams, response: { 200: invoiceRow } };
const kpdList = z.object({
  items: z.array(z.object({ code: z.string(), name_hr: z.string(), name_en: z.string() })),
});

export const invoices: Feature = {
  guards: invoiceGuards,
  routes(api) {
    const { KPD_FILE } = api.settings;
    const items = KPD_FILE ? readKpdFile(KPD_FILE) : BUILT_IN_KPD;
    const kpdCodes = new Set(items.map(({ code }) => code));

    api.get(
      '/kpd-codes',
      { schema: { tags, summary: 'The KPD codes that Issue accepts', response: { 200: kpdList } } },
      () => ({ items }),
    );

    api.post(
      '/invoices/:id/issue',
      { schema: { ...action, summary: 'Number and lock a draft; 422 lists what is missing' } },
      (request) =>
        writeRow(request, 'invoices', request.params.id, (writer, draft) => {
          requireWrite(writer.actor, 'invoices');
          return issue(writer, draft, kpdCodes);
        }),
    );

    api.post(
      '/invoices/:id/reverse',
      { schema: { ...action, summary: 'Cancel an issued invoice; the answer is its numbered reversal' } },
      (request) =>
        writeRow(request, 'invoices', request.params.id, (writer, original) => {
          requireWrite(writer.actor, 'invoices');
          return reverse(writer, original);
        }),
    );

    api.get(
      '/invoices/:id/einvoice',
      {
        exposeHeadRoute: false,
        schema: { tags, params: idParams, summary: 'The UBL file; for a draft, 422 lists what is missing' },
      },
      async (request, reply) => {
        const { reader, row } = await readRow(request, 'invoices', request.params.id);
        if (row.status === 'draft') {
          await checkIssuable(reader, row, kpdCodes);
          throw incomplete([{ field: 'issue_date', code: 'missing_issue_date' }]);
        }
        const xml = await readRegister(reader, row.id, 'xml');
        if (row.status === 'issued' && canWrite(reader.actor, 'invoices'))
          await writeAs(request, reader.actor, async (writer) => {
            await writer.update('invoices', row, { status: 'exported' });
          });
        return reply
          .type('application/xml; charset=utf-8')
          .header('content-disposition', `attachment; filename="${einvoiceTitle(row)}.xml"`)
          .send(xml);
      },
    );
  },
};
