import type { ConversationDetail } from '@marram/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryFallback, Screen, ScreenScrollView } from '../../components';
import {
  getConversationTitle,
  GolferSheet,
  isAccessRefused,
  UnavailableState,
  useGetBlocksQuery,
} from '../social';
import { useGetConversationQuery, useGetLatestMessagesQuery } from './api';
import { Conversation } from './Conversation';
import { UnsentMessageRow } from './UnsentMessageRow';
import { useUnsentMessages } from './useUnsentMessages';

function HeaderAction({ circle, peer }: ConversationDetail) {
  const { t } = useTranslation('social');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (circle) {
    return (
      <IconButton
        icon="people"
        label={t('circle.members')}
        onPress={() => router.navigate(`/circles/${circle.id}`)}
      />
    );
  }
  if (!peer) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('golfer.options', { name: peer.displayName })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GolferSheet golfer={peer} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function ConversationScreen() {
  const { t } = useTranslation('social');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetConversationQuery(id);
  // Starts loading the messages without waiting for the conversation.
  useGetLatestMessagesQuery(id);
  // Until the block list has loaded, a blocked golfer's messages would show.
  // Its isLoading flag would turn true again on each retry after a failure.
  const blocksQuery = useGetBlocksQuery();
  const isLoadingBlocks = !blocksQuery.data && !blocksQuery.error;
  const unsentMessages = useUnsentMessages(id);
  const conversation = query.currentData;

  if (!conversation || isLoadingBlocks || isAccessRefused(query)) {
    return (
      <Screen title={t('chat.title')}>
        <ScreenScrollView>
          {isAccessRefused(query) ? <UnavailableState /> : <QueryFallback query={query} />}
          {unsentMessages.map((message) => (
            <UnsentMessageRow key={message.id} {...message} />
          ))}
        </ScreenScrollView>
      </Screen>
    );
  }

  const { circle, peer, members } = conversation;
  const handle = peer ? t('handle', { handle: peer.handle }) : undefined;
  return (
    <Screen
      title={getConversationTitle(conversation)}
      subtitle={circle ? t('memberCount', { count: members.length }) : handle}
      actions={<HeaderAction {...conversation} />}
    >
      <Conversation key={conversation.id} conversation={conversation} />
    </Screen>
  );
}
