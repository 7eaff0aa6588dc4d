import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '@marram/backend/settings';
import { findFreePort } from './ports';

const RELEASE_ENTRY = resolve(import.meta.dirname, '../../backend/dist/index.js');

export interface ReleaseServer {
  url: string;
  process: ChildProcess;
  stop(): Promise<void>;
}

/** Runs the output of `npm run build` on a loopback port. Needs DATABASE_URL and MEDIA_DIR. */
export async function startReleaseServer(environment: Environment): Promise<ReleaseServer> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [RELEASE_ENTRY], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: url,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'hello@marram.test',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolveListening, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolveListening();
    });
    void exit.then(([code]) => reject(new Error(`The release server exited with code ${code}`)));
  });

  return {
    url,
    process: child,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
