import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { searchFor } from './support/search';

test.beforeEach(async ({ page, signIn }) => {
  await signIn(page);
  await page.goto('/');
});

test('check 4: going back from a club restores the query, results and scroll position', async ({
  page,
}) => {
  await searchFor(page, 'pines');
  const results = page.getByRole('button', { name: /pines/i });
  await page.getByRole('button', { name: /more courses/ }).click();
  await expectNoSeriousAxeViolations(page);
  await results.nth(14).scrollIntoViewIfNeeded();
  const expectedTexts = await results.allTextContents();
  const expectedBox = await results.first().boundingBox();
  expect(expectedBox.y).toBeLessThan(0);

  await results.nth(14).click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('pines');
  await expect(results).toHaveText(expectedTexts);
  await expect.poll(() => results.first().boundingBox()).toEqual(expectedBox);
});

test('choosing a place recentres the map', async ({ page, stack }) => {
  const club = await insertClub(stack.db, { name: 'Puffin Moor', lat: 64.13, lng: -21.88 });
  await insertCourse(stack.db, club);
  await searchFor(page, 'reykjavik');
  await page.getByRole('button', { name: 'Reykjavík, Iceland' }).click();
  await expect(page.getByRole('button', { name: 'Puffin Moor' })).toBeInViewport();
});

test('a search that led to a club is offered again after a restart', async ({ page }) => {
  await searchFor(page, 'cormorant');
  await page.getByRole('button', { name: /Cormorant Point Links · Bluff/ }).click();
  await page.goto('/search');
  await page.getByRole('button', { name: 'cormorant', exact: true }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('cormorant');
});
