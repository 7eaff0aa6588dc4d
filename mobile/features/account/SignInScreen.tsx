import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Banner, BrandMark, Column, ScreenScrollView, Text } from '../../components';
import { selectSessionEndReason } from '../../lib/session';
import { spacing } from '../../lib/theme';
import { DuneScene } from './DuneScene';
import { EmailForm } from './EmailForm';
import { OtherSignInMethods } from './OtherSignInMethods';

/** Keeps the focused field's hint and the button under it above the keyboard. */
const KEYBOARD_OFFSET = 120;

function SessionEndNotice() {
  const { t } = useTranslation('account');
  const reason = useSelector(selectSessionEndReason);
  if (reason === undefined || reason === 'signedOut') return null;
  return <Banner message={t(`signIn.${reason}`)} style={styles.notice} />;
}

export function SignInScreen() {
  const { t } = useTranslation(['account', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <Column align="center" justify="center" gap="xs" style={styles.masthead}>
          <BrandMark />
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
          <Text variant="small" color="secondary" align="center">
            {t('signIn.tagline')}
          </Text>
        </Column>
        <DuneScene />
        <Column style={styles.methods}>
          <SessionEndNotice />
          <EmailForm />
          <OtherSignInMethods />
        </Column>
      </ScreenScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  masthead: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  notice: { marginBottom: spacing.xl },
  methods: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
