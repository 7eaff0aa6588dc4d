import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context';

export interface ScheduledJob {
  name: string;
  /** A crontab expression, in UTC. */
  schedule: string;
  run(context: AppContext): Promise<void>;
}

/** Each scheduled run executes on exactly one of the servers that share the database. */
export function startScheduler(jobs: ScheduledJob[], context: AppContext): Promise<Runner> {
  return run({
    pgPool: context.db.pool,
    noHandleSignals: true,
    pollInterval: 60_000,
    logger: new Logger(() => (level, message) => {
      context.logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run(context)])),
    parsedCronItems: parseCronItems(jobs.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}
