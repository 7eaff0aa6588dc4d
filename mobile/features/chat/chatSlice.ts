import type { Message } from '@marram/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { writeSynced } from '../../lib/queue';
import { chatApi, MESSAGE_ENTITY_TYPE } from './api';
import { mergeMessages } from './timeline';

const NO_MESSAGES: Message[] = [];

export const persistedChatSchema = z.object({
  /** The unsent text of each conversation's composer. */
  composerTexts: z.record(z.string(), z.string()),
});

interface ChatState extends z.infer<typeof persistedChatSchema> {
  /** Every message received from a page, the socket or the reply to a send. */
  messagesByConversation: Record<string, Message[]>;
}

const initialState: ChatState = { composerTexts: {}, messagesByConversation: {} };

/** All of `messages` belong to one conversation. */
function addMessages({ messagesByConversation }: ChatState, messages: Message[]): void {
  const conversationId = messages[0]?.conversationId;
  if (conversationId === undefined) return;
  const heldMessages = messagesByConversation[conversationId] ?? NO_MESSAGES;
  messagesByConversation[conversationId] = mergeMessages(heldMessages, messages);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messagesReceived: (state, { payload }: PayloadAction<Message[]>) => addMessages(state, payload),
    /** Drops the pages that are never refetched, and so would keep a deleted account's text. */
    olderMessagesReleased(
      { messagesByConversation },
      { payload }: PayloadAction<{ conversationId: string; before: number }>,
    ) {
      messagesByConversation[payload.conversationId] = (
        messagesByConversation[payload.conversationId] ?? NO_MESSAGES
      ).filter(({ sequence }) => sequence >= payload.before);
    },
    composerTextChanged(
      { composerTexts },
      { payload }: PayloadAction<{ conversationId: string; text: string }>,
    ) {
      if (payload.text === '') delete composerTexts[payload.conversationId];
      else composerTexts[payload.conversationId] = payload.text;
    },
  },
  extraReducers(builder) {
    const { getLatestMessages, getOlderMessages } = chatApi.endpoints;
    builder
      .addCase(writeSynced, (state, { payload: { entityType, response } }) => {
        if (entityType === MESSAGE_ENTITY_TYPE) addMessages(state, [response as Message]);
      })
      .addMatcher(
        isAnyOf(getLatestMessages.matchFulfilled, getOlderMessages.matchFulfilled),
        (state, { payload }) => addMessages(state, payload.messages),
      );
  },
  selectors: {
    selectMessages: (state, conversationId: string) =>
      state.messagesByConversation[conversationId] ?? NO_MESSAGES,
    selectComposerText: (state, conversationId: string) =>
      state.composerTexts[conversationId] ?? '',
  },
});

export type ChatRootState = Record<typeof chatSlice.name, ChatState>;

export const { messagesReceived, olderMessagesReleased, composerTextChanged } = chatSlice.actions;
export const { selectMessages, selectComposerText } = chatSlice.selectors;
