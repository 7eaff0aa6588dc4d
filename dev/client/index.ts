import '@expo/metro-runtime';
import { locator } from '@marram/mobile/native/locator';
import { startApp } from '@marram/mobile/start';
import { emulateFontScale } from './browser/fontScale';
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
});
