import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenScrollView } from '../../../components';
import { useTimelineEntry } from '../useTimeline';
import { CoursePicker } from './CoursePicker';
import { RoundEditor } from './RoundEditor';
import { type CourseIdentity, createCourseSetup, createSetup, getRoundSetup } from './roundSetup';

function EditRoundScreen({ roundId }: { roundId: string }) {
  const { t } = useTranslation('passport');
  const { query, entry } = useTimelineEntry(roundId);
  // Read once, so that a refetch cannot reset or unmount the form.
  const [round, setRound] = useState(entry?.round);
  if (entry && !round) setRound(entry.round);

  if (round) return <RoundEditor initialSetup={getRoundSetup(round)} round={round} />;
  return (
    <Screen title={t('round.edit')}>
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    </Screen>
  );
}

function SelectCourseScreen() {
  const { t } = useTranslation('passport');
  const [course, setCourse] = useState<CourseIdentity | null>(null);
  if (course) return <RoundEditor initialSetup={createCourseSetup(course)} />;
  return (
    <Screen title={t('picker.title')}>
      <ScreenScrollView>
        <CoursePicker onSelect={setCourse} />
      </ScreenScrollView>
    </Screen>
  );
}

/** Edits `roundId`, logs a round at `courseId`, or with neither asks for the course first. */
export function LogRoundScreen() {
  const {
    roundId,
    courseId,
    secondCourseId = null,
  } = useLocalSearchParams<{
    roundId?: string;
    courseId?: string;
    secondCourseId?: string;
  }>();
  if (roundId) return <EditRoundScreen roundId={roundId} />;
  if (courseId) return <RoundEditor initialSetup={createSetup({ courseId, secondCourseId })} />;
  return <SelectCourseScreen />;
}
