import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

test('an unknown link offers the way back to Explore', async ({ page, signIn }) => {
  await signIn(page);
  await page.goto('/no-such-screen');
  await expect(page.getByRole('heading', { name: 'Out of bounds' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Go to Explore' }).click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
});
