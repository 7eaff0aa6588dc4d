import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { TEST_USER } from '../../test/testStore';

test('a signed-out user is sent to sign-in', async () => {
  const { getPathname } = await renderApp('/passport', { user: null });
  expect(getPathname()).toBe('/sign-in');
});

test('a user without a display name is sent to profile setup', async () => {
  const { getPathname } = await renderApp('/', { user: { ...TEST_USER, displayName: '' } });
  expect(getPathname()).toBe('/profile-setup');
});

test('a user with a profile sees the five tabs', async () => {
  await renderApp('/');
  for (const name of ['Explore', 'Rankings', 'Tee times', 'Passport', 'Circle']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});
