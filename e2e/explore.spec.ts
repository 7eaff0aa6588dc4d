import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import { expect, expectNoSeriousAxeViolations, test as baseTest } from './support/fixtures';
import { createCourseFeed, createFeedSlot, setClocksToMorning } from './support/teeSheets';

const KM_PER_DEGREE = 111.2;
const TOWN_TIME_ZONE = 'Australia/Perth';
let townCount = 0;

const test = baseTest.extend({
  /** Puts the device in its own empty part of Western Australia, where the test adds clubs. */
  town: async ({ stack, context }, provide) => {
    townCount += 1;
    const center = { lat: -22, lng: 117 + townCount };
    await context.setGeolocation({ latitude: center.lat, longitude: center.lng });

    async function addCourse(name, northKm, { course, ...clubColumns } = {}) {
      const club = await insertClub(stack.db, {
        name,
        lat: center.lat + northKm / KM_PER_DEGREE,
        lng: center.lng,
        timeZone: TOWN_TIME_ZONE,
        accessType: 'public',
        ...clubColumns,
      });
      return { ...(await insertCourse(stack.db, club, course)), club };
    }
    await provide({ addCourse });
  },
});

test.use({ timezoneId: TOWN_TIME_ZONE });

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRows = (page) => page.getByRole('button', { name: /\d mi · / });

test('a golfer narrows the courses to a public 18 to walk, around 6,000 yards, not yet played', async ({
  page,
  signIn,
  stack,
  town,
}) => {
  const user = await signIn(page);
  async function addWalkableCourse(name, northKm, { holeLength = 335, ...columns } = {}) {
    const { id: courseId } = await town.addCourse(name, northKm, {
      facilities: ['walking'],
      ...columns,
    });
    const teeSet = {
      name: 'White',
      gender: 'men',
      unit: 'yd',
      lengths: Array(18).fill(holeLength),
    };
    await insertRow(stack.db, 'tee_sets', { courseId, ...teeSet });
    return courseId;
  }
  await addWalkableCourse('Spinifex Links', 38);
  await addWalkableCourse('Distant Downs', 45);
  await addWalkableCourse('Members Only', 2, { accessType: 'private' });
  await addWalkableCourse('Cart Path Park', 4, { facilities: ['carts'] });
  await addWalkableCourse('Short Hills', 6, { holeLength: 220 });
  await addWalkableCourse('Long Plains', 8, { holeLength: 410 });
  await town.addCourse('Little Nine', 10, { course: { holes: 9 } });
  const courseId = await addWalkableCourse('Old Favourite', 12);
  await insertRow(stack.db, 'rounds', {
    userId: user.id,
    courseId,
    playedOn: '2026-05-01',
    totalStrokes: 90,
  });

  await page.goto('/');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: '25 mi, 7' }).click();
  await page.getByRole('checkbox', { name: 'Public, 6' }).click();
  await page.getByRole('checkbox', { name: '18, 5' }).click();
  await page.getByRole('checkbox', { name: 'Walking, 4' }).click();
  await page.getByRole('switch', { name: 'Not played yet, 3' }).click();
  for (const [name, offsetX] of [
    ['Shortest length', 191],
    ['Longest length', -82],
  ]) {
    const thumb = page.getByRole('slider', { name });
    await thumb.hover();
    const { x, y, width, height } = await thumb.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 5 });
    await page.mouse.up();
  }
  await expect(page.getByRole('dialog').getByText('5,800 – 6,400 yd')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Show 1 course').click();
  await getButton(page, 'Show list').click();
  await expect(getRows(page)).toHaveText([/Spinifex Links.*Public · 18 holes · 6,030 yd/]);
  await expectNoSeriousAxeViolations(page);
});

test('a cluster zooms in to two courses at one point, and each can be previewed', async ({
  page,
  signIn,
  stack,
  town,
}) => {
  const { club } = await town.addCourse('Twin Gums', 2, { course: { name: 'North' } });
  await insertCourse(stack.db, club, { name: 'South' });
  await signIn(page);
  await page.goto('/');

  await getButton(page, '2 courses, zoom in').click();
  for (const title of ['Twin Gums · North', 'Twin Gums · South']) {
    await getButton(page, title).click();
    await expect(page.getByRole('region', { name: 'Course preview' })).toContainText(title);
  }
});

