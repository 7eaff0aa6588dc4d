import { buildSelectedLayout, type CourseSelection } from '@marram/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenScrollView } from '../../components';
import { CourseView } from './CourseView';
import { useScorecard } from './useScorecard';

export function CourseScreen() {
  const { t } = useTranslation('scorecard');
  const { id, secondCourseId = null } = useLocalSearchParams<{
    id: string;
    secondCourseId?: string;
  }>();
  const { query, scorecard } = useScorecard(id);
  const [selectedNines, setSelectedNines] = useState<CourseSelection | null>(null);
  const wholeCourse = { courseId: scorecard?.course.id ?? id, secondCourseId: null };
  const requestedSelection = selectedNines ?? { ...wholeCourse, secondCourseId };
  // A link can name a second nine that the club no longer lists.
  const selection =
    scorecard && buildSelectedLayout(scorecard, requestedSelection)
      ? requestedSelection
      : wholeCourse;
  const layout = scorecard && buildSelectedLayout(scorecard, selection);

  if (!scorecard || !layout) {
    return (
      <Screen title={t('title')}>
        <ScreenScrollView>
          <QueryFallback query={query} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <CourseView
      scorecard={scorecard}
      layout={layout}
      selection={selection}
      onChangeSelection={setSelectedNines}
    />
  );
}
