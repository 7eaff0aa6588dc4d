import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { type PushNotification, useServices } from '../../lib/services';
import { useUser } from '../../lib/session';

export function openNotificationTarget({ targetRef }: PushNotification): void {
  // A tab is already at the bottom of the stack. Navigating to it would stack a second tab bar.
  if (targetRef === '/circle' && router.canDismiss()) router.dismissTo(targetRef);
  else router.navigate(targetRef as Href);
}

/** Registers the signed-in user with the push gateway, if there is one, and follows taps. */
export function usePushNotifications(): void {
  const { pushGateway } = useServices();
  const userId = useUser().id;
  useEffect(() => pushGateway?.register(userId), [pushGateway, userId]);
  useEffect(() => pushGateway?.onNotification(openNotificationTarget), [pushGateway]);
}
