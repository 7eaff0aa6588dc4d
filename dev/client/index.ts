import '@expo/metro-runtime';
import { startApp } from '@marram/mobile/start';
import { Platform } from 'react-native';
import type * as BrowserServices from './browser/services';
import { devGoogleSignIn } from './googleSignIn';
import type * as PhoneServices from './phone/services';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws if the other platform loads it. */
const { createPlatformServices } =
  Platform.OS === 'web'
    ? (require('./browser/services') as typeof BrowserServices)
    : (require('./phone/services') as typeof PhoneServices);

startApp({
  ...createPlatformServices(),
  crashReporter: { recordError: console.error },
  googleSignIn: devGoogleSignIn,
  pushGateway: null,
});
