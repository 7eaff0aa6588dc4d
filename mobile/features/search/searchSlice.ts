import type { Coordinates } from '@marram/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_RECENT_QUERIES = 8;

export interface NamedPlace extends Coordinates {
  label: string;
}

export const persistedSearchSchema = z.object({ recentQueries: z.array(z.string()) });

interface SearchState extends z.infer<typeof persistedSearchSchema> {
  query: string;
  showsAllCourses: boolean;
  scrollOffset: number;
}

const initialState: SearchState = {
  query: '',
  showsAllCourses: false,
  scrollOffset: 0,
  recentQueries: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    queryChanged: ({ recentQueries }, { payload: query }: PayloadAction<string>) => ({
      ...initialState,
      query,
      recentQueries,
    }),
    coursesExpanded(state) {
      state.showsAllCourses = true;
    },
    resultOpened(state, { payload }: PayloadAction<{ scrollOffset: number }>) {
      const query = state.query.trim();
      const otherQueries = state.recentQueries.filter(
        (recent) => recent.toLowerCase() !== query.toLowerCase(),
      );
      state.recentQueries = [query, ...otherQueries].slice(0, MAX_RECENT_QUERIES);
      state.scrollOffset = payload.scrollOffset;
    },
    recentQueriesCleared(state) {
      state.recentQueries = [];
    },
  },
  selectors: { selectSearch: (state) => state },
});

export const { queryChanged, coursesExpanded, resultOpened, recentQueriesCleared } =
  searchSlice.actions;
export const { selectSearch } = searchSlice.selectors;

/** Explore recentres its map on this action. */
export const placeSelected = createAction<NamedPlace>('search/placeSelected');
