import { readdirSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import SearchRoute from '../app/(member)/search';
import { createNativeServices } from '../native';
import { TEST_BUILD_SETTINGS } from './buildSettings';
import { layOutNativeMaps } from './nativeMap';
import { renderApp } from './renderApp';
import { TEST_USER } from './testStore';

jest.mock('../app/(member)/search', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../app/(member)/search').default),
}));
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  getItemAsync: async () => null,
}));

const ANY_ID = '00000000-0000-4000-8000-0000000000aa';
// Some screens redirect without their parameters.
const QUERY = `?email=ann@marram.test&courseId=${ANY_ID}&date=2027-05-15&slotId=a`;
const ROUTE_FILES = readdirSync('app', { recursive: true }).filter(
  (path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'),
);

function toUrl(routeFile) {
  return `/${routeFile.replace(/\(\w+\)\/|(\/?index)?\.tsx$|\+/g, '').replace(/\[\w+\]/g, ANY_ID)}`;
}

function getUserFor(routeFile) {
  if (routeFile.startsWith('(auth)')) return null;
  return routeFile === 'profile-setup.tsx' ? { ...TEST_USER, displayName: '' } : TEST_USER;
}

test.each(ROUTE_FILES)('%s renders with the release services', async (routeFile) => {
  const crashReporter = { recordError: jest.fn() };
  const { getPathname } = await renderApp(toUrl(routeFile) + QUERY, {
    user: getUserFor(routeFile),
    services: { ...createNativeServices(TEST_BUILD_SETTINGS), crashReporter },
  });
  layOutNativeMaps();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(crashReporter.recordError).not.toHaveBeenCalled();
  expect(getPathname()).toBe(toUrl(routeFile));
});

describe('a screen that throws', () => {
  const error = new Error('Render failed');
  let crashReporter;

  async function openCrashingScreen(initialUrl) {
    const app = await renderApp(initialUrl, { services: { crashReporter } });
    if (initialUrl !== '/search') await act(async () => router.push('/search'));
    return app;
  }

  beforeEach(() => {
    crashReporter = { recordError: jest.fn() };
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    SearchRoute.mockImplementation(() => {
      throw error;
    });
  });

  test('is reported once', async () => {
    await openCrashingScreen('/');
    expect(crashReporter.recordError.mock.calls).toEqual([[error]]);
  });

  test.each(['/', '/search'])(
    'leads back to the tabs, after a launch at %s',
    async (initialUrl) => {
      await openCrashingScreen(initialUrl);
      fireEvent.press(screen.getByRole('button', { name: 'Back to Marram' }));
      expect(await screen.findByLabelText('Passport')).toBeOnTheScreen();
    },
  );
});
