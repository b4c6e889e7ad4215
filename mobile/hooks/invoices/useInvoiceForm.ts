import { valuesFor } from '@cbq/domain/collections';
import { certificateNote, linesFromCertificate } from '@cbq/domain/invoices/from-certificate';
import { firstSeries } from '@cbq/domain/invoices/series';
import { vatForWorks } from '@cbq/domain/invoices/vat';
import type { Project } from '@cbq/domain/models';
import type { Certificate } from '@cbq/domain/models/certificate';
import { headerFields, type Invoice, type InvoiceLine } from '@cbq/domain/models/invoice';
import { useState } from 'react';
import { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useRow, useRows, useTable } from '../core/useStore';

const header = z.object(headerFields);
type Header = z.input<typeof header>;

/** The draft to edit, or what a new one is for. */
export interface InvoiceSource {
  invoice?: Invoice;
  project?: Project;
  certificate?: Certificate;
}

/** Everything but the lines. A certificate's lines are made on saving, since their VAT depends on the buyer. */
export function useInvoiceForm({
  invoice,
  project,
  certificate,
}: InvoiceSource): SchemaForm<Header> & { id: string } {
  const workspace = useWorkspace();
  const seller = useRow('companies', workspace.companyId);
  const partners = useTable('partners');
  const series = firstSeries(useRows('invoice-series'));
  const [opened] = useState(invoice);
  const [id] = useState(() => invoice?.id ?? workspace.newId());
  const defaults = opened
    ? valuesFor(opened, headerFields)
    : header.parse({
        series,
        project_id: project?.id,
        buyer_id: project?.client_id,
        certificate_id: certificate?.id,
        delivery_date: certificate?.period_to,
        note: certificate && certificateNote(certificate),
      });

  const linesFor = ({ buyer_id }: Header): InvoiceLine[] =>
    certificate && project && seller
      ? linesFromCertificate(certificate, project, vatForWorks(seller, partners.get(buyer_id ?? '')))
      : [];
  const form = useSchemaForm<Header>(header, defaults, (values) =>
    opened
      ? workspace.update('invoices', opened, values)
      : workspace.create('invoices', { ...values, lines: linesFor(values) }, id),
  );
  return { ...form, id };
}
