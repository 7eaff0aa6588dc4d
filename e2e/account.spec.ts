import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { completeProfile, enterMailedCode } from './support/signUp';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getExploreTab = (page) => page.getByRole('tab', { name: 'Explore', selected: true });

async function countUsers(stack) {
  return (await stack.db.queryRow(sql`SELECT count(*) FROM users`)).count;
}

test('check 1: Google sign-in on a new install adds one user and opens Profile setup', async ({
  page,
  stack,
}) => {
  const initialUserCount = await countUsers(stack);
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  expect(await countUsers(stack)).toBe(initialUserCount + 1);
  await expectNoSeriousAxeViolations(page);
  await completeProfile(page);
});

test('check 12: each sign-in field is exposed with its label and role', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Use a password instead').click();
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - heading "Marram"
    - textbox "E-mail"
    - textbox "Password"
    - button "Show password"
    - button "Sign in"
    - button "Continue with Google"
    - button "Sign in with a passkey"
  `);
  await expectNoSeriousAxeViolations(page);

  await getField(page, 'E-mail').fill(`${randomUUID()}@marram.test`);
  await getButton(page, 'Forgot password?').click();
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - heading "Reset your password"
    - textbox "Code"
    - textbox "New password"
  `);
  await expectNoSeriousAxeViolations(page);
});

test('a password reset signs the other device out, where the new password works', async ({
  page,
  secondPage,
  signIn,
  stack,
}) => {
  const { email } = await signIn(secondPage);
  await secondPage.goto('/settings');
  await expect(getButton(secondPage, 'Add a passkey')).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Use a password instead').click();
  await getField(page, 'E-mail').fill(email.toUpperCase());
  await getField(page, 'Password').fill('a forgotten password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await getButton(page, 'Forgot password?').click();
  await enterMailedCode(page, stack, email);
  await getField(page, 'New password').fill('a memorable password');
  await getButton(page, 'Confirm').click();
  await expect(getExploreTab(page)).toBeVisible();

  await expect(secondPage.getByText('You’ve been signed out')).toBeVisible();
  await getButton(secondPage, 'Use a password instead').click();
  await getField(secondPage, 'E-mail').fill(email);
  await getField(secondPage, 'Password').fill('a memorable password');
  await secondPage.keyboard.press('Enter');
  await expect(getExploreTab(secondPage)).toBeVisible();
});

test('a passkey is added, signs in, and stops working once it is removed', async ({
  page,
  context,
  signIn,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signIn(page);
  await page.goto('/settings');
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in with a passkey').click();
  await expect(getExploreTab(page)).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Last used')).toBeHidden();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText('That passkey no longer works');
});

test('a profile edit reports a taken handle, then saves the name and photo', async ({
  page,
  createUser,
  signIn,
  stack,
}) => {
  const otherUser = await createUser();
  const user = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await getField(page, 'Display name').fill('Renée Dune');
  await getField(page, 'Handle').fill(otherUser.handle);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'green' } });
  await (
    await fileChooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await image.png().toBuffer() });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await expectNoSeriousAxeViolations(page);

  await getField(page, 'Handle').fill(user.handle);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Edit profile · Renée Dune' })).toBeVisible();
  expect((await stack.callApi(user.token, 'GET', '/me')).photoUrl).toContain('/media/');
});

test('units and notification toggles survive a restart', async ({ page, signIn, stack }) => {
  const user = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await page.getByRole('switch', { name: 'Messages' }).click();
  await page.getByRole('switch', { name: 'Circle activity' }).click();
  await expect
    .poll(async () => (await stack.callApi(user.token, 'GET', '/me')).mutedNotificationTypes)
    .toEqual(['message', 'circle_activity']);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  await expectNoSeriousAxeViolations(page);
});

test('Data credits names each source', async ({ page, signIn }) => {
  await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Data credits' }).click();
  for (const name of ['GeoNames', 'OpenGolfAPI', 'OpenStreetMap']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectNoSeriousAxeViolations(page);
});

test('deletion asks first, then removes the account from the server and the device', async ({
  page,
  signIn,
  stack,
}) => {
  const user = await signIn(page);
  const findUserRows = () => stack.db.queryRows(sql`SELECT FROM users WHERE id = ${user.id}`);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog', { name: 'Delete your account?' })).toBeVisible();
  expect(await findUserRows()).toHaveLength(1);

  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await findUserRows()).toHaveLength(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});
