import { formatNearParameter, getDestination } from '@marram/core';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { insertTeeSheet } from '@marram/dev/database/teeSheets';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createCourseWithFeed, createSlot, DATE, NOW } from './support';

const server = await startTestServer();
const user = await server.createUser();
const createCourse = (clubColumns?) => createCourseWithFeed(server, user, clubColumns);

async function createCourseWithDay(slots, clubColumns?) {
  const course = await createCourse(clubColumns);
  await course.putDay({ slots });
  return course;
}

beforeEach(() => server.setTime(NOW));

describe('filters', () => {
  const twoRateSlot = createSlot('07:40', {
    rates: [
      { holes: 18, priceCents: 5500 },
      { holes: 9, priceCents: 2000 },
    ],
  });

  test('the window includes both of its ends', async () => {
    const times = ['06:59', '07:00', '11:00', '11:01'];
    const { getSlotIds } = await createCourseWithDay(times.map((time) => createSlot(time)));
    expect(await getSlotIds({ from: '07:00', to: '11:00' })).toEqual(['07:00', '11:00']);
  });

  test.each([
    [1, []],
    [2, ['07:40']],
    [3, ['07:40']],
    [4, []],
  ])('a party of %i gets %j from a slot for two or three', async (players, expectedIds) => {
    const { getSlotIds } = await createCourseWithDay([
      createSlot('07:40', { minPlayers: 2, openSpots: 3 }),
    ]);
    expect(await getSlotIds({ players })).toEqual(expectedIds);
  });

  test('holes and price must hold for the same rate', async () => {
    const { getSlotIds } = await createCourseWithDay([twoRateSlot]);
    expect(await getSlotIds({ holes: 18, maxPriceCents: 3000 })).toEqual([]);
  });

  test('priceCents is the lowest rate that fits the filters', async () => {
    const { getSheet } = await createCourseWithDay([twoRateSlot]);
    expect((await getSheet()).slots[0].priceCents).toBe(2000);
    expect((await getSheet({ holes: 18 })).slots[0].priceCents).toBe(5500);
  });

  test('a price limit leaves out an unpriced slot', async () => {
    const { getSlotIds } = await createCourseWithDay([twoRateSlot, createSlot('08:00')]);
    expect(await getSlotIds({ maxPriceCents: 2000 })).toEqual(['07:40']);
  });

  test('a price limit leaves out prices in another currency', async () => {
    const { getSlotIds } = await createCourseWithDay([twoRateSlot]);
    expect(await getSlotIds({ maxPriceCents: 9000, currency: 'JPY' })).toEqual([]);
  });

  test.each([
    ['near', { near: undefined }],
    ['date', { date: '2027-02-30' }],
    ['radiusKm', { radiusKm: 101 }],
    ['players', { players: 5 }],
    ['holes', { holes: 27 }],
    ['to', { from: '11:00', to: '07:00' }],
  ])('an invalid %s gets a 400 that names it', async (name, query) => {
    const { status, body } = await user.api.get('/teetimes', {
      near: '36.6,-121.9',
      date: DATE,
      ...query,
    });
    expect(status).toBe(400);
    expect(body.error.message).toMatch(new RegExp(`^${name}: `));
  });
});

describe('time', () => {
  test('a slot is hidden from its start time on', async () => {
    const { getSlotIds } = await createCourseWithDay([createSlot('07:40'), createSlot('07:41')]);
    server.setTime('2027-05-15T14:40:00Z');
    expect(await getSlotIds()).toEqual(['07:41']);
  });

  test("an evening slot keeps the course's date after midnight UTC", async () => {
    server.setTime('2027-07-01T00:30:00Z');
    const { putDay, getSlotIds } = await createCourse({ timeZone: 'America/Chicago' });
    await putDay({ slots: [createSlot('19:45')] }, '2027-06-30');
    expect(await getSlotIds({ date: '2027-06-30' })).toEqual(['19:45']);
  });

  test('slots are hidden once their sheet is over 7 days old', async () => {
    const date = '2027-05-25';
    const { putDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('07:40')] }, date);
    server.setTime('2027-05-20T15:00:00Z');
    expect(await getSlotIds({ date })).toEqual(['07:40']);
    server.setTime('2027-05-20T15:00:01Z');
    expect(await getSlotIds({ date })).toEqual([]);
  });
});

