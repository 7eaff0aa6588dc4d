import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { NotFoundError } from './errors';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createRouter } from './middleware/router';
import { routes } from './routes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(context: AppContext): Express {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  // Link previews and the app load photos from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: settings.CORS_ORIGINS, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(compression());
  app.use((_request, response, next) => {
    // Keeps one account's responses out of the device's HTTP cache. Media routes override it.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, context));
  app.use(() => {
    throw new NotFoundError('There is nothing at this address.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
