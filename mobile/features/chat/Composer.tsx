import {
  completeMention,
  type ConversationDetail,
  findMentionTokenAt,
  MAX_MESSAGE_LENGTH,
  type MentionToken,
  type PublicProfile,
  suggestMentions,
} from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { Chip, ChipScroller, IconButton, Text, TextField } from '../../components';
import { useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { colors, spacing } from '../../lib/theme';
import { GolferAvatar } from '../social';
import { submitMessage } from './api';
import { type ChatRootState, composerTextChanged, selectComposerText } from './chatSlice';

const SAVE_DELAY_MS = 500;
const MAX_SUGGESTION_COUNT = 12;

/** The composer's text, which survives leaving the screen and restarting the app. */
function useComposerText(conversationId: string) {
  const dispatch = useAppDispatch();
  const savedText = useSelector((state: ChatRootState) =>
    selectComposerText(state, conversationId),
  );
  const [text, setText] = useState(savedText);
  const saveText = useDebouncedCallback(
    (newText: string) => dispatch(composerTextChanged({ conversationId, text: newText })),
    SAVE_DELAY_MS,
    { flushOnExit: true },
  );

  function changeText(newText: string): void {
    setText(newText);
    saveText(newText);
    if (newText === '') saveText.flush();
  }

  return [text, changeText] as const;
}

interface MentionSuggestionsProps {
  members: PublicProfile[];
  onSelect: (member: PublicProfile) => void;
}

function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps) {
  const { t } = useTranslation('social');
  if (members.length === 0) {
    return (
      <Text variant="caption" color="secondary" aria-live="polite">
        {t('chat.noMentionMatch')}
      </Text>
    );
  }
  return (
    <View style={styles.suggestions}>
      <ChipScroller>
        {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
          <Chip
            key={member.id}
            label={member.displayName}
            aria-label={t('chat.mention', { name: member.displayName })}
            leading={<GolferAvatar golfer={member} size={28} />}
            onPress={() => onSelect(member)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

export function Composer({ conversation }: { conversation: ConversationDetail }) {
  const { t } = useTranslation('social');
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const inputRef = useRef<TextInput>(null);
  const [text, changeText] = useComposerText(conversation.id);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mentionToken = findMentionTokenAt(text, cursorIndex);
  const otherMembers = conversation.members.filter(({ id }) => id !== userId);

  function insertMention(token: MentionToken, member: PublicProfile): void {
    changeText(completeMention(text, token, member));
    // Closes the suggestions until the input reports its new selection.
    setCursorIndex(0);
    inputRef.current?.focus();
  }

  function sendMessage(): void {
    void dispatch(submitMessage(conversation.id, { id: randomUUID(), text: text.trim() }));
    changeText('');
  }

  return (
    <>
      {mentionToken && (
        <MentionSuggestions
          members={suggestMentions(mentionToken, otherMembers)}
          onSelect={(member) => insertMention(mentionToken, member)}
        />
      )}
      <TextField
        ref={inputRef}
        isCompact
        multiline
        label={t('chat.composerLabel')}
        hint={t('chat.composerHint')}
        placeholder={t('chat.composerLabel')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        style={styles.input}
        trailing={
          <IconButton
            icon="arrow-up"
            color="onAccent"
            label={t('chat.send')}
            disabled={text.trim() === ''}
            style={styles.sendButton}
            onPress={sendMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.gutter },
  input: { maxHeight: 130 },
  sendButton: {
    marginVertical: spacing.xs,
    marginRight: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
});
