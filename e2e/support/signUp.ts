import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';

/** Types the latest code that was mailed to `email`, once the code screen is open. */
export async function enterMailedCode(page, stack, email) {
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeVisible();
  const mail = stack.mails.findLast(({ to }) => to === email);
  await codeField.fill(/\b\d{6}\b/.exec(mail.text)[0]);
}

/** Fills in Profile setup with a unique handle, and waits for Explore. */
export async function completeProfile(page, { displayName = 'Ada Links', town = 'Monterey' } = {}) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill(`ada_${randomUUID().slice(0, 8)}`);
  await page.getByRole('button', { name: 'Home region' }).click();
  const picker = page.getByRole('dialog', { name: 'Home region' });
  await picker.getByRole('searchbox').fill(town);
  await picker.getByRole('button', { name: town }).first().click();
  await page.getByRole('button', { name: 'Start exploring' }).click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
}

/** Signs up by mailed code and completes the profile, ending on Explore. Resolves to the address. */
export async function signUp(page, stack, profile = {}) {
  const email = `${randomUUID()}@marram.test`;
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await enterMailedCode(page, stack, email);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await completeProfile(page, profile);
  return email;
}
