import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { FakeWebSocket } from './fakeWebSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
// expo-router/testing-library installs this mock, which lacks useReducedMotion and the exports that
// react-native-sortables needs.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
  useAnimatedRef: () => jest.requireActual('react').useRef(null),
  useFrameCallback: () => ({ setActive: () => undefined }),
  isWorkletFunction: () => false,
  makeMutable: (value) => ({ value, modify: () => undefined }),
  isSharedValue: (candidate) => candidate instanceof Object && 'value' in candidate,
  LayoutAnimationConfig: ({ children }) => children,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
// The app loads its fonts before any screen. An icon that loads its own updates outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// FlashList renders no rows until it has measured itself. Its own jestSetup is broken in 2.0.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));

// react-native-maps and datetimepicker look these up on import. Their JavaScript runs unmocked.
for (const name of [
  'RNMapsAirModule',
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  globalThis.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});
