import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { type HttpListener, listenOnPort } from '../server/ports';

export const DEV_PROJECT_DIRECTORY = resolve(import.meta.dirname, '..');
const BUILD_DIRECTORY = resolve(DEV_PROJECT_DIRECTORY, 'dist');

/** Keeps the Expo CLI from calling Expo's servers or opening desktop tools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Bundles the dev client in production mode. On two cores Metro defaults to one worker. */
export async function exportWebBuild(): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
}

export function serveWebBuild(): Promise<HttpListener> {
  const app = express();
  app.use(express.static(BUILD_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }));
  return listenOnPort(app, 0, '127.0.0.1');
}
