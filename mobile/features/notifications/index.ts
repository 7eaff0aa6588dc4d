export { useUnreadNotificationCount } from './api';
export { appendUnreadCount, describeMessage, describeNotification } from './descriptions';
export { NotificationBell } from './NotificationBell';
export { NotificationsScreen } from './NotificationsScreen';
export { formatRecentTime, formatTimeOfDay } from './timestamps';
export { useLiveNotifications } from './useLiveNotifications';
export { usePushNotifications } from './usePushNotifications';
