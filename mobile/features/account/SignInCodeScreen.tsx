import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@marram/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Column,
  FormTextField,
  Screen,
  ScreenScrollView,
  SwitchRow,
  Text,
} from '../../components';
import { fonts } from '../../lib/theme';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { useRequestSignInCodeMutation } from './accountApi';
import { PasswordField } from './PasswordField';
import { useSignIn } from './useSignIn';

const codeFormSchema = z.object({ code: signInCodeSchema, password: z.string() });
const passwordFormSchema = z.object({ code: signInCodeSchema, password: newPasswordSchema });

function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const [requestSignInCode, { isLoading }] = useRequestSignInCodeMutation();

  async function resendCode() {
    const { error } = await requestSignInCode(email);
    if (error) showErrorToast(error);
    else showSuccessToast(t('code.resent'));
  }

  return <Button label={t('code.resend')} isBusy={isLoading} onPress={() => void resendCode()} />;
}

function CodeForm({ email, isPasswordReset }: { email: string; isPasswordReset: boolean }) {
  const { t } = useTranslation('account');
  const [isSettingPassword, setIsSettingPassword] = useState(isPasswordReset);
  const { pendingMethod, signInWithEmail } = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(isSettingPassword ? passwordFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const isBusy = pendingMethod !== null;

  function submitForm() {
    if (isBusy) return;
    void handleSubmit(({ code, password }) =>
      signInWithEmail({ email, code, password: isSettingPassword ? password : undefined }),
    )();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        invalidMessage={t('code.invalid')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint={isSettingPassword ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={isSettingPassword ? () => setFocus('password') : submitForm}
        style={styles.code}
      />
      {!isPasswordReset && (
        <SwitchRow
          label={t('code.addPassword')}
          description={t('code.addPasswordHint')}
          value={isSettingPassword}
          onChange={setIsSettingPassword}
        />
      )}
      {isSettingPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('code.newPassword')}
          hint={t('code.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
          invalidMessage={t('code.newPasswordInvalid', {
            length: MIN_PASSWORD_LENGTH,
            maxLength: MAX_PASSWORD_LENGTH,
          })}
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
      )}
      <Column gap="sm">
        <Button variant="primary" label={t('code.submit')} isBusy={isBusy} onPress={submitForm} />
        <ResendButton email={email} />
      </Column>
    </>
  );
}

export function SignInCodeScreen() {
  const { t } = useTranslation('account');
  const params = useLocalSearchParams<{ email?: string; purpose?: string }>();
  const { data: email } = emailSchema.safeParse(params.email);
  const isPasswordReset = params.purpose === 'reset';

  if (email === undefined) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t(isPasswordReset ? 'code.resetTitle' : 'code.title')}>
      <ScreenScrollView>
        <Column accessible>
          <Text color="secondary">{t('code.sentTo')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </Column>
        <CodeForm email={email} isPasswordReset={isPasswordReset} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.serif, fontSize: 26, letterSpacing: 8 },
});
