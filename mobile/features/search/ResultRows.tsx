import {
  type CourseResult,
  formatCourseTitle,
  formatLocality,
  getCountryName,
  getDistanceKm,
  type PlaceResult,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Text } from '../../components';
import { formatDistance, joinFacts } from '../../lib/format';
import { useOrigin } from '../../lib/location';
import { usePreferences } from '../../lib/preferences';
import { useIsLargeText } from '../../lib/useIsLargeText';
import type { NamedPlace } from './searchSlice';

export function CourseResultRow({
  course,
  onPress,
}: {
  course: CourseResult;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const { distanceUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const title = formatCourseTitle(course);
  const distance = origin && formatDistance(getDistanceKm(origin, course), distanceUnit);
  const subtitle = joinFacts([
    formatLocality(course),
    course.accessType && t(`access.${course.accessType}`),
    course.holes !== null && t('holeCount', { count: course.holes }),
  ]);

  return (
    <ListRow
      title={title}
      subtitle={joinFacts([subtitle, isLargeText && distance])}
      label={joinFacts([title, subtitle, distance])}
      leading={<Icon name="golf" size={18} color="accent" />}
      trailing={
        <Text variant="caption" color="secondary">
          {!isLargeText && distance}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function PlaceResultRow({
  place,
  onSelect,
}: {
  place: PlaceResult;
  onSelect: (place: NamedPlace) => void;
}) {
  const { name, postcode, region, regionCode, country, lat, lng } = place;
  return (
    <ListRow
      title={postcode === null ? name : `${postcode} ${name}`}
      subtitle={joinFacts([region ?? regionCode, getCountryName(country)])}
      leading={<Icon name="location" size={18} color="secondary" />}
      onPress={() => onSelect({ label: formatLocality({ ...place, town: name }), lat, lng })}
    />
  );
}
