import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, ConfirmDialog, Section, Text } from '../../components';
import { selectQueuedWrites } from '../../lib/queue';
import { deleteAccount, signOut, useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { showErrorToast } from '../../lib/toast';

function SignOutButton() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const unsyncedCount = useSelector(selectQueuedWrites).length;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    dispatch(signOut());
  }

  return (
    <>
      <Button
        icon="log-out"
        label={t('settings.signOut')}
        onPress={unsyncedCount > 0 ? () => setIsConfirming(true) : confirmSignOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.unsyncedTitle')}
          message={t('settings.unsynced', { count: unsyncedCount })}
          confirmLabel={t('settings.signOut')}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function DeleteAccountButton({ userId }: { userId: string }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    setIsBusy(true);
    const error = await dispatch(deleteAccount(userId));
    setIsBusy(false);
    if (error) showErrorToast(error);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('settings.delete')}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('settings.deleteConfirm')}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation('account');
  const { id, email } = useUser();
  return (
    <Section title={t('settings.account')}>
      {email !== null && (
        <Text variant="small" color="secondary">
          {t('settings.signedInAs', { email })}
        </Text>
      )}
      <SignOutButton />
      <DeleteAccountButton userId={id} />
    </Section>
  );
}
