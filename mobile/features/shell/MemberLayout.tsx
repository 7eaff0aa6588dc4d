import { Stack } from 'expo-router';
import { useLocationSync } from '../../lib/location';
import { useQueueReplay } from '../../lib/queue';
import { useUserSync } from '../../lib/session';

/** Detail screens stack above the tabs, so Back returns to whichever tab opened them. */
export function MemberLayout() {
  useUserSync();
  useLocationSync();
  useQueueReplay();
  return <Stack screenOptions={{ headerShown: false }} />;
}
