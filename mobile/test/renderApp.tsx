import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../features/shell/AppProviders';
import { featureSlices } from '../features/shell/featureSlices';
import { restoreSession, startSession } from '../lib/session';
import { createStore } from '../lib/store/createStore';
import { installFakeApi } from './fakeApi';
import { createTestServices, TEST_USER } from './testStore';

/**
 * Renders the app's real routes at `url`, under Jest's fake timers. `user: null` is signed out.
 * See installFakeApi for `handlers`.
 */
export async function renderApp(url, { handlers = {}, user = TEST_USER, services = {} } = {}) {
  const requests = installFakeApi({ 'GET /me': user, ...handlers });
  const allServices = createTestServices(services);
  const store = createStore(allServices, featureSlices);
  await store.dispatch(user ? startSession({ token: 'test-token', user }) : restoreSession());

  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={allServices} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { store, requests, getPathname: () => view.getPathname() };
}
