import { MAX_MESSAGE_LENGTH, type SlotReference, slotReferenceSchema } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  DiscardGuard,
  EmptyState,
  QueryFallback,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  TextField,
} from '../../components';
import { useAppDispatch } from '../../lib/store';
import {
  ConversationAvatar,
  getConversationTitle,
  SelectableRow,
  useGetConversationsQuery,
} from '../social';
import { TeeTimeCard } from '../teeTimes';
import { submitMessage } from './api';

function NoRecipients() {
  const { t } = useTranslation('social');
  return (
    <EmptyState
      icon="people"
      title={t('sendTeeTime.emptyTitle')}
      message={t('sendTeeTime.emptyMessage')}
    >
      <Button
        variant="tinted"
        icon="person-add"
        label={t('addFriend.title')}
        onPress={() => router.navigate('/add-friend')}
      />
    </EmptyState>
  );
}

function SendTeeTimeForm({ teeTime }: { teeTime: SlotReference }) {
  const { t } = useTranslation('social');
  const dispatch = useAppDispatch();
  const query = useGetConversationsQuery();
  const [note, setNote] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSent, setIsSent] = useState(false);

  const conversations = query.data?.conversations ?? [];
  const recipients = [
    ...conversations.filter(({ circle }) => circle),
    ...conversations.filter(({ peer }) => peer),
  ];

  useEffect(() => {
    if (isSent) router.replace(`/conversation/${selectedId}`);
  }, [isSent, selectedId]);

  function sendTeeTime(): void {
    if (selectedId === null) return;
    void dispatch(submitMessage(selectedId, { id: randomUUID(), text: note, teeTime }));
    setIsSent(true);
  }

  return (
    <Screen title={t('sendTeeTime.title')}>
      <ScreenScrollView>
        <TeeTimeCard {...teeTime} />
        {!query.data && <QueryFallback query={query} skeletonCount={3} />}
        {query.data && recipients.length === 0 && <NoRecipients />}
        {recipients.length > 0 && (
          <>
            <TextField
              label={t('sendTeeTime.noteLabel')}
              hint={t('sendTeeTime.noteHint')}
              placeholder={t('sendTeeTime.notePlaceholder')}
              maxLength={MAX_MESSAGE_LENGTH}
              enterKeyHint="done"
              value={note}
              onChangeText={setNote}
            />
            <Section title={t('sendTeeTime.recipients')}>
              <Column role="radiogroup" aria-label={t('sendTeeTime.recipients')} gap="xs">
                {recipients.map((recipient) => (
                  <SelectableRow
                    key={recipient.id}
                    role="radio"
                    label={getConversationTitle(recipient)}
                    leading={<ConversationAvatar {...recipient} />}
                    isSelected={recipient.id === selectedId}
                    onPress={() => setSelectedId(recipient.id)}
                  />
                ))}
              </Column>
            </Section>
          </>
        )}
      </ScreenScrollView>
      {recipients.length > 0 && (
        <ScreenFooter>
          <Button
            variant="primary"
            label={t('chat.send')}
            disabled={selectedId === null || isSent}
            onPress={sendTeeTime}
          />
        </ScreenFooter>
      )}
      <DiscardGuard hasUnsavedChanges={note !== '' && !isSent} />
    </Screen>
  );
}

export function SendTeeTimeScreen() {
  const { data: teeTime } = slotReferenceSchema.safeParse(useLocalSearchParams());
  return teeTime ? <SendTeeTimeForm teeTime={teeTime} /> : <Redirect href="/tee-times" />;
}
