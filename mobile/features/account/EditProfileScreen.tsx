import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Screen, ScreenScrollView } from '../../components';
import { goBack } from '../../lib/navigation';
import { ProfileForm } from './ProfileForm';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const formState = useProfileForm();
  const { isDirty } = useFormState({ control: formState.form.control });
  const { isSaved } = formState;

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <Screen title={t('profile.editTitle')}>
      <ScreenScrollView>
        <ProfileForm state={formState} submitLabel={t('common:save')} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
