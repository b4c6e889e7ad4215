import { Refusal } from '@cbq/domain/refusal';

import { WorkerPool } from '../worker-pool';
import type { JobAnswer, JobInput, JobName, JobResult } from './reader.worker';

const readers = new WorkerPool(
  new URL('./reader.worker', import.meta.url),
  { seconds: 30, megabytes: 1024 },
  'spreadsheet_too_heavy',
);

/** Reads a file off the main thread, under a cap on time and memory. */
export async function runReader<N extends JobName>(name: N, input: JobInput): Promise<JobResult<N>> {
  const answer = await readers.run<JobAnswer<N>>({ name, input });
  if ('code' in answer) throw new Refusal(answer.code, answer.params);
  return answer.result;
}
