import { requireRole } from '@cbq/domain/access';
import { APPROVING_ROLES, checkReopenable } from '@cbq/domain/certificates/periods';
import { totalOf } from '@cbq/domain/certificates/statement';
import { type Decimal, DECIMAL_PATTERN } from '@cbq/domain/decimal';
import { ENTITIES } from '@cbq/domain/models';
import type { Certificate } from '@cbq/domain/models/certificate';
import { fromCents, toCents } from '@cbq/domain/money';
import { Refusal } from '@cbq/domain/refusal';
import { z } from 'zod';

import { lockBoq } from '../boqs/lock';
import type { CompanyWriter } from '../db/writer';
import { type Feature, idParams } from '../feature';
import { refillDraft } from '../invoices/certificate-draft';
import { readRow, writeRow } from '../plugins/company-access';
import { guards } from './guards';
import { readSeries, readStatement } from './reading';

const totalledRow: z.ZodType = ENTITIES.certificates.row.extend({ total: z.string() });

const approval = z.object({
  total: z.string().regex(DECIMAL_PATTERN).optional().describe('Approve only if the total is still this'),
});

const totalled = (row: Certificate): Certificate & { total: string } => ({
  ...row,
  total: fromCents(totalOf(row.lines)),
});

async function approve(writer: CompanyWriter, draft: Certificate, seenTotal?: Decimal): Promise<Certificate> {
  requireRole(writer.actor, APPROVING_ROLES);
  if (draft.status !== 'draft') throw new Refusal('certificate_approved');
  const { lines, obstacles } = await readStatement(writer, draft);
  if (obstacles[0]) throw obstacles[0].refusal;
  if (seenTotal !== undefined && toCents(seenTotal) !== totalOf(lines))
    throw new Refusal('certificate_changed');
  if (draft.number === 1) await lockBoq(writer, await writer.get('boqs', draft.boq_id));
  const approved = await writer.update('certificates', draft, { status: 'approved', lines });
  await refillDraft(writer, approved);
  return totalled(approved);
}

async function reopen(writer: CompanyWriter, certificate: Certificate): Promise<Certificate> {
  requireRole(writer.actor, ['admin']);
  checkReopenable(await readSeries(writer, certificate.boq_id), certificate);
  return totalled(await writer.update('certificates', certificate, { status: 'draft', lines: [] }));
}

export const certificates: Feature = {
  guards,

  routes(api) {
    const schema = { tags: ['certificates'], params: idParams, response: { 200: totalledRow } };

    api.get(
      '/certificates/:id',
      {
        schema: { ...schema, summary: "The certificate with its total; a draft's lines follow the log book" },
      },
      async (request) => {
        const { reader, row } = await readRow(request, 'certificates', request.params.id);
        const { lines } = row.status === 'draft' ? await readStatement(reader, row) : row;
        return totalled({ ...row, lines });
      },
    );

    api.post(
      '/certificates/:id/approve',
      {
        schema: {
          ...schema,
          summary: 'Fix the lines, and close the log book up to the end of the period',
          body: approval,
        },
      },
      (request) =>
        writeRow(request, 'certificates', request.params.id, (writer, draft) =>
          approve(writer, draft, request.body.total),
        ),
    );

    api.post(
      '/certificates/:id/reopen',
      { schema: { ...schema, summary: 'Make the latest approved certificate a draft again' } },
      (request) => writeRow(request, 'certificates', request.params.id, reopen),
    );
  },
};
