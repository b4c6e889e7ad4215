import type { StockDocSummary } from '@cbq/domain/models/stock';
import { STORE_FIELDS } from '@cbq/domain/stock/drafts';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useTable } from '../core/useStore';

type DocWords = Record<'title' | 'stores' | 'partner' | 'project', string>;

/** The names of what a document points at. */
export function useDocWords(): (doc: StockDocSummary) => DocWords {
  const { t } = useTranslation();
  const stores = useTable('stores');
  const partners = useTable('partners');
  const projects = useTable('projects');
  return useCallback(
    (doc) => ({
      // The number leads, since a line could otherwise end at its hyphen.
      title: [doc.number, t(`stock.kind_${doc.kind}`)].filter(Boolean).join(' '),
      stores: STORE_FIELDS[doc.kind].map((field) => stores.get(doc[field] ?? '')?.name ?? '—').join(' → '),
      partner: partners.get(doc.partner_id ?? '')?.name ?? '',
      project: projects.get(doc.project_id ?? '')?.name ?? '',
    }),
    [t, stores, partners, projects],
  );
}
