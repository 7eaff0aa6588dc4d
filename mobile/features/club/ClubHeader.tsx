import {
  type ClubDetail,
  formatLocality,
  getDistanceKm,
  sumStarCounts,
  toStarRating,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, describeRating, Icon, RatingLabel, Row, Text, Touchable } from '../../components';
import type { ClubPreview } from '../../lib/clubPreview';
import { formatDistance, joinFacts } from '../../lib/format';
import { useOrigin } from '../../lib/location';
import { usePreferences } from '../../lib/preferences';
import { spacing } from '../../lib/theme';
import { openReviewList } from '../reviews';

interface ClubHeaderProps {
  /** From the tapped row until `club` has loaded. */
  heading: ClubPreview | null;
  club?: ClubDetail;
}

export function ClubHeader({ heading, club }: ClubHeaderProps) {
  const { t } = useTranslation();
  const origin = useOrigin();
  const { distanceUnit } = usePreferences();
  if (!heading) return null;

  const { name, accessType, lat, lng } = heading;
  const { town = null, region = null, regionCode = null, country = null } = heading;
  const hasPosition = lat !== undefined && lng !== undefined;
  const facts = joinFacts([
    accessType && t(`access.${accessType}`),
    formatLocality({ town, region, regionCode, country }),
    origin && hasPosition && formatDistance(getDistanceKm(origin, { lat, lng }), distanceUnit),
  ]);

  return (
    <Column style={{ gap: 4 }}>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Row justify="space-between" wrap style={{ rowGap: spacing.xxs }}>
        <Text variant="caption" color="accent" style={styles.facts}>
          {facts}
        </Text>
        <HeaderRating heading={heading} club={club} />
      </Row>
    </Column>
  );
}

/** The club's own average, or that of its courses while nobody has reviewed the club itself. */
function HeaderRating({ heading, club }: { heading: ClubPreview; club?: ClubDetail }) {
  const { t } = useTranslation('club');
  const usesCourses = club?.rating.count === 0;
  const rating = usesCourses ? toStarRating(sumStarCounts(club.courses)) : heading.rating;
  if (!rating) return null;
  if (rating.average === null) return <RatingLabel rating={rating} />;

  return (
    <Touchable
      label={describeRating(rating)}
      hint={t('reviews.openHint')}
      onPress={() => openReviewList(heading.id)}
      style={styles.rating}
    >
      <Icon name="star" size={13} color="accent" />
      <Text variant="captionStrong">{rating.average.toFixed(1)}</Text>
      <Text variant="caption" color="secondary">
        {t(usesCourses ? 'reviews.courseCount' : 'reviews.count', { count: rating.count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
  // The padding makes a 44-point target, and the margin keeps it from moving the line.
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 14,
    marginVertical: -14,
  },
});
