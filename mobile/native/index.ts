import { Platform } from 'react-native';
import type { Services } from '../lib/services';
import type { BuildSettings } from './buildSettings';
import { consoleCrashReporter, createCrashlyticsReporter } from './crashReporter';
import { createDeviceServices } from './deviceServices';
import { createGoogleSignIn } from './googleSignIn';
import { createPasskeys } from './passkeys';

export function createNativeServices(settings: BuildSettings): Services {
  const isIos = Platform.OS === 'ios';
  const googleClientId = isIos ? settings.googleIosClientId : settings.googleAndroidClientId;
  return {
    // Google Maps crashes the app when a map is mounted without a key.
    ...createDeviceServices(settings.apiUrl, { hasMap: isIos || settings.hasAndroidMapsKey }),
    crashReporter: settings.hasFirebase ? createCrashlyticsReporter() : consoleCrashReporter,
    googleSignIn: googleClientId ? createGoogleSignIn(googleClientId, settings.appId) : null,
    passkeys: createPasskeys(),
    pushGateway: null,
  };
}
