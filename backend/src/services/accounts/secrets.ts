import type { WorkerPool } from '../../gateways/workerPool';

/** `cost` is bcrypt's work factor: each increment doubles the time. */
export function hashSecret(workers: WorkerPool, secret: string, cost: number) {
  return workers.runTask<string>('secrets.js', 'hashSecret', { secret, cost });
}

export function verifySecret(workers: WorkerPool, secret: string, secretHash: string) {
  return workers.runTask<boolean>('secrets.js', 'verifySecret', { secret, secretHash });
}
