import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveWebBuild } from '@marram/dev/browser/webBuild';
import { createTemporaryDatabase } from '@marram/dev/database/localDatabase';
import { startDevServer } from '@marram/dev/server/devServer';
import { findFreePort } from '@marram/dev/server/ports';

/** The app, the server and the stand-ins on loopback ports, over a clone of `templateName`. */
export async function startStack(templateName) {
  const database = await createTemporaryDatabase(templateName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'marram-media-'));
  const appServer = await serveWebBuild();
  const appUrl = `http://localhost:${appServer.port}`;
  const mails = [];
  let clockOffsetMs = 0;

  const server = await startDevServer({
    environment: {
      DATABASE_URL: database.url,
      PORT: String(await findFreePort()),
      MEDIA_DIR: mediaDirectory,
      CORS_ORIGINS: appUrl,
    },
    standInPort: 0,
    onMail: (mail) => mails.push(mail),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
  });

  return {
    ...server,
    appUrl,
    mails,
    db: server.context.db,
    /** Moves the server's running clock to an ISO 8601 instant. Null restores it. */
    setTime(time) {
      clockOffsetMs = time === null ? 0 : Date.parse(time) - Date.now();
    },
    /** Sends a JSON request with a bearer token. Throws unless it succeeds. */
    async callApi(token, method, path, body?) {
      const response = await fetch(server.apiUrl + path, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return text ? JSON.parse(text) : null;
    },
    async close() {
      await Promise.all([server.close(), appServer.close()]);
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
