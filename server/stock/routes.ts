import { canSee } from '@cbq/domain/access';
import { ENTITIES } from '@cbq/domain/models';
import type { StockDocSummary } from '@cbq/domain/models/stock';
import { z } from 'zod';

import type { CompanyReader } from '../db/reader';
import { sendWorkbook } from '../exports/workbook';
import { companyParams, type Feature, idParams } from '../feature';
import { readAtOnce, readIn, writeRow } from '../plugins/company-access';
import { languageOf } from '../plugins/language';
import { stockGuards } from './guards';
import { stockOnHand } from './ledger';
import { post, reverse } from './post';
import { materialsTable, stockTable } from './tables';

const tags = ['stock'];
const { row } = ENTITIES['stock-docs'];
const summary = row.omit({ lines: true });
const action = { tags, params: idParams, response: { 200: row as z.ZodType } };
const level = z.object({ store_id: z.string(), material_id: z.string(), quantity: z.string() });
const listOf = (item: z.ZodType): { 200: z.ZodType } => ({ 200: z.object({ items: z.array(item) }) });

async function postedIn(reader: CompanyReader, month: string): Promise<StockDocSummary[]> {
  const found = await reader
    .matching('stock-docs', { status: 'posted' })
    .clearSelect()
    .select(Object.keys(summary.shape))
    .where('date', '>=', `${month}-01`)
    .where('date', '<=', `${month}-31`)
    .$castTo<StockDocSummary>()
    .execute();
  return found.filter((doc) => canSee(reader.actor, 'stock-docs', doc));
}

export const stock: Feature = {
  guards: stockGuards,
  routes(api) {
    api.post(
      '/stock-docs/:id/post',
      { schema: { ...action, summary: 'Number a draft and move its stock; 409 names what is short' } },
      (request) => writeRow(request, 'stock-docs', request.params.id, post),
    );

    api.post(
      '/stock-docs/:id/reverse',
      { schema: { ...action, summary: 'Undo a posted document; the answer is its posted counter-document' } },
      (request) => writeRow(request, 'stock-docs', request.params.id, reverse),
    );

    api.get(
      '/companies/:company/stock-docs/posted',
      {
        schema: {
          tags,
          summary: 'The posted documents dated in one month, without their lines',
          params: companyParams,
          querystring: z.object({
            month: z
              .string()
              .regex(/^\d{4}-\d\d$/)
              .describe('YYYY-MM'),
          }),
          response: listOf(summary),
        },
      },
      async (request) => ({
        items: await postedIn(await readIn(request, request.params.company), request.query.month),
      }),
    );

    api.get(
      '/companies/:company/stock',
      {
        schema: {
          tags,
          summary: 'Stock by store and material, where there is any',
          params: companyParams,
          response: listOf(level),
        },
      },
      async (request) => ({ items: await stockOnHand(await readIn(request, request.params.company)) }),
    );

    for (const [name, tableOf] of Object.entries({ materials: materialsTable, stock: stockTable }))
      api.get(
        `/companies/:company/${name}/export.xlsx`,
        { schema: { tags, summary: `The ${name} as a workbook`, params: companyParams } },
        async (request, reply) => {
          const table = await readAtOnce(request, request.params.company, (reader) =>
            tableOf(reader, languageOf(request)),
          );
          return sendWorkbook(reply, table.name, [table]);
        },
      );
  },
};
