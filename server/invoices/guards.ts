import {
  certificateNote,
  checkBillsCertificate,
  linesFromCertificate,
  liveInvoiceOf,
} from '@cbq/domain/invoices/from-certificate';
import { checkNoIssuedInvoices } from '@cbq/domain/invoices/project-deletion';
import { firstSeries, listedSeries } from '@cbq/domain/invoices/series';
import { VAT_KINDS, vatForWorks } from '@cbq/domain/invoices/vat';
import { ENTITIES, type Row } from '@cbq/domain/models';
import type { Invoice } from '@cbq/domain/models/invoice';
import { Refusal } from '@cbq/domain/refusal';

import type { CompanyWriter } from '../db/writer';
import type { Feature } from '../feature';

/** A draft that names only its certificate gets its project, buyer and lines from it. */
async function billCertificate(
  writer: CompanyWriter,
  draft: Invoice,
  certificate: Row<'certificates'>,
  seller: Row<'companies'>,
): Promise<void> {
  const live = liveInvoiceOf(
    await writer.list('invoices', { certificate_id: certificate.id }),
    certificate.id,
  );
  if (live && live.id !== draft.id)
    throw new Refusal('invoice_exists', { number: certificate.number }).at('certificate_id');

  const project = await writer.get('projects', certificate.project_id);
  draft.project_id = project.id;
  draft.buyer_id ??= project.client_id;
  if (draft.lines.length === 0) {
    const buyer = draft.buyer_id ? await writer.find('partners', draft.buyer_id) : undefined;
    draft.lines = linesFromCertificate(certificate, project, vatForWorks(seller, buyer));
    draft.note ||= certificateNote(certificate);
    Object.assign(draft, ENTITIES.invoices.derive?.(draft, undefined, writer.actor));
  }
  checkBillsCertificate(draft, certificate);
}

export const invoiceGuards: Feature['guards'] = {
  invoices: {
    async beforeSave(writer, draft) {
      const seller = await writer.get('companies', writer.actor.company_id);
      const series = await writer.list('invoice-series');
      draft.series = listedSeries(series, draft.series) ?? (draft.series || firstSeries(series));
      // Outside the VAT system there is no zero rate, so 0 can only mean exempt.
      if (!seller.vat_payer)
        draft.lines = draft.lines.map((line) =>
          line.vat_category === 'Z' ? { ...line, ...VAT_KINDS.E0 } : line,
        );
      if (draft.certificate_id)
        await billCertificate(writer, draft, await writer.get('certificates', draft.certificate_id), seller);
    },
  },
  projects: {
    async beforeDelete(writer, projects) {
      for (const project of projects)
        checkNoIssuedInvoices(project, await writer.list('invoices', { project_id: project.id }));
    },
  },
};
