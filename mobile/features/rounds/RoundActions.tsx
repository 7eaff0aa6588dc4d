import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ConfirmDialog } from '../../components';
import { goBack } from '../../lib/navigation';
import { draftDiscarded } from '../../lib/queue';
import { useAppDispatch } from '../../lib/store';
import { submitRoundDeletion } from './roundWrites';
import type { TimelineEntry } from './timeline';

export function RoundActions({ entry: { round, draft } }: { entry: TimelineEntry }) {
  const { t } = useTranslation(['passport', 'common']);
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const { courseId, secondCourseId } = round;
  const courseParams = { id: courseId, ...(secondCourseId && { secondCourseId }) };

  function removeEntry(): void {
    setIsConfirming(false);
    goBack();
    if (draft) dispatch(draftDiscarded(round.id));
    else void dispatch(submitRoundDeletion(round.id));
  }

  return (
    <Column gap="sm">
      <Button
        variant="primary"
        label={t(draft ? 'round.fix' : 'round.edit')}
        onPress={() => router.push({ pathname: '/log-round', params: { roundId: round.id } })}
      />
      <Button
        label={t('round.viewCourse')}
        onPress={() => router.push({ pathname: '/course/[id]', params: courseParams })}
      />
      <Button
        variant="danger"
        label={t(draft ? 'round.discard' : 'round.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(draft ? 'round.discardTitle' : 'round.deleteTitle')}
          message={t(draft ? 'common:discard.message' : 'round.deleteMessage')}
          confirmLabel={t(draft ? 'common:discard.confirm' : 'common:delete')}
          onConfirm={removeEntry}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
