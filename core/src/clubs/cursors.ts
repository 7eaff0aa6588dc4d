import { z } from 'zod';
import { createNumberParameter } from '../common';

const SEPARATOR = '_';
const MAX_TIME_MS = Date.UTC(9999, 0);

/** Milliseconds since 1970. */
export const cursorTimeSchema = createNumberParameter(z.int().min(0).max(MAX_TIME_MS)).transform(
  (timeMs) => new Date(timeMs),
);

/** A cursor holds the sort values of the last item on the previous page. */
export function formatCursor(sortValues: (string | number | boolean)[]): string {
  return sortValues.join(SEPARATOR);
}

export function createCursorParameter<Values>(valuesSchema: z.ZodType<Values>) {
  return z
    .string()
    .transform((cursor): unknown => cursor.split(SEPARATOR))
    .pipe(valuesSchema)
    .describe('"next" of the previous page');
}
