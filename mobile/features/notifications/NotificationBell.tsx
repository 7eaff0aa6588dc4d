import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge, IconButton } from '../../components';
import { useUnreadNotificationCount } from './api';
import { appendUnreadCount } from './descriptions';

export function NotificationBell() {
  const { t } = useTranslation('social');
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications"
      label={appendUnreadCount(t('notifications.title'), count)}
      onPress={() => router.navigate('/notifications')}
    >
      <CountBadge count={count} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -6, right: -6 } });
