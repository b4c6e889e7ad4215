import { checkSpan, nextSpan, seriesOf, type Span } from '@cbq/domain/certificates/periods';
import { groupBy } from '@cbq/domain/collections';
import { today } from '@cbq/domain/days';
import { type Boq, ENTITIES, type RowInput } from '@cbq/domain/models';
import type { Certificate } from '@cbq/domain/models/certificate';
import { useMemo, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useRows, useTable } from '../core/useStore';

interface PeriodForm {
  id: string;
  form: SchemaForm<RowInput<'certificates'>>;
  /** The most measured first. */
  bills: Boq[];
  /** Also proposes that bill's next period. */
  chooseBill: (boqId: string) => void;
}

/** Changes a draft's period, or without one starts the next certificate. */
export function usePeriodForm(draft: Certificate | undefined): PeriodForm {
  const workspace = useWorkspace();
  const certificates = useRows('certificates');
  const entries = useRows('log-entries');
  const nodes = useTable('boq-nodes');
  const [id] = useState(() => draft?.id ?? workspace.newId());
  const logs = useMemo(() => groupBy(entries, ({ node_id }) => nodes.get(node_id)?.boq_id), [entries, nodes]);
  const sizeOf = (bill: Boq): number => logs.get(bill.id)?.length ?? 0;
  const bills = [...useRows('boqs')].sort((a, b) => sizeOf(b) - sizeOf(a) || b.version - a.version);

  const proposedFor = (boqId: string): Span => {
    const firstWork = (logs.get(boqId) ?? []).reduce((day, { date }) => (date < day ? date : day), today());
    return nextSpan(seriesOf(certificates, boqId), firstWork);
  };
  const boq_id = draft?.boq_id ?? bills[0]?.id ?? '';
  const { period_from, period_to } = draft ?? proposedFor(boq_id);
  const form = useSchemaForm(ENTITIES.certificates.input, { boq_id, period_from, period_to }, (values) => {
    checkSpan(seriesOf(certificates, values.boq_id), { ...values, id });
    if (draft) workspace.update('certificates', draft, values);
    else workspace.create('certificates', values, id);
  });
  return { id, form, bills, chooseBill: (boqId) => form.reset({ boq_id: boqId, ...proposedFor(boqId) }) };
}
