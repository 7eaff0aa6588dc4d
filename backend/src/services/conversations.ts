import type { ConversationDetail, MessagePage, MessagePageQuery } from '@marram/core';
import {
  advanceReadMarker,
  findConversation,
  listConversationMemberIds,
  lockConversation,
  upsertDirectConversation,
} from '../db/conversations';
import type { Database, Queryable } from '../db/database';
import { findMessagePage } from '../db/messages';
import { markConversationNotificationsRead } from '../db/notifications';
import { ForbiddenError, NotFoundError } from '../errors';

/** The same refusal whether or not the conversation exists. */
export function createConversationNotFoundError() {
  return new NotFoundError('That conversation isn’t available to you.');
}

export async function assertConversationMember(
  db: Queryable,
  userId: string,
  conversationId: string,
): Promise<void> {
  const memberIds = await listConversationMemberIds(db, conversationId);
  if (!memberIds.includes(userId)) throw createConversationNotFoundError();
}

export async function getConversation(
  db: Queryable,
  userId: string,
  conversationId: string,
): Promise<ConversationDetail> {
  const conversation = await findConversation(db, conversationId, userId);
  if (!conversation) throw createConversationNotFoundError();
  return conversation;
}

export async function openDirectConversation(
  db: Queryable,
  userId: string,
  peerId: string,
): Promise<ConversationDetail> {
  const conversationId = await upsertDirectConversation(db, userId, peerId);
  if (conversationId === null) {
    throw new ForbiddenError('You can only message friends and members of your circles.');
  }
  return getConversation(db, userId, conversationId);
}

export async function getMessagePage(
  db: Queryable,
  userId: string,
  conversationId: string,
  query: MessagePageQuery,
): Promise<MessagePage> {
  const page = await findMessagePage(db, conversationId, userId, query);
  if (!page) throw createConversationNotFoundError();
  return page;
}

/** The caller holds the conversation's lock. */
export async function recordReadPosition(
  transaction: Queryable,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await advanceReadMarker(transaction, conversationId, userId, sequence);
  await markConversationNotificationsRead(transaction, conversationId, userId, sequence);
}

export function markConversationRead(
  db: Database,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await lockConversation(transaction, conversationId);
    await assertConversationMember(transaction, userId, conversationId);
    await recordReadPosition(transaction, userId, conversationId, sequence);
  });
}
