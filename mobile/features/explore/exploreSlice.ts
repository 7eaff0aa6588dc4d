import {
  type Bounds,
  type ClubSort,
  clubSortSchema,
  type Coordinates,
  type CourseFilterName,
  getBoundsAround,
  getBoundsCenter,
  getDistanceKm,
  getEnclosingBounds,
  type NullableFilter,
  nullableFilterSchema,
} from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { positionReceived } from '../../lib/location/locationSlice';
import { type NamedPlace, placeSelected } from '../search';
import { exploreApi } from './exploreApi';
import { type FilterValues, filterValuesSchema } from './filters/filterValues';

const DEFAULT_RADIUS_KM = 15;
// A native map reports its bounds several times while it settles.
const MIN_PAN_KM = 1;

export const persistedExploreSchema = z.object({
  filters: filterValuesSchema,
  includeUnknown: z.array(nullableFilterSchema),
  sort: clubSortSchema,
  view: z.enum(['map', 'list']),
});

interface ExploreState extends z.infer<typeof persistedExploreSchema> {
  /** The searched place that distances are measured from, in place of the device. */
  place: NamedPlace | null;
  /** The area of the results. Null until the map reports it. */
  bounds: Bounds | null;
  /** An area that the map has yet to move to. */
  cameraTarget: Bounds | null;
  /** True until the map moves. The device's first position then recentres it. */
  isAtInitialArea: boolean;
  hasLoadedPins: boolean;
  selectedCourseId: string | null;
  scrollOffset: number;
}

const initialState: ExploreState = {
  filters: {},
  includeUnknown: [],
  sort: 'distance',
  view: 'map',
  place: null,
  bounds: null,
  cameraTarget: null,
  isAtInitialArea: true,
  hasLoadedPins: false,
  selectedCourseId: null,
  scrollOffset: 0,
};

export function getAreaAround(center: Coordinates, { distance }: FilterValues): Bounds {
  return getBoundsAround(center, distance ?? DEFAULT_RADIUS_KM);
}

function showArea(state: ExploreState, bounds: Bounds): void {
  state.bounds = bounds;
  state.cameraTarget = bounds;
  state.isAtInitialArea = false;
  state.selectedCourseId = null;
}

function pruneIncludeUnknown(state: ExploreState): void {
  state.includeUnknown = state.includeUnknown.filter((name) => state.filters[name] !== undefined);
}

export const exploreSlice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    filtersChanged(state, { payload }: PayloadAction<FilterValues>) {
      Object.assign(state.filters, payload);
      pruneIncludeUnknown(state);
    },
    filtersCleared(state, { payload: names }: PayloadAction<readonly CourseFilterName[]>) {
      for (const name of names) delete state.filters[name];
      pruneIncludeUnknown(state);
    },
    unknownsToggled(state, { payload: name }: PayloadAction<NullableFilter>) {
      const otherNames = state.includeUnknown.filter((otherName) => otherName !== name);
      state.includeUnknown = state.includeUnknown.includes(name)
        ? otherNames
        : [...otherNames, name];
    },
    sortChanged(state, { payload }: PayloadAction<ClubSort>) {
      state.sort = payload;
    },
    viewChanged(state, { payload }: PayloadAction<ExploreState['view']>) {
      state.view = payload;
      state.scrollOffset = 0;
    },
    areaRequested: (state, { payload }: PayloadAction<Bounds>) => showArea(state, payload),
    userLocated(state, { payload: position }: PayloadAction<Coordinates>) {
      state.place = null;
      showArea(state, getAreaAround(position, state.filters));
    },
    cameraMoveStarted(state) {
      state.cameraTarget = null;
    },
    mapMoved(state, { payload: bounds }: PayloadAction<Bounds>) {
      const previousCenter = getBoundsCenter(state.bounds ?? bounds);
      state.isAtInitialArea &&= getDistanceKm(previousCenter, getBoundsCenter(bounds)) < MIN_PAN_KM;
      state.bounds = bounds;
    },
    courseSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedCourseId = payload;
    },
    listScrolled(state, { payload }: PayloadAction<number>) {
      state.scrollOffset = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeSelected, (state, { payload: place }) => {
        state.place = place;
        showArea(state, getAreaAround(place, state.filters));
      })
      .addCase(positionReceived, (state, { payload: position }) => {
        if (position && state.isAtInitialArea)
          showArea(state, getAreaAround(position, state.filters));
      })
      .addMatcher(exploreApi.endpoints.getCoursePins.matchFulfilled, (state, { payload }) => {
        // After an offline launch the stored pins are all there is, so the map moves to them.
        const storedArea =
          !state.hasLoadedPins && payload.isOutdated && getEnclosingBounds(payload.pins);
        if (storedArea) showArea(state, storedArea);
        state.hasLoadedPins = true;
      }),
  selectors: {
    selectBounds: (state) => state.bounds,
    selectCameraTarget: (state) => state.cameraTarget,
    selectFilters: (state) => state.filters,
    selectIncludeUnknown: (state) => state.includeUnknown,
    selectPlace: (state) => state.place,
    selectScrollOffset: (state) => state.scrollOffset,
    selectSelectedCourseId: (state) => state.selectedCourseId,
    selectSort: (state) => state.sort,
    selectView: (state) => state.view,
  },
});

export const {
  areaRequested,
  cameraMoveStarted,
  courseSelected,
  filtersChanged,
  filtersCleared,
  listScrolled,
  mapMoved,
  sortChanged,
  unknownsToggled,
  userLocated,
  viewChanged,
} = exploreSlice.actions;

export const {
  selectBounds,
  selectCameraTarget,
  selectFilters,
  selectIncludeUnknown,
  selectPlace,
  selectScrollOffset,
  selectSelectedCourseId,
  selectSort,
  selectView,
} = exploreSlice.selectors;
