import Constants from 'expo-constants';

export interface DevConfig {
  apiUrl: string;
  standInUrl: string;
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
  fontScale: 1,
  ...globalThis.marramDevConfig,
};
