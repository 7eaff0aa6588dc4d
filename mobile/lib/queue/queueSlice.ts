import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { CACHE_TAGS } from '../api/tags';

const queuedWriteSchema = z.object({
  id: z.string(),
  /** What the write changes, such as "round". Screens find their pending items by it. */
  entityType: z.string(),
  /** Generated on the device, so the server can recognize a replayed create. */
  entityId: z.string(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  url: z.string(),
  body: z.record(z.string(), z.unknown()).optional(),
  /** Not sent. What a screen needs to draw the pending item, such as the course's name. */
  preview: z.unknown().optional(),
  // A tag that an app update has removed must not invalidate the stored queue.
  invalidatedTags: z.array(z.enum(CACHE_TAGS)).catch([...CACHE_TAGS]),
  createdAt: z.string(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** A write that the server refused, kept so that the user can correct it. */
const draftSchema = queuedWriteSchema.extend({ reason: z.string(), code: z.string().optional() });
export type Draft = z.infer<typeof draftSchema>;

export const persistedQueueSchema = z.object({
  writes: z.array(queuedWriteSchema),
  drafts: z.array(draftSchema),
});
export type QueueState = z.infer<typeof persistedQueueSchema> & { isReplaying: boolean };

const initialState: QueueState = { writes: [], drafts: [], isReplaying: false };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
      state.drafts = state.drafts.filter((draft) => draft.entityId !== payload.entityId);
    },
    writeSynced(state, { payload }: PayloadAction<QueuedWrite & { response: unknown }>) {
      state.writes = state.writes.filter((write) => write.id !== payload.id);
      state.drafts = state.drafts.filter((draft) => draft.entityId !== payload.entityId);
    },
    writeRefused(state, { payload }: PayloadAction<Draft>) {
      state.writes = state.writes.filter((write) => write.id !== payload.id);
      if (!payload.body) return;
      // Edits queued behind a refused create are refused too. They merge into the create's draft.
      const earlierDraft = state.drafts.find((draft) => draft.entityId === payload.entityId);
      if (earlierDraft) {
        earlierDraft.body = { ...earlierDraft.body, ...payload.body };
        earlierDraft.preview = payload.preview ?? earlierDraft.preview;
      } else {
        state.drafts.push(payload);
      }
    },
    draftDiscarded(state, { payload: entityId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter((draft) => draft.entityId !== entityId);
    },
    replayStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReplaying = payload;
    },
  },
  selectors: {
    selectQueuedWrites: (state) => state.writes,
    selectDrafts: (state) => state.drafts,
  },
});

export const { writeQueued, writeSynced, writeRefused, draftDiscarded, replayStateChanged } =
  queueSlice.actions;
export const { selectQueuedWrites, selectDrafts } = queueSlice.selectors;
