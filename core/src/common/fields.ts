import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar date, YYYY-MM-DD. */
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'Expected a date in 1900 or later');

/** An instant in ISO 8601, with "Z" or a UTC offset. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** Counts code points, as PostgreSQL's length() does. String.length counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, `Expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}
