import { type Gender, getCourseHandicap, isRated, type LayoutTee } from '@marram/core';
import { useSelector } from 'react-redux';
import { usePreferences } from '../../lib/preferences';
import { useUser } from '../../lib/session';
import { selectScorecardState } from './scorecardSlice';

interface Player {
  gender: Gender;
  handicapIndex: number | null;
}

/** The server's handicap index takes precedence over `typedIndex`. */
export function usePlayer(): Player {
  const { typedIndex } = useSelector(selectScorecardState);
  const { gender } = usePreferences();
  return { gender, handicapIndex: useUser().handicapIndex ?? typedIndex };
}

/** Null without an index, or when the tee has no par or no rating for the player's gender. */
export function findCourseHandicap(player: Player, tee: LayoutTee | null): number | null {
  if (player.handicapIndex === null || tee?.gender !== player.gender || tee.par === null) {
    return null;
  }
  const conditions = { ...tee, holeCount: tee.holes.length };
  return isRated(conditions) ? getCourseHandicap(player.handicapIndex, conditions) : null;
}
