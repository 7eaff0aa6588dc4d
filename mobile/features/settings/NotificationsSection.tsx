import {
  type NotificationType,
  notificationTypeSchema,
  profileUpdateSchema,
  type User,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, Section, SwitchRow } from '../../components';
import { submitWrite, useQueuedWrites, useWriteSynced } from '../../lib/queue';
import { userUpdated, useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';

const ENTITY_TYPE = 'notificationSettings';

/** The write queue keeps quick toggles in order, and holds them while the device is offline. */
export function NotificationsSection() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const user = useUser();
  const latestWrite = useQueuedWrites(ENTITY_TYPE).at(-1);
  const pendingUpdate = profileUpdateSchema.safeParse(latestWrite?.body).data;
  const mutedTypes = pendingUpdate?.mutedNotificationTypes ?? user.mutedNotificationTypes;
  useWriteSynced(ENTITY_TYPE, (savedUser: User) => dispatch(userUpdated(savedUser)));

  function setTypeEnabled(type: NotificationType, isEnabled: boolean) {
    const otherMutedTypes = mutedTypes.filter((mutedType) => mutedType !== type);
    void dispatch(
      submitWrite({
        entityType: ENTITY_TYPE,
        entityId: user.id,
        method: 'PATCH',
        url: '/me',
        body: { mutedNotificationTypes: isEnabled ? otherMutedTypes : [...otherMutedTypes, type] },
        invalidatedTags: ['Me'],
      }),
    );
  }

  return (
    <Section title={t('settings.notifications')}>
      <Column>
        {notificationTypeSchema.options.map((type) => (
          <SwitchRow
            key={type}
            label={t(`settings.notificationTypes.${type}`)}
            value={!mutedTypes.includes(type)}
            onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </Column>
    </Section>
  );
}
