import {
  dateSchema,
  getFirstHoleNumber,
  getTotalStrokesLimits,
  type HoleValues,
  holeValuesSchema,
  MAX_HOLE_COUNT,
  type Round,
  roundInputSchema,
  sumKnownValues,
} from '@marram/core';
import moment from 'moment';
import { z } from 'zod';

export type PlayedHoles = Pick<Round, 'holesPlayed' | 'holeCount' | 'pars'>;

export const entryModeSchema = z.enum(['holes', 'total']);

const scoreEntriesSchema = z.object({
  playedOn: dateSchema,
  entryMode: entryModeSchema,
  /** Indexed by hole number - 1, so that scores survive a change of the holes played. */
  holeScores: holeValuesSchema,
  totalStrokes: z.string(),
});
type ScoreEntries = z.infer<typeof scoreEntriesSchema>;

export function getToday(): string {
  return moment().format('YYYY-MM-DD');
}

export function getInitialEntries(round?: Round): ScoreEntries {
  const startIndex = getFirstHoleNumber(round?.holesPlayed ?? 'all') - 1;
  return {
    playedOn: round?.playedOn ?? getToday(),
    entryMode: round?.holeScores === null ? 'total' : 'holes',
    holeScores: Array.from(
      { length: MAX_HOLE_COUNT },
      (_, index) => round?.holeScores?.[index - startIndex] ?? null,
    ),
    totalStrokes: round?.totalStrokes.toString() ?? '',
  };
}

export function getPlayedScores(holeScores: HoleValues, played: PlayedHoles): HoleValues {
  const startIndex = getFirstHoleNumber(played.holesPlayed) - 1;
  return holeScores.slice(startIndex, startIndex + (played.holeCount ?? 0));
}

/** The number of the first hole played that has no score. */
export function findUnscoredHole(holeScores: HoleValues, played: PlayedHoles): number | null {
  const index = getPlayedScores(holeScores, played).indexOf(null);
  return index < 0 ? null : getFirstHoleNumber(played.holesPlayed) + index;
}

export function createScoreFormSchema(played: PlayedHoles) {
  const { min, max } = getTotalStrokesLimits(played.holeCount);
  return scoreEntriesSchema
    .transform(({ playedOn, entryMode, ...entries }) => {
      const holeScores = entryMode === 'holes' ? getPlayedScores(entries.holeScores, played) : null;
      return {
        playedOn,
        holeScores: holeScores?.map((score) => score ?? 0) ?? null,
        totalStrokes: holeScores ? sumKnownValues(holeScores) : Number(entries.totalStrokes),
      };
    })
    .pipe(
      roundInputSchema
        .pick({ playedOn: true, holeScores: true })
        .extend({ totalStrokes: z.int().min(min).max(max) }),
    );
}
