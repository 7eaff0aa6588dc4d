import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Row, Text } from '../../components';
import { useServices } from '../../lib/services';
import { colors, spacing } from '../../lib/theme';
import { useSignIn } from './useSignIn';

export function OtherSignInMethods() {
  const { t } = useTranslation('account');
  const { googleSignIn, passkeys } = useServices();
  const { pendingMethod, signInWithGoogle, signInWithPasskey } = useSignIn();

  if (!googleSignIn && !passkeys) return null;
  return (
    <Column gap="sm">
      <Row gap="lg" style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="overline" color="faint">
          {t('signIn.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      {googleSignIn && (
        <Button
          icon="logo-google"
          label={t('signIn.google')}
          isBusy={pendingMethod === 'google'}
          disabled={pendingMethod !== null}
          onPress={() => void signInWithGoogle(googleSignIn)}
        />
      )}
      {passkeys && (
        <Button
          icon="finger-print"
          label={t('signIn.passkey')}
          isBusy={pendingMethod === 'passkey'}
          disabled={pendingMethod !== null}
          onPress={() => void signInWithPasskey(passkeys)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { marginBottom: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
