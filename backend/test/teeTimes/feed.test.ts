import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { feedDaySchema } from '@marram/core';
import { insertRow } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { lockSheetCourse } from '../../src/db/teeSheets';
import { teeTimeJobs } from '../../src/jobs/teeTimes';
import { SheetWriter } from '../../src/services/feed/sheetWriter';
import { startTestServer } from '../support/testServer';
import { createCourseWithFeed, createSlot, DATE, NOW } from './support';

const server = await startTestServer();
const user = await server.createUser();
const createCourse = (clubColumns?) => createCourseWithFeed(server, user, clubColumns);
const PRICED = { rates: [{ holes: 18, priceCents: 6800 }] };

beforeEach(() => server.setTime(NOW));

describe('feed keys', () => {
  function runFeedKeyCommand(...commandArguments) {
    return promisify(execFile)(
      'npm',
      ['run', '-s', 'admin', '--', 'feed-key', ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: server.settings.DATABASE_URL },
      },
    );
  }
  const getKeyStatus = async (key) => (await server.createClient(key).get('/feeds/courses')).status;

  test("a key lists its own club's courses", async () => {
    const { feed, course } = await createCourse();
    const { body } = await feed.get('/feeds/courses');
    expect(body.courses).toEqual([
      { id: course.id, name: course.name, holes: 18, timeZone: 'America/Los_Angeles' },
    ]);
  });

  test("a key cannot write another club's course", async () => {
    const [{ feed }, { course }] = await Promise.all([createCourse(), createCourse()]);
    const batch = { generatedAt: NOW, slots: [] };
    expect((await feed.put(`/feeds/courses/${course.id}/days/${DATE}`, batch)).status).toBe(404);
  });

  test('a key is not stored in plain text', async () => {
    const { key } = await createCourse();
    expect(JSON.stringify(await server.db.queryRows(sql`TABLE feed_keys`))).not.toContain(key);
  });

  test('the command prints a key on its last line and ends the previous key', async () => {
    const { club, key } = await createCourse({ phone: '+1 831 555 0100' });
    const { stdout, stderr } = await runFeedKeyCommand(club.id);
    expect(await getKeyStatus(stdout.trim().split('\n').at(-1))).toBe(200);
    expect(await getKeyStatus(key)).toBe(401);
    expect(stderr).toBe('');
  });

  test('the command warns when the club has no booking link or phone number', async () => {
    const { stderr } = await runFeedKeyCommand((await createCourse()).club.id);
    expect(stderr).toContain('no booking link or phone number');
  });

  test('--revoke ends the key', async () => {
    const { club, key } = await createCourse();
    await runFeedKeyCommand(club.id, '--revoke');
    expect(await getKeyStatus(key)).toBe(401);
  });
});

