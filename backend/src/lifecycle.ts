import type { Gateways } from './context';
import { migrateDatabase } from './db/migrate';
import { scheduledJobs } from './jobs';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { type RunningServer, startServer } from './server';
import type { Settings } from './settings';

/** Migrates the database, then starts the server and its scheduled jobs. */
export async function startBackend(settings: Settings, gateways: Gateways): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL);
  const server = await startServer(settings, gateways, createLogger(settings.LOG_LEVEL));
  const scheduler = await startScheduler(scheduledJobs, server.context);
  server.context.logger.info({ port: server.port }, 'Listening');
  return {
    ...server,
    async close() {
      await scheduler.stop();
      await server.close();
    },
  };
}

/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored, so shutdown can finish. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
