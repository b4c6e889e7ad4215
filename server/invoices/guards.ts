import { checkNoIssuedInvoices } from '@cbq/domain/invoices/project-deletion';
import { firstSeries, listedSeries } from '@cbq/domain/invoices/series';
import { withZeroRatesSettled } from '@cbq/domain/invoices/zero-rate';

import type { Feature } from '../feature';
import { billCertificate } from './certificate-draft';
import { taxpayersOf } from './taxpayers';

export const invoiceGuards: Feature['guards'] = {
  invoices: {
    async beforeSave(writer, draft, _before, sent) {
      const series = await writer.list('invoice-series');
      draft.series = listedSeries(series, draft.series) ?? (draft.series || firstSeries(series));
      if (draft.certificate_id)
        await billCertificate(writer, draft, await writer.get('certificates', draft.certificate_id));
      draft.lines = withZeroRatesSettled(draft, await taxpayersOf(writer, draft), sent);
    },
  },
  projects: {
    async beforeDelete(writer, projects) {
      for (const project of projects)
        checkNoIssuedInvoices(project, await writer.list('invoices', { project_id: project.id }));
    },
  },
};
