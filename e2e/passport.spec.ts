import { logRound } from '@marram/backend/services/rounds';
import { insertCourseWithHoles, insertRatedCourse } from '@marram/dev/database/cardFactories';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { addTeesWithLengths, insertRemoteClub, REMOTE_CLUB_NAME } from './support/scorecards';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRoundRow = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${REMOTE_CLUB_NAME} · .*${text}`) });

/** Opens the passport of a new golfer who has played a round for each of `totals`. */
async function openPassport({ page, signIn, stack: { db } }, totals) {
  const tee = await insertRatedCourse(db, { club: await insertRemoteClub(db) });
  const user = await signIn(page);
  for (const totalStrokes of totals) {
    const round = { ...tee, id: crypto.randomUUID(), playedOn: '2026-05-01', totalStrokes };
    await logRound({ db, getCurrentTime: () => new Date() }, user.id, round);
  }
  const cardResponse = page.waitForResponse(`**/courses/${tee.courseId}/holes`);
  await page.goto('/passport');
  await (await cardResponse).finished();
  await expect(getRoundRow(page, 'strokes')).toHaveCount(totals.length);
  return { ...tee, userId: user.id };
}

async function openRoundForm(page) {
  await getButton(page, 'Log round').click();
  await getButton(page, new RegExp(`^${REMOTE_CLUB_NAME}`)).click();
}

async function saveTotal(page, total) {
  await page.getByRole('radio', { name: 'Total only' }).click();
  await page.getByLabel('Total strokes').fill(String(total));
  await getButton(page, 'Save').click();
}

async function listStoredTotals(db, userId) {
  const rows = await db.queryRows(
    sql`SELECT total_strokes FROM rounds WHERE user_id = ${userId} ORDER BY sequence`,
  );
  return rows.map((row) => row.totalStrokes);
}

test('check 2: a new passport has no index and no badges', async ({ page, signIn }) => {
  await signIn(page);
  await page.goto('/passport');
  await expect(getButton(page, 'Handicap index: Not established')).toBeVisible();
  await expect(page.getByRole('group', { name: /badge\. Not earned/ })).toHaveCount(4);
  await expectNoSeriousAxeViolations(page);
});

test('check 3: a third round establishes the index', async ({ page, signIn, stack }) => {
  await openPassport({ page, signIn, stack }, [95, 92]);
  await expect(page.getByRole('group', { name: /^First round badge\. Earned/ })).toBeVisible();

  await openRoundForm(page);
  for (const score of [3, ...Array(17).fill(5)]) await getButton(page, `${score} strokes`).click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Handicap index: 14.0').click();
  const countingRound = getRoundRow(page, 'Counts');
  await expect(countingRound).toHaveAccessibleName(/differential 16\.0/);
  await expectNoSeriousAxeViolations(page);

  await countingRound.click();
  await expect(
    page.getByRole('group', { name: 'Hole 1, par 4, stroke index 1, scored 3' }),
  ).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('check 10: a round logged offline syncs and updates the index', async ({
  page,
  context,
  signIn,
  stack,
}) => {
  await openPassport({ page, signIn, stack }, [95, 92, 90]);
  await context.setOffline(true);
  await openRoundForm(page);
  await saveTotal(page, 84);
  await expect(getRoundRow(page, '84 strokes · Pending sync')).toBeVisible();
  await expect(getButton(page, 'Handicap index: 16.0')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, 'Handicap index: 11.0')).toBeVisible();
  await expect(getRoundRow(page, '84 strokes$')).toBeVisible();
});

test('tees added offline rate a round that is logged offline, across a restart', async ({
  page,
  signIn,
  stack,
}) => {
  const course = await insertCourseWithHoles(stack.db, { club: await insertRemoteClub(stack.db) });
  await signIn(page);
  await page.goto(`/course/${course.id}`);
  await getButton(page, 'Log a round here').click();
  await expect(page.getByText(/this round doesn’t count for your handicap/)).toBeVisible();

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await addTeesWithLengths(page, []);
  await saveTotal(page, 88);
  await expect(getRoundRow(page, 'Yellow tees.*Pending sync')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/passport');
  await getRoundRow(page, '88 strokes$').click();
  await expect(page.getByRole('group', { name: '18.0 differential' })).toBeVisible();
});

test('rounds are edited and deleted before they sync', async ({ page, context, signIn, stack }) => {
  const { userId } = await openPassport({ page, signIn, stack }, [95]);
  await context.setOffline(true);
  for (const total of [81, 82]) {
    await openRoundForm(page);
    await saveTotal(page, total);
  }
  await getRoundRow(page, '81 strokes').click();
  await getButton(page, 'Edit round').click();
  await saveTotal(page, 79);
  await getRoundRow(page, '82 strokes').click();
  await getButton(page, 'Delete round').click();
  await getButton(page, 'Delete').click();
  await expect(getRoundRow(page, 'Pending sync')).toHaveAccessibleName(/79 strokes/);

  await context.setOffline(false);
  await expect.poll(() => listStoredTotals(stack.db, userId)).toEqual([95, 79]);
});

test('a reply lost after the server saved does not double the round', async ({
  page,
  signIn,
  stack,
}) => {
  const { userId } = await openPassport({ page, signIn, stack }, [95]);
  await page.route(`${stack.apiUrl}/rounds`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openRoundForm(page);
  await saveTotal(page, 84);
  await expect(getRoundRow(page, 'Pending sync')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(getRoundRow(page, '84 strokes$')).toBeVisible();
  expect(await listStoredTotals(stack.db, userId)).toEqual([95, 84]);
});

test('a refused round stays as a draft that can be fixed', async ({
  page,
  context,
  signIn,
  stack,
}) => {
  const { teeSetId } = await openPassport({ page, signIn, stack }, [95]);
  await context.setOffline(true);
  await openRoundForm(page);
  await saveTotal(page, 84);
  await stack.db.execute(sql`DELETE FROM tee_sets WHERE id = ${teeSetId}`);

  await context.setOffline(false);
  await getRoundRow(page, '84 strokes · Draft: Those tees aren’t on this course’s card').click();
  await getButton(page, 'Fix and resend').click();
  await expect(page.getByRole('button', { name: 'Add tees' })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getRoundRow(page, '84 strokes$')).toBeVisible();
});

test('a shared passport opens for anyone until its link is revoked', async ({
  page,
  secondPage,
  signIn,
  stack,
}) => {
  await openPassport({ page, signIn, stack }, [95]);
  await getButton(page, 'Share passport').click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Share link').click();
  const sharedText = await page.getByRole('dialog', { name: 'Share sheet' }).innerText();
  await getButton(page, 'Done').click();

  await secondPage.goto(sharedText.match(/http\S+/)[0]);
  await expect(secondPage.getByRole('heading', { name: 'Test Golfer' })).toBeVisible();
  await expect(secondPage.getByText(REMOTE_CLUB_NAME)).toBeVisible();
  await expectNoSeriousAxeViolations(secondPage);

  await getButton(page, 'Revoke link').click();
  await expect(getButton(page, 'Revoke link')).toBeHidden();
  await secondPage.reload();
  await expect(
    secondPage.getByRole('heading', { name: 'This passport isn’t shared' }),
  ).toBeVisible();
});
