import { z } from 'zod';
import { formatCourseTitle } from '../catalogue';
import { createNumberParameter, dateSchema, idSchema } from '../common';
import { holeValuesSchema, MAX_HOLE_COUNT } from '../scorecards';

export const MAX_HOLE_SCORE = 30;
export const MAX_TOTAL_STROKES = MAX_HOLE_SCORE * MAX_HOLE_COUNT;

export const holesPlayedSchema = z.enum(['all', 'front', 'back']);
export type HolesPlayed = z.infer<typeof holesPlayedSchema>;

/** What the golfer enters. The server derives the rest of a round from it. */
export const roundInputSchema = z.object({
  courseId: idSchema,
  /** The second of two nines. It equals courseId for a nine played twice. */
  secondCourseId: idSchema.nullable(),
  teeSetId: idSchema.nullable(),
  holesPlayed: holesPlayedSchema,
  /** For a course whose hole count is unknown. Anywhere else it has to match the card. */
  holeCount: z.int().min(1).max(MAX_HOLE_COUNT).nullable(),
  playedOn: dateSchema,
  holeScores: z.array(z.int().min(1).max(MAX_HOLE_SCORE)).min(1).max(MAX_HOLE_COUNT).nullable(),
  totalStrokes: z.int().min(1).max(MAX_TOTAL_STROKES).nullable(),
});
export type RoundInput = z.infer<typeof roundInputSchema>;

export const roundChangesSchema = roundInputSchema.partial();
export type RoundChanges = z.infer<typeof roundChangesSchema>;

export const newRoundSchema = roundChangesSchema.extend({
  id: idSchema,
  courseId: idSchema,
  playedOn: dateSchema,
});
export type NewRound = z.infer<typeof newRoundSchema>;

/** The figures of the card that a round was played against. */
export const roundCardSchema = z.object({
  teeName: z.string().nullable(),
  holeCount: z.int().nullable(),
  rating: z.number().nullable(),
  slope: z.int().nullable(),
  par: z.int().nullable(),
  pars: holeValuesSchema,
  strokeIndexes: holeValuesSchema,
});
export type RoundCard = z.infer<typeof roundCardSchema>;

export const roundSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...roundInputSchema.shape,
  ...roundCardSchema.shape,
  clubId: idSchema,
  clubName: z.string(),
  courseName: z.string(),
  secondCourseName: z.string().nullable(),
  totalStrokes: z.int(),
  /** These three are null for a round that does not count toward the handicap. */
  adjustedGross: z.int().nullable(),
  differential: z.number().nullable(),
  /** The index held after the round. */
  handicapIndex: z.number().nullable(),
});
export type Round = z.infer<typeof roundSchema>;

/** A round's position in order of play: by date, then in the order logged. */
export const roundPositionSchema = z.object({ playedOn: dateSchema, sequence: z.int().min(0) });
export type RoundPosition = z.infer<typeof roundPositionSchema>;

export function formatRoundCursor({ playedOn, sequence }: RoundPosition): string {
  return `${playedOn}_${sequence}`;
}

const roundCursorParameter = z
  .string()
  .transform((cursor) => {
    const [playedOn = '', sequence] = cursor.split('_');
    return { playedOn, sequence: Number(sequence) };
  })
  .pipe(roundPositionSchema);

export const roundsQuerySchema = z.object({
  courseId: idSchema.optional(),
  limit: createNumberParameter(z.int().min(1).max(100)).default(20),
  cursor: roundCursorParameter.optional(),
});
export type RoundsQuery = z.infer<typeof roundsQuerySchema>;

export const roundsPageSchema = z.object({
  rounds: z.array(roundSchema),
  next: z.string().nullable(),
});
export type RoundsPage = z.infer<typeof roundsPageSchema>;

/** "Omni Interlocken · Vista / Sunshine" for two nines. */
export function formatRoundTitle({
  clubName,
  courseName,
  secondCourseName,
}: Pick<Round, 'clubName' | 'courseName' | 'secondCourseName'>): string {
  const names = new Set([courseName, secondCourseName ?? courseName]);
  return formatCourseTitle({ clubName, name: [...names].join(' / ') });
}

export function getTotalStrokesLimits(holeCount: number | null) {
  return { min: holeCount ?? 1, max: (holeCount ?? MAX_HOLE_COUNT) * MAX_HOLE_SCORE };
}
