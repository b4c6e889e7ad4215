import { fileURLToPath } from 'node:url';

import { Refusal } from '@cbq/domain/refusal';
import type { Sheet } from '@cbq/domain/sheets/grid';
import { Piscina } from 'piscina';

import type { JobAnswer, JobInput, JobName, JobResult } from './reader.worker';

const SECONDS_ALLOWED = 30;
const MEGABYTES_ALLOWED = 1024;
const FROM_SOURCE = import.meta.url.endsWith('.ts');

let pool: Piscina | undefined;

/** Started by the first upload. One thread then stays warm, and none keeps the process alive. */
function readers(): Piscina {
  pool ??= new Piscina({
    filename: fileURLToPath(new URL(`./reader.worker.${FROM_SOURCE ? 'ts' : 'mjs'}`, import.meta.url)),
    execArgv: FROM_SOURCE ? ['--require', 'tsx/cjs'] : [],
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
    maxQueue: 20,
    resourceLimits: { maxOldGenerationSizeMb: MEGABYTES_ALLOWED, maxYoungGenerationSizeMb: 96 },
  });
  return pool;
}

/** Reads a file off the main thread, under a cap on time and memory. */
export async function runReader<N extends JobName>(name: N, input: JobInput): Promise<JobResult<N>> {
  const signal = AbortSignal.timeout(SECONDS_ALLOWED * 1000);
  const answer: JobAnswer<N> = await readers()
    .run({ name, input }, { signal })
    .catch((error: NodeJS.ErrnoException) => {
      if (signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY')
        throw new Refusal('spreadsheet_too_heavy');
      throw /queue is at limit/i.test(error.message) ? new Refusal('too_many_requests') : error;
    });
  if ('code' in answer) throw new Refusal(answer.code, answer.params);
  return answer.result;
}

/** An .xlsx, .xls or CSV file as sheets of cells. `readSheets` in domain/sheets turns those into entries. */
export const readWorkbook = (file: Uint8Array): Promise<Sheet[]> =>
  runReader('cells', { file, language: 'en' });
