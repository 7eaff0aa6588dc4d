import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenScrollView } from '../../../components';
import { useScorecard } from '../useScorecard';
import { TeeSetEditor } from './TeeSetEditor';

/** Adds a tee set to `courseId`, or with `teeSetId` edits one that the golfer added. */
export function TeeSetScreen() {
  const { t } = useTranslation('scorecard');
  const { courseId, teeSetId } = useLocalSearchParams<{ courseId: string; teeSetId?: string }>();
  const { query, scorecard } = useScorecard(courseId);
  const title = t(teeSetId ? 'form.editTitle' : 'form.addTitle');

  if (scorecard) return <TeeSetEditor title={title} card={scorecard} teeSetId={teeSetId} />;
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    </Screen>
  );
}
