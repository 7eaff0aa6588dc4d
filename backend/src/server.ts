import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { AppContext, Gateways } from './context';
import { ChangeListener } from './db/changeListener';
import { connectDatabase } from './db/database';
import { StartupError } from './errors';
import { createSmtpMailer } from './gateways/mailer';
import { createWorkerPool } from './gateways/workerPool';
import { liveFeeds } from './live';
import { attachSocketServer } from './live/socketServer';
import { SessionStore } from './services/sessionStore';
import type { Settings } from './settings';

const STATEMENT_TIMEOUT_MS = 10_000;
const DRAIN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Finishes the requests in flight, then releases every resource. */
  close(): Promise<void>;
}

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new StartupError(`MEDIA_DIR is invalid. Cannot write to ${directory}.`);
  }
}

/** Serves HTTP and WebSocket requests on a database that is already migrated. */
export async function startServer(
  settings: Settings,
  gateways: Gateways,
  logger: Logger,
): Promise<RunningServer> {
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const db = await connectDatabase(settings.DATABASE_URL, {
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });
  const changes = new ChangeListener(settings.DATABASE_URL, logger);
  const context: AppContext = {
    ...gateways,
    settings,
    logger,
    db,
    changes,
    sessions: new SessionStore(db, changes),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    workers: createWorkerPool(),
  };

  const httpServer = createServer(createApp(context));
  const socketServer = attachSocketServer(httpServer, liveFeeds, context);
  await changes.connect();

  httpServer.listen(settings.PORT, settings.HOST);
  await once(httpServer, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on PORT ${settings.PORT} (${error.code}). Check PORT and HOST.`,
    );
  });

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close() {
      socketServer.close();
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await new Promise((resolve) => httpServer.close(resolve));
      clearTimeout(drainTimer);
      await changes.close();
      await Promise.all([context.workers.close(), db.close()]);
    },
  };
}
