import {
  type DirectBookingClub,
  formatCourseTitle,
  getDistanceKm,
  type TeeTimeArea,
  type TeeTimeResult,
  type TeeTimeSlot,
} from '@marram/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, SectionHeader, Text, TextButton } from '../../../components';
import { spacing } from '../../../lib/theme';
import type { TeeTimeDay } from '../day/useTeeTimeDay';
import { useGetDirectBookingClubsQuery } from '../teeTimesApi';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { SortSheet } from './ChoiceSheets';
import { CourseTimesCard } from './CourseTimesCard';
import { NoResults } from './NoResults';
import { DirectBookingCard, UnavailableCourseCard } from './OtherCourseCards';

export interface ResultsProps {
  area: TeeTimeArea;
  day: TeeTimeDay;
  /** Every course with a feed, including those with no matching slot. */
  results: TeeTimeResult[];
  onSlotPress: (slot: TeeTimeSlot) => void;
}

type ListItem =
  | { type: 'open' | 'unavailable'; key: string; result: TeeTimeResult }
  | { type: 'direct'; key: string; club: DirectBookingClub; title: string }
  | { type: 'heading'; key: 'unavailable' | 'direct' };

function createSection(key: 'unavailable' | 'direct', items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ type: 'heading', key }, ...items] : [];
}

/** Names the courses that book direct when the club's other courses are in `results`. */
function createDirectItem(club: DirectBookingClub, results: TeeTimeResult[]): ListItem | null {
  const item = { type: 'direct', key: club.id, club, title: club.name } as const;
  if (!results.some(({ course }) => course.clubId === club.id)) return item;

  // A course can start a feed after `club` has loaded, which also makes club.holes stale.
  const courses = club.courses.filter(
    ({ id }) => !results.some(({ course }) => course.courseId === id),
  );
  if (courses.length === 0) return null;
  const holes = courses.length === club.courses.length ? club.holes : null;
  const name = courses.map((course) => course.name).join(', ');
  return {
    ...item,
    club: { ...club, holes },
    title: formatCourseTitle({ name, clubName: club.name }),
  };
}

function createItems(results: TeeTimeResult[], directClubs: DirectBookingClub[]): ListItem[] {
  const courseItems = results.map((result): ListItem => ({
    type: result.slots.length > 0 ? 'open' : 'unavailable',
    key: result.course.courseId,
    result,
  }));
  const clubItems = directClubs.flatMap((club) => createDirectItem(club, results) ?? []);
  return [
    ...courseItems.filter((item) => item.type === 'open'),
    ...createSection(
      'unavailable',
      courseItems.filter((item) => item.type === 'unavailable'),
    ),
    ...createSection('direct', clubItems),
  ];
}

function ResultSummary({ openResults }: { openResults: TeeTimeResult[] }) {
  const { t } = useTranslation('teeTimes');
  const { search } = useTeeTimeSearch();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const slotCount = openResults.reduce((sum, { slots }) => sum + slots.length, 0);
  const times = t('results.timeCount', { count: slotCount });
  return (
    <Row wrap justify="space-between" style={styles.summary}>
      <Text role="heading" variant="overline" color="secondary" style={styles.summaryText}>
        {t('results.summary', { times, count: openResults.length })}
      </Text>
      <View>
        <TextButton
          variant="captionStrong"
          label={t(`sort.${search.sort}`)}
          hint={t('sort.title')}
          onPress={() => setIsSortOpen(true)}
        />
        {isSortOpen && <SortSheet onClose={() => setIsSortOpen(false)} />}
      </View>
    </Row>
  );
}

export function ResultList({ area, day, results, onSlotPress }: ResultsProps) {
  const { t } = useTranslation('teeTimes');
  const { currentData: directBooking } = useGetDirectBookingClubsQuery(area);
  const [isExpandedByKey, setIsExpandedByKey] = useState<Record<string, boolean>>({});
  const openResults = results.filter(({ slots }) => slots.length > 0);

  function renderContent(item: ListItem) {
    switch (item.type) {
      case 'heading':
        return <SectionHeader title={t(`results.${item.key}`)} />;
      case 'unavailable':
        return <UnavailableCourseCard result={item.result} />;
      case 'direct':
        return (
          <DirectBookingCard
            club={item.club}
            title={item.title}
            distanceKm={getDistanceKm(area.near, item.club)}
          />
        );
      case 'open':
        return (
          <CourseTimesCard
            result={item.result}
            isExpanded={isExpandedByKey[item.key] ?? false}
            onExpandedChange={(isExpanded) =>
              setIsExpandedByKey({ ...isExpandedByKey, [item.key]: isExpanded })
            }
            onSlotPress={onSlotPress}
          />
        );
    }
  }

  return (
    <FlashList
      data={createItems(results, directBooking?.clubs ?? [])}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View style={[styles.item, item.type === 'heading' && styles.heading]}>
          {renderContent(item)}
        </View>
      )}
      ListHeaderComponent={
        openResults.length > 0 ? (
          <ResultSummary openResults={openResults} />
        ) : (
          <NoResults results={results} day={day} />
        )
      }
      // By default the list would scroll after its first row when a sort or a filter moves that row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  summary: { rowGap: 0, marginTop: -spacing.xs },
  summaryText: { flexShrink: 1, paddingVertical: spacing.xs },
  item: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.xs },
});
