import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Stricter than z.coerce.number(), which reads an empty parameter as 0. */
export function createNumberParameter(schema: z.ZodType<number, number>) {
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, 'Expected a number')
    .transform(Number)
    .pipe(schema);
}

/** A comma-separated list. Empty items are ignored. */
export function createListParameter<Item>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((text) =>
      text
        .split(',')
        .map((item) => item.trim())
        .filter((item) => item !== ''),
    )
    .pipe(z.array(itemSchema));
}

export const booleanParameter = z.stringbool();
