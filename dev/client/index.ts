import '@expo/metro-runtime';
import { startApp } from '@marram/mobile/start';
import { Platform } from 'react-native';
import type * as BrowserServices from './browser/services';
import { devGoogleSignIn } from './googleSignIn';
import type * as PhoneServices from './phone/services';
import { createLocalPushGateway } from './pushGateway';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws if the other platform loads it. */
const { createPlatformServices } =
  Platform.OS === 'web'
    ? (require('./browser/services') as typeof BrowserServices)
    : (require('./phone/services') as typeof PhoneServices);

const { presentNotification, ...services } = createPlatformServices();

startApp({
  ...services,
  crashReporter: { recordError: console.error },
  googleSignIn: devGoogleSignIn,
  pushGateway: createLocalPushGateway({ ...services, presentNotification }),
});
