import {
  type ClubCourse,
  convertLength,
  type CourseRank,
  type CourseTotals,
  getCourseTotals,
  type LengthUnit,
} from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CardButton,
  Column,
  describeRating,
  Icon,
  RatingLabel,
  Row,
  Text,
} from '../../../components';
import { formatInteger, formatLength, joinFacts } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { spacing } from '../../../lib/theme';
import { useIsLargeText } from '../../../lib/useIsLargeText';

const NON_BREAKING_DASH = '–\u2060';
const NON_BREAKING_SPACE = '\u00a0';

/** "5,120–6,742 yd", or one length when the tees agree. */
function formatLengthRange({ min, max }: { min: number; max: number }, unit: LengthUnit): string {
  const longest = formatLength(max, unit).replace(' ', NON_BREAKING_SPACE);
  const shortest = formatInteger(convertLength(min, 'yd', unit));
  return min === max ? longest : `${shortest}${NON_BREAKING_DASH}${longest}`;
}

export function CourseCard({ course, rank }: { course: ClubCourse; rank?: CourseRank }) {
  const { t } = useTranslation(['club', 'common']);
  const { gender, lengthUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const { par, lengthRangeYards, difficulty } = getCourseTotals(course, gender);
  const hasReviews = course.rating.count > 0;

  const facts =
    joinFacts([
      course.holes !== null && t('common:holeCount', { count: course.holes }),
      par !== null && t('common:par', { par: String(par) }),
      lengthRangeYards && formatLengthRange(lengthRangeYards, lengthUnit),
    ]) || t('courses.noFacts');
  const rankLabel = rank && t('common:rank', { rank: String(rank.rank), listName: rank.listName });
  const label = joinFacts([
    course.name,
    facts,
    difficulty && t('courses.rating', { rating: difficulty.rating.toFixed(1) }),
    typeof difficulty?.slope === 'number' && t('courses.slope', { slope: difficulty.slope }),
    hasReviews && describeRating(course.rating),
    rankLabel,
  ]);
  // A course with no tees on record may well be rated, so it says nothing either way.
  const difficultyLabel = course.tees.length > 0 && <DifficultyLabel difficulty={difficulty} />;

  return (
    <CardButton
      label={label}
      hint={t('courses.hint')}
      onPress={() => router.push(`/course/${course.id}`)}
      style={styles.card}
    >
      <Column fill>
        <Text variant="bodyStrong">{course.name}</Text>
        <Text variant="caption" color="secondary">
          {facts}
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          {hasReviews && <RatingLabel rating={course.rating} />}
          {rankLabel !== undefined && (
            <Text variant="caption" color="accent" style={styles.rank}>
              {rankLabel}
            </Text>
          )}
        </Row>
        {isLargeText && difficultyLabel}
      </Column>
      {!isLargeText && difficultyLabel}
      <Icon name="chevron-forward" color="secondary" />
    </CardButton>
  );
}

function DifficultyLabel({ difficulty }: Pick<CourseTotals, 'difficulty'>) {
  const { t } = useTranslation('club');
  if (!difficulty) {
    return (
      <Text variant="caption" color="secondary">
        {t('courses.notRated')}
      </Text>
    );
  }
  const { rating, slope } = difficulty;
  return (
    <Text variant="figure" color="accent" style={styles.difficulty}>
      {slope === null ? rating.toFixed(1) : `${rating.toFixed(1)} / ${slope}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingRight: spacing.md,
  },
  rank: { flexShrink: 1 },
  difficulty: { fontSize: 14 },
});
