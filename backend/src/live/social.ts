import {
  getConversationChannel,
  getUserChannel,
  idSchema,
  type Message,
  type UserChannelEvent,
} from '@marram/core';
import { listConversationMemberIds } from '../db/conversations';
import type { Queryable } from '../db/database';
import { relationsChangedTopic } from '../db/friendships';
import { findMessage, messageSentTopic } from '../db/messages';
import { listMentionNotifications } from '../db/notifications';
import { ForbiddenError } from '../errors';
import {
  assertConversationMember,
  createConversationNotFoundError,
} from '../services/conversations';
import type { ChannelPublisher, LiveFeedFactory } from './feed';

/** Null unless `channel` is the canonical name of a conversation's channel. */
function parseConversationId(channel: string): string | null {
  const { data: id } = idSchema.safeParse(channel.split(':')[1]);
  return id !== undefined && channel === getConversationChannel(id) ? id : null;
}

function publishToUser(publisher: ChannelPublisher, userId: string, event: UserChannelEvent): void {
  publisher.publish(getUserChannel(userId), [event]);
}

/** Ends the subscriptions of users who are no longer members. Resolves to the members' ids. */
async function revokeFormerMembers(
  db: Queryable,
  publisher: ChannelPublisher,
  conversationId: string,
): Promise<string[]> {
  const channel = getConversationChannel(conversationId);
  // Read before the query, so that a user who joins and subscribes during it is not revoked.
  const subscriberIds = publisher.getSubscribedUserIds(channel);
  const memberIds = await listConversationMemberIds(db, conversationId);
  for (const userId of subscriberIds) {
    if (!memberIds.includes(userId)) publisher.revokeSubscription(channel, userId);
  }
  return memberIds;
}

/**
 * Membership is read again for each message. A subscription can outlive its access when a removal
 * commits during the subscribe, or while the LISTEN connection is down.
 */
async function deliverMessage(db: Queryable, publisher: ChannelPublisher, message: Message) {
  const { conversationId } = message;
  const memberIds = await revokeFormerMembers(db, publisher, conversationId);
  const channel = getConversationChannel(conversationId);
  publisher.publish(channel, [{ type: 'message', message }], memberIds);
  for (const userId of memberIds) {
    publishToUser(publisher, userId, { type: 'conversation_changed', conversationId });
  }

  if (message.mentions.length === 0) return;
  for (const notification of await listMentionNotifications(db, message)) {
    publishToUser(publisher, notification.userId, { type: 'mention', notification });
  }
}

const createConversationFeed: LiveFeedFactory = ({ db, changes }, publisher) => {
  const lastDeliveryByConversation = new Map<string, Promise<void>>();

  // NOTIFY arrives in commit order. Chaining a conversation's deliveries keeps that order.
  changes.subscribe(messageSentTopic, ({ conversationId, messageId }) => {
    const previousDelivery = lastDeliveryByConversation.get(conversationId);
    const delivery = Promise.all([findMessage(db, messageId), previousDelivery])
      .then(([message]) => (message ? deliverMessage(db, publisher, message) : undefined))
      .finally(() => {
        const isLastDelivery = lastDeliveryByConversation.get(conversationId) === delivery;
        if (isLastDelivery) lastDeliveryByConversation.delete(conversationId);
      });
    lastDeliveryByConversation.set(conversationId, delivery);
    return delivery;
  });

  changes.subscribe(relationsChangedTopic, async ({ userId }) => {
    for (const channel of publisher.getUserChannels(userId)) {
      const conversationId = parseConversationId(channel);
      if (conversationId !== null) await revokeFormerMembers(db, publisher, conversationId);
    }
  });

  return {
    prefix: 'conversation',
    async authorize(channel, userId) {
      const conversationId = parseConversationId(channel);
      if (conversationId === null) throw createConversationNotFoundError();
      await assertConversationMember(db, userId, conversationId);
    },
  };
};

const createUserFeed: LiveFeedFactory = ({ changes }, publisher) => {
  changes.subscribe(relationsChangedTopic, ({ userId }) => {
    publishToUser(publisher, userId, { type: 'relations_changed' });
  });

  return {
    prefix: 'user',
    authorize(channel, userId) {
      if (channel !== getUserChannel(userId)) throw new ForbiddenError('That channel isn’t yours.');
    },
  };
};

export const socialFeeds = [createConversationFeed, createUserFeed];
