import type { Message, UserNotification } from '@marram/core';
import { i18n } from '../../lib/i18n';

const t = i18n.getFixedT(null, 'social');

/** The message's text, or a phrase for a message that has none. */
export function describeMessage({ sender, text }: Pick<Message, 'sender' | 'text'>): string {
  if (!sender) return t('chat.deletedMessage');
  return text || t('chat.teeTimeMessage');
}

export function describeNotification(notification: UserNotification) {
  const { cause, actor, circleName, eventCount, excerpt } = notification;
  const isCircleMessage = circleName !== null && (cause === 'message' || cause === 'mention');
  return {
    title: t(
      isCircleMessage ? `notifications.causesInCircle.${cause}` : `notifications.causes.${cause}`,
      {
        name: actor?.displayName ?? t('notifications.deletedActor'),
        count: eventCount,
        circleName: circleName ?? '',
      },
    ),
    body: excerpt === null ? undefined : describeMessage({ sender: actor, text: excerpt }),
  };
}

/** The accessible name of a control that shows an unread badge. */
export function appendUnreadCount(label: string, count: number): string {
  return count > 0 ? t('withUnread', { label, count }) : label;
}
