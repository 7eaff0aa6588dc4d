import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { SHOWCASE } from '@marram/dev/sampleWorld/showcase';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { expectHoleFramed, getTeeMarker, skipThroughFlight } from './support/flyover';

const COURSE_PATH = `/course/${SHOWCASE[0].courses[0].id}`;

test.beforeEach(({ page, signIn }) => signIn(page));

test('a flyover leaves the tee behind, and ends with the whole hole in view', async ({ page }) => {
  await page.clock.install();
  await page.goto(COURSE_PATH);
  await expectHoleFramed(page);
  await expectNoSeriousAxeViolations(page);

  // With the clock stopped, the flight cannot end before a slow machine has looked at it.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.getByRole('button', { name: 'Play flyover' }).click();
  await page.clock.runFor(50);
  await page.clock.fastForward(5000);
  await page.clock.runFor(50);
  await expect(getTeeMarker(page)).not.toBeInViewport();

  await page.clock.resume();
  await skipThroughFlight(page);
  await expectHoleFramed(page);
});

test('"Next hole" selects the next hole and flies it', async ({ page }) => {
  await page.clock.install();
  await page.goto(COURSE_PATH);
  await page.getByRole('button', { name: 'Next hole' }).click();
  await expect(page.getByRole('tab', { name: 'Hole 2', selected: true })).toBeVisible();
  await skipThroughFlight(page);
});

test('with reduced motion, each hole is framed and nothing plays', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(COURSE_PATH);
  await page.getByRole('tab', { name: 'Hole 5' }).click();
  await expectHoleFramed(page);
  await expect(page.getByRole('button', { name: /flyover/ })).toBeHidden();
});

test('a course without hole positions shows its site and says so', async ({ page, stack }) => {
  const course = await insertCourse(stack.db, await insertClub(stack.db, { lat: 64, lng: -21 }));
  await page.goto(`/course/${course.id}`);
  await expect(page.getByRole('img', { name: 'Course location' })).toBeInViewport();
  await expect(page.getByText('This course’s holes aren’t mapped yet.')).toBeVisible();
});
