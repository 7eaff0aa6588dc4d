import { zodResolver } from '@hookform/resolvers/zod';
import { type ClubDetail, countCharacters, REVIEW_LENGTH, reviewContentSchema } from '@marram/core';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Column,
  DiscardGuard,
  FormTextField,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components';
import { joinFacts } from '../../lib/format';
import { goBack } from '../../lib/navigation';
import { useAppDispatch } from '../../lib/store';
import { showSuccessToast } from '../../lib/toast';
import { saveReview, useOwnReviews } from './ownReviews';
import { StarInput } from './Stars';
import { getTarget } from './targets';

/** A full screen that writes the user's review of `targetId`, or edits it if there is one. */
export function ReviewForm({ club, targetId }: { club: ClubDetail; targetId?: string }) {
  const { t } = useTranslation('club');
  const dispatch = useAppDispatch();
  const target = getTarget(club, targetId);
  const ownReview = useOwnReviews(club).find((review) => review.targetId === target.targetId);
  const { stars: savedStars = 0, text: savedText = '', draft } = ownReview ?? {};
  // A queued create is already in ownReview, and must not retitle the form while it is being sent.
  const [isCreating, setIsCreating] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const isEditing = Boolean(ownReview?.id) && !isCreating;

  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(reviewContentSchema),
    defaultValues: { stars: savedStars, text: savedText },
  });
  const { isDirty, isSubmitting } = formState;
  const stars = useController({ control, name: 'stars' });
  const length = countCharacters(useWatch({ control, name: 'text' }).trim());

  // The stored review can arrive after the form has opened.
  useEffect(() => {
    if (!isDirty) reset({ stars: savedStars, text: savedText });
  }, [isDirty, reset, savedStars, savedText]);

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const submitReview = handleSubmit(async (content) => {
    setIsCreating(!isEditing);
    const { status } = await dispatch(saveReview(target, content, ownReview));
    if (status === 'refused') return setIsCreating(false);
    showSuccessToast(t(status === 'synced' ? 'reviews.saved' : 'reviews.queued'));
    setIsSaved(true);
  });

  return (
    <Screen
      title={t(isEditing ? 'reviews.edit' : 'reviews.write')}
      subtitle={joinFacts([target.name, club.name])}
    >
      <ScreenScrollView>
        {draft && (
          <Banner
            icon="alert-circle"
            tone="bad"
            message={t('reviews.refused', { reason: draft.reason })}
          />
        )}
        <StarInput
          value={stars.field.value}
          isInvalid={stars.fieldState.invalid}
          onChange={stars.field.onChange}
        />
        <Column gap="xxs">
          <FormTextField
            control={control}
            name="text"
            label={t('reviews.textLabel')}
            hint={t('reviews.textHint', REVIEW_LENGTH)}
            placeholder={t(`reviews.targetHints.${target.targetType}`)}
            invalidMessage={t('reviews.textInvalid', REVIEW_LENGTH)}
            multiline
            style={styles.textInput}
          />
          <Text
            variant="captionStrong"
            color={length > REVIEW_LENGTH.max ? 'bad' : 'secondary'}
            align="right"
          >
            {t('reviews.counter', { length, max: REVIEW_LENGTH.max })}
          </Text>
        </Column>
        <Button
          variant="primary"
          label={t(isEditing ? 'reviews.saveChanges' : 'reviews.post')}
          isBusy={isSubmitting || isSaved}
          onPress={() => void submitReview()}
        />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ textInput: { height: 180 } });
