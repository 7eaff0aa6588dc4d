import { addDaysToDate, getInstantInZone } from '@marram/core';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { test as baseTest, expect, expectNoSeriousAxeViolations } from './support/fixtures';
import { createCourseFeed, createFeedSlot, setClocksToMorning } from './support/teeSheets';

const THREE_SLOTS = ['07:40', '08:30', '09:20'].map((time) => createFeedSlot(time));
const POLL_INTERVAL_MS = 60_000;

let areaCount = 0;

/** Points in eastern Oregon and Nevada, far from each other and from the sample world's clubs. */
function getUnusedCenter() {
  areaCount += 1;
  return { lat: 38 + (areaCount % 8), lng: -118.5 - Math.floor(areaCount / 8) };
}

const test = baseTest.extend({
  /** A signed-in user at 05:00 on `date`, in an area that holds only the courses the test adds. */
  area: async ({ page, context, stack, signIn }, provide) => {
    const center = getUnusedCenter();
    await context.setGeolocation({ latitude: center.lat, longitude: center.lng });
    const date = await setClocksToMorning(stack, [page]);
    await signIn(page);

    let courseCount = 0;
    /** Each course is about 5 km farther away. Without `slots` it sends no sheet. */
    async function addCourse(name, slots?, clubColumns = {}) {
      courseCount += 1;
      const position = { ...center, lat: center.lat + courseCount * 0.045 };
      const club = await insertClub(stack.db, { name, ...position, ...clubColumns });
      const feed = await createCourseFeed(stack, await insertCourse(stack.db, club));
      if (slots) await feed.sendDay(date, slots);
      return { club, ...feed };
    }
    await provide({ date, addCourse });
  },
});

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getSlotTiles = (scope) => scope.getByRole('button', { name: /^\d+:\d+ [ap]m, / });
const getCourseCards = (page) => page.getByRole('group', { name: /Links$/ });

