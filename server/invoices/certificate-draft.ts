import {
  certificateNote,
  checkBillsCertificate,
  checkCiteNoItem,
  linesFromCertificate,
  liveInvoiceOf,
  uncertifiedLines,
  withChoicesOf,
} from '@cbq/domain/invoices/from-certificate';
import { vatForWorks } from '@cbq/domain/invoices/vat';
import { ENTITIES } from '@cbq/domain/models';
import type { Certificate } from '@cbq/domain/models/certificate';
import type { Invoice } from '@cbq/domain/models/invoice';
import { Refusal } from '@cbq/domain/refusal';

import { readOutline } from '../boqs/outline';
import type { CompanyReader } from '../db/reader';
import type { CompanyWriter } from '../db/writer';
import { taxpayersOf } from './taxpayers';

const liveInvoice = async (reader: CompanyReader, { id }: Certificate): Promise<Invoice | undefined> =>
  liveInvoiceOf(await reader.list('invoices', { certificate_id: id }), id);

async function fillLines(reader: CompanyReader, draft: Invoice, certificate: Certificate): Promise<void> {
  const project = await reader.get('projects', certificate.project_id);
  const { seller, buyer } = await taxpayersOf(reader, draft);
  draft.lines = withChoicesOf(
    draft.lines,
    linesFromCertificate(certificate, project, vatForWorks(seller, buyer)),
  );
  Object.assign(draft, ENTITIES.invoices.derive?.(draft, undefined, reader.actor));
}

/** A draft that names only its certificate gets its project, buyer and lines from it. */
export async function billCertificate(
  reader: CompanyReader,
  draft: Invoice,
  certificate: Certificate,
): Promise<void> {
  const live = await liveInvoice(reader, certificate);
  if (live && live.id !== draft.id)
    throw new Refusal('invoice_exists', { number: certificate.number }).at('certificate_id');

  const project = await reader.get('projects', certificate.project_id);
  draft.project_id = project.id;
  draft.buyer_id ??= project.client_id;
  if (draft.lines.length === 0) {
    await fillLines(reader, draft, certificate);
    draft.note ||= certificateNote(certificate);
  }
  checkBillsCertificate(draft, certificate);
  // A device that was offline may send the lines of an earlier approval.
  const others = uncertifiedLines(draft, certificate);
  if (others.length > 0) checkCiteNoItem(others, certificate, await readOutline(reader, certificate.boq_id));
}

/** A draft made before its certificate was reopened bills what is approved now. */
export async function refillDraft(writer: CompanyWriter, approved: Certificate): Promise<void> {
  const draft = await liveInvoice(writer, approved);
  if (draft?.status !== 'draft') return;
  await fillLines(writer, draft, approved);
  await writer.save('invoices', [draft]);
}
