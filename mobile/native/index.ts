import type { Services } from '../lib/services';
import { DatePicker } from './DatePicker';
import { locator } from './locator';
import { NativeMapView } from './map/NativeMapView';
import { createNetworkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { secureTokenStore } from './secureTokenStore';
import { shareSheet } from './shareSheet';

export function createNativeServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    crashReporter: { recordError: console.error },
    network: createNetworkMonitor(apiUrl),
    locator,
    MapView: NativeMapView,
    hasSatelliteImagery: true,
    DatePicker,
    shareSheet,
    photoPicker,
    googleSignIn: null,
    passkeys: null,
    pushGateway: null,
  };
}