async function openTeeTimes(page) {
  await page.goto('/tee-times');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

async function chooseOption(page, chipName, optionName) {
  await getButton(page, chipName).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('check 7: a pin reads 3, and 2 within 5 s of the feed removing a slot', async ({
  page,
  area,
}) => {
  const course = await area.addCourse('Sagebrush Links', THREE_SLOTS);
  await area.addCourse('Sold Out Links', []);
  await openTeeTimes(page);
  await getButton(page, 'Show map').click();
  const pins = page.getByRole('button', { name: /\d tee times?$/ });
  await expect(pins).toHaveText(['3']);
  await expectNoSeriousAxeViolations(page);

  await course.patchDay(area.date, { remove: ['08:30'] });
  await expect(pins).toHaveText(['2'], { timeout: 5000 });
  await pins.click();
  await expect(getSlotTiles(page)).toHaveText([/7:40/, /9:20/]);
});

test('filters narrow the list, and sorting by price reorders it', async ({ page, area }) => {
  await area.addCourse('Near Links', [
    createFeedSlot('06:30'),
    createFeedSlot('07:40'),
    createFeedSlot('08:00', { openSpots: 2 }),
    createFeedSlot('08:10', {
      rates: [
        { holes: 18, priceCents: 9500 },
        { holes: 9, priceCents: 4000 },
      ],
    }),
  ]);
  await area.addCourse('Cheap Links', [
    createFeedSlot('10:00', { rates: [{ holes: 18, priceCents: 3000 }] }),
  ]);
  await openTeeTimes(page);
  await expect(page.getByText('5 times at 2 courses')).toBeVisible();

  await chooseOption(page, 'Time', 'Morning');
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Done').click();
  await chooseOption(page, 'Players', '3 players');
  await chooseOption(page, 'Price', 'Up to $70');
  await chooseOption(page, 'Holes', '18 holes');
  await expect(page.getByText('2 times at 2 courses')).toBeVisible();

  await chooseOption(page, 'Nearest first', 'Cheapest first');
  await expect(getCourseCards(page)).toHaveText([/^Cheap Links.*10:00/, /^Near Links.*7:40/]);
});

test('courses without times say why, and a first sheet appears without a reload', async ({
  page,
  area,
}) => {
  await area.addCourse('Full Links', []);
  await (await area.addCourse('Flooded Links')).sendDay(area.date, [], { status: 'closed' });
  await (await area.addCourse('Later Links')).sendDay(addDaysToDate(area.date, 1), THREE_SLOTS);
  const directCourse = await area.addCourse('Phone Links', null, { phone: '+1 775 555 0100' });
  await openTeeTimes(page);

  for (const name of [
    'Full Links, Sold out',
    'Flooded Links, Closed',
    'Later Links, Not yet released',
    'Phone Links, Books direct',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expectNoSeriousAxeViolations(page);

  await directCourse.sendDay(area.date, THREE_SLOTS);
  await expect(page.getByText('3 times at 1 course')).toBeVisible();
});

test('the slot sheet books, copies, and says when its slot has gone', async ({
  page,
  context,
  area,
}) => {
  const bookingUrl = 'https://club.example/book/0740';
  const course = await area.addCourse('Juniper Links', [createFeedSlot('07:40', { bookingUrl })]);
  await course.sendNotices([{ text: 'Greens aerated', startsOn: area.date, endsOn: area.date }]);
  await context.route(bookingUrl, (route) => route.fulfill({ body: 'Booking page' }));
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await openTeeTimes(page);

  await getButton(page, '7:40 am, $68, 4 spots').click();
  const sheet = page.getByRole('dialog', { name: 'Tee time' });
  await expect(sheet).toContainText(/Total for 4\$272.*Done by 12:00 pm.*Greens aerated/);
  await expectNoSeriousAxeViolations(page);

  await getButton(sheet, 'Copy details').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(bookingUrl);

  const bookingPage = context.waitForEvent('page');
  await getButton(sheet, 'Book with course').click();
  await expect(await bookingPage).toHaveURL(bookingUrl);
  await (await bookingPage).close();

  await course.patchDay(area.date, { remove: ['07:40'] });
  await expect(sheet).toContainText('This tee time is no longer open.');
  await expect(getButton(sheet, 'Book with course')).toBeHidden();
});

test('a dropped socket shows "updating…", polls, and catches up on reconnecting', async ({
  page,
  area,
}) => {
  const course = await area.addCourse('Basin Links', THREE_SLOTS);
  // The local push gateway has a socket of its own.
  const openSockets = [];
  let isSocketBlocked = false;
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (isSocketBlocked) return socket.close();
    openSockets.push(socket);
    socket.connectToServer();
  });
  await openTeeTimes(page);

  isSocketBlocked = true;
  await Promise.all(openSockets.map((socket) => socket.close()));
  await expect(page.getByText('updating…')).toBeVisible();
  await course.patchDay(area.date, { remove: ['07:40'] });
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect(page.getByText('2 times at 1 course')).toBeVisible();

  await course.patchDay(area.date, { remove: ['08:30'] });
  isSocketBlocked = false;
  await expect(page.getByText('Live', { exact: true })).toBeVisible({ timeout: 45_000 });
  await expect(page.getByText('1 time at 1 course')).toBeVisible();
});

test('offline keeps the times, marks them outdated, and catches up afterwards', async ({
  page,
  context,
  area,
}) => {
  const course = await area.addCourse('Playa Links', THREE_SLOTS);
  await openTeeTimes(page);
  const banner = page.getByText('Offline – times may be outdated');

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await expect(page.getByText('3 times at 1 course')).toBeVisible();

  await course.patchDay(area.date, { remove: ['07:40'] });
  await context.setOffline(false);
  await expect(page.getByText('2 times at 1 course')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a slot vanishes at its start time', async ({ page, area }) => {
  await area.addCourse('Dawn Links', THREE_SLOTS);
  await openTeeTimes(page);
  await expect(page.getByText('3 times at 1 course')).toBeVisible();

  await page.clock.setSystemTime(getInstantInZone(area.date, '07:39', 'America/Los_Angeles'));
  await page.clock.fastForward('01:00');
  await expect(page.getByText('2 times at 1 course')).toBeVisible();
});

test("a club's page shows its next times live, and its whole day for a party", async ({
  page,
  area,
}) => {
  const lateSlots = [createFeedSlot('14:00'), createFeedSlot('15:00', { openSpots: 2 })];
  const course = await area.addCourse('Mesa Links', [...THREE_SLOTS, ...lateSlots]);
  await page.goto(`/club/${course.club.id}`);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await course.patchDay(area.date, { remove: ['07:40'] });
  await expect(getSlotTiles(page)).toHaveText([/8:30/, /9:20/, /2:00 pm/]);

  await getButton(page, 'See all tee times, 1 more').click();
  const daySheet = page.getByRole('dialog', { name: 'Tee times' });
  await expect(getSlotTiles(daySheet)).toHaveCount(4);
  await daySheet.getByRole('radio', { name: '3 players' }).click();
  await expect(getSlotTiles(daySheet)).toHaveCount(3);
  await expectNoSeriousAxeViolations(page);

  await getSlotTiles(daySheet).first().click();
  await expect(page.getByText('$204')).toBeVisible();
});

test('a club without a feed says how to get a time', async ({ page, area }) => {
  for (const [columns, expectedText] of [
    [{ phone: '+1 775 555 0100' }, 'Call +1 775 555 0100'],
    [{ accessType: 'private' }, 'Tee times are for members and their guests.'],
    [{}, 'Search the web'],
  ]) {
    const { club } = await area.addCourse('Quiet Links', null, columns);
    await page.goto(`/club/${club.id}`);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the tab offers the home region, and then a searched place', async ({ page, signIn }) => {
    await signIn(page);
    await page.goto('/tee-times');
    await expect(page.getByText('Where do you want to play?')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await getButton(page, 'Use Monterey, CA').click();
    await getButton(page, 'Monterey, CA · 25 mi').click();
    await page.getByRole('radio', { name: '60 mi' }).click();
    await getButton(page, 'Search for a place').click();
    await page.getByRole('searchbox').fill('denver');
    await page
      .getByRole('button', { name: /^Denver/ })
      .first()
      .click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, /^Denver.* · 60 mi$/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Books direct' }).first()).toBeVisible();
  });
});
