import {
  type ConversationDetail,
  findMentions,
  type Message,
  type NewMessage,
  type ReportInput,
  type SlotReference,
} from '@marram/core';
import { publishChange } from '../db/changeListener';
import { lockConversation } from '../db/conversations';
import type { Queryable } from '../db/database';
import { findMessage, insertMessage, messageSentTopic, upsertMessageReport } from '../db/messages';
import { upsertNotifications } from '../db/notifications';
import { findTeeTimeSlot } from '../db/teeSheets';
import { ConflictError, ForbiddenError, InvalidInputError } from '../errors';
import {
  assertConversationMember,
  createConversationNotFoundError,
  getConversation,
} from './conversations';
import type { SocialContext } from './friendships';

/** The message keeps the start time, so that it can still name the slot after the slot has gone. */
async function resolveTeeTime(db: Queryable, teeTime: SlotReference): Promise<Message['teeTime']> {
  const slot = await findTeeTimeSlot(db, teeTime);
  if (!slot) throw new ConflictError('That tee time is no longer open.');
  return { ...teeTime, startsAt: slot.startsAt };
}

function findMentionedIds(text: string, { members }: ConversationDetail, senderId: string) {
  const recipients = members.filter(({ id }) => id !== senderId);
  return [...new Set(findMentions(text, recipients).map(({ userId }) => userId))];
}

/** A member gets a mention or a message notification, never both. */
async function notifyMembers(
  transaction: Queryable,
  senderId: string,
  { circle, members }: ConversationDetail,
  { conversationId, sequence, mentions, sentAt }: Message,
): Promise<void> {
  const event = {
    actorId: senderId,
    occurredAt: new Date(sentAt),
    conversationId,
    circleName: circle?.name,
    messageSequence: sequence,
  };
  const notifiedIds = await upsertNotifications(transaction, mentions, {
    ...event,
    cause: 'mention',
  });
  const otherIds = members.map(({ id }) => id).filter((id) => !notifiedIds.includes(id));
  await upsertNotifications(transaction, otherIds, { ...event, cause: 'message' });
}

/** Repeating an id resolves to the stored message and changes nothing. */
export function sendMessage(
  { db, getCurrentTime }: SocialContext,
  senderId: string,
  conversationId: string,
  { id, text, teeTime }: NewMessage,
): Promise<Message> {
  return db.runTransaction(async (transaction) => {
    // Under this lock, messages commit in sequence order and none follows its sender's removal.
    await lockConversation(transaction, conversationId);
    const conversation = await getConversation(transaction, senderId, conversationId);
    const storedMessage = await findMessage(transaction, id);
    if (storedMessage?.senderId === senderId && storedMessage.conversationId === conversationId) {
      return storedMessage;
    }
    if (!conversation.circle && !conversation.peer) {
      throw new ForbiddenError('That golfer has deleted their account.');
    }

    const message = await insertMessage(transaction, {
      id,
      conversationId,
      senderId,
      text,
      mentions: findMentionedIds(text, conversation, senderId),
      teeTime: teeTime ? await resolveTeeTime(transaction, teeTime) : null,
      sentAt: getCurrentTime().toISOString(),
    });
    if (!message) throw new ConflictError('That id is already in use.');

    await notifyMembers(transaction, senderId, conversation, message);
    await publishChange(transaction, messageSentTopic, { conversationId, messageId: id });
    return message;
  });
}

export async function reportMessage(
  db: Queryable,
  reporterId: string,
  messageId: string,
  report: ReportInput,
): Promise<void> {
  const message = await findMessage(db, messageId);
  if (!message) throw createConversationNotFoundError();
  await assertConversationMember(db, reporterId, message.conversationId);
  if (message.senderId === reporterId) {
    throw new InvalidInputError('You can’t report your own message.');
  }
  await upsertMessageReport(db, messageId, reporterId, report);
}
