import type { z } from 'zod';
import { InvalidInputError } from '../errors';

const MAX_NESTING_DEPTH = 10;

/** Rejects what PostgreSQL cannot store (NUL, unpaired surrogates) and excessive nesting. */
function assertStorable(value: unknown, name: string, depth: number): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new InvalidInputError(`${name}: Contains a NUL character or invalid Unicode`);
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return;
  if (depth > MAX_NESTING_DEPTH) {
    throw new InvalidInputError(`The body is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(child, Array.isArray(value) ? name : key, depth + 1);
  }
}

/** Throws an InvalidInputError that names the first invalid field, or else `inputName`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  assertStorable(input, inputName, 1);
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new InvalidInputError(`${issue?.path.join('.') || inputName}: ${issue?.message}`);
}
