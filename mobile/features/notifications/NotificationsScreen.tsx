import type { UserNotification } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  OutdatedBanner,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Section,
  TextButton,
} from '../../components';
import { joinFacts } from '../../lib/format';
import { showErrorToast } from '../../lib/toast';
import { useIsLargeText } from '../../lib/useIsLargeText';
import {
  useGetNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from './api';
import { describeNotification } from './descriptions';
import { formatRecentTime } from './timestamps';
import { openNotificationTarget } from './usePushNotifications';

function NotificationRows({ notifications }: { notifications: UserNotification[] }) {
  const isLargeText = useIsLargeText();
  const [markRead] = useMarkNotificationReadMutation();

  function openNotification(notification: UserNotification): void {
    if (!notification.read) void markRead(notification.id);
    openNotificationTarget(notification);
  }

  return (
    <Column>
      {notifications.map((notification) => {
        const { id, actor, read, createdAt } = notification;
        const { title, body } = describeNotification(notification);
        return (
          <ListRow
            key={id}
            title={title}
            titleColor={read ? 'secondary' : 'text'}
            subtitle={joinFacts([formatRecentTime(createdAt), body])}
            subtitleLineCount={2}
            leading={
              !isLargeText && (
                <Avatar name={actor?.displayName ?? ''} photoUrl={actor?.photoUrl ?? null} />
              )
            }
            onPress={() => openNotification(notification)}
          />
        );
      })}
    </Column>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation('social');
  const query = useGetNotificationsQuery();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const notifications = query.data?.notifications ?? [];
  const unreadNotifications = notifications.filter(({ read }) => !read);
  const readNotifications = notifications.filter(({ read }) => read);

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="settings"
          label={t('notifications.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <ScreenScrollView>
        {!query.data && <QueryFallback query={query} />}
        {query.data?.isOutdated && <OutdatedBanner />}
        {query.data && notifications.length === 0 && (
          <EmptyState
            icon="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button
              variant="tinted"
              icon="person-add"
              label={t('addFriend.title')}
              onPress={() => router.navigate('/add-friend')}
            />
          </EmptyState>
        )}
        {unreadNotifications.length > 0 && (
          <Section
            title={t('notifications.unread')}
            action={
              <TextButton
                label={t('notifications.markAllRead')}
                onPress={() => void markAllRead().unwrap().catch(showErrorToast)}
              />
            }
          >
            <NotificationRows notifications={unreadNotifications} />
          </Section>
        )}
        {readNotifications.length > 0 && (
          <Section title={t('notifications.read')}>
            <NotificationRows notifications={readNotifications} />
          </Section>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
