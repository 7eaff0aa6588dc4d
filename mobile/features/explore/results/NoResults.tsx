import {
  type CourseFilterName,
  formatNearParameter,
  getDistanceKm,
  nullableFilterSchema,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components';
import { formatDistance } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { useAppDispatch } from '../../../lib/store';
import { useGetCourseCountsQuery, useGetNearestClubsQuery } from '../exploreApi';
import {
  areaRequested,
  filtersCleared,
  getAreaAround,
  selectFilters,
  unknownsToggled,
} from '../exploreSlice';
import { describeUnknowns } from '../filters/filterLabels';
import { getActiveFilterNames } from '../filters/filterValues';
import { useExploreQuery } from '../useExploreQuery';

/** The name with the highest count. Undefined when no count is above zero. */
function findHighestCount<Name extends CourseFilterName>(
  names: readonly Name[],
  counts: Partial<Record<Name, number>> = {},
) {
  return names
    .map((name) => ({ name, count: counts[name] ?? 0 }))
    .sort((first, second) => second.count - first.count)
    .find(({ count }) => count > 0);
}

export function useNoResultsText() {
  const { t } = useTranslation('explore');
  const hasFilters = getActiveFilterNames(useSelector(selectFilters)).length > 0;
  return hasFilters
    ? { title: t('empty.filteredTitle'), message: t('empty.filteredMessage') }
    : { title: t('empty.title'), message: t('empty.message') };
}

function NearestMatchButton() {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const { distanceUnit } = usePreferences();
  const { mapAreaParameters, center } = useExploreQuery();
  const { currentData } = useGetNearestClubsQuery({
    ...mapAreaParameters,
    bbox: undefined,
    near: formatNearParameter(center),
    limit: 1,
  });
  const course = currentData?.clubs[0]?.courses[0];
  if (!course) return null;

  const distance = formatDistance(getDistanceKm(center, course), distanceUnit);
  return (
    <Button
      icon="navigate"
      label={t('empty.nearest', { distance })}
      onPress={() => {
        dispatch(filtersCleared(['distance']));
        dispatch(areaRequested(getAreaAround(course, {})));
      }}
    />
  );
}

/** Offers to remove one filter, to include unknown values, or to move to the nearest match. */
export function NoResultsActions() {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const activeNames = getActiveFilterNames(useSelector(selectFilters));
  const { parameters, mapAreaParameters } = useExploreQuery();
  const counts = useGetCourseCountsQuery(parameters).currentData;
  const mapAreaCounts = useGetCourseCountsQuery(mapAreaParameters).currentData;

  const removal = findHighestCount(activeNames, {
    ...counts?.without,
    distance: mapAreaCounts?.total,
  });
  const unknowns = findHighestCount(nullableFilterSchema.options, counts?.unknown);

  return (
    <>
      {removal && (
        <Button
          variant="tinted"
          label={t('empty.relax', {
            change: t(`empty.without.${removal.name}`),
            courses: t('courseCount', { count: removal.count }),
          })}
          onPress={() => dispatch(filtersCleared([removal.name]))}
        />
      )}
      {unknowns && (
        <Button
          label={describeUnknowns(unknowns.name, unknowns.count)}
          onPress={() => dispatch(unknownsToggled(unknowns.name))}
        />
      )}
      <NearestMatchButton />
      {counts && !removal && activeNames.length > 1 && (
        <Button
          label={t('empty.clearFilters')}
          onPress={() => dispatch(filtersCleared(activeNames))}
        />
      )}
    </>
  );
}
