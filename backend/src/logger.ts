import { type DestinationStream, type Logger, pino } from 'pino';

/** Drops an error's own properties: a pg error's `detail` quotes the row that failed. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    message: error.message,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
