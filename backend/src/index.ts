import { exitOnStartupError } from './errors';
import { createGoogleIssuer } from './gateways/googleIssuer';
import { startBackend, waitForShutdownSignal } from './lifecycle';
import { parseSettings, settingsSchema } from './settings';

async function runServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const backend = await startBackend(settings, {
    getCurrentTime: () => new Date(),
    googleIssuer: createGoogleIssuer(),
  });
  await waitForShutdownSignal();
  await backend.close();
}

await runServer().catch(exitOnStartupError);
