import { z } from 'zod';
import { toSingleLine } from '../../csv';
import { RefusedFileError } from './content';

const MAX_TEXT_LENGTH = 2000;

export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new RefusedFileError(`Invalid JSON (${toSingleLine((error as SyntaxError).message)}).`);
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RefusedFileError(`${issue?.message} at "${z.core.toDotPath(issue?.path ?? [])}".`);
}

// Open data has stray values in every optional field. Each reads as unknown.

export function toOptionalText(value: unknown): string | undefined {
  if (typeof value !== 'string' || value.length > MAX_TEXT_LENGTH) return undefined;
  return toSingleLine(value) || undefined;
}

export function toOptionalInteger(value: unknown, min: number, max: number): number | undefined {
  const number = typeof value === 'string' || typeof value === 'number' ? Number(value) : NaN;
  return Number.isInteger(number) && number >= min && number <= max ? number : undefined;
}
