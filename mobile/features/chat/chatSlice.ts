import type { Message, MessagePage } from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
  /** The erasureCount of each conversation's latest page. */
  erasureCounts: Record<string, number>;
}

const initialState: ChatState = {
  composerTexts: {},
  messagesByConversation: {},
  erasureCounts: {},
};

/** All of `messages` belong to one conversation. */
function addMessages({ messagesByConversation }: ChatState, messages: Message[]): void {
  const conversationId = messages[0]?.conversationId;
  if (conversationId === undefined) return;
  const loadedMessages = messagesByConversation[conversationId] ?? NO_MESSAGES;
  messagesByConversation[conversationId] = mergeMessages(loadedMessages, messages);
}

/** Older pages are never refetched, so an erasure discards them with the deleted account's text. */
function addLatestPage(state: ChatState, conversationId: string, page: MessagePage): void {
  const { messagesByConversation, erasureCounts } = state;
  if (page.erasureCount !== erasureCounts[conversationId]) {
    const firstSequence = page.messages[0]?.sequence ?? 1;
    const loadedMessages = messagesByConversation[conversationId] ?? NO_MESSAGES;
    messagesByConversation[conversationId] = loadedMessages.filter(
      ({ sequence }) => sequence >= firstSequence,
    );
    erasureCounts[conversationId] = page.erasureCount;
  }
  addMessages(state, page.messages);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messagesReceived: (state, { payload }: PayloadAction<Message[]>) => addMessages(state, payload),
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
      .addMatcher(getLatestMessages.matchFulfilled, (state, { payload, meta }) =>
        addLatestPage(state, meta.arg.originalArgs, payload),
      )
      .addMatcher(getOlderMessages.matchFulfilled, (state, { payload, meta }) => {
        const erasureCount = state.erasureCounts[meta.arg.originalArgs.conversationId] ?? 0;
        if (payload.erasureCount >= erasureCount) addMessages(state, payload.messages);
      });
  },
  selectors: {
    selectMessages: (state, conversationId: string) =>
      state.messagesByConversation[conversationId] ?? NO_MESSAGES,
    selectComposerText: (state, conversationId: string) =>
      state.composerTexts[conversationId] ?? '',
  },
});

export type ChatRootState = Record<typeof chatSlice.name, ChatState>;

export const { messagesReceived, composerTextChanged } = chatSlice.actions;
export const { selectMessages, selectComposerText } = chatSlice.selectors;
