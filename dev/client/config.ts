import Constants from 'expo-constants';

export interface DevConfig {
  apiUrl: string;
  standInUrl: string;
  /** A MapLibre style with real tiles, in place of the stand-in server's map. */
  mapStyleUrl: string | undefined;
  /** Emulates the system text size in a browser. */
  fontScale: number;
}

declare global {
  // Journeys define this before the bundle loads, because their servers use random ports.
  var marramDevConfig: Partial<DevConfig> | undefined;
}

// A phone reaches the servers on the host that serves its bundle.
const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const devConfig: DevConfig = {
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  standInUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`,
  mapStyleUrl: process.env.EXPO_PUBLIC_MAP_STYLE_URL || undefined,
  fontScale: 1,
  ...globalThis.marramDevConfig,
};
