import { LogBook } from '@cbq/domain/certificates/log-book';
import { type Period, seriesOf } from '@cbq/domain/certificates/periods';
import { type Statement, statementOf } from '@cbq/domain/certificates/statement';
import type { Certificate, LogEntry } from '@cbq/domain/models/certificate';

import { readOutline } from '../boqs/outline';
import type { CompanyReader } from '../db/reader';

export async function readSeries({ db }: CompanyReader, boqId: string): Promise<Period[]> {
  const periods = await db
    .selectFrom('certificates')
    .select(['id', 'boq_id', 'number', 'status', 'period_from', 'period_to'])
    .where('boq_id', '=', boqId)
    .where('deleted', '=', 0)
    .execute();
  return seriesOf(periods, boqId);
}

/** As much of the log book as concerns these entries. */
export async function readLogBook(reader: CompanyReader, entries: readonly LogEntry[]): Promise<LogBook> {
  const nodes = await reader.byId(
    'boq-nodes',
    entries.map(({ node_id }) => node_id),
  );
  const periods: Period[] = [];
  for (const boqId of new Set(Array.from(nodes.values(), ({ boq_id }) => boq_id)))
    periods.push(...(await readSeries(reader, boqId)));
  return new LogBook(periods, nodes);
}

export async function readStatement(reader: CompanyReader, draft: Certificate): Promise<Statement> {
  const { project_id, boq_id, period_from, period_to } = draft;
  const query = reader.matching('log-entries', { project_id }).where('date', '<=', period_to);
  const entries = await reader.run('log-entries', query);
  // An entry holds its sheet's total, so only the sheets whose formulas are checked are needed.
  const sheetIds = entries.flatMap(
    ({ date, proof_sheet_id }) => (date >= period_from && proof_sheet_id) || [],
  );
  return statementOf(draft, {
    entries,
    outline: await readOutline(reader, boq_id),
    series: await readSeries(reader, boq_id),
    sheets: await reader.byId('proof-sheets', sheetIds),
  });
}
