import { requireWrite } from '@cbq/domain/access';
import type { RowWrite } from '@cbq/domain/sync';

import type { CompanyWriter } from '../db/writer';
import type { Saved } from '../feature';
import { rowWriterOf } from './installed';
import { deleteRows } from './remove';
import { saveRows } from './save';

/** Neighbouring writes of one kind are done together, which makes a large batch quick. */
function runsOf(writes: RowWrite[]): [RowWrite, ...RowWrite[]][] {
  const runs: [RowWrite, ...RowWrite[]][] = [];
  for (const write of writes) {
    const run = runs.at(-1);
    const alike =
      run?.[0].resource === write.resource && (run[0].method === 'delete') === (write.method === 'delete');
    if (alike && !rowWriterOf(write.resource)) run.push(write);
    else runs.push([write]);
  }
  return runs;
}

export async function applyWrites(writer: CompanyWriter, writes: RowWrite[]): Promise<Saved> {
  const results: Saved[] = [];
  for (const run of runsOf(writes)) {
    const [{ resource, method }] = run;
    const ownWriter = rowWriterOf(resource);
    if (ownWriter) results.push(await ownWriter(writer, run[0]));
    else if (method === 'delete') {
      requireWrite(writer.actor, resource);
      await deleteRows(
        writer,
        resource,
        run.map(({ id }) => id),
      );
    } else
      results.push(
        await saveRows(
          writer,
          resource,
          run.filter((write) => write.method !== 'delete'),
        ),
      );
  }
  return {
    rows: results.flatMap(({ rows }) => rows),
    conflicts: results.flatMap(({ conflicts }) => conflicts),
  };
}
