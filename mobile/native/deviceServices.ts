import type { Services } from '../lib/services';
import { DatePicker } from './DatePicker';
import { locator } from './locator';
import { NativeMapView } from './map/NativeMapView';
import { createNetworkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { secureTokenStore } from './secureTokenStore';
import { shareSheet } from './shareSheet';

/** The services that the phone itself provides, with no account at any vendor. */
export function createDeviceServices(apiUrl: string, { hasMap }: { hasMap: boolean }) {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    network: createNetworkMonitor(apiUrl),
    locator,
    MapView: hasMap ? NativeMapView : null,
    hasSatelliteImagery: hasMap,
    DatePicker,
    shareSheet,
    photoPicker,
  } satisfies Partial<Services>;
}
