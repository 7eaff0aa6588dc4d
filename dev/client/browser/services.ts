import { locator } from '@marram/mobile/native/locator';
import { devConfig } from '../config';
import { BrowserDatePicker } from './DatePicker';
import { emulateFontScale } from './fontScale';
import { BrowserMapView } from './map/BrowserMapView';
import { browserNetworkMonitor } from './networkMonitor';
import { presentBanner } from './notificationBanner';
import { browserPasskeys } from './passkeys';
import { browserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserTokenStore } from './tokenStore';

export function createPlatformServices() {
  if (devConfig.fontScale !== 1) emulateFontScale(devConfig.fontScale);
  return {
    apiUrl: devConfig.apiUrl,
    tokenStore: browserTokenStore,
    network: browserNetworkMonitor,
    locator,
    MapView: BrowserMapView,
    hasSatelliteImagery: false,
    DatePicker: BrowserDatePicker,
    shareSheet: browserShareSheet,
    photoPicker: browserPhotoPicker,
    passkeys: browserPasskeys,
    presentNotification: presentBanner,
  };
}
