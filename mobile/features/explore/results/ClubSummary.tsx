import {
  type CourseRank,
  formatCourseTitle,
  formatLocality,
  getDistanceKm,
  type LengthUnit,
  type ListedClub,
  type ListedCourse,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  describeRating,
  RatingLabel,
  Row,
  Text,
  Tile,
  Touchable,
} from '../../../components';
import { formatDistance, formatDistanceValue, formatLength, joinFacts } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { usePreferences } from '../../../lib/preferences';
import { MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { useDistanceOrigin } from '../useExploreQuery';

function formatCourseFacts({ holes, par, lengthYards }: ListedCourse, unit: LengthUnit): string {
  return joinFacts([
    holes !== null && i18n.t('holeCount', { count: holes }),
    par !== null && i18n.t('par', { par: String(par) }),
    lengthYards !== null && formatLength(lengthYards, unit),
  ]);
}

function formatRank({ rank, listName }: CourseRank): string {
  return i18n.t('rank', { rank: String(rank), listName });
}

function describeRatingAndRank({ rating, rank }: ListedCourse): string {
  return joinFacts([describeRating(rating), rank && formatRank(rank)]);
}

function RatingAndRank({ course: { rating, rank } }: { course: ListedCourse }) {
  return (
    <Row wrap style={styles.ratingAndRank}>
      <RatingLabel rating={rating} />
      {rank && (
        <Text variant="caption" color="accent" style={styles.shrink}>
          {formatRank(rank)}
        </Text>
      )}
    </Row>
  );
}

interface ClubSummaryProps {
  club: ListedClub;
  /** Omitted when the club's courses are listed below the summary. */
  course?: ListedCourse;
  onPress: () => void;
}

export function ClubSummary({ club, course, onPress }: ClubSummaryProps) {
  const { t } = useTranslation(['explore', 'common']);
  const { distanceUnit, lengthUnit } = usePreferences();
  const { origin } = useDistanceOrigin();
  const isLargeText = useIsLargeText();

  const title = course ? formatCourseTitle({ name: course.name, clubName: club.name }) : club.name;
  const distanceKm = origin && getDistanceKm(origin, club);
  const placeAndDistance = joinFacts([
    formatLocality(club),
    distanceKm !== null && formatDistance(distanceKm, distanceUnit),
  ]);
  const place = isLargeText ? placeAndDistance : formatLocality(club);
  const facts = joinFacts([
    club.accessType && t(`common:access.${club.accessType}`),
    course
      ? formatCourseFacts(course, lengthUnit)
      : t('courseCount', { count: club.courses.length }),
  ]);

  return (
    <Touchable
      label={joinFacts([title, placeAndDistance, facts, course && describeRatingAndRank(course)])}
      hint={t('openHint')}
      onPress={onPress}
      style={styles.club}
    >
      <Column fill gap="xxs">
        <Text variant="heading">{title}</Text>
        {[place, facts].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="secondary">
            {line}
          </Text>
        ))}
        {course && <RatingAndRank course={course} />}
      </Column>
      {distanceKm !== null && !isLargeText && (
        <Tile
          isAccented
          figure={formatDistanceValue(distanceKm, distanceUnit)}
          caption={t(`common:units.${distanceUnit}`)}
        />
      )}
    </Touchable>
  );
}

/** One of several matching courses of a club. */
export function CourseSummary({ course, onPress }: { course: ListedCourse; onPress: () => void }) {
  const { t } = useTranslation('explore');
  const facts = formatCourseFacts(course, usePreferences().lengthUnit);
  return (
    <Touchable
      label={joinFacts([course.name, facts, describeRatingAndRank(course)])}
      hint={t('openHint')}
      onPress={onPress}
      style={styles.course}
    >
      <Text variant="bodyStrong">{course.name}</Text>
      {facts !== '' && (
        <Text variant="caption" color="secondary">
          {facts}
        </Text>
      )}
      <RatingAndRank course={course} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  club: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  course: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xxs },
  ratingAndRank: { columnGap: spacing.sm, rowGap: 0 },
  shrink: { flexShrink: 1 },
});
