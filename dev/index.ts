import { resolve } from 'node:path';
import { exitOnStartupError } from '@marram/backend/errors';
import { waitForShutdownSignal } from '@marram/backend/lifecycle';
import { startExpo } from './browser/expoProcess';
import { prepareDevDatabase } from './database/devDatabase';
import { getCatalogueDirectory } from './database/templates';
import { SHOWCASE } from './sampleWorld/showcase';
import { TEST_LOGINS, TEST_PASSWORD } from './sampleWorld/users';
import { startDevServer } from './server/devServer';
import { startScriptedFeed } from './server/scriptedFeed';

const apiPort = Number(process.env.PORT || 4000);
const standInPort = apiPort + 1;
const appPort = Number(process.env.APP_PORT || 8081);

function printInstructions(apiUrl: string, catalogueDirectory: string | undefined): void {
  const courses =
    catalogueDirectory ??
    'invented. For real ones, download them as docs/catalogue.md says and run\n                CATALOGUE_DIR=<directory> npm run dev';
  console.log(`
  Marram is running. Ctrl-C stops it.

  App           http://localhost:${appPort}
  API           ${apiUrl}
  Test logins   ${TEST_LOGINS.map((login) => login.email).join(', ')} (password ${TEST_PASSWORD})
                Any other address works too: its sign-in code is printed here.
  Courses       ${courses}
`);
}

async function runDevEnvironment(): Promise<void> {
  const catalogueDirectory = getCatalogueDirectory();
  const server = await startDevServer({
    environment: {
      MEDIA_DIR: resolve(import.meta.dirname, '../.data/media'),
      CORS_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
      ...process.env,
      DATABASE_URL: await prepareDevDatabase(catalogueDirectory),
      PORT: String(apiPort),
    },
    standInPort,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  const feed = await startScriptedFeed({
    db: server.context.db,
    apiUrl: server.apiUrl,
    clubIds: SHOWCASE.filter((club) => club.hasFeed).map((club) => club.id),
  });
  const expo = startExpo(appPort, {
    EXPO_PUBLIC_API_PORT: String(apiPort),
    EXPO_PUBLIC_STAND_IN_PORT: String(standInPort),
    EXPO_PUBLIC_MAP_STYLE_URL: process.env.MAP_STYLE_URL ?? '',
  });
  printInstructions(server.apiUrl, catalogueDirectory);

  await Promise.race([waitForShutdownSignal(), expo.exit]);
  await Promise.all([expo.stop(), feed.stop()]);
  await server.close();
}

await runDevEnvironment().catch(exitOnStartupError);
