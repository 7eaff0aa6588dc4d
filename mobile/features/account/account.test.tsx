import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { TEST_USER } from '../../test/testStore';

const NEW_USER = { ...TEST_USER, displayName: '', homeName: null, homeLat: null, homeLng: null };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const renderSignIn = (options?) => renderApp('/sign-in', { user: null, ...options });

describe('sign-in', () => {
  test('each field has a label, a hint and an autofill type', async () => {
    await renderSignIn({ handlers: { 'POST /auth/email/code': '' } });
    const expectField = (label, autoComplete) =>
      expect(screen.getByLabelText(label).props).toMatchObject({
        autoComplete,
        accessibilityHint: expect.stringMatching(/\w/),
      });

    pressButton('Use a password instead');
    expectField('E-mail', 'username');
    expectField('Password', 'current-password');
    typeText('E-mail', 'ada@marram.test');
    pressButton('Forgot password?');
    await screen.findByLabelText('Code');
    expectField('Code', 'one-time-code');
    expectField('New password', 'new-password');
  });

  test.each(['E-mail', 'Password'])(
    'the %s field is linked to its label for TalkBack',
    async (label) => {
      await renderSignIn();
      pressButton('Use a password instead');
      const { id } = screen.getByText(label, { includeHiddenElements: true }).props;
      expect(screen.getByLabelText(label).props['aria-labelledby']).toMatch(id);
    },
  );

  test('a failed code request keeps the screen and the typed address', async () => {
    const { getPathname } = await renderSignIn();
    typeText('E-mail', 'ada@marram.test');
    pressButton('Continue');
    await screen.findByText(/can’t be reached/);
    expect(getPathname()).toBe('/sign-in');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@marram.test');
  });

  test.each([
    ['is dismissed', async () => null, /was cancelled/],
    ['fails on the device', () => Promise.reject(new Error('No browser')), /didn’t work/],
    ['is refused by the server', async () => 'id-token', /Token refused/],
  ])(
    'a Google sign-in that %s shows a toast and stops its spinner',
    async (_name, requestIdToken, expectedMessage) => {
      await renderSignIn({
        services: { googleSignIn: { requestIdToken } },
        handlers: {
          'POST /auth/google': createErrorReply(401, 'Token refused', 'invalid_id_token'),
        },
      });
      pressButton('Continue with Google');
      await screen.findByText(expectedMessage);
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
    },
  );

  test('a build without Google or passkeys offers only e-mail', async () => {
    await renderSignIn({ services: { googleSignIn: null, passkeys: null } });
    expect(screen.queryByRole('button', { name: /Google|passkey/ })).toBeNull();
  });
});

describe('profile setup', () => {
  test('the handle follows the name until it is edited', async () => {
    await renderApp('/', { user: NEW_USER });
    typeText('Display name', 'Ada Links');
    await waitFor(() => expect(screen.getByLabelText('Handle')).toHaveDisplayValue('ada_links'));
    typeText('Handle', 'birdie');
    typeText('Display name', 'Ada Lovelace');
    await waitFor(() => expect(screen.getByLabelText('Handle')).toHaveDisplayValue('birdie'));
  });

  test("the device's position can be the home region, rounded to a kilometre", async () => {
    const locator = { getPosition: async () => ({ lat: 56.34321, lng: -2.80123 }) };
    await renderApp('/', { user: NEW_USER, services: { locator } });
    pressButton(/Home region/);
    pressButton('Use my location');
    expect(await screen.findByText('Near 56.34, -2.80')).toBeOnTheScreen();
  });

  test('a short name and a missing home region show their errors', async () => {
    await renderApp('/', { user: NEW_USER });
    typeText('Display name', 'A');
    pressButton('Start exploring');
    expect(await screen.findByText('Enter a name of 2 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your home region.')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a notification toggle applies while offline', async () => {
    await renderApp('/settings');
    fireEvent.press(screen.getByRole('switch', { name: 'Mentions' }));
    expect(
      await screen.findByRole('switch', { name: 'Mentions', checked: false }),
    ).toBeOnTheScreen();
  });

  test('sign-out asks first when a change has not synced', async () => {
    await renderApp('/settings');
    fireEvent.press(screen.getByRole('switch', { name: 'Mentions' }));
    pressButton('Sign out');
    expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
  });
});
