import {
  conversationDetailSchema,
  conversationListSchema,
  directConversationRequestSchema,
  idParamsSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  readMarkerSchema,
  reportInputSchema,
} from '@marram/core';
import { listConversations } from '../db/conversations';
import { defineRoute } from '../middleware/route';
import {
  getConversation,
  getMessagePage,
  markConversationRead,
  openDirectConversation,
} from '../services/conversations';
import { reportMessage, sendMessage } from '../services/messages';

export const conversationRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List conversations with their latest message and unread count',
    response: conversationListSchema,
    handle: async ({ userId }, { db }) => ({ conversations: await listConversations(db, userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations',
    summary: 'Find or start the one-to-one conversation with a golfer',
    body: directConversationRequestSchema,
    response: conversationDetailSchema,
    handle: ({ userId, body }, { db }) => openDirectConversation(db, userId, body.peerId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation with its members',
    params: idParamsSchema,
    response: conversationDetailSchema,
    handle: ({ userId, params }, { db }) => getConversation(db, userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'Get a page of messages',
    params: idParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
    handle: ({ userId, params, query }, { db }) => getMessagePage(db, userId, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/:id/messages',
    summary: 'Send a message',
    params: idParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
    handle: ({ userId, params, body }, context) => sendMessage(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/conversations/:id/read-marker',
    summary: 'Mark a conversation as read up to a message',
    params: idParamsSchema,
    body: readMarkerSchema,
    handle: ({ userId, params, body }, { db }) =>
      markConversationRead(db, userId, params.id, body.sequence),
  }),
  defineRoute({
    method: 'post',
    path: '/messages/:id/reports',
    summary: 'Report a message to the editors',
    params: idParamsSchema,
    body: reportInputSchema,
    handle: ({ userId, params, body }, { db }) => reportMessage(db, userId, params.id, body),
  }),
];
