import type { ErrorResponse } from '@marram/core';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, NotFoundError, RateLimitError } from '../errors';

const FOREIGN_KEY_VIOLATION = '23503';

// Express, body-parser and send report client errors in this shape.
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new NotFoundError('That refers to something that no longer exists.');
  }

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) return null;
  if (clientError.status === 404) return new NotFoundError('There is nothing at this address.');
  if (clientError.type === 'entity.too.large') {
    return new ApiError(413, 'too_large', `The body is larger than ${clientError.limit} bytes.`);
  }
  if (clientError.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_input', 'The body is not valid JSON.');
  }
  return new ApiError(clientError.status, 'invalid_input', 'The request is malformed.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    let apiError = toApiError(error);
    if (!apiError) {
      logger.error({ err: error }, 'Unhandled error in a request handler');
      apiError = new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
    }
    if (apiError instanceof RateLimitError) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    const body: ErrorResponse = { error: { code: apiError.code, message: apiError.message } };
    response.status(apiError.status).type('json').json(body);
  };
}
