import { seriesOf } from '@cbq/domain/certificates/periods';
import { type Statement, statementOf, totalOf } from '@cbq/domain/certificates/statement';
import type { Certificate } from '@cbq/domain/models/certificate';
import type { Cents } from '@cbq/domain/money';
import { useMemo } from 'react';

import { useOutline } from '../boq/useOutline';
import { useRows, useTable } from '../core/useStore';

export function useSeries(boqId: string): Certificate[] {
  const certificates = useRows('certificates');
  return useMemo(() => seriesOf(certificates, boqId), [certificates, boqId]);
}

/** A draft follows the log book on this device. Any other certificate is what it was when approved. */
export function useStatement(certificate: Certificate): Statement & { total: Cents } {
  const series = useSeries(certificate.boq_id);
  const outline = useOutline(certificate.boq_id);
  const entries = useRows('log-entries');
  const sheets = useTable('proof-sheets');
  return useMemo(() => {
    const statement =
      certificate.status === 'draft'
        ? statementOf(certificate, { outline, series, entries, sheets })
        : { lines: certificate.lines, obstacles: [] };
    return { ...statement, total: totalOf(statement.lines) };
  }, [certificate, outline, series, entries, sheets]);
}
