import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEV_PROJECT_DIRECTORY, EXPO_ENVIRONMENT } from './webBuild';

export interface ExpoProcess {
  exit: Promise<unknown>;
  stop(): Promise<void>;
}

/** Serves the dev client with fast refresh. Needs node_modules/.bin on PATH, as under `npm run`. */
export function startExpo(port: number, variables: Record<string, string>): ExpoProcess {
  const child = spawn('expo', ['start', '--port', String(port)], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
  });
  const exit = once(child, 'exit');
  return {
    exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
