import { z } from 'zod';
import { timestampSchema } from '../common';

export const badgeCodeSchema = z.enum([
  'first_round',
  'ten_courses',
  'five_ranked_courses',
  'under_80',
]);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

export const earnedBadgeSchema = z.object({
  code: badgeCodeSchema,
  name: z.string(),
  rule: z.string(),
  earnedAt: timestampSchema,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export interface PlayingRecord {
  roundCount: number;
  courseCount: number;
  rankedCourseCount: number;
  /** The lowest total over 18 holes. */
  bestScore: number | null;
}

const BADGE_RULES: Record<BadgeCode, (record: PlayingRecord) => boolean> = {
  first_round: ({ roundCount }) => roundCount >= 1,
  ten_courses: ({ courseCount }) => courseCount >= 10,
  five_ranked_courses: ({ rankedCourseCount }) => rankedCourseCount >= 5,
  under_80: ({ bestScore }) => bestScore !== null && bestScore < 80,
};

export function listQualifyingBadges(record: PlayingRecord): BadgeCode[] {
  return badgeCodeSchema.options.filter((code) => BADGE_RULES[code](record));
}
