import sql from 'sql-template-tag';
import { expect } from './fixtures';
import { searchFor } from './search';
import { signUp } from './signUp';
import { createCourseFeed, createFeedSlot, setClocksToMorning } from './teeSheets';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

/** Signs up, finds a course by `query`, reads its card, and watches its tee-time pin change. */
export async function runFirstVisit({ page, stack }, { query, courseName }) {
  const course = await stack.db.queryRow(sql`
    SELECT courses.id, club_id, clubs.name AS club_name, courses.lat, courses.lng
    FROM courses JOIN clubs ON clubs.id = club_id
    WHERE clubs.name ILIKE ${`${query}%`} AND courses.name = ${courseName}`);
  const title = `${course.clubName} · ${courseName}`;
  await page.context().setGeolocation({ latitude: course.lat, longitude: course.lng });
  const date = await setClocksToMorning(stack, [page]);

  await signUp(page, stack);
  await searchFor(page, query);
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: course.clubName })).toBeVisible();
  await page.getByRole('button', { name: new RegExp(`^${courseName} · 18 holes`) }).click();
  await expect(page.getByLabel(/^Hole 1, par \d.*stroke index \d+/).first()).toBeVisible();

  const feed = await createCourseFeed(stack, course);
  await feed.sendDay(
    date,
    ['07:40', '08:10', '09:20'].map((time) => createFeedSlot(time)),
  );
  await page.goto('/tee-times');
  await page.getByRole('button', { name: 'Show map' }).click();
  const pin = page.getByRole('button', { name: new RegExp(`^${title}, \\d tee times`) });
  await expect(pin).toHaveText('3');

  await feed.patchDay(date, { remove: ['08:10'] });
  await expect(pin).toHaveText('2', { timeout: LIVE_UPDATE_TIMEOUT_MS });
}