describe('PUT of a day', () => {
  test('stores every field of a slot', async () => {
    const { putDay, getSheet, course } = await createCourse();
    const slot = createSlot('07:40', {
      minPlayers: 2,
      startHole: 10,
      bookingUrl: 'https://club.example/book?slot=0740',
      rates: [{ holes: 18, priceCents: 6800, cart: 'optional', cartCents: 2000 }],
    });
    await putDay({ currency: 'USD', slots: [slot] });
    expect((await getSheet()).slots).toEqual([
      {
        ...slot,
        courseId: course.id,
        startsAt: '2027-05-15T14:40:00.000Z',
        priceCents: 6800,
        currency: 'USD',
        updatedAt: NOW,
      },
    ]);
  });

  test('replaces the earlier slots, in order of time', async () => {
    const { putDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('07:00')] });
    await putDay({ slots: [createSlot('09:00'), createSlot('08:00')] });
    expect(await getSlotIds()).toEqual(['08:00', '09:00']);
  });

  test('an unchanged day updates only checkedAt', async () => {
    const { putDay, getSheet } = await createCourse();
    await putDay({ slots: [createSlot('07:00', PRICED)] });
    const firstSheet = await getSheet();
    const checkedAt = '2027-05-13T16:00:00.000Z';
    server.setTime(checkedAt);
    await putDay({ slots: [createSlot('07:00', PRICED)] });
    expect(await getSheet()).toEqual({ ...firstSheet, checkedAt });
  });

  test.each([
    ['slots.1.rates.0.holes', { rates: [{ holes: 27 }] }],
    ['slots.1.rates.0.priceCents', { rates: [{ priceCents: 68.5 }] }],
    ['slots.1.rates.0.priceCents', { rates: [{ priceCents: 3e9 }] }],
    ['slots.1.bookingUrl', { bookingUrl: 'http://club.example/book' }],
    ['slots.1.openSpots', { openSpots: 5 }],
    ['slots.1.time', { time: '24:00' }],
    ['slots.1.id', { id: '08:00' }],
  ])('refuses the whole batch and names %s for %j', async (path, fields) => {
    const { putDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('07:00')] });
    const { status, body } = await putDay({
      slots: [createSlot('08:00'), createSlot('09:00', fields)],
    });
    expect(status).toBe(400);
    expect(body.error.message).toContain(`${path}: `);
    expect(await getSlotIds()).toEqual(['07:00']);
  });

  test.each([
    ['an open day without a slots field', {}, DATE],
    ['a timestamp over 5 minutes ahead', { generatedAt: '2027-05-13T15:05:01Z', slots: [] }, DATE],
    ['a timestamp in the year 0', { generatedAt: '0000-01-01T00:00:00Z', slots: [] }, DATE],
    ['a date over 400 days ahead', { slots: [createSlot('23:00')] }, '9999-12-31'],
  ])('refuses %s', async (_name, batch, date) => {
    const { putDay } = await createCourse();
    expect((await putDay(batch, date)).status).toBe(400);
  });

  test('refuses a batch older than the stored one', async () => {
    const { putDay } = await createCourse();
    await putDay({ slots: [] });
    expect((await putDay({ generatedAt: '2027-05-13T16:59:00+02:00', slots: [] })).status).toBe(
      409,
    );
  });

  test('the newest of concurrent first batches is the one stored', async () => {
    const { putDay, getSlotIds } = await createCourse();
    const times = ['14:03', '14:08', '14:01', '14:06', '14:02', '14:07', '14:04', '14:05'];
    await Promise.all(
      times.map((time) =>
        putDay({ generatedAt: `2027-05-13T${time}:00Z`, slots: [createSlot(time)] }),
      ),
    );
    expect(await getSlotIds()).toEqual(['14:08']);
  });

  test("the currency defaults to that of the club's country", async () => {
    const { putDay, getSheet } = await createCourse({ country: 'GB' });
    await putDay({ slots: [createSlot('07:00', PRICED)] });
    expect((await getSheet()).slots[0].currency).toBe('GBP');
  });

  test('a price needs a currency when the country is unknown', async () => {
    const { putDay } = await createCourse({ country: null });
    const { body } = await putDay({ slots: [createSlot('07:00', PRICED)] });
    expect(body.error.message).toMatch(/^currency: /);
  });
});

describe('daylight saving', () => {
  beforeEach(() => server.setTime('2027-03-10T12:00:00Z'));

  async function getStartTimes(date, times) {
    const { putDay, getSheet } = await createCourse();
    server.setTime(`${date}T00:00:00Z`);
    await putDay({ slots: times.map((time) => createSlot(time)) }, date);
    return (await getSheet({ date })).slots.map((slot) => slot.startsAt);
  }

  test('a time that the spring change skips is refused', async () => {
    const { putDay } = await createCourse();
    const { body } = await putDay({ slots: [createSlot('02:30')] }, '2027-03-14');
    expect(body.error.message).toMatch(/^slots.0.time: 02:30 does not exist/);
  });

  test('times around the spring change have their own offsets', async () => {
    expect(await getStartTimes('2027-03-14', ['01:59', '03:00'])).toEqual([
      '2027-03-14T09:59:00.000Z',
      '2027-03-14T10:00:00.000Z',
    ]);
  });

  test('a time that the autumn change repeats is its first occurrence', async () => {
    expect(await getStartTimes('2027-11-07', ['01:30', '07:40'])).toEqual([
      '2027-11-07T08:30:00.000Z',
      '2027-11-07T15:40:00.000Z',
    ]);
  });
});

