import { convertDistance, type Coordinates, type DistanceUnit } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { RadioChips, Section } from '../../../components';
import { formatRadius } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { useAppDispatch } from '../../../lib/store';
import { areaRequested, getAreaAround } from '../exploreSlice';
import { useDistanceOrigin, useExploreQuery } from '../useExploreQuery';
import { useCourseCounts, useFilters } from './useFilters';

const RADII: Record<DistanceUnit, number[]> = { mi: [10, 25, 50, 100], km: [20, 40, 80, 150] };

/** Includes the chosen radius, which is not a preset after a change of unit. */
function getRadiiKm(unit: DistanceUnit, chosenRadiusKm: number | undefined): number[] {
  const radiiKm = RADII[unit].map((radius) =>
    Number(convertDistance(radius, unit, 'km').toFixed(1)),
  );
  if (chosenRadiusKm === undefined) return radiiKm;
  return radiiKm
    .filter((radiusKm) => formatRadius(radiusKm, unit) !== formatRadius(chosenRadiusKm, unit))
    .concat(chosenRadiusKm)
    .sort((first, second) => first - second);
}

function DistanceChips({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation('explore');
  const dispatch = useAppDispatch();
  const { distanceUnit } = usePreferences();
  const { filters, changeFilters } = useFilters();
  const { mapAreaParameters } = useExploreQuery();
  const radiiKm = getRadiiKm(distanceUnit, filters.distance);

  const mapAreaCounts = useCourseCounts(mapAreaParameters).counts;
  const circleCounts = useCourseCounts({
    ...mapAreaParameters,
    bbox: undefined,
    radiusKm: radiiKm[0],
    radiusOptionsKm: radiiKm.join(),
  }).counts;

  function selectDistance(distance: number | undefined): void {
    changeFilters({ distance });
    if (distance !== undefined) dispatch(areaRequested(getAreaAround(origin, { distance })));
  }

  return (
    <RadioChips
      label={t('sections.distance')}
      options={[
        { value: undefined, label: t('mapArea'), count: mapAreaCounts?.total },
        ...radiiKm.map((radiusKm) => ({
          value: radiusKm,
          label: formatRadius(radiusKm, distanceUnit),
          count: circleCounts?.options.distance?.[radiusKm],
        })),
      ]}
      value={filters.distance}
      onChange={selectDistance}
    />
  );
}

export function DistanceSection() {
  const { t } = useTranslation('explore');
  const { origin, originName: place } = useDistanceOrigin();
  if (!origin) return null;
  return (
    <Section title={place ? t('sections.distanceFrom', { place }) : t('sections.distance')}>
      <DistanceChips origin={origin} />
    </Section>
  );
}
