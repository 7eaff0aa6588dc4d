import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { firebaseFiles } from './firebaseFiles';
import type { BuildSettings } from './native/buildSettings';

type Plugins = NonNullable<ExpoConfig['plugins']>;

// The theme's page and accent colours. Expo evaluates this file without the app's TypeScript modules.
const PAGE_COLOR = '#050605';
const ACCENT_COLOR = '#d6ad4a';

const environmentSchema = z.object({
  API_URL: z
    .url()
    .regex(/^(https:|http:\/\/localhost\b)/, 'Expected https, which phones require')
    .transform((url) => url.replace(/\/$/, ''))
    .default('http://localhost:4000'),
  // It is also a URL scheme, which allows no capitals or underscores.
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'Expected lowercase words joined by dots')
    .default('golf.marram.app'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_IOS_CLIENT_ID: z.string().default(''),
  GOOGLE_ANDROID_CLIENT_ID: z.string().default(''),
  GOOGLE_MAPS_ANDROID_KEY: z.string().default(''),
});

const COMMON_PLUGINS: Plugins = [
  ['expo-router', { sitemap: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: PAGE_COLOR },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Marram uses your location to find courses and tee times near you.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Marram uses the photos you choose for your profile and for club pages.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  'expo-localization',
  'expo-web-browser',
];

const FIREBASE_PLUGINS: Plugins = [
  // Static frameworks cannot be combined with Firebase's Swift package.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

function readEnvironment() {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

export default function createConfig(): ExpoConfig {
  const environment = readEnvironment();
  const { API_URL, APP_ID, BUILD_NUMBER, GOOGLE_MAPS_ANDROID_KEY } = environment;
  const buildSettings: BuildSettings = {
    apiUrl: API_URL,
    appId: APP_ID,
    googleIosClientId: environment.GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: environment.GOOGLE_ANDROID_CLIENT_ID,
    hasAndroidMapsKey: GOOGLE_MAPS_ANDROID_KEY !== '',
    hasFirebase: firebaseFiles !== null,
  };

  return {
    name: 'Marram',
    slug: 'marram',
    version: '1.0.0',
    // Google redirects to the second scheme.
    scheme: ['marram', APP_ID],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: PAGE_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: [`webcredentials:${new URL(API_URL).hostname}`],
      googleServicesFile: firebaseFiles?.ios,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: PAGE_COLOR,
      },
      googleServicesFile: firebaseFiles?.android,
      // A backup would hold cached messages and queued writes, without the session that owns them.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ...COMMON_PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
      ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    ],
    experiments: { reactCompiler: true, typedRoutes: true },
    extra: { buildSettings },
  };
}
