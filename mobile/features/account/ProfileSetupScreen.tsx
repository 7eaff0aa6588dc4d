import { useTranslation } from 'react-i18next';
import { Row, Screen, ScreenScrollView, Text, TextButton } from '../../components';
import { signOut } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { ProfileForm } from './ProfileForm';
import { useProfileForm } from './useProfileForm';

/** The root layout moves on to Explore as soon as the user has a display name. */
export function ProfileSetupScreen() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const formState = useProfileForm();
  return (
    <Screen isRoot title={t('profile.setupTitle')}>
      <ScreenScrollView>
        <Text color="secondary">{t('profile.setupIntro')}</Text>
        <ProfileForm state={formState} submitLabel={t('profile.finish')} />
        <Row justify="center">
          <TextButton
            color="secondary"
            label={t('profile.switchAccount')}
            onPress={() => dispatch(signOut())}
          />
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}
