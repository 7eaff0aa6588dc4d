import {
  buildRoundCard,
  buildSelectedLayout,
  type CourseCard,
  type CourseLayout,
  type CourseSelection,
  findCourseCard,
  findRetainedCard,
  HOLES_PER_ROUND,
  type HolesPlayed,
  type Round,
} from '@marram/core';
import { usePreferences } from '../../../lib/preferences';
import { useDefaultTee, useScorecard } from '../../scorecard';

export type CourseIdentity = Pick<CourseCard['course'], 'id' | 'clubId' | 'name' | 'clubName'>;

/** Where a round was played, as the golfer has chosen it so far. */
export interface RoundSetup extends CourseSelection {
  /** The course whose card is loaded. That card includes the club's other nines. */
  scorecardId: string;
  /** Names the course while its card is unavailable. */
  course?: CourseIdentity;
  /** Null is a round without tees. Undefined takes the tee that the scorecard would show. */
  tee?: { id: string; name: string } | null;
  holesPlayed: HolesPlayed;
  /** Applies only to a course whose hole count is unknown. */
  holeCount: number;
}

const EMPTY_LAYOUT: CourseLayout = { cards: [], par: null, lengthYards: null, holes: [], tees: [] };

export function createSetup(selection: CourseSelection): RoundSetup {
  return {
    ...selection,
    scorecardId: selection.courseId,
    holesPlayed: 'all',
    holeCount: HOLES_PER_ROUND,
  };
}

export function createCourseSetup(course: CourseIdentity): RoundSetup {
  return { ...createSetup({ courseId: course.id, secondCourseId: null }), course };
}

export function getRoundSetup(round: Round): RoundSetup {
  const { courseId, secondCourseId, clubId, clubName, teeSetId, teeName, holesPlayed } = round;
  return {
    courseId,
    secondCourseId,
    scorecardId: courseId,
    course: { id: courseId, clubId, clubName, name: round.courseName },
    tee: teeSetId && teeName ? { id: teeSetId, name: teeName } : null,
    holesPlayed,
    holeCount: round.holeCount ?? HOLES_PER_ROUND,
  };
}

/** The tee matches by name too, because each nine of a club has its own tee sets. */
function useSelectedTee(clubId: string, layout: CourseLayout, selection: RoundSetup['tee']) {
  const preferences = usePreferences();
  const teeById = layout.tees.find(({ id }) => id === selection?.id);
  const gender = teeById?.gender ?? preferences.gender;
  const tees = layout.tees.filter((tee) => tee.gender === gender);
  const defaultTee = useDefaultTee(clubId, tees);
  const selectedTee = teeById ?? tees.find(({ name }) => name === selection?.name) ?? null;
  return { gender, tees, tee: selection === undefined ? defaultTee : selectedTee };
}

/** Looks `setup` up on the course's card. `editedRound` is undefined for a new round. */
export function useResolvedSetup(setup: RoundSetup, editedRound?: Round) {
  const { query, scorecard } = useScorecard(setup.scorecardId);
  const findCourse = (id: string | null) => scorecard && findCourseCard(scorecard, id)?.course;
  const course = findCourse(setup.courseId) ?? setup.course;
  const layout = (scorecard && buildSelectedLayout(scorecard, setup)) ?? EMPTY_LAYOUT;
  const { gender, tees, tee } = useSelectedTee(course?.clubId ?? '', layout, setup.tee);
  const cardHoleCount = (tee ?? layout).holes.length;

  // Without the course's card, an edit leaves the round's tees and holes as they were.
  const retainedRound =
    !scorecard && editedRound?.courseId === setup.courseId ? editedRound : undefined;
  const holes = {
    courseId: setup.courseId,
    secondCourseId: setup.secondCourseId,
    secondCourseName: findCourse(setup.secondCourseId)?.name ?? null,
    teeSetId: tee?.id ?? null,
    holesPlayed: cardHoleCount === HOLES_PER_ROUND ? setup.holesPlayed : 'all',
  };
  const card =
    (editedRound && findRetainedCard(editedRound, holes)) ??
    buildRoundCard(layout, tee, { ...holes, holeCount: setup.holeCount });

  return {
    isLoading: !scorecard && query.isFetching,
    scorecard,
    course,
    layout,
    gender,
    tees,
    cardHoleCount,
    isLocked: retainedRound !== undefined,
    /** The fields of the round that do not depend on its date or score. */
    played: retainedRound ?? { ...holes, ...card },
  };
}
export type ResolvedSetup = ReturnType<typeof useResolvedSetup>;
