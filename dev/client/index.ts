import '@expo/metro-runtime';
import { locator } from '@marram/mobile/native/locator';
import { startApp } from '@marram/mobile/start';
import { BrowserDatePicker } from './browser/DatePicker';
import { browserPasskeys } from './browser/passkeys';
import { browserPhotoPicker } from './browser/photoPicker';
import { browserShareSheet } from './browser/shareSheet';
import { devGoogleSignIn } from './googleSignIn';
import { emulateFontScale } from './browser/fontScale';
import { BrowserMapView } from './browser/map/BrowserMapView';
import { browserNetworkMonitor } from './browser/networkMonitor';
import { browserTokenStore } from './browser/tokenStore';
import { devConfig } from './config';

if (devConfig.fontScale !== 1) emulateFontScale(devConfig.fontScale);

startApp({
  apiUrl: devConfig.apiUrl,
  tokenStore: browserTokenStore,
  crashReporter: { recordError: console.error },
  network: browserNetworkMonitor,
  locator,
  MapView: BrowserMapView,
  hasSatelliteImagery: false,
  DatePicker: BrowserDatePicker,
  shareSheet: browserShareSheet,
  photoPicker: browserPhotoPicker,
  googleSignIn: devGoogleSignIn,
  passkeys: browserPasskeys,
  pushGateway: null,
});
