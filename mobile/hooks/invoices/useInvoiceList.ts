import type { Invoice } from '@cbq/domain/models/invoice';
import { compareText, wordFilter } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRows, useTable } from '../core/useStore';

const sortKey = ({ issue_date, issue_time, number }: Invoice): string =>
  issue_date ? `${issue_date} ${issue_time} ${number}` : 'draft';

/** Drafts first, then the latest. `total` counts them before the search. */
export function useInvoiceList(
  projectId: string | undefined,
  query: string,
): { invoices: Invoice[]; total: number } {
  const all = useRows('invoices');
  const partners = useTable('partners');
  return useMemo(() => {
    const own = all.filter(({ project_id }) => !projectId || project_id === projectId);
    const matches = wordFilter(query);
    const invoices = own
      .filter(({ number, note, parties, buyer_id }) =>
        matches([number, note, (parties?.buyer ?? partners.get(buyer_id ?? ''))?.name].join(' ')),
      )
      .sort((a, b) => compareText(sortKey(b), sortKey(a)));
    return { invoices, total: own.length };
  }, [all, partners, projectId, query]);
}
