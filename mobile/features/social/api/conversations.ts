import type { ConversationDetail, ConversationList } from '@marram/core';
import { router } from 'expo-router';
import { api, type Cached } from '../../../lib/api';
import { showErrorToast } from '../../../lib/toast';

export const { useGetConversationsQuery, useStartConversationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getConversations: build.query<Cached<ConversationList>, void>({
      query: () => ({ url: '/conversations', offlineCacheKey: 'conversations' }),
      providesTags: ['Conversations', 'Circles', 'Friends'],
    }),
    startConversation: build.mutation<ConversationDetail, string>({
      query: (peerId) => ({ url: '/conversations', method: 'POST', body: { peerId } }),
    }),
  }),
});

export function openConversation({ id }: { id: string }): void {
  router.navigate(`/conversation/${id}`);
}

/** A listed conversation opens without a request, and so also offline. */
export function useOpenDirectConversation(): (peerId: string) => void {
  const { data } = useGetConversationsQuery();
  const [startConversation] = useStartConversationMutation();
  return (peerId) => {
    const conversation = data?.conversations.find(({ peer }) => peer?.id === peerId);
    if (conversation) openConversation(conversation);
    else startConversation(peerId).unwrap().then(openConversation, showErrorToast);
  };
}
