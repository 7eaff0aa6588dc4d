import { type ClubHeading, type Coordinates, formatLocality, getDistanceKm } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, describeRating, Icon, ListRow, RatingLabel, Row, Text } from '../../components';
import { openClub } from '../../lib/clubPreview';
import { formatDistance, joinFacts } from '../../lib/format';
import { usePreferences } from '../../lib/preferences';
import { useIsLargeText } from '../../lib/useIsLargeText';

/** A row that opens `club`, with its distance from `origin`. */
export function ClubRow({ club, origin }: { club: ClubHeading; origin: Coordinates | null }) {
  const { t } = useTranslation();
  const { distanceUnit } = usePreferences();
  const facts = joinFacts([
    club.accessType && t(`access.${club.accessType}`),
    formatLocality(club),
  ]);
  const distance = origin && formatDistance(getDistanceKm(origin, club), distanceUnit);
  const isLargeText = useIsLargeText();
  const isRated = club.rating.count > 0;

  return (
    <ListRow
      title={club.name}
      subtitle={isLargeText ? joinFacts([facts, distance]) : facts}
      label={joinFacts([club.name, facts, distance, isRated && describeRating(club.rating)])}
      onPress={() => openClub(club)}
      trailing={
        isLargeText ? undefined : (
          <Row gap="xs">
            <Column align="flex-end">
              {distance !== null && (
                <Text variant="caption" color="accent">
                  {distance}
                </Text>
              )}
              {isRated && <RatingLabel rating={club.rating} />}
            </Column>
            <Icon name="chevron-forward" color="secondary" />
          </Row>
        )
      }
    />
  );
}
