import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { LocationState } from '../location/locationSlice';
import type { QueueState } from '../queue/queueSlice';
import type { Services } from '../services';
import type { SessionState } from '../session/sessionSlice';

/** The state that lib/ reads. A feature reads its own state through its slice's selectors. */
export interface AppState {
  session: SessionState;
  queue: QueueState;
  location: LocationState;
}

export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

export interface SliceRegistration {
  slice: {
    name: string;
    reducer(this: void, state: object | undefined, action: UnknownAction): object;
    getInitialState(): object;
  };
  /**
   * The fields that survive a restart. The schema must keep accepting every released format, so
   * give a new field a default and migrate a changed one with a transform.
   */
  persistedSchema?: z.ZodType<object>;
}
