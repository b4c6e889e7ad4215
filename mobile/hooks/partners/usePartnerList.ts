import type { Row } from '@cbq/domain/models';
import { wordFilter } from '@cbq/domain/text';
import { useMemo, useState } from 'react';

import { useNamedRows } from '../core/useNamedRows';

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
  const all = useNamedRows('partners');
  const [filter, setFilter] = useState<PartnerFilter>({ query: '', kind: null, archived: false });

  const partners = useMemo(() => {
    const matches = wordFilter(filter.query);
    return all.filter(
      ({ name, oib, city, kind, archived }) =>
        archived === filter.archived &&
        (!filter.kind || kind.includes(filter.kind)) &&
        matches(`${name} ${oib} ${city}`),
    );
  }, [all, filter]);

  return {
    partners,
    total: all.length,
    filter,
    changeFilter: (fields) => setFilter({ ...filter, ...fields }),
  };
}
