import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, passwordSchema } from '@marram/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Column, FormTextField, Row, TextButton } from '../../components';
import { showErrorToast } from '../../lib/toast';
import { useRequestSignInCodeMutation } from './accountApi';
import { PasswordField } from './PasswordField';
import { useSignIn } from './useSignIn';

const codeFormSchema = z.object({ email: emailSchema, password: z.string() });
const passwordFormSchema = z.object({ email: emailSchema, password: passwordSchema });

export function EmailForm() {
  const { t } = useTranslation('account');
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const [requestSignInCode, { isLoading: isRequestingCode }] = useRequestSignInCodeMutation();
  const { pendingMethod, signInWithEmail } = useSignIn();
  const { control, handleSubmit, getValues, setFocus, trigger } = useForm({
    resolver: zodResolver(isUsingPassword ? passwordFormSchema : codeFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const isBusy = isRequestingCode || pendingMethod !== null;

  async function openCodeScreen(email: string, purpose: 'signIn' | 'reset') {
    const { error } = await requestSignInCode(email);
    if (error) showErrorToast(error);
    else router.navigate({ pathname: '/sign-in-code', params: { email, purpose } });
  }

  async function resetPassword() {
    const isEmailValid = await trigger('email', { shouldFocus: true });
    if (isEmailValid) await openCodeScreen(emailSchema.parse(getValues('email')), 'reset');
  }

  function submitForm() {
    if (isBusy) return;
    void handleSubmit((values) =>
      isUsingPassword ? signInWithEmail(values) : openCodeScreen(values.email, 'signIn'),
    )();
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="email"
        icon="mail"
        label={t('signIn.email')}
        hint={t(isUsingPassword ? 'signIn.emailPasswordHint' : 'signIn.emailCodeHint')}
        invalidMessage={t('signIn.emailInvalid')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete={isUsingPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={isUsingPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={isUsingPassword ? () => setFocus('password') : submitForm}
      />
      {isUsingPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          hint={t('signIn.passwordHint')}
          invalidMessage={t('signIn.passwordInvalid')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
      )}
      <Column>
        <Button
          variant="primary"
          label={t(isUsingPassword ? 'signIn.submit' : 'signIn.continue')}
          isBusy={isBusy}
          onPress={submitForm}
        />
        <Row wrap justify={isUsingPassword ? 'space-between' : 'center'}>
          <TextButton
            label={t(isUsingPassword ? 'signIn.useCode' : 'signIn.usePassword')}
            onPress={() => setIsUsingPassword(!isUsingPassword)}
          />
          {isUsingPassword && (
            <TextButton
              label={t('signIn.forgotPassword')}
              disabled={isBusy}
              onPress={() => void resetPassword()}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}
