import { startSession } from '../lib/session';
import { createStore } from '../lib/store/createStore';
import { FakeDatePicker, FakeMapView } from './fakeViews';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Test Golfer',
  handle: 'test_golfer',
  photoUrl: null,
  email: 'golfer@marram.test',
  authSubject: null,
  homeName: 'Monterey, CA',
  homeLat: 36.6,
  homeLng: -121.9,
  mutedNotificationTypes: [],
  passportShareToken: null,
  handicapIndex: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function createTestServices(overrides = {}) {
  let storedValue = null;
  return {
    apiUrl: 'https://api.marram.test',
    tokenStore: {
      read: async () => storedValue,
      write: async (value) => void (storedValue = value),
      clear: async () => void (storedValue = null),
    },
    crashReporter: { recordError: jest.fn() },
    network: { subscribe: () => () => undefined },
    locator: { getPosition: async () => null },
    MapView: FakeMapView,
    hasSatelliteImagery: true,
    DatePicker: FakeDatePicker,
    shareSheet: { share: jest.fn(async () => undefined) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    googleSignIn: { requestIdToken: jest.fn(async () => 'test-id-token') },
    passkeys: {
      createCredential: jest.fn(async () => ({ id: 'test-credential' })),
      getCredential: jest.fn(async () => ({ id: 'test-credential' })),
    },
    pushGateway: null,
    ...overrides,
  };
}

/** A second call for the same user reads what the first stored, as a restart does. */
export async function createSignedInStore({
  user = TEST_USER,
  services = createTestServices(),
  slices = [],
} = {}) {
  const store = createStore(services, slices);
  await store.dispatch(startSession({ token: `token-of-${user.id}`, user }));
  return store;
}
