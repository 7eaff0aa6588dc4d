import { findTeeNearestLength, type LayoutTee } from '@marram/core';
import { useSelector } from 'react-redux';
import { selectScorecardState } from './scorecardSlice';

/** The tee nearest `preferredLengthYards`. Null while that is unset. */
export function useNearestTee(tees: LayoutTee[]): LayoutTee | null {
  const { preferredLengthYards } = useSelector(selectScorecardState);
  return preferredLengthYards === null ? null : findTeeNearestLength(tees, preferredLengthYards);
}

/** The tee last chosen at this club, else the nearest in length, else the middle one. */
export function useDefaultTee(clubId: string, tees: LayoutTee[]): LayoutTee | null {
  const { selectedTee } = useSelector(selectScorecardState);
  const nearestTee = useNearestTee(tees);
  const teeAtClub = selectedTee?.clubId === clubId ? selectedTee : null;
  return (
    tees.find(({ id }) => id === teeAtClub?.id) ??
    tees.find(({ name }) => name === teeAtClub?.name) ??
    nearestTee ??
    tees[Math.floor((tees.length - 1) / 2)] ??
    null
  );
}
