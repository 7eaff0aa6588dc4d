import type { Message, PublicProfile } from '@marram/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components';
import { spacing } from '../../lib/theme';
import { showErrorToast } from '../../lib/toast';
import { useBlockedGolfers } from '../social';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { UnsentMessageRow } from './UnsentMessageRow';
import type { Timeline } from './useTimeline';
import type { UnsentMessage } from './useUnsentMessages';

// Within this distance of the latest message, the list follows new ones. Further up, it stays put.
const FOLLOW_DISTANCE = 80;

interface MessageListProps {
  timeline: Timeline;
  unsentMessages: UnsentMessage[];
  members: PublicProfile[];
}

/**
 * An inverted FlatList keeps the latest message above the composer while the keyboard resizes the
 * list. FlashList 2.0 cannot be inverted.
 */
export function MessageList({ timeline, unsentMessages, members }: MessageListProps) {
  const { t } = useTranslation('social');
  const blockedGolfers = useBlockedGolfers();
  const listRef = useRef<FlatList<Message | UnsentMessage>>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const { messages, hasOlderMessages, isLoadingOlderMessages, loadOlderMessages } = timeline;

  // The socket can deliver a message before the reply that takes it off the queue.
  const storedIds = new Set(messages.map(({ id }) => id));
  const items = [...messages, ...unsentMessages.filter(({ id }) => !storedIds.has(id))].reverse();

  const lastUnsentId = unsentMessages.at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  function renderMessage(item: Message | UnsentMessage, previousItem?: Message | UnsentMessage) {
    if (!('sequence' in item)) return <UnsentMessageRow {...item} />;
    return (
      <MessageRow
        message={item}
        previousMessage={previousItem && 'sequence' in previousItem ? previousItem : undefined}
        members={members}
        isSenderBlocked={blockedGolfers.some(({ id }) => id === item.senderId)}
        onSelect={setSelectedMessage}
      />
    );
  }

  const loadOlderButton = (
    <Button
      label={t('chat.loadOlder')}
      isBusy={isLoadingOlderMessages}
      onPress={() => void loadOlderMessages().unwrap().catch(showErrorToast)}
    />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderMessage(item, items[index + 1])}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onEndReached={hasOlderMessages ? () => void loadOlderMessages() : null}
        ListFooterComponent={hasOlderMessages ? loadOlderButton : null}
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
