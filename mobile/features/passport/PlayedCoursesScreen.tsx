import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, EmptyState, QueryFallback, Screen } from '../../components';
import { spacing } from '../../lib/theme';
import { useGetPlayedCoursesQuery } from '../rounds';
import { PlayedCourseRow, PlayedCoursesMap } from './PlayedCourses';

export function PlayedCoursesScreen() {
  const { t } = useTranslation('passport');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  const query = useGetPlayedCoursesQuery();
  const courses = query.data?.courses;

  return (
    <Screen title={t('courses.title')}>
      <Column fill style={styles.content}>
        {courses ? (
          <>
            <PlayedCoursesMap courses={courses} isInteractive />
            <FlashList
              data={courses}
              keyExtractor={(course) => course.id}
              renderItem={({ item }) => <PlayedCourseRow course={item} />}
              contentContainerStyle={{ paddingBottom }}
              showsVerticalScrollIndicator={false}
              ListEmptyComponent={
                <EmptyState icon="map" title={t('courses.emptyTitle')}>
                  <Button
                    variant="primary"
                    label={t('logRound')}
                    onPress={() => router.push('/log-round')}
                  />
                </EmptyState>
              }
            />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
