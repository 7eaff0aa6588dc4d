import type { CorrectionInput, ReportInput } from '@marram/core';
import type { Queryable } from '../db/database';
import {
  countOpenCorrections,
  findContentAuthor,
  insertCorrection,
  type ReportedContent,
  upsertReport,
} from '../db/moderation';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';

const MAX_OPEN_CORRECTIONS = 200;

export async function reportContent(
  db: Queryable,
  reporterId: string,
  content: ReportedContent,
  report: ReportInput,
): Promise<void> {
  const author = await findContentAuthor(db, content);
  if (!author) throw new NotFoundError('That has already been removed.');
  if (author.userId === reporterId) throw new InvalidInputError('You can’t report your own post.');
  await upsertReport(db, reporterId, content, report);
}

export async function suggestCorrection(
  db: Queryable,
  userId: string,
  correction: CorrectionInput,
): Promise<void> {
  if ((await countOpenCorrections(db, userId)) >= MAX_OPEN_CORRECTIONS) {
    throw new ConflictError(
      `Our editors still have ${MAX_OPEN_CORRECTIONS} of your corrections to check. Try again later.`,
      'limit_reached',
    );
  }
  await insertCorrection(db, userId, correction);
}
