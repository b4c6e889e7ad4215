import { seriesOf } from '@cbq/domain/certificates/periods';
import { type Statement, statementOf, totalOf } from '@cbq/domain/certificates/statement';
import type { Certificate } from '@cbq/domain/models/certificate';
import type { Cents } from '@cbq/domain/money';
import { useMemo } from 'react';

import type { LocalStore } from '@/services/store/localStore';

import { outlinesOf } from '../boq/useOutline';
import { useRows, useStoreValue } from '../core/useStore';

type TotalledStatement = Statement & { total: Cents };

const SOURCES = ['certificates', 'boq-nodes', 'log-entries', 'proof-sheets'] as const;

// Shared by the list and the certificate's screen, so that opening one adds nothing up again.
const known = new WeakMap<Certificate, { sources: unknown[]; statement: TotalledStatement }>();

function workOut(store: LocalStore, certificate: Certificate): Statement {
  const { boq_id, status, lines } = certificate;
  const outline = status === 'draft' && outlinesOf(store.table('boq-nodes')).get(boq_id);
  if (!outline) return { lines, obstacles: [] };
  return statementOf(certificate, {
    outline,
    series: seriesOf(store.table('certificates').values(), boq_id),
    entries: store.table('log-entries').values(),
    sheets: store.table('proof-sheets'),
  });
}

function statementIn(store: LocalStore, shown: Certificate): TotalledStatement {
  const certificate = store.table('certificates').get(shown.id) ?? shown;
  const sources = certificate.status === 'draft' ? SOURCES.map((resource) => store.table(resource)) : [];
  const cached = known.get(certificate);
  if (cached?.sources.every((table, at) => table === sources[at])) return cached.statement;
  const worked = workOut(store, certificate);
  const statement = { ...worked, total: totalOf(worked.lines) };
  known.set(certificate, { sources, statement });
  return statement;
}

/** A draft follows the log book on this device. Any other certificate is what it was when approved. */
export const useStatement = (certificate: Certificate): TotalledStatement =>
  useStoreValue(({ store }) => statementIn(store, certificate));

export function useSeries(boqId: string): Certificate[] {
  const certificates = useRows('certificates');
  return useMemo(() => seriesOf(certificates, boqId), [certificates, boqId]);
}