describe('status', () => {
  test('an open day without open slots is sold out', async () => {
    const { getSheet } = await createCourseWithDay([createSlot('07:40', { openSpots: 0 })]);
    expect(await getSheet()).toMatchObject({ status: 'open', isSoldOut: true, slots: [] });
  });

  test('a day whose slots miss the filters is not sold out', async () => {
    const { getSheet } = await createCourseWithDay([createSlot('07:40')]);
    expect(await getSheet({ from: '12:00' })).toMatchObject({ isSoldOut: false, slots: [] });
  });

  test('a closed day shows none of the slots sent with it', async () => {
    const { putDay, getSheet } = await createCourse();
    await putDay({ status: 'closed', slots: [createSlot('07:40')] });
    expect(await getSheet()).toMatchObject({ status: 'closed', isSoldOut: false, slots: [] });
  });

  test('a day that a feed has not sent is not released', async () => {
    const { getSheet } = await createCourseWithDay([]);
    expect(await getSheet({ date: '2027-05-16' })).toMatchObject({
      status: 'not_released',
      checkedAt: null,
      version: 0,
    });
  });
});

describe('area', () => {
  async function getNamesAround(center, distancesKm) {
    for (const distanceKm of distancesKm) {
      await createCourseWithDay([], {
        name: `${distanceKm} km`,
        ...getDestination(center, 80, distanceKm),
      });
    }
    const query = { near: formatNearParameter(center), radiusKm: 40, date: DATE };
    const { body } = await user.api.get('/teetimes', query);
    return body.courses.map((course) => course.name);
  }

  test('courses within the great-circle radius come nearest first', async () => {
    expect(await getNamesAround({ lat: 57, lng: -4 }, [39.9, 40.1, 5])).toEqual([
      '5 km',
      '39.9 km',
    ]);
  });

  test('the radius crosses the date line', async () => {
    expect(await getNamesAround({ lat: -17, lng: 179.9 }, [30])).toEqual(['30 km']);
  });

  test('direct booking lists the clubs that have no feed and are not private', async () => {
    const position = { lat: 10, lng: 10 };
    await createCourseWithDay([], { ...position, name: 'With a feed' });
    await createCourse({ ...position, name: 'Private', accessType: 'private' });
    await createCourse({ lat: 10.1, lng: 10, name: 'Unknown access' });
    const { club } = await createCourse({ ...position, name: 'Public', accessType: 'public' });
    await insertCourse(server.db, club, { name: 'Short', holes: 9 });

    const { body } = await user.api.get('/teetimes/direct', { near: '10,10' });
    expect(body.clubs).toMatchObject([
      { name: 'Public', holes: 27 },
      { name: 'Unknown access', holes: 18 },
    ]);
  });

  test('a course without a feed books direct when another course of its club has one', async () => {
    const { club } = await createCourseWithDay([], { lat: 12, lng: 12 });
    await insertCourse(server.db, club, { name: 'Short', holes: 9 });

    const { body } = await user.api.get('/teetimes/direct', { near: '12,12' });
    expect(body.clubs).toMatchObject([{ courses: [{ name: 'Short' }], holes: 9 }]);
  });

  test('the nines of an 18 that has a feed do not book direct', async () => {
    const club = await insertClub(server.db, { lat: 14, lng: 14 });
    const first = await insertCourse(server.db, club, { name: 'Red', holes: 9 });
    const second = await insertCourse(server.db, club, { name: 'Blue', holes: 9 });
    const course = await insertCourse(server.db, club, {
      firstNineId: first.id,
      secondNineId: second.id,
    });
    await insertTeeSheet(server.db, course.id, DATE, [], { now: new Date(NOW) });

    const { body } = await user.api.get('/teetimes/direct', { near: '14,14' });
    expect(body.clubs).toEqual([]);
  });
});
