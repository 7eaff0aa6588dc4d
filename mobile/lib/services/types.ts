import type { Coordinates } from '@marram/core';
import type { ComponentType } from 'react';
import type { MapViewProps } from './mapTypes';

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

/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  /** Shown above the control, and its accessible name. */
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export interface ShareSheet {
  /** Resolves whether the user shares or dismisses the sheet. `message` must not repeat `url`. */
  share(content: { title: string; message: string; url?: string }): Promise<void>;
}

export interface PickedPhoto {
  /** Valid only as the value of FormData.append. */
  file: Blob;
  /** Null when the platform does not report it. */
  sizeBytes: number | null;
  previewUri: string;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

export interface GoogleSignIn {
  /** Resolves to null when the user cancels, and rejects on any other failure. */
  requestIdToken(): Promise<string | null>;
}

/**
 * Options and credentials are in WebAuthn's JSON form, which the app passes on unchanged. Both
 * methods resolve to null when the user cancels, and reject on any other failure.
 */
export interface Passkeys {
  createCredential(creationOptions: object): Promise<object | null>;
  getCredential(requestOptions: object): Promise<object | null>;
}

export interface PushNotification {
  /** The app path that a tap opens. */
  targetRef: string;
}

export interface PushGateway {
  /** Starts delivery to this device for `userId`. The result stops it, at sign-out. */
  register(userId: string): Unsubscribe;
  /** Calls `handler` for each tapped notification, including one that launched the app. */
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
}

/**
 * Everything platform-specific that the app uses. The entry point supplies it. A null service
 * means that the feature is off in this build or on this device.
 */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  network: NetworkMonitor;
  locator: Locator;
  MapView: ComponentType<MapViewProps> | null;
  /** Whether MapView's satellite view shows photographs of the ground. */
  hasSatelliteImagery: boolean;
  DatePicker: ComponentType<DatePickerProps>;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  googleSignIn: GoogleSignIn | null;
  passkeys: Passkeys | null;
  pushGateway: PushGateway | null;
}
