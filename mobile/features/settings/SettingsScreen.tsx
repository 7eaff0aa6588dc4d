import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  CardButton,
  Column,
  Icon,
  ListRow,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  Text,
} from '../../components';
import { joinFacts } from '../../lib/format';
import { useUser } from '../../lib/session';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { AccountSection } from './AccountSection';
import { NotificationsSection } from './NotificationsSection';
import { PasskeysSection } from './PasskeysSection';
import { PreferencesSection } from './PreferencesSection';

function ProfileCard() {
  const { t } = useTranslation('account');
  const { displayName, handle, homeName, photoUrl } = useUser();
  const isLargeText = useIsLargeText();
  const facts = joinFacts([t('settings.handle', { handle }), homeName]);
  return (
    <CardButton
      label={joinFacts([t('profile.editTitle'), displayName, facts])}
      onPress={() => router.push('/edit-profile')}
    >
      <Row gap="lg">
        {!isLargeText && <Avatar name={displayName} photoUrl={photoUrl} size={52} />}
        <Column fill>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="secondary">
            {facts}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="secondary" />
      </Row>
    </CardButton>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <ProfileCard />
        <PreferencesSection />
        <NotificationsSection />
        <PasskeysSection />
        <Section title={t('settings.about')}>
          <ListRow
            title={t('credits.title')}
            subtitle={t('credits.summary')}
            onPress={() => router.push('/data-credits')}
          />
        </Section>
        <AccountSection />
      </ScreenScrollView>
    </Screen>
  );
}