describe('PATCH of a day', () => {
  test('adds and removes slots and leaves the others', async () => {
    const { putDay, patchDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('07:00'), createSlot('09:00')] });
    await patchDay({ upsert: [createSlot('08:00')], remove: ['07:00', 'unknown'] });
    expect(await getSlotIds()).toEqual(['08:00', '09:00']);
  });

  test('a slot with no spots is removed', async () => {
    const { putDay, patchDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('07:00')] });
    await patchDay({ upsert: [createSlot('07:00', { openSpots: 0 })] });
    expect(await getSlotIds()).toEqual([]);
  });

  test('a day that was never sent is a conflict', async () => {
    const { patchDay } = await createCourse();
    expect((await patchDay({ upsert: [createSlot('07:00')] })).status).toBe(409);
  });

  test.each([
    ['another currency than the priced slots', { currency: 'EUR' }],
    ['an id in both upsert and remove', { upsert: [createSlot('08:00')], remove: ['08:00'] }],
    [
      'a 501st slot',
      {
        upsert: Array.from({ length: 500 }, (_, index) => createSlot('08:00', { id: `${index}` })),
      },
    ],
  ])('refuses %s', async (_name, patch) => {
    const { putDay, patchDay } = await createCourse();
    await putDay({ slots: [createSlot('07:00', PRICED)] });
    expect((await patchDay(patch)).status).toBe(400);
  });
});

describe('notices', () => {
  const createNotice = (text, startsOn = DATE, endsOn = DATE) => ({ text, startsOn, endsOn });

  test("a feed replaces its own notices and keeps an editor's", async () => {
    const { feed, club, putDay, getSheet } = await createCourse();
    await putDay({ slots: [] });
    await insertRow(server.db, 'club_notices', {
      clubId: club.id,
      ...createNotice('By an editor'),
    });
    await feed.put('/feeds/notices', { notices: [createNotice('Replaced')] });
    await feed.put('/feeds/notices', { notices: [createNotice('Greens aerated')] });
    expect((await getSheet()).notices.map(({ text }) => text)).toEqual([
      'By an editor',
      'Greens aerated',
    ]);
  });

  test('a sheet leaves out the notices of other dates', async () => {
    const { feed, putDay, getSheet } = await createCourse();
    await putDay({ slots: [] });
    await feed.put('/feeds/notices', {
      notices: [
        createNotice('Before', '2027-05-13', '2027-05-14'),
        createNotice('After', '2027-05-16', '2027-05-20'),
      ],
    });
    expect((await getSheet()).notices).toEqual([]);
  });
});

describe('cleanup jobs', () => {
  async function runJobsAt(time) {
    server.setTime(time);
    for (const job of teeTimeJobs) await job.run(server.context);
  }

  test('keep a day that has ended in UTC but not at the course', async () => {
    const { putDay, getSlotIds } = await createCourse();
    await putDay({ slots: [createSlot('18:00')] });
    await runJobsAt('2027-05-16T00:20:00Z');
    expect(await getSlotIds()).toEqual(['18:00']);
  });

  test('leave a course without a feed once its last day has ended', async () => {
    const { putDay, getSheet } = await createCourse();
    await putDay({ slots: [createSlot('18:00')] });
    await runJobsAt('2027-05-16T07:20:00Z');
    expect(await getSheet()).toBeUndefined();
  });

  test('do not hide a new day that commits after they run', async () => {
    const { club, course, putDay, getSlotIds } = await createCourse();
    await putDay({ slots: [] });
    const date = '2027-05-16';
    const day = feedDaySchema.parse({ generatedAt: NOW, slots: [createSlot('07:40')] });

    await server.db.runTransaction(async (transaction) => {
      const lockedCourse = await lockSheetCourse(transaction, club.id, course.id);
      await new SheetWriter(transaction, lockedCourse, new Date(NOW)).replaceDay(date, day);
      await runJobsAt('2027-05-16T07:20:00Z');
    });
    expect(await getSlotIds({ date })).toEqual(['07:40']);
  });
});
