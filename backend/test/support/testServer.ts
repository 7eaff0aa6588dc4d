import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '@marram/dev/database/localDatabase';
import { insertUser } from '@marram/dev/database/rowFactories';
import { createDevGoogleIssuer, DEV_GOOGLE_CLIENT_ID } from '@marram/dev/server/googleIssuer';
import { startMailServer } from '@marram/dev/server/mailServer';
import { afterAll, inject } from 'vitest';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';
import { createSession } from '../../src/services/sessionStore';
import { parseSettings, settingsSchema } from '../../src/settings';
import { createApiClient } from './apiClient';

const PINO_ERROR_LEVEL = 50;

/**
 * Starts a server on a loopback port, with its own database and SMTP server. Call it with
 * top-level await; everything stops after the file's last test.
 *
 * `peer` is another test server whose database and media directory this one shares.
 * `templateName` selects the database to clone, by default an empty migrated one.
 */
export async function startTestServer({ environment = {}, peer = null, templateName = null } = {}) {
  const database = peer
    ? null
    : await createTemporaryDatabase(templateName ?? inject('templateDatabaseName'));
  const mails = [];
  const mailServer = await startMailServer((mail) => mails.push(mail));
  const googleIssuer = await createDevGoogleIssuer();
  const settings = parseSettings(settingsSchema, {
    DATABASE_URL: peer?.settings.DATABASE_URL ?? database.url,
    MEDIA_DIR: peer?.settings.MEDIA_DIR ?? (await mkdtemp(join(tmpdir(), 'marram-media-'))),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://api.marram.test',
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Marram <hello@marram.test>',
    GOOGLE_CLIENT_IDS: DEV_GOOGLE_CLIENT_ID,
    REQUESTS_PER_MINUTE: '100000',
    ...environment,
  });

  const logLines = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= PINO_ERROR_LEVEL) console.error(line);
    },
  });

  let fixedTime = null;
  const getCurrentTime = () => new Date(fixedTime ?? Date.now());
  const gateways = { getCurrentTime, googleIssuer: googleIssuer.gateway };
  const server = await startServer(settings, gateways, logger);
  const { db } = server.context;
  const url = `http://127.0.0.1:${server.port}`;

  afterAll(async () => {
    await server.close();
    await mailServer.close();
    if (peer) return;
    await database.drop();
    await rm(settings.MEDIA_DIR, { recursive: true });
  });

  return {
    url,
    db,
    settings,
    mails,
    logLines,
    googleIssuer,
    context: server.context,
    anonymous: createApiClient(url),
    createClient: (token) => createApiClient(url, token),
    /** Fixes context.getCurrentTime() at an ISO 8601 instant. Null restores the system clock. */
    setTime(time) {
      fixedTime = time;
    },
    /** Resolves to a new users row with a session `token` and an `api` client that sends it. */
    async createUser(columns = {}) {
      const user = await insertUser(db, columns);
      const token = await createSession(db, user.id);
      return { ...user, token, api: createApiClient(url, token) };
    },
  };
}
