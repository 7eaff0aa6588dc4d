import { z } from 'zod';
import { publicProfileSchema } from '../accounts';
import { createNumberParameter, createTextSchema, idSchema, timestampSchema } from '../common';
import { slotReferenceSchema } from '../teeTimes';
import { circleSchema } from './circles';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_UNREAD_COUNT = 100;

const sequenceSchema = z.int32().min(0);

/** The message of a deleted account has no sender, text, mentions or tee time. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** The position in the conversation. It starts at 1 and has no gaps. */
  sequence: sequenceSchema,
  senderId: idSchema.nullable(),
  sender: publicProfileSchema.nullable(),
  text: z.string(),
  mentions: z.array(idSchema),
  teeTime: slotReferenceSchema.extend({ startsAt: timestampSchema }).nullable(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    id: idSchema,
    text: createTextSchema(0, MAX_MESSAGE_LENGTH).default(''),
    teeTime: slotReferenceSchema.optional(),
  })
  .refine(({ text, teeTime }) => text !== '' || teeTime, 'Expected text or a tee time');
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messagePageQuerySchema = z.object({
  /** A sequence. Without it, the page ends at the latest message. */
  before: createNumberParameter(sequenceSchema).optional(),
  limit: createNumberParameter(z.int().min(1).max(100)).default(50),
});
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

export const messagePageSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  /** Increases when an account deletion erases messages, which makes loaded pages stale. */
  erasureCount: z.int(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const readMarkerSchema = z.object({ sequence: sequenceSchema });

export const directConversationRequestSchema = z.object({ peerId: idSchema });

const conversationSchema = z.object({
  id: idSchema,
  /** Null in a one-to-one conversation. */
  circle: circleSchema.nullable(),
  /** The other user of a one-to-one conversation, unless that account is deleted. */
  peer: publicProfileSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationDetailSchema = conversationSchema.extend({
  members: z.array(publicProfileSchema),
});
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

const conversationSummarySchema = conversationSchema.extend({
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int().max(MAX_UNREAD_COUNT),
});
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationListSchema = z.object({
  conversations: z.array(conversationSummarySchema),
});
export type ConversationList = z.infer<typeof conversationListSchema>;
