import type { ListedClub } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, SkeletonBlock, Text } from '../../../components';
import type { MapPin } from '../../../components/map';
import { getErrorMessage } from '../../../lib/api';
import { openClub } from '../../../lib/clubPreview';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { useGetCoursePreviewQuery } from '../exploreApi';
import { ClubSummary } from '../results/ClubSummary';
import { CourseTeeTimes } from '../results/CourseTeeTimes';
import { useExploreQuery } from '../useExploreQuery';
import { MapCard } from './MapCard';

function findCourse(clubs: ListedClub[], courseId: string) {
  return clubs
    .flatMap((club) => club.courses.map((course) => ({ club, course })))
    .find(({ course }) => course.id === courseId);
}

interface PreviewCardProps {
  pin: MapPin;
  /** Shown while the course's own request is pending, if they include it. */
  listedClubs: ListedClub[] | undefined;
}

export function PreviewCard({ pin, listedClubs = [] }: PreviewCardProps) {
  const { t } = useTranslation(['explore', 'common']);
  const isLargeText = useIsLargeText();
  const { date, players, maxPriceCents, currency, listId, includeUnknown } =
    useExploreQuery().parameters;
  const { currentData, error, isFetching, refetch } = useGetCoursePreviewQuery({
    courseId: pin.id,
    date,
    players,
    maxPriceCents,
    currency,
    listId,
    includeUnknown,
  });
  const preview = findCourse([...(currentData?.clubs ?? []), ...listedClubs], pin.id);

  if (!preview) {
    return (
      <MapCard role="region" aria-label={t('preview')} aria-busy={isFetching}>
        <Text variant="heading">{pin.label}</Text>
        {isFetching ? (
          <SkeletonBlock height={100} />
        ) : (
          <>
            <Text variant="caption" color="secondary">
              {error ? getErrorMessage(error) : t('previewGone')}
            </Text>
            <Button variant="tinted" label={t('common:retry')} onPress={() => void refetch()} />
          </>
        )}
      </MapCard>
    );
  }

  const { club, course } = preview;
  const isButtonInline = course.teeTimes !== null && !isLargeText;
  const openButton = (
    <Button
      variant="primary"
      label={t('open')}
      hint={t('openHint')}
      onPress={() => openClub(club)}
      style={isButtonInline && styles.inlineButton}
    />
  );
  return (
    <MapCard role="region" aria-label={t('preview')}>
      <ClubSummary club={club} course={course} onPress={() => openClub(club)} />
      {!isButtonInline && openButton}
      {course.teeTimes && (
        <CourseTeeTimes teeTimes={course.teeTimes}>{isButtonInline && openButton}</CourseTeeTimes>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({ inlineButton: { minWidth: '26%', minHeight: 52 } });
