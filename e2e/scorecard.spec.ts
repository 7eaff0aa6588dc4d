import { insertCourseWithHoles, insertTeeSet } from '@marram/dev/database/cardFactories';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { addTeesWithLengths, getHole, insertRemoteClub } from './support/scorecards';

async function insertFullCard(db) {
  const course = await insertCourseWithHoles(db, { club: await insertRemoteClub(db) });
  const insertTee = (length, columns) =>
    insertTeeSet(db, course, { lengths: Array(18).fill(length), ...columns });
  await insertTee(412, { name: 'Blue', rating: 70.9, slope: 129 });
  await insertTee(300, { name: 'Red', rating: 66, slope: 113 });
  await insertTee(300, {
    name: 'Red',
    gender: 'women',
    rating: 71.2,
    slope: 124,
    pars: Array(18).fill(4).with(0, 5),
  });
  return course;
}

test('a golfer fits the card to their index and length', async ({ page, signIn, stack }) => {
  const course = await insertFullCard(stack.db);
  await signIn(page);
  await page.goto(`/course/${course.id}`);
  await expect(getHole(page, 1)).toHaveAccessibleName('Hole 1, par 4, 412 yards, stroke index 1');

  await page.getByRole('button', { name: 'Add your index' }).click();
  await page.getByLabel('Handicap index').fill('13.2');
  await page.getByLabel('Length you like').fill('5500');
  await expect(page.getByRole('button', { name: /^Blue, .*course handicap 14/ })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Your course handicap is 7' })).toBeVisible();
  await expect(getHole(page, 7)).toHaveAccessibleName(/you get 1 stroke$/);
  await expect(getHole(page, 8)).toHaveAccessibleName(/no stroke for you$/);
  await expectNoSeriousAxeViolations(page);
});

test('a viewed card opens offline with the chosen gender and unit', async ({
  page,
  signIn,
  stack,
}) => {
  const course = await insertFullCard(stack.db);
  await signIn(page);
  await page.goto(`/course/${course.id}`);
  await page.getByRole('radio', { name: 'Women' }).click();
  await page.getByRole('radio', { name: 'Metres' }).click();

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline – this may be outdated')).toBeVisible();
  await expect(getHole(page, 1)).toHaveAccessibleName('Hole 1, par 5, 274 metres, stroke index 1');

  await page.getByRole('radio', { name: 'All tees' }).click();
  await expectNoSeriousAxeViolations(page);
});

test('a golfer adds tees from the printed card, then edits and deletes them', async ({
  page,
  signIn,
  stack,
}) => {
  const course = await insertCourseWithHoles(stack.db, { club: await insertRemoteClub(stack.db) });
  await signIn(page);
  await page.goto(`/course/${course.id}`);
  await addTeesWithLengths(page, [95, ...Array(17).fill(400)]);
  await expect(page.getByRole('group', { name: '6,895 yards', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Edit tees' }).click();
  await page.getByLabel('Index, hole 2', { exact: true }).fill('3');
  await expect(page.getByText('Index 3 is on more than one hole.')).toHaveCount(2);
  await expectNoSeriousAxeViolations(page);
  await page.keyboard.type('2');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getHole(page, 3)).toHaveAccessibleName('Hole 3, par 4, 400 yards, stroke index 2');

  await page.getByRole('button', { name: 'Edit tees' }).click();
  await page.getByRole('button', { name: 'Delete tees' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No tees yet' })).toBeVisible();
});
