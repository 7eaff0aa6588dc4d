import type { ConversationDetail, MessagePage, NewMessage, ReportInput } from '@marram/core';
import { api, type Cached } from '../../lib/api';
import { submitWrite } from '../../lib/queue';

export const MESSAGE_ENTITY_TYPE = 'message';

function getConversationUrl(conversationId: string): string {
  return `/conversations/${encodeURIComponent(conversationId)}`;
}

export function getMessagesUrl(conversationId: string): string {
  return `${getConversationUrl(conversationId)}/messages`;
}

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConversation: build.query<Cached<ConversationDetail>, string>({
      query: (id) => ({ url: getConversationUrl(id), offlineCacheKey: `conversations/${id}` }),
      providesTags: ['Circles', 'Friends'],
    }),
    getLatestMessages: build.query<Cached<MessagePage>, string>({
      query: (id) => ({ url: getMessagesUrl(id), offlineCacheKey: `messages/${id}` }),
      providesTags: (_page, _error, id) => [{ type: 'Messages', id }],
    }),
    getOlderMessages: build.query<MessagePage, { conversationId: string; before: number }>({
      query: ({ conversationId, ...params }) => ({ url: getMessagesUrl(conversationId), params }),
      keepUnusedDataFor: 0,
    }),
    markConversationRead: build.mutation<void, { conversationId: string; sequence: number }>({
      query: ({ conversationId, ...body }) => ({
        url: `${getConversationUrl(conversationId)}/read-marker`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Conversations', 'Notifications'],
    }),
    reportMessage: build.mutation<void, ReportInput & { messageId: string }>({
      query: ({ messageId, ...body }) => ({
        url: `/messages/${messageId}/reports`,
        method: 'POST',
        body,
      }),
    }),
  }),
});

export const {
  useGetConversationQuery,
  useGetLatestMessagesQuery,
  useLazyGetOlderMessagesQuery,
  useMarkConversationReadMutation,
  useReportMessageMutation,
} = chatApi;

export function submitMessage(conversationId: string, message: NewMessage) {
  return submitWrite({
    entityType: MESSAGE_ENTITY_TYPE,
    entityId: message.id,
    method: 'POST',
    url: getMessagesUrl(conversationId),
    body: message,
    invalidatedTags: ['Conversations'],
  });
}
