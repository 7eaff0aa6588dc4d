import {
  formatBboxParameter,
  formatNearParameter,
  getBoundsCenter,
  WORLD_BOUNDS,
} from '@marram/core';
import { useSelector } from 'react-redux';
import { useDeviceLocation, useOrigin } from '../../lib/location';
import { usePreferences } from '../../lib/preferences';
import { useUser } from '../../lib/session';
import { useTeeTimeDay } from '../teeTimes';
import {
  getAreaAround,
  selectBounds,
  selectFilters,
  selectIncludeUnknown,
  selectPlace,
} from './exploreSlice';
import { type ExploreParameters, toFilterParameters } from './filters/filterParameters';

/** The point that distances are measured from, and its name unless it is the device. */
export function useDistanceOrigin() {
  const place = useSelector(selectPlace);
  const origin = useOrigin();
  const { homeName } = useUser();
  const isAtHome = useDeviceLocation().status === 'unavailable';
  return { origin: place ?? origin, originName: place?.label ?? (isAtHome ? homeName : null) };
}

/** The area and filters that the pins, the list and the counts all share. */
export function useExploreQuery() {
  const filters = useSelector(selectFilters);
  const includeUnknown = useSelector(selectIncludeUnknown);
  const mapBounds = useSelector(selectBounds);
  const { gender } = usePreferences();
  const { origin } = useDistanceOrigin();

  const bounds = mapBounds ?? (origin ? getAreaAround(origin, filters) : WORLD_BOUNDS);
  // A distance replaces the map's area, so that no course within it is left out.
  const circleCenter = filters.distance === undefined ? null : origin;
  const center = circleCenter ?? getBoundsCenter(bounds);
  const { date, players, label: dayLabel } = useTeeTimeDay(center);

  const filterParameters: ExploreParameters = {
    ...toFilterParameters(filters, includeUnknown, gender),
    near: origin ? formatNearParameter(origin) : undefined,
    date,
    players,
  };
  const mapAreaParameters: ExploreParameters = {
    ...filterParameters,
    bbox: formatBboxParameter(bounds),
    radiusKm: undefined,
  };
  const parameters = circleCenter ? filterParameters : mapAreaParameters;
  return { parameters, mapAreaParameters, bounds, center, dayLabel };
}
