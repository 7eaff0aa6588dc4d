import { join } from 'node:path';
import { Piscina } from 'piscina';
import { WORKERS_DIRECTORY } from '../paths';

const MAX_THREADS = 2;
const IDLE_TIMEOUT_MS = 30_000;

/** Runs CPU-bound library calls off the request thread. */
export interface WorkerPool {
  /** Calls the export `functionName` of the module workers/`fileName` with `input`. */
  runTask<Result>(fileName: string, functionName: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    runTask: (fileName, functionName, input) =>
      pool.run(input, { filename: join(WORKERS_DIRECTORY, fileName), name: functionName }),
    close: () => pool.destroy(),
  };
}