test('a course with tee times leads through its preview card to the club', async ({
  page,
  signIn,
  stack,
  town,
}) => {
  const date = await setClocksToMorning(stack, [page], TOWN_TIME_ZONE);
  const feed = await createCourseFeed(stack, await town.addCourse('Mulga Flats', 3));
  await feed.sendDay(date, [createFeedSlot('07:40')]);
  await town.addCourse('Walk-up Wells', 4);
  await signIn(page);
  await page.goto('/');

  await getButton(page, 'Has tee times').click();
  await page.getByRole('radio', { name: '$70, 1' }).click();
  await getButton(page, 'Show 1 course').click();
  await getButton(page, 'Mulga Flats').click();
  await expect(page.getByRole('button', { name: /^7:40.*\$68/ })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await getButton(page, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Mulga Flats' })).toBeVisible();
});

test('a filter offers the courses that it drops for an unknown value', async ({
  page,
  signIn,
  town,
}) => {
  await town.addCourse('Known Knolls', 2);
  await town.addCourse('Mystery Mesa', 9, { accessType: null });
  await signIn(page);
  await page.goto('/');

  await getButton(page, 'Access').click();
  await page.getByRole('checkbox', { name: 'Public, 1', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Include 1 course of unknown access' }).click();
  await expect(getButton(page, 'Show 2 courses')).toBeVisible();
});

test.describe('when no course in view matches', () => {
  test.beforeEach(async ({ page, signIn, town }) => {
    await town.addCourse('Town Common', 2);
    await town.addCourse('Faraway Resort', 161, { accessType: 'resort' });
    await signIn(page);
    await page.goto('/');
    await getButton(page, 'Access').click();
    await page.getByRole('checkbox', { name: 'Resort, 0' }).click();
    await getButton(page, 'No courses match').click();
  });

  test('Explore offers to remove the filter', async ({ page }) => {
    await getButton(page, 'Any access: 1 course').click();
    await expect(getButton(page, 'Town Common')).toBeVisible();
  });

  test('Explore offers the nearest match', async ({ page }) => {
    await page.getByRole('button', { name: /^Go to the nearest: \d+ mi away/ }).click();
    await expect(getButton(page, 'Faraway Resort')).toBeInViewport();
  });

  test('the filter survives a restart', async ({ page }) => {
    await page.reload();
    await expect(getButton(page, 'Resort')).toBeVisible();
  });
});

test('Back from a club returns to the same row on a later page of the list', async ({
  page,
  signIn,
  town,
}) => {
  for (let number = 1; number <= 50; number += 1)
    await town.addCourse(`Dune ${number}`, number / 5);
  await signIn(page);
  await page.goto('/');
  await getButton(page, '50 courses').click();

  const lastRow = page.getByRole('button', { name: /^Dune 50 · / });
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(lastRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await lastRow.click();
  await expect(page.getByRole('heading', { name: 'Dune 50' })).toBeVisible();

  await page.goBack();
  await expect(lastRow).toBeInViewport();
});

test('a searched place recentres the map, and the locate button returns', async ({
  page,
  signIn,
  town,
}) => {
  await town.addCourse('Home Paddock', 2);
  await signIn(page);
  await page.goto('/');
  await expect(getButton(page, 'Home Paddock')).toBeInViewport();

  await getButton(page, 'Search for a course, club or place').click();
  await page.getByRole('searchbox').fill('Monterey');
  await page.getByRole('button', { name: /^Monterey, (CA|California)/ }).click();
  await expect(page.getByRole('button', { name: /^\d\d courses$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /zoom in$/ }).first()).toBeVisible();

  await getButton(page, 'Centre on my location').click();
  await expect(getButton(page, 'Home Paddock')).toBeInViewport();
});

test('a restart without a connection shows the last region as outdated', async ({
  page,
  signIn,
  stack,
  town,
}) => {
  await town.addCourse('Last Seen Links', 2);
  await signIn(page);
  await page.goto('/');
  await getButton(page, '1 course').click();
  await expect(getRows(page)).toHaveText([/Last Seen Links/]);

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/may be outdated/)).toBeVisible();
  await expect(getRows(page)).toHaveText([/Last Seen Links/]);
});
