import {
  type DirectBookingClub,
  formatCourseTitle,
  getNoTeeTimesReason,
  type TeeTimeResult,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, CardButton, Text, Touchable } from '../../../components';
import { openClub } from '../../../lib/clubPreview';
import { openExternalUrl } from '../../../lib/externalLinks';
import { formatDistance, joinFacts } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { getBookingAction } from '../booking';
import { formatCheckedAt } from '../format';
import { openCourseClub } from '../navigation';

/** A course with a feed and no matching slot, and the reason. */
export function UnavailableCourseCard({
  result: { course, distanceKm },
}: {
  result: TeeTimeResult;
}) {
  const { t } = useTranslation('teeTimes');
  const nowMs = useCurrentMinute();
  const title = formatCourseTitle(course);
  const reason = t(`unavailable.${getNoTeeTimesReason(course, nowMs)}`);
  const facts = joinFacts([
    formatDistance(distanceKm, usePreferences().distanceUnit),
    course.checkedAt && formatCheckedAt(course.checkedAt, nowMs),
  ]);
  return (
    <CardButton
      label={[title, reason, facts].join(', ')}
      hint={t('results.openClub')}
      onPress={() => openCourseClub(course)}
      style={styles.unavailableCard}
    >
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="secondary">
        <Text variant="captionStrong">{reason}</Text>
        {` · ${facts}`}
      </Text>
    </CardButton>
  );
}

interface DirectBookingCardProps {
  club: DirectBookingClub;
  title: string;
  distanceKm: number;
}

export function DirectBookingCard({ club, title, distanceKm }: DirectBookingCardProps) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const isLargeText = useIsLargeText();
  const booking = getBookingAction(club, club.name);
  const facts = joinFacts([
    club.accessType && t(`common:access.${club.accessType}`),
    club.holes !== null && t('common:holeCount', { count: club.holes }),
    formatDistance(distanceKm, usePreferences().distanceUnit),
  ]);
  return (
    <Card role="group" aria-label={title} style={!isLargeText && styles.directCard}>
      <Touchable
        label={[title, t('club.directTitle'), facts].join(', ')}
        hint={t('results.openClub')}
        onPress={() => openClub(club)}
        style={!isLargeText && styles.directSummary}
      >
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {facts}
        </Text>
      </Touchable>
      <Button
        variant="tinted"
        icon={booking.icon}
        label={t(`booking.${booking.kind}`)}
        hint={club.name}
        onPress={() => openExternalUrl(booking.url)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unavailableCard: { gap: 0, paddingVertical: spacing.lg },
  directCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  directSummary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
