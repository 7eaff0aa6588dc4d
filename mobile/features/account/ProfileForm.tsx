import { suggestHandle } from '@marram/core';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '../../components';
import { usePhotoUpload } from '../media';
import { HomeRegionField } from './HomeRegionField';
import { ProfilePhotoField } from './ProfilePhotoField';
import type { ProfileFormState } from './useProfileForm';

export function ProfileForm({
  state,
  submitLabel,
}: {
  state: ProfileFormState;
  submitLabel: string;
}) {
  const { t } = useTranslation('account');
  const { isNewProfile, isSaving, saveProfile } = state;
  const { control, getFieldState, resetField, setFocus } = state.form;
  const { isUploading, pickAndUploadPhoto } = usePhotoUpload();
  const displayName = useWatch({ control, name: 'displayName' });
  const photo = useController({ control, name: 'photoUrl' });
  const home = useController({ control, name: 'home' });

  // The handle follows the name until the user edits it.
  useEffect(() => {
    if (isNewProfile && !getFieldState('handle').isDirty) {
      resetField('handle', { defaultValue: suggestHandle(displayName) });
    }
  }, [displayName, isNewProfile, getFieldState, resetField]);

  async function changePhoto() {
    const media = await pickAndUploadPhoto();
    if (media) photo.field.onChange(media.thumbnailUrl);
  }

  return (
    <>
      <ProfilePhotoField
        displayName={displayName}
        photoUrl={photo.field.value}
        isUploading={isUploading}
        onPick={() => void changePhoto()}
        onRemove={() => photo.field.onChange(null)}
      />
      <FormTextField
        control={control}
        name="displayName"
        icon="person"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        invalidMessage={t('profile.displayNameInvalid')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        icon="at"
        label={t('profile.handle')}
        hint={t('profile.handleHint')}
        invalidMessage={t('profile.handleInvalid')}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <HomeRegionField
        place={home.field.value}
        isInvalid={home.fieldState.invalid}
        onChange={home.field.onChange}
      />
      <Button
        variant="primary"
        label={submitLabel}
        isBusy={isSaving}
        disabled={isUploading}
        onPress={() => void saveProfile()}
      />
    </>
  );
}
