import {
  combineReducers,
  configureStore,
  type Middleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import { locationSlice } from '../location/locationSlice';
import { preferencesSchema, preferencesSlice } from '../preferences/preferencesSlice';
import { persistedQueueSchema, queueSlice } from '../queue/queueSlice';
import { createSessionCleanupMiddleware } from '../session/cleanup';
import {
  persistedSessionSchema,
  sessionEnded,
  sessionSlice,
  sessionStarted,
} from '../session/sessionSlice';
import type { Services } from '../services';
import { createPersistenceMiddleware, hydrateState } from './persistence';
import type { AppDispatch, AppState, SliceRegistration } from './types';

const LIB_SLICES: SliceRegistration[] = [
  { slice: sessionSlice, persistedSchema: persistedSessionSchema },
  { slice: queueSlice, persistedSchema: persistedQueueSchema },
  { slice: preferencesSlice, persistedSchema: preferencesSchema },
  { slice: locationSlice },
];

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(services: Services, featureSlices: SliceRegistration[]): AppStore {
  const registrations = [...LIB_SLICES, ...featureSlices];
  const sliceReducer: Reducer = combineReducers({
    ...Object.fromEntries(registrations.map(({ slice }) => [slice.name, slice.reducer])),
    [api.reducerPath]: api.reducer,
  });

  // Both session actions replace the whole state, so nothing carries over between accounts.
  const rootReducer: Reducer<AppState> = (state, action) => {
    let baseState: object | undefined = state;
    if (sessionEnded.match(action)) baseState = undefined;
    if (sessionStarted.match(action)) {
      baseState = hydrateState(registrations, action.payload.persistedState);
    }
    return sliceReducer(baseState, action) as AppState;
  };

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which holds thousands of map pins.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware as Middleware,
        createPersistenceMiddleware(registrations, services.crashReporter),
        createSessionCleanupMiddleware(services),
      ),
  });
}
