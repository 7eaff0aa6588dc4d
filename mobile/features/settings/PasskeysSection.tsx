import type { Passkey } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ConfirmDialog,
  Icon,
  IconButton,
  ListRow,
  QueryFallback,
  Section,
  Text,
} from '../../components';
import { isRequestError } from '../../lib/api';
import { formatDate } from '../../lib/format';
import { type Passkeys, useServices } from '../../lib/services';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import {
  useGetPasskeysQuery,
  useRegisterPasskeyMutation,
  useRemovePasskeyMutation,
  useRequestRegistrationChallengeMutation,
} from './settingsApi';

function PasskeyRow({ passkey: { id, createdAt, lastUsedAt } }: { passkey: Passkey }) {
  const { t } = useTranslation(['account', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removePasskey, { isLoading }] = useRemovePasskeyMutation();
  const date = formatDate(createdAt);

  async function confirmRemoval() {
    const { error } = await removePasskey(id);
    if (error) showErrorToast(error);
    else setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        leading={<Icon name="finger-print" size={20} color="accent" />}
        title={t('passkeys.name', { date })}
        subtitle={
          lastUsedAt === null
            ? t('passkeys.neverUsed')
            : t('passkeys.lastUsed', { date: formatDate(lastUsedAt) })
        }
        actions={
          <IconButton
            variant="plain"
            icon="trash"
            color="secondary"
            label={t('passkeys.removeLabel', { date })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          confirmLabel={t('common:remove')}
          isBusy={isLoading}
          onConfirm={() => void confirmRemoval()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function AddPasskeyButton({ passkeys }: { passkeys: Passkeys }) {
  const { t } = useTranslation('account');
  const [isBusy, setIsBusy] = useState(false);
  const [requestChallenge] = useRequestRegistrationChallengeMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();

  async function addPasskey() {
    const credential = await passkeys.createCredential(await requestChallenge().unwrap());
    if (!credential) return showErrorToast(t('passkeys.cancelled'));
    await registerPasskey(credential).unwrap();
    showSuccessToast(t('passkeys.added'));
  }

  function handlePress() {
    setIsBusy(true);
    addPasskey()
      .catch((error: unknown) =>
        showErrorToast(isRequestError(error) ? error : t('passkeys.failed')),
      )
      .finally(() => setIsBusy(false));
  }

  return (
    <Button
      variant="tinted"
      icon="add"
      label={t('passkeys.add')}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}

/** A device without passkey support still lists the account's passkeys, to remove them. */
export function PasskeysSection() {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const query = useGetPasskeysQuery();

  if (!passkeys && !query.data?.passkeys.length) return null;
  return (
    <Section title={t('passkeys.title')}>
      {query.data ? (
        <>
          <Column>
            <Text variant="small" color="secondary">
              {t('passkeys.intro')}
            </Text>
            {query.data.passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </Column>
          {passkeys && <AddPasskeyButton passkeys={passkeys} />}
        </>
      ) : (
        <QueryFallback query={query} skeletonCount={1} />
      )}
    </Section>
  );
}
