import { readdirSync } from 'node:fs';
import { act } from '@testing-library/react-native';
import { createNativeServices } from '../native';
import { TEST_BUILD_SETTINGS } from './buildSettings';
import { layOutNativeMaps } from './nativeMap';
import { renderApp } from './renderApp';
import { TEST_USER } from './testStore';

const ANY_ID = '00000000-0000-4000-8000-0000000000aa';
const ROUTE_FILES = readdirSync('app', { recursive: true }).filter(
  (path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'),
);

function toUrl(routeFile) {
  return `/${routeFile.replace(/\(\w+\)\/|(index)?\.tsx$|\+/g, '').replace(/\[\w+\]/g, ANY_ID)}`;
}

function getUserFor(routeFile) {
  if (routeFile.startsWith('(auth)')) return null;
  return routeFile === 'profile-setup.tsx' ? { ...TEST_USER, displayName: '' } : TEST_USER;
}

test.each(ROUTE_FILES)('%s renders with the release services', async (routeFile) => {
  const crashReporter = { recordError: jest.fn() };
  const { getPathname } = await renderApp(toUrl(routeFile), {
    user: getUserFor(routeFile),
    services: { ...createNativeServices(TEST_BUILD_SETTINGS), crashReporter },
  });
  layOutNativeMaps();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(crashReporter.recordError).not.toHaveBeenCalled();
  expect(getPathname()).toBe(toUrl(routeFile));
});
