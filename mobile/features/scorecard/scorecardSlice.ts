import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const scorecardStateSchema = z.object({
  /** The fallback handicap index, until rounds establish one. */
  typedIndex: z.number().nullable(),
  /** For 18 holes. */
  preferredLengthYards: z.number().nullable(),
  selectedTee: z.object({ clubId: z.string(), id: z.string(), name: z.string() }).nullable(),
});
type ScorecardState = z.infer<typeof scorecardStateSchema>;
type PlayerDetails = Pick<ScorecardState, 'typedIndex' | 'preferredLengthYards'>;

const initialState: ScorecardState = {
  typedIndex: null,
  preferredLengthYards: null,
  selectedTee: null,
};

export const scorecardSlice = createSlice({
  name: 'scorecard',
  initialState,
  reducers: {
    playerDetailsChanged(state, { payload }: PayloadAction<PlayerDetails>) {
      const hasNewLength = payload.preferredLengthYards !== state.preferredLengthYards;
      return { ...payload, selectedTee: hasNewLength ? null : state.selectedTee };
    },
    teeSelected(state, { payload }: PayloadAction<ScorecardState['selectedTee']>) {
      state.selectedTee = payload;
    },
  },
  selectors: { selectScorecardState: (state) => state },
});

export const { playerDetailsChanged, teeSelected } = scorecardSlice.actions;
export const { selectScorecardState } = scorecardSlice.selectors;
