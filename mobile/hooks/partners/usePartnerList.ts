import type { Row } from '@cbq/domain/models';
import { compareText, wordFilter } from '@cbq/domain/text';
import { useMemo, useState } from 'react';

import { useRows } from '../core/useStore';

type Partner = Row<'partners'>;

interface PartnerFilter {
  query: string;
  kind: Partner['kind'][number] | null;
  archived: boolean;
}

interface PartnerListing {
  partners: Partner[];
  /** Before the filter. */
  total: number;
  filter: PartnerFilter;
  changeFilter: (fields: Partial<PartnerFilter>) => void;
}

export function usePartnerList(): PartnerListing {
  const all = useRows('partners');
  const [filter, setFilter] = useState<PartnerFilter>({ query: '', kind: null, archived: false });
  const sorted = useMemo(() => [...all].sort((a, b) => compareText(a.name, b.name)), [all]);

  const partners = useMemo(() => {
    const matches = wordFilter(filter.query);
    return sorted.filter(
      ({ name, oib, city, kind, archived }) =>
        archived === filter.archived &&
        (!filter.kind || kind.includes(filter.kind)) &&
        matches(`${name} ${oib} ${city}`),
    );
  }, [sorted, filter]);

  return {
    partners,
    total: all.length,
    filter,
    changeFilter: (fields) => setFilter({ ...filter, ...fields }),
  };
}
