import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { SHOWCASE } from '@marram/dev/sampleWorld/showcase';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const LINE_HEIGHT = 20;
const [showcaseClub] = SHOWCASE;

test.beforeEach(({ page, signIn }) => signIn(page));

async function openNewClub(page, stack, columns = {}) {
  const club = await insertClub(stack.db, { name: 'Skerry Head', lat: -46, lng: 170, ...columns });
  await insertCourse(stack.db, club);
  await page.goto(`/club/${club.id}`);
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  return club;
}

function createDescription(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`).join('\n');
}

async function countVisibleLines(page) {
  return (await page.getByTestId('club-description').boundingBox()).height / LINE_HEIGHT;
}

test('check 5: a 12-line description shows five lines, and a tap expands it', async ({
  page,
  stack,
}) => {
  await openNewClub(page, stack, { description: createDescription(12) });
  await expect(page.getByRole('button', { name: 'Read more' })).toBeVisible();
  expect(await countVisibleLines(page)).toBe(5);

  await page.getByTestId('club-description').click();
  await expect.poll(() => countVisibleLines(page)).toBe(12);
  await page.getByRole('button', { name: 'Show less' }).click();
  await expect.poll(() => countVisibleLines(page)).toBe(5);
});

test('a description offers to expand at six lines and not at five', async ({ page, stack }) => {
  const lineThatWrapsAt320 = 'Firm greens, deep bunkers and a steady wind.';
  await page.setViewportSize({ width: 320, height: 640 });
  await openNewClub(page, stack, { description: `${createDescription(4)}\n${lineThatWrapsAt320}` });
  await expect(page.getByRole('button', { name: 'Read more' })).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('button', { name: 'Read more' })).toBeHidden();
  expect(await countVisibleLines(page)).toBe(5);
});

test('a course card leads to its layout, and Back returns to the club', async ({ page }) => {
  const [course] = showcaseClub.courses;
  await page.goto(`/club/${showcaseClub.id}`);
  await expect(page.getByRole('article')).toHaveCount(3);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: `${course.name} · 18 holes` }).click();
  await expect(page).toHaveURL(`/course/${course.id}`);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: showcaseClub.name })).toBeVisible();
});

test('a rank opens its list', async ({ page }) => {
  await page.goto(`/club/${showcaseClub.id}`);
  await page.getByRole('button', { name: /^No\. \d+ World Top 100/ }).click();
  await expect(page).toHaveURL(/\/rankings\?listId=/);
  await expect(page.getByRole('heading', { name: 'Rankings' })).toBeVisible();
});

test('the header draws from the tapped row before the club has loaded', async ({ page, stack }) => {
  const position = { lat: -50, lng: 166 };
  const neighbor = await insertClub(stack.db, {
    name: 'Gannet Bay',
    accessType: 'resort',
    town: 'Oban',
    ...position,
  });
  await openNewClub(page, stack, position);
  await page.route(`**/clubs/${neighbor.id}`, () => undefined);

  await page.getByRole('button', { name: 'Gannet Bay' }).click();
  await expect(page.getByRole('heading', { name: 'Gannet Bay' })).toBeVisible();
  await expect(page.getByText(/^Resort · Oban · [\d,]+ mi$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a visited club opens while the server is unreachable', async ({ page, stack }) => {
  await page.goto(`/club/${showcaseClub.id}`);
  await expect(page.getByRole('article')).toHaveCount(3);

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('status').first()).toContainText('Offline – this may be outdated');
  await expect(page.getByRole('heading', { name: showcaseClub.name })).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('a saved club is on the want-to-play list', async ({ page, stack }) => {
  await openNewClub(page, stack);
  await page.getByRole('button', { name: 'Save to want to play' }).click();
  await expect(page.getByRole('alert')).toContainText('Saved');

  await page.goto('/passport');
  await page.getByRole('button', { name: 'Skerry Head' }).click();
  await expect(page.getByRole('button', { name: 'Remove from want to play' })).toBeVisible();
});

test('a suggested correction reaches the editors', async ({ page, stack }) => {
  const club = await openNewClub(page, stack);
  await page.getByRole('button', { name: 'Suggest a correction' }).click();
  await page.getByRole('radio', { name: 'Closed for good' }).click();
  await page.getByRole('textbox', { name: 'Correction' }).fill('It closed in 2025.');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Send to editors' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('Our editors will check it');
  const rows = await stack.db.queryRows(
    sql`SELECT topic, text FROM corrections WHERE club_id = ${club.id}`,
  );
  expect(rows).toEqual([{ topic: 'closed', text: 'It closed in 2025.' }]);
});
