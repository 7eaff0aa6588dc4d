import { Stack } from 'expo-router';
import { useLocationSync } from '../../lib/location';
import { useQueueReplay } from '../../lib/queue';
import { useUserSync } from '../../lib/session';
import { useLiveNotifications, usePushNotifications } from '../notifications';

/** Detail screens stack above the tabs, so Back returns to whichever tab opened them. */
export function MemberLayout() {
  useUserSync();
  useLocationSync();
  useQueueReplay();
  useLiveNotifications();
  usePushNotifications();
  return <Stack screenOptions={{ headerShown: false }} />;
}
