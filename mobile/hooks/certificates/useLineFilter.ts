import { citedItems } from '@cbq/domain/boq/citing';
import { isExtraWork, lineFor } from '@cbq/domain/certificates/statement';
import { isZero } from '@cbq/domain/decimal';
import type { Certificate, CertificateLine } from '@cbq/domain/models/certificate';
import { wordFilter } from '@cbq/domain/text';
import { useDeferredValue, useMemo, useState } from 'react';

import { useOutline } from '../boq/useOutline';

type LineView = 'measured' | 'period' | 'extra' | 'all';

export interface LineFilter {
  query: string;
  setQuery: (query: string) => void;
  views: LineView[];
  view: LineView;
  setView: (view: LineView) => void;
  shown: (CertificateLine & { id: string })[];
}

export function useLineFilter(
  { boq_id, status }: Certificate,
  lines: readonly CertificateLine[],
): LineFilter {
  const { rows } = useOutline(boq_id);
  const [query, setQuery] = useState('');
  const [chosen, setView] = useState<LineView>('measured');
  const sought = useDeferredValue(query);
  // Unmeasured items are read from the bill as it is now, which an approved certificate must not show.
  const views: LineView[] = [
    'measured',
    'period',
    'extra',
    ...(status === 'draft' ? (['all'] as const) : []),
  ];
  const view = views.includes(chosen) ? chosen : 'measured';

  const inView = useMemo(() => {
    if (view === 'measured') return lines;
    if (view === 'period') return lines.filter(({ period_qty }) => !isZero(period_qty));
    if (view === 'extra') return lines.filter(isExtraWork);
    const measured = new Map(lines.map((line) => [line.node_id, line]));
    return citedItems(rows).map((row) => measured.get(row.node.id) ?? lineFor(row));
  }, [view, lines, rows]);
  const shown = useMemo(() => {
    const matches = wordFilter(sought);
    return inView
      .filter(({ number, short_text }) => matches(`${number} ${short_text}`))
      .map((line) => ({ ...line, id: line.node_id }));
  }, [inView, sought]);
  return { query, setQuery, views, view, setView, shown };
}
