import { randomUUID } from 'node:crypto';

import { checkBillsCertificate } from '@cbq/domain/invoices/from-certificate';
import { asIssued, inZagreb, reversalOf } from '@cbq/domain/invoices/issuing';
import { type Gap, gapsOf, incomplete, operatorGaps } from '@cbq/domain/invoices/missing';
import { listedSeries, seriesNames, takesAnySeries } from '@cbq/domain/invoices/series';
import { unitCoder } from '@cbq/domain/invoices/unit-codes';
import type { Row } from '@cbq/domain/models';
import { type Invoice, type Parties, partiesAtIssue } from '@cbq/domain/models/invoice';
import { Refusal } from '@cbq/domain/refusal';

import type { CompanyReader } from '../db/reader';
import type { CompanyWriter } from '../db/writer';
import { enterInRegister, nextSequence, readRegister } from './register';
import { taxpayersOf } from './taxpayers';
import { type UblContext, writeUbl } from './ubl';

const certificateOf = async (
  reader: CompanyReader,
  { certificate_id }: Invoice,
): Promise<Row<'certificates'> | undefined> =>
  certificate_id ? reader.get('certificates', certificate_id) : undefined;

/** Numbers the invoice, keeps its XML, and moves its certificate on or back. */
async function lock(
  writer: CompanyWriter,
  draft: Invoice,
  parties: Parties,
  context: UblContext,
): Promise<Invoice> {
  const now = inZagreb(new Date());
  const sequence = await nextSequence(writer, draft.series, now.year);
  const invoice = asIssued(draft, partiesAtIssue.parse(parties), sequence, now);
  await enterInRegister(writer, {
    invoice_id: invoice.id,
    series: invoice.series,
    year: now.year,
    sequence,
    unit_codes: JSON.stringify(context.unitCodes),
    xml: writeUbl(invoice, context),
  });
  await writer.save('invoices', [invoice]);
  const { certificate, reversed } = context;
  if (certificate)
    await writer.update('certificates', certificate, { status: reversed ? 'approved' : 'invoiced' });
  return invoice;
}

/** A draft may wait in a series that is not listed, as one made offline can, but gets no number there. */
async function seriesGaps(reader: CompanyReader, { series }: Invoice): Promise<Gap[]> {
  const listed = await reader.list('invoice-series');
  if (listedSeries(listed, series)) return [];
  if (takesAnySeries(await reader.run('invoice-series', reader.query('invoice-series')))) return [];
  return [
    { field: 'series', code: 'unknown_series', params: { series, listed: seriesNames(listed).join(', ') } },
  ];
}

/** What a draft is issued with, or a refusal that lists all that it lacks. */
export async function checkIssuable(
  reader: CompanyReader,
  draft: Invoice,
  kpdCodes: ReadonlySet<string>,
): Promise<{ parties: Parties; context: UblContext }> {
  const certificate = await certificateOf(reader, draft);
  if (certificate) checkBillsCertificate(draft, certificate);
  const { seller, buyer } = await taxpayersOf(reader, draft);
  const operator = await reader.get('members', reader.actor.member_id);
  const unitCodeOf = unitCoder(await reader.list('units'));

  const gaps = gapsOf(draft, {
    seller,
    buyer,
    operator,
    unitCodeOf,
    isKnownKpd: (code) => kpdCodes.has(code),
  });
  gaps.push(...(await seriesGaps(reader, draft)));
  if (gaps.length > 0 || !buyer) throw incomplete(gaps);
  const unitCodes = draft.lines.map(({ unit }) => unitCodeOf(unit));
  return { parties: { seller, buyer, operator }, context: { certificate, unitCodes } };
}

/** An invoice that is issued already is returned as it is, so a retry gets the same number. */
export async function issue(
  writer: CompanyWriter,
  draft: Invoice,
  kpdCodes: ReadonlySet<string>,
): Promise<Invoice> {
  if (draft.status !== 'draft') return draft;
  const { parties, context } = await checkIssuable(writer, draft, kpdCodes);
  const delivery_date = draft.delivery_date ?? context.certificate?.period_to ?? null;
  return lock(writer, { ...draft, delivery_date }, parties, context);
}

/** A reversal repeats the original's parties and codes, whatever has changed since. There is at most one. */
export async function reverse(writer: CompanyWriter, original: Invoice): Promise<Invoice> {
  if (!original.parties) throw new Refusal('invoice_not_issued');
  if (original.reverses_id) throw new Refusal('invoice_is_reversal');
  const [existing] = await writer.list('invoices', { reverses_id: original.id });
  if (existing) return existing;

  const operator = await writer.get('members', writer.actor.member_id);
  const gaps = operatorGaps(operator);
  if (gaps.length > 0) throw incomplete(gaps);
  const reversal = reversalOf(original, randomUUID(), inZagreb(new Date()).day);
  return lock(
    writer,
    reversal,
    { ...original.parties, operator },
    {
      reversed: original,
      certificate: await certificateOf(writer, original),
      unitCodes: JSON.parse(await readRegister(writer, original.id, 'unit_codes')),
    },
  );
}
