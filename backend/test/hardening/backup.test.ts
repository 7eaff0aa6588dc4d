import { execFile, spawnSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '@marram/dev/database/localDatabase';
import { startReleaseServer } from '@marram/dev/server/releaseServer';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { createRouteTable } from './routeTable';

const runCommand = promisify(execFile);
const hasClientTools = spawnSync('pg_dump', ['--version']).status === 0;

const original = await startTestServer();
const { requests, tokens } = await createRouteTable(original);
const clubId = requests['GET /clubs/:id'].params.id;
const photo = requests['GET /media/:id/:fileName'].params;

describe.skipIf(!hasClientTools)('a server restored from pg_dump and the media directory', () => {
  let restoredApi;

  beforeAll(async () => {
    const directory = await mkdtemp(join(tmpdir(), 'marram-backup-'));
    const [dumpPath, mediaDirectory] = [join(directory, 'marram.dump'), join(directory, 'media')];
    const database = await createTemporaryDatabase();
    await runCommand('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      original.settings.DATABASE_URL,
    ]);
    await cp(original.settings.MEDIA_DIR, mediaDirectory, { recursive: true });
    await runCommand('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      `--dbname=${database.url}`,
      dumpPath,
    ]);

    const restored = await startReleaseServer({
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      PUBLIC_URL: original.settings.PUBLIC_URL,
    });
    restoredApi = createApiClient(restored.url, tokens.user);
    return async () => {
      await restored.stop();
      await database.drop();
      await rm(directory, { recursive: true });
    };
  });

  test.each([
    ['the passport', '/me/passport'],
    ['the rounds', '/rounds'],
    ['the conversations', '/conversations'],
    ['a search', '/search?q=tesst'],
    ['the map pins', '/clubs/pins?bbox=-123,36,-121,37'],
    ['the reviews', `/clubs/${clubId}/reviews`],
    ['a photo', `/media/${photo.id}/${photo.fileName}`],
  ])('serves %s unchanged', async (_name, path) => {
    const { body } = await original.createClient(tokens.user).get(path);
    expect(await restoredApi.get(path)).toMatchObject({ status: 200, body });
  });

  test('updates derived data on a write', async () => {
    await restoredApi.patch(`/reviews/${requests['POST /reviews'].body.id}`, { stars: 2 });
    const { clubs } = (await restoredApi.get('/clubs', { near: '36.6,-121.9' })).body;
    expect(clubs[0].courses[0].rating).toEqual({ average: 2, count: 1 });
  });
});
