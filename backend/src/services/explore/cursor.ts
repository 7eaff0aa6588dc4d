import { type ClubSort, clubSortSchema, idSchema } from '@marram/core';
import { z } from 'zod';
import type { SortKey } from '../../db/explore/clubList';
import { InvalidInputError } from '../../errors';

const cursorSchema = z.tuple([
  clubSortSchema,
  z.array(z.int32().nullable()),
  z.number(),
  z.string().refine((name) => !name.includes('\0')),
  idSchema,
]);

export function encodeCursor(sort: ClubSort, key: SortKey): string {
  const fields = [sort, key.sortValues, key.sortDistance, key.sortName, key.clubId];
  return Buffer.from(JSON.stringify(fields)).toString('base64url');
}

function parseCursor(cursor: string) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidInputError('cursor: Expected the "next" value of an earlier page');
  }
}

export function decodeCursor(sort: ClubSort, cursor: string): SortKey {
  const [cursorSort, sortValues, sortDistance, sortName, clubId] = parseCursor(cursor);
  if (cursorSort !== sort) {
    throw new InvalidInputError(`cursor: Belongs to a list that is sorted by ${cursorSort}`);
  }
  return { sortValues, sortDistance, sortName, clubId };
}
