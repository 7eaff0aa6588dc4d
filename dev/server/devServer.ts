import type { AppContext } from '@marram/backend/context';
import type { Mail } from '@marram/backend/gateways/mailer';
import { startBackend } from '@marram/backend/lifecycle';
import { type Environment, parseSettings, settingsSchema } from '@marram/backend/settings';
import { createDevGoogleIssuer, DEV_GOOGLE_CLIENT_ID } from './googleIssuer';
import { startMailServer } from './mailServer';
import { listenOnPort } from './ports';
import { createPictureRouter, linkShowcasePictures } from './showcasePictures';
import { createStandInApp } from './standInServer';

export interface DevServerOptions {
  /** Needs DATABASE_URL, PORT, MEDIA_DIR and CORS_ORIGINS. The stand-ins supply the rest. */
  environment: Environment;
  standInPort: number;
  onMail: (mail: Mail) => void;
  getCurrentTime?: () => Date;
}

export interface DevServer {
  apiUrl: string;
  standInUrl: string;
  context: AppContext;
  close(): Promise<void>;
}

/** The server's dev entry point: the release server, with stand-ins handed in. */
export async function startDevServer({
  environment,
  standInPort,
  onMail,
  getCurrentTime = () => new Date(),
}: DevServerOptions): Promise<DevServer> {
  const mailServer = await startMailServer(onMail);
  const googleIssuer = await createDevGoogleIssuer();
  const settings = parseSettings(settingsSchema, {
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${environment.PORT}`,
    MAIL_FROM: 'Marram <hello@marram.test>',
    LOG_LEVEL: 'warn',
    ...environment,
    SMTP_URL: mailServer.url,
    GOOGLE_CLIENT_IDS: DEV_GOOGLE_CLIENT_ID,
  });

  const backend = await startBackend(settings, {
    getCurrentTime,
    googleIssuer: googleIssuer.gateway,
  });
  const { db } = backend.context;
  const standInApp = createStandInApp(googleIssuer).use(createPictureRouter(db));
  const standIns = await listenOnPort(standInApp, standInPort, settings.HOST);
  const standInUrl = `http://${new URL(settings.PUBLIC_URL).hostname}:${standIns.port}`;
  await linkShowcasePictures(db, standInUrl);

  return {
    apiUrl: settings.PUBLIC_URL,
    standInUrl,
    context: backend.context,
    async close() {
      await Promise.all([standIns.close(), backend.close()]);
      await mailServer.close();
    },
  };
}
