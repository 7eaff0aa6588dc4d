import {
  type CourseSelection,
  getFirstHoleNumber,
  type LayoutHole,
  type Round,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { usePreferences } from '../../lib/preferences';
import { formatRoundDate } from './format';
import { useGetLatestRoundAtCourseQuery } from './scorecardApi';
import { createHoleRows, createScoreRow, createStrokesRow } from './table/cardRows';
import { CardTable } from './table/CardTable';
import type { HoleSelection } from './table/ColumnFrame';

interface SingleTeeCardProps {
  courseSelection: CourseSelection;
  holes: LayoutHole[];
  courseHandicap: number | null;
  holeSelection: HoleSelection;
}

/** The golfer's latest round here, if it has hole scores and was played to the pars of `holes`. */
function useLatestRound({ courseId, secondCourseId }: CourseSelection, holes: LayoutHole[]) {
  const round = useGetLatestRoundAtCourseQuery(courseId).currentData?.rounds[0];
  if (!round?.holeScores || round.secondCourseId !== secondCourseId) return null;
  const playedHoles = holes.slice(getFirstHoleNumber(round.holesPlayed) - 1);
  return round.pars.every((par, index) => par === playedHoles[index]?.par) ? round : null;
}

function getScoresByHole({ holeScores, holesPlayed }: Round, holes: LayoutHole[]) {
  return holes.map(({ number }) => holeScores?.[number - getFirstHoleNumber(holesPlayed)] ?? null);
}

/** The card from one tee, or what is known of the holes when the course has no tees. */
export function SingleTeeCard({
  courseSelection,
  holes,
  courseHandicap,
  holeSelection,
}: SingleTeeCardProps) {
  const { t } = useTranslation('scorecard');
  const { lengthUnit } = usePreferences();
  const latestRound = useLatestRound(courseSelection, holes);
  const rows = [
    ...createHoleRows(holes, lengthUnit),
    ...(courseHandicap === null ? [] : [createStrokesRow(holes, courseHandicap)]),
    ...(latestRound ? [createScoreRow(getScoresByHole(latestRound, holes))] : []),
  ];

  return (
    <>
      <CardTable rows={rows} selection={holeSelection} />
      {holes.some((hole) => hole.line && !hole.printedLength) && (
        <Text variant="caption" color="secondary">
          {t('notes.measured', { unit: t(`unitWords.${lengthUnit}`) })}
        </Text>
      )}
      {latestRound && (
        <Text variant="caption" color="secondary">
          {t('notes.latestRound', { date: formatRoundDate(latestRound.playedOn) })}
        </Text>
      )}
    </>
  );
}
