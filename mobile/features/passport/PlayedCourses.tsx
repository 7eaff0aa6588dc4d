import {
  formatBboxParameter,
  formatCourseTitle,
  formatLocality,
  getEnclosingBounds,
  type PlayedCourse,
} from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListRow, Section, TextButton } from '../../components';
import { PinMap, useIsMapAvailable } from '../../components/map';
import { openClub } from '../../lib/clubPreview';
import { joinFacts } from '../../lib/format';
import { colors, radius } from '../../lib/theme';
import { useGetPlayedCoursesQuery } from '../rounds';

const PREVIEW_ROW_COUNT = 3;

function openCourseClub(course: PlayedCourse): void {
  openClub({ ...course, id: course.clubId, name: course.clubName });
}

export function PlayedCourseRow({ course }: { course: PlayedCourse }) {
  const { t } = useTranslation('passport');
  return (
    <ListRow
      title={formatCourseTitle(course)}
      subtitle={joinFacts([
        formatLocality(course),
        t('courses.roundCount', { count: course.roundCount }),
      ])}
      onPress={() => openCourseClub(course)}
    />
  );
}

export function PlayedCoursesMap(props: { courses: PlayedCourse[]; isInteractive: boolean }) {
  const { t } = useTranslation('passport');
  const { courses, isInteractive } = props;
  const bounds = getEnclosingBounds(courses);
  if (!useIsMapAvailable() || !bounds) return null;
  return (
    <PinMap
      // A new key fits the camera again when the courses change.
      key={formatBboxParameter(bounds)}
      label={t('courses.map')}
      pins={courses.map((course) => ({
        ...course,
        label: formatCourseTitle(course),
        icon: 'flag' as const,
      }))}
      initialBounds={bounds}
      isClustered
      isInteractive={isInteractive}
      style={[styles.map, isInteractive && styles.largeMap]}
      onPinPress={openCourseClub}
    />
  );
}

export function PlayedCoursesSection() {
  const { t } = useTranslation('passport');
  const courses = useGetPlayedCoursesQuery().data?.courses;
  if (!courses?.length) return null;
  return (
    <Section
      title={t('courses.title')}
      action={
        <TextButton label={t('courses.seeAll')} onPress={() => router.push('/played-courses')} />
      }
    >
      <PlayedCoursesMap courses={courses} isInteractive={false} />
      <Column>
        {courses.slice(0, PREVIEW_ROW_COUNT).map((course) => (
          <PlayedCourseRow key={course.id} course={course} />
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 0,
    height: 180,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  largeMap: { height: '42%' },
});
