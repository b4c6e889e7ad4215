import { fileURLToPath } from 'node:url';

import { Refusal } from '@cbq/domain/refusal';
import { Piscina } from 'piscina';

interface Caps {
  seconds: number;
  megabytes: number;
}

const FROM_SOURCE = import.meta.url.endsWith('.ts');

/** Two threads for one worker file. The first job starts one, which then stays warm but keeps no process alive. */
export class WorkerPool {
  private threads: Piscina | undefined;

  /** `path` has no extension. A job that passes a cap is stopped, and refused with `tooHeavy`. */
  constructor(
    private readonly path: URL,
    private readonly caps: Caps,
    private readonly tooHeavy: Refusal['code'],
  ) {}

  /** The buffers in `transferList` move to the worker uncopied. */
  async run<T>(job: unknown, transferList: ArrayBuffer[] = []): Promise<T> {
    this.threads ??= new Piscina({
      filename: `${fileURLToPath(this.path)}.${FROM_SOURCE ? 'ts' : 'mjs'}`,
      execArgv: FROM_SOURCE ? ['--require', 'tsx/cjs'] : [],
      minThreads: 1,
      maxThreads: 2,
      idleTimeout: 60_000,
      maxQueue: 20,
      resourceLimits: { maxOldGenerationSizeMb: this.caps.megabytes, maxYoungGenerationSizeMb: 96 },
    });
    const signal = AbortSignal.timeout(this.caps.seconds * 1000);
    return this.threads.run(job, { signal, transferList }).catch((error: NodeJS.ErrnoException) => {
      if (signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw new Refusal(this.tooHeavy);
      throw /queue is at limit/i.test(error.message) ? new Refusal('too_many_requests') : error;
    });
  }
}
