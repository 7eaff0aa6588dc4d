import type { Services } from '../lib/services';
import { locator } from './locator';
import { createNetworkMonitor } from './networkMonitor';
import { secureTokenStore } from './secureTokenStore';

export function createNativeServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    crashReporter: { recordError: console.error },
    network: createNetworkMonitor(apiUrl),
    locator,
  };
}
