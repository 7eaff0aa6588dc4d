import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const SLOW_REQUEST_MS = 1000;

/** Logs the route pattern and never the URL, which can hold a share token or a location. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const status = response.statusCode;
      const route = (request.route as { path: string } | undefined)?.path;
      const level = status >= 400 || durationMs >= SLOW_REQUEST_MS ? 'info' : 'debug';
      logger[level]({ method: request.method, route, status, durationMs }, 'Request finished');
    });
    next();
  };
}
