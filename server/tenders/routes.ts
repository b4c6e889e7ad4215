import { requireWrite } from '@cbq/domain/access';
import { LIMITS } from '@cbq/domain/limits';
import * as field from '@cbq/domain/models/fields';
import { offerImportResult } from '@cbq/domain/tenders/offer-import';
import { priceTable } from '@cbq/domain/tenders/prices';
import { checkNotAwarded } from '@cbq/domain/tenders/status';

import { sendWorkbook } from '../exports/workbook';
import { type Feature, idParams } from '../feature';
import { readRow, writeRow } from '../plugins/company-access';
import { languageOf } from '../plugins/language';
import { readImportForm } from '../sheets/import-form';
import { runReader } from '../sheets/reader-pool';
import { bidderGuards, touchBidder } from './bidders';
import { biddersSheet } from './bidders-sheet';
import { importOffer } from './import-offer';
import { offerGuards } from './offers';
import { readPriceTable } from './price-table';
import { freezeRows, rowsOfTender } from './rows';

export const tenders: Feature = {
  guards: {
    tenders: {
      async afterSave(writer, tender, before) {
        const { status, awarded_partner_id: winner } = tender;
        if (status !== 'open' && (before?.status ?? 'open') === 'open') await freezeRows(writer, tender);
        if (winner && !before?.awarded_partner_id) await touchBidder(writer, tender, winner);
      },
    },
    'tender-bidders': bidderGuards,
    offers: offerGuards,
  },

  routes(api) {
    const schema = { tags: ['tenders'], params: idParams };

    api.get(
      '/tenders/:id/prices',
      { schema: { ...schema, summary: "Every bidder's unit prices", response: { 200: priceTable } } },
      async (request) => {
        const { reader, row } = await readRow(request, 'tenders', request.params.id);
        return readPriceTable(reader, row);
      },
    );

    api.get(
      '/tenders/:id/sheet.xlsx',
      { schema: { ...schema, summary: 'The sheet for bidders, without our prices' } },
      async (request, reply) => {
        const { reader, row } = await readRow(request, 'tenders', request.params.id);
        const sheet = biddersSheet(row, await rowsOfTender(reader, row), languageOf(request));
        return sendWorkbook(reply, row.title, [sheet]);
      },
    );

    api.post(
      '/tenders/:id/offers/:partner/import',
      {
        schema: {
          ...schema,
          params: idParams.extend({ partner: field.id }),
          consumes: ['multipart/form-data'],
          summary: "Take a bidder's prices from the sheet that they returned",
          description: "`file`, and optionally `sheet` and `mapping`, as for a bill's import.",
          response: { 200: offerImportResult },
        },
      },
      async (request) => {
        const { id, partner } = request.params;
        // Checked before the upload is read, and again under the lock.
        const { reader, row } = await readRow(request, 'tenders', id);
        requireWrite(reader.actor, 'offers');
        checkNotAwarded(row);
        const input = await readImportForm(request, 'boq');
        const returned = await runReader('offer', { ...input, mostItems: LIMITS.boqRows });
        return writeRow(request, 'tenders', id, (writer, tender) =>
          importOffer(writer, tender, partner, returned, input.language),
        );
      },
    );
  },
};
