import { z } from 'zod';
import { messageSchema } from './conversations';
import { userNotificationSchema } from './notifications';

export function getUserChannel(userId: string): string {
  return `user:${userId}`;
}

export function getConversationChannel(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** The only event of a conversation channel. */
export const messageEventSchema = z.object({ type: z.literal('message'), message: messageSchema });

export const mentionEventSchema = z.object({
  type: z.literal('mention'),
  notification: userNotificationSchema,
});

export type UserChannelEvent =
  | z.infer<typeof mentionEventSchema>
  // One of the user's conversations has a new message.
  | { type: 'conversation_changed'; conversationId: string }
  // The user's friendships, blocks, circles or invitations changed.
  | { type: 'relations_changed' };
