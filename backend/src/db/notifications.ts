import type { Message, NotificationCause, NotificationType, UserNotification } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

const LIST_LIMIT = 100;
const EXCERPT_LENGTH = 140;

const TYPE_BY_CAUSE: Record<NotificationCause, NotificationType> = {
  message: 'message',
  mention: 'mention',
  friend_requested: 'friend_request',
  friend_accepted: 'friend_request',
  circle_invited: 'circle_activity',
  circle_joined: 'circle_activity',
  circle_left: 'circle_activity',
  circle_renamed: 'circle_activity',
  circle_removed: 'circle_activity',
};

// A notification is listed only while its target is open to its user, so a cancellation, a removal
// or a block takes it away in the same transaction.
const VISIBLE_NOTIFICATIONS = sql`
  SELECT id, user_id, type, cause, is_read AS read, event_count, circle_name, created_at,
    CASE WHEN cause IN ('friend_requested', 'circle_invited', 'circle_removed') THEN '/circle'
      ELSE '/conversation/' || conversation_id
    END AS target_ref,
    (SELECT profile FROM public_profiles WHERE id = actor_id) AS actor,
    (
      SELECT left(text, ${EXCERPT_LENGTH}) FROM messages
      WHERE conversation_id = notifications.conversation_id AND sequence = message_sequence
    ) AS excerpt
  FROM notifications
  WHERE NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = actor_id)
    AND CASE cause
      WHEN 'circle_removed' THEN true
      WHEN 'friend_requested' THEN
        (SELECT status = 'pending' FROM friendships WHERE id = friendship_id)
      WHEN 'circle_invited' THEN (
        SELECT true FROM circle_invitations
        WHERE circle_id = conversation_id AND user_id = notifications.user_id
      )
      ELSE (
        SELECT true FROM conversation_members
        WHERE conversation_id = notifications.conversation_id AND user_id = notifications.user_id
      )
    END`;

export interface NotificationEvent {
  cause: NotificationCause;
  actorId: string;
  occurredAt: Date;
  friendshipId?: string;
  conversationId?: string | null;
  circleName?: string;
  messageSequence?: number;
}

/**
 * Skips the actor, and any recipient who has muted the type or blocked the actor. Resolves to the
 * ids of the users that were notified.
 */
export async function upsertNotifications(
  db: Queryable,
  recipientIds: string[],
  event: NotificationEvent,
) {
  if (recipientIds.length === 0) return [];
  const type = TYPE_BY_CAUSE[event.cause];
  const rows = await db.queryRows<{ userId: string }>(sql`
    INSERT INTO notifications (
      user_id, type, cause, actor_id, created_at,
      friendship_id, conversation_id, circle_name, message_sequence
    )
    SELECT id, ${type}, ${event.cause}, ${event.actorId}, ${event.occurredAt},
      ${event.friendshipId}, ${event.conversationId}, ${event.circleName}, ${event.messageSequence}
    FROM users
    WHERE id = ANY(${recipientIds}) AND id <> ${event.actorId}
      AND ${type} <> ALL(muted_notification_types)
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = id AND blocked_id = ${event.actorId})
    FOR KEY SHARE -- Skips an account that is being deleted, where the foreign key would fail.
    ON CONFLICT (user_id, cause, conversation_id, friendship_id) DO UPDATE SET
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      circle_name = excluded.circle_name,
      message_sequence = excluded.message_sequence,
      event_count = CASE WHEN notifications.is_read THEN 1 ELSE notifications.event_count + 1 END,
      is_read = false
    RETURNING user_id`);
  return rows.map(({ userId }) => userId);
}

/** Unread first, then newest first. */
export function listNotifications(db: Queryable, userId: string) {
  return db.queryRows<UserNotification>(sql`
    ${VISIBLE_NOTIFICATIONS} AND user_id = ${userId}
    ORDER BY is_read, created_at DESC, id LIMIT ${LIST_LIMIT}`);
}

/** A later mention in the same conversation replaces the notification, which is then not listed. */
export function listMentionNotifications(db: Queryable, message: Message) {
  return db.queryRows<UserNotification>(sql`
    ${VISIBLE_NOTIFICATIONS} AND cause = 'mention'
      AND conversation_id = ${message.conversationId} AND message_sequence = ${message.sequence}`);
}

/** Resolves to false unless the notification is that user's. */
export async function markNotificationRead(db: Queryable, notificationId: string, userId: string) {
  const rowCount = await db.execute(
    sql`UPDATE notifications SET is_read = true WHERE id = ${notificationId} AND user_id = ${userId}`,
  );
  return rowCount > 0;
}

export async function markAllNotificationsRead(db: Queryable, userId: string) {
  await db.execute(
    sql`UPDATE notifications SET is_read = true WHERE user_id = ${userId} AND NOT is_read`,
  );
}

/** A notification about a message after `sequence` stays unread. */
export async function markConversationNotificationsRead(
  db: Queryable,
  conversationId: string,
  userId: string,
  sequence: number,
) {
  await db.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND conversation_id = ${conversationId} AND NOT is_read
      AND coalesce(message_sequence, 0) <= ${sequence}`);
}
