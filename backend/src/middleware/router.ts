import { promisify } from 'node:util';
import { type Request, type Response, Router } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { createAuthenticator } from './authentication';
import { createJsonBodyParser, CustomResponse, type Route } from './route';
import { parseInput } from './validation';

const DEFAULT_BODY_PARSER = createJsonBodyParser('100kb');

async function readBody(route: Route, request: Request, response: Response): Promise<unknown> {
  const { contentType, middleware } = route.bodyParser ?? DEFAULT_BODY_PARSER;
  if (!request.is(contentType)) {
    throw new ApiError(415, 'unsupported_media_type', `Send a body of type ${contentType}.`);
  }
  await promisify(middleware)(request, response);
  return request.body;
}

function sendResult(route: Route, result: unknown, response: Response): void {
  response.status(route.status ?? (result === undefined ? 204 : 200));
  if (result instanceof CustomResponse) result.send(response);
  else if (result === undefined) response.end();
  else response.json(result);
}

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();
  const authenticateRequest = createAuthenticator(context);

  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const caller = await authenticateRequest(request, route.access ?? 'user');
      const params = route.params && parseInput(route.params, request.params, 'path');
      const query = route.query && parseInput(route.query, request.query, 'query');
      const body =
        route.body && parseInput(route.body, await readBody(route, request, response), 'body');

      const ip = request.ip ?? '';
      const result = await route.handle({ ...caller, params, query, body, ip }, context);
      sendResult(route, result, response);
    });
  }
  return router;
}
