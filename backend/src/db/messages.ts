import type { Message, MessagePage, MessagePageQuery, ReportInput } from '@marram/core';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from './database';

const MAX_SEQUENCE = 2 ** 31 - 1;

export const messageSentTopic = {
  name: 'message_sent',
  schema: z.object({ conversationId: z.string(), messageId: z.string() }),
};

export const MESSAGE_JSON = sql`
  json_build_object(
    'id', messages.id,
    'conversationId', messages.conversation_id,
    'sequence', messages.sequence,
    'senderId', messages.sender_id,
    'sender', (SELECT profile FROM public_profiles WHERE id = messages.sender_id),
    'text', messages.text,
    'mentions', messages.mentions,
    'teeTime', messages.tee_time,
    'sentAt', messages.sent_at
  )`;

export async function findMessage(db: Queryable, messageId: string) {
  const row = await db.queryOptionalRow<{ message: Message }>(
    sql`SELECT ${MESSAGE_JSON} AS message FROM messages WHERE id = ${messageId}`,
  );
  return row?.message ?? null;
}

/** Resolves to null unless `userId` is a member of the conversation. */
export function findMessagePage(
  db: Queryable,
  conversationId: string,
  userId: string,
  { before = MAX_SEQUENCE, limit }: MessagePageQuery,
) {
  // Sequences have no gaps, so a page is a range of the index, however long the conversation is.
  return db.queryOptionalRow<MessagePage>(sql`
    SELECT erasure_count, (
      SELECT coalesce(json_agg(${MESSAGE_JSON} ORDER BY sequence), '[]') FROM messages
      WHERE conversation_id = conversations.id
        AND sequence > page_end - ${limit} AND sequence <= page_end
    ) AS messages
    FROM conversation_members
    JOIN conversations ON conversations.id = conversation_id
    CROSS JOIN least(last_sequence, ${before} - 1) AS page_end
    WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

/**
 * Gives the message the conversation's next sequence. The caller holds the conversation's lock.
 * Resolves to null if the id is in use.
 */
export async function insertMessage(
  transaction: Queryable,
  message: Omit<Message, 'sequence' | 'sender'>,
) {
  const { id, conversationId, senderId, text, mentions, teeTime, sentAt } = message;
  const row = await transaction.queryOptionalRow<{ message: Message }>(sql`
    WITH inserted AS (
      INSERT INTO messages (id, conversation_id, sequence, sender_id, text, mentions, tee_time, sent_at)
      SELECT ${id}, id, last_sequence + 1, ${senderId}, ${text}, ${mentions}, ${teeTime}, ${sentAt}
      FROM conversations WHERE id = ${conversationId}
      ON CONFLICT (id) DO NOTHING
      RETURNING conversation_id, sequence, ${MESSAGE_JSON} AS message
    )
    UPDATE conversations SET last_sequence = sequence
    FROM inserted WHERE id = conversation_id RETURNING message`);
  return row?.message ?? null;
}

export async function upsertMessageReport(
  db: Queryable,
  messageId: string,
  reporterId: string,
  { reason, details }: ReportInput,
) {
  await db.execute(sql`
    INSERT INTO message_reports (message_id, reporter_id, reason, details)
    VALUES (${messageId}, ${reporterId}, ${reason}, ${details})
    ON CONFLICT (message_id, reporter_id)
      DO UPDATE SET reason = excluded.reason, details = excluded.details`);
}
