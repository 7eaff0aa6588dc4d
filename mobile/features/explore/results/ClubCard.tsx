import type { ListedClub } from '@marram/core';
import { StyleSheet } from 'react-native';
import { Card, Column } from '../../../components';
import { colors, spacing } from '../../../lib/theme';
import { ClubSummary, CourseSummary } from './ClubSummary';
import { CourseTeeTimes } from './CourseTeeTimes';

export function ClubCard({ club, onPress }: { club: ListedClub; onPress: () => void }) {
  const onlyCourse = club.courses.length === 1 ? club.courses[0] : undefined;
  return (
    <Card style={styles.card}>
      <ClubSummary club={club} course={onlyCourse} onPress={onPress} />
      {onlyCourse?.teeTimes && (
        <CourseTeeTimes teeTimes={onlyCourse.teeTimes} onMorePress={onPress} />
      )}
      {!onlyCourse &&
        club.courses.map((course) => (
          <Column key={course.id} gap="sm" style={styles.course}>
            <CourseSummary course={course} onPress={onPress} />
            {course.teeTimes && <CourseTeeTimes teeTimes={course.teeTimes} onMorePress={onPress} />}
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, gap: spacing.md },
  course: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.line },
});
