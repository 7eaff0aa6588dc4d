import type { Coordinates } from '@marram/core';

export type Unsubscribe = () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Locator {
  /** Requests permission if needed. Resolves to null when it is denied or no fix is available. */
  getPosition(): Promise<Coordinates | null>;
}

/** Everything platform-specific that the app uses. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  network: NetworkMonitor;
  locator: Locator;
}
