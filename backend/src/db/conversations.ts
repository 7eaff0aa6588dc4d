import { type ConversationDetail, type ConversationSummary, MAX_UNREAD_COUNT } from '@marram/core';
import sql from 'sql-template-tag';
import { CIRCLE_JSON } from './circles';
import type { Queryable } from './database';
import { MESSAGE_JSON } from './messages';

// Both fragments refer to a conversation_members row named "viewer".
const CONVERSATION_COLUMNS = sql`
  viewer.conversation_id AS id,
  (SELECT ${CIRCLE_JSON} FROM circles WHERE id = viewer.conversation_id) AS circle,
  (SELECT profile FROM public_profiles WHERE id = viewer.peer_id) AS peer`;

const UNBLOCKED_MESSAGES = sql`
  messages WHERE conversation_id = viewer.conversation_id
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = viewer.user_id AND blocked_id = sender_id)`;

/** Serializes a conversation's messages, read markers and membership changes. */
export function lockConversation(transaction: Queryable, conversationId: string) {
  return transaction.queryOptionalRow<{ lastSequence: number }>(
    sql`SELECT last_sequence FROM conversations WHERE id = ${conversationId} FOR NO KEY UPDATE`,
  );
}

/** Resolves to null unless `userId` is a member. */
export function findConversation(db: Queryable, conversationId: string, userId: string) {
  return db.queryOptionalRow<ConversationDetail>(sql`
    SELECT ${CONVERSATION_COLUMNS},
      ARRAY(
        SELECT profile FROM conversation_members JOIN public_profiles ON id = user_id
        WHERE conversation_id = ${conversationId} ORDER BY display_name, id
      ) AS members
    FROM conversation_members viewer
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

export async function listConversationMemberIds(db: Queryable, conversationId: string) {
  const rows = await db.queryRows<{ userId: string }>(
    sql`SELECT user_id FROM conversation_members WHERE conversation_id = ${conversationId}`,
  );
  return rows.map(({ userId }) => userId);
}

/** The conversation with the latest message comes first. */
export function listConversations(db: Queryable, userId: string) {
  return db.queryRows<ConversationSummary>(sql`
    SELECT ${CONVERSATION_COLUMNS}, latest.message AS last_message,
      (
        SELECT count(*) FROM (
          SELECT FROM ${UNBLOCKED_MESSAGES} AND sequence > coalesce(read_markers.sequence, 0)
            AND sender_id IS DISTINCT FROM viewer.user_id
          ORDER BY sequence LIMIT ${MAX_UNREAD_COUNT}
        ) AS unread
      ) AS unread_count
    FROM conversation_members viewer
    LEFT JOIN read_markers USING (conversation_id, user_id)
    LEFT JOIN LATERAL (
      SELECT ${MESSAGE_JSON} AS message, sent_at FROM ${UNBLOCKED_MESSAGES}
      ORDER BY sequence DESC LIMIT 1
    ) AS latest ON true
    WHERE viewer.user_id = ${userId}
    ORDER BY latest.sent_at DESC NULLS LAST, viewer.conversation_id`);
}

/** Resolves to the two users' conversation id, or to null if they cannot message each other. */
export async function upsertDirectConversation(db: Queryable, userId: string, peerId: string) {
  const [firstId, secondId] = [userId, peerId].sort();
  const row = await db.queryOptionalRow<{ id: string }>(sql`
    INSERT INTO conversations (first_user_id, second_user_id)
    SELECT ${firstId}, ${secondId} WHERE can_message(${userId}, ${peerId})
    ON CONFLICT (first_user_id, second_user_id)
      DO UPDATE SET last_sequence = conversations.last_sequence
    RETURNING id`);
  return row?.id ?? null;
}

/** The marker never moves back, nor past the latest message. */
export async function advanceReadMarker(
  db: Queryable,
  conversationId: string,
  userId: string,
  sequence: number,
) {
  await db.execute(sql`
    INSERT INTO read_markers (conversation_id, user_id, sequence)
    SELECT id, ${userId}, least(last_sequence, ${sequence})
    FROM conversations WHERE id = ${conversationId}
    ON CONFLICT (conversation_id, user_id)
      DO UPDATE SET sequence = greatest(read_markers.sequence, excluded.sequence)`);
}
