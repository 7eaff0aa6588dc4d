import cors from 'cors';
import express, { type Express } from 'express';
import type { DevGoogleIssuer } from './googleIssuer';
import { createMapRouter } from './map/router';

/** The HTTP side of the stand-ins, which the dev client calls. */
export function createStandInApp(googleIssuer: DevGoogleIssuer): Express {
  const app = express();
  app.use(cors());
  app.post('/google/id-token', async (_request, response) => {
    response.json({ idToken: await googleIssuer.signIdToken() });
  });
  app.use('/map', createMapRouter());
  return app;
}
