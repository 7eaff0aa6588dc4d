import { getUserChannel, mentionEventSchema, type ServerEvent } from '@marram/core';
import { describeNotification } from '@marram/mobile/features/notifications';
import { LiveClient } from '@marram/mobile/lib/live/liveClient';
import type { PushGateway, PushNotification, TokenStore } from '@marram/mobile/lib/services';
import { Alert } from 'react-native';

export type NotificationPresenter = (
  content: { title: string; body?: string },
  onTap: () => void,
) => void;

/** The presenter for a phone. */
export const presentAlert: NotificationPresenter = ({ title, body }, onTap) => {
  Alert.alert(title, body, [
    { text: 'Dismiss', style: 'cancel' },
    { text: 'Open', onPress: onTap },
  ]);
};

interface LocalPushGatewayOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  presentNotification: NotificationPresenter;
}

/**
 * Raises a notification for each of the server's mention events. It has a socket of its own,
 * because the app closes its socket in the background.
 */
export function createLocalPushGateway({
  apiUrl,
  tokenStore,
  presentNotification,
}: LocalPushGatewayOptions): PushGateway {
  let tapHandler: ((notification: PushNotification) => void) | null = null;
  let pendingTap: PushNotification | null = null;

  /** As after a cold start, a tap waits until the app has a handler. */
  function deliverPendingTap(): void {
    if (!tapHandler || !pendingTap) return;
    tapHandler(pendingTap);
    pendingTap = null;
  }

  function presentMention(event: ServerEvent): void {
    const notification = mentionEventSchema.safeParse(event).data?.notification;
    if (!notification) return;
    presentNotification(describeNotification(notification), () => {
      pendingTap = notification;
      deliverPendingTap();
    });
  }

  return {
    register(userId) {
      const ignoreEvent = () => undefined;
      const client = new LiveClient(ignoreEvent, ignoreEvent);
      client.subscribe([getUserChannel(userId)], {
        onEvents: (events) => events.forEach(presentMention),
      });
      const connecting = tokenStore.read().then((credentials) => {
        if (credentials === null) return;
        const { token } = JSON.parse(credentials) as { token: string };
        client.connection.start(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`);
      });
      return () => void connecting.then(() => client.connection.stop());
    },
    onNotification(handler) {
      tapHandler = handler;
      deliverPendingTap();
      return () => {
        tapHandler = null;
      };
    },
  };
}
