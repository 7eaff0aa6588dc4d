import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const TEXT = 'Firm greens and a warm welcome.';
let user, club, course;

test.beforeEach(async ({ page, stack, signIn }) => {
  user = await signIn(page);
  club = await insertClub(stack.db, { name: 'Fulmar Links', lat: -44, lng: -176 });
  course = await insertCourse(stack.db, club, { name: 'Headland' });
});

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getTextField(page) {
  return page.getByRole('textbox', { name: 'Your review' });
}

async function openCourseReviewForm(page) {
  await getButton(page, 'Write review').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Headland' }).click();
}

async function fillReview(page, stars = 4) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await getTextField(page).fill(TEXT);
}

function postFromOtherDevice(stack) {
  const review = {
    targetType: 'course',
    targetId: course.id,
    stars: 2,
    text: 'Written on another device.',
  };
  return stack.callApi(user.token, 'POST', '/reviews', review);
}

function listStoredReviews(stack) {
  return stack.db.queryRows(sql`SELECT stars, text FROM reviews WHERE user_id = ${user.id}`);
}

/** Review n is n days old and has n % 5 + 1 stars. The even ones are of the course. */
function insertNumberedReviews(stack, count) {
  return stack.db.execute(sql`
    WITH authors AS (
      INSERT INTO users (display_name) SELECT 'Reviewer' FROM generate_series(1, ${count}) RETURNING id
    )
    INSERT INTO reviews (user_id, club_id, course_id, stars, text, created_at)
    SELECT id, ${club.id}, CASE WHEN n % 2 = 0 THEN ${course.id}::uuid END, n % 5 + 1,
      'This is review number ' || n || '.', now() - n * interval '1 day'
    FROM (SELECT id, row_number() OVER () AS n FROM authors) AS numbered`);
}

test('check 11: a second review of a course opens the first for editing', async ({
  page,
  stack,
}) => {
  await page.goto(`/club/${club.id}`);
  await expect(page.getByText('No ratings yet')).toBeVisible();
  await openCourseReviewForm(page);
  await fillReview(page);
  await expect(page.getByText('31 / 2,000')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Rated 4.0 out of 5 from 1 review')).toBeVisible();

  await openCourseReviewForm(page);
  await expect(page.getByRole('heading', { name: 'Edit review' })).toBeVisible();
  await expect(getTextField(page)).toHaveValue(TEXT);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Rated 5.0 out of 5 from 1 review')).toBeVisible();
  expect(await listStoredReviews(stack)).toEqual([{ stars: 5, text: TEXT }]);
});

test('the form names what is missing, and asks before it discards text', async ({ page }) => {
  await page.goto(`/club/${club.id}`);
  await openCourseReviewForm(page);
  await getTextField(page).fill('Too short');
  await getButton(page, 'Post review').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose from 1 to 5 stars.',
    'Use 20 to 2,000 characters.',
  ]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextField(page)).toHaveValue('Too short');
});

test('a review written and edited offline is pending, and then syncs once', async ({
  page,
  context,
  stack,
}) => {
  await page.goto(`/club/${club.id}`);
  await openCourseReviewForm(page);
  await context.setOffline(true);
  await fillReview(page);
  await getButton(page, 'Post review').click();
  await getButton(page, 'Edit review').click();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('article')).toContainText('Pending sync');

  await context.setOffline(false);
  await expect(getButton(page, 'Rated 3.0 out of 5 from 1 review')).toBeVisible();
  await expect(page.getByRole('article')).not.toContainText('Pending sync');
  expect(await listStoredReviews(stack)).toEqual([{ stars: 3, text: TEXT }]);
});

test('a refused save keeps the text, which can then replace the stored review', async ({
  page,
  stack,
}) => {
  await page.goto(`/club/${club.id}`);
  await openCourseReviewForm(page);
  await fillReview(page);
  await postFromOtherDevice(stack);
  await getButton(page, 'Post review').click();
  await expect(page.getByRole('status')).toContainText('You’ve already reviewed this course.');
  await expect(getTextField(page)).toHaveValue(TEXT);

  await getButton(page, 'Save changes').click();
  await expect.poll(() => listStoredReviews(stack)).toEqual([{ stars: 4, text: TEXT }]);
});

test('deleting the only review leaves the club unrated', async ({ page, stack }) => {
  await postFromOtherDevice(stack);
  await page.goto(`/club/${club.id}`);
  await getButton(page, 'Delete review').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No ratings yet')).toBeVisible();
  await expect(page.getByRole('article')).toBeHidden();
});

test('the list filters by target and stars, and sorts', async ({ page, stack }) => {
  await insertNumberedReviews(stack, 10);
  await page.goto(`/club/${club.id}`);
  await getButton(page, 'All 10 reviews').click();
  const reviews = page.getByRole('article');

  await page.getByRole('radio', { name: 'Headland, 5' }).click();
  await expect(reviews).toHaveCount(5);
  await page.getByRole('radio', { name: 'Lowest' }).click();
  await expect(reviews).toContainText([10, 6, 2, 8, 4].map((number) => `number ${number}.`));
  await page.getByRole('checkbox', { name: '5 stars, 1 review' }).click();
  await expect(reviews).toHaveText([/number 4\./]);
  await expectNoSeriousAxeViolations(page);
});

test('the list loads further pages as it scrolls', async ({ page, stack }) => {
  await insertNumberedReviews(stack, 45);
  await page.goto(`/club/${club.id}/reviews`);
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('article').filter({ hasText: 'number 45.' })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('a reported review reaches the editors', async ({ page, stack }) => {
  await insertNumberedReviews(stack, 1);
  await page.goto(`/club/${club.id}`);
  await getButton(page, 'Report the review by Reviewer').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const reports = await stack.db.queryRows(
    sql`SELECT reason FROM reports WHERE reporter_id = ${user.id}`,
  );
  expect(reports).toEqual([{ reason: 'spam' }]);
});
