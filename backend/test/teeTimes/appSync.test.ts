// Runs the app's own socket client and sheet synchronization against a real server.
import { setTimeout as sleep } from 'node:timers/promises';
import { formatNearParameter, getTeeTimeResults } from '@marram/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { TeeSheetSync } from '../../../mobile/features/teeTimes/sync/teeSheetSync';
import { LiveClient } from '../../../mobile/lib/live/liveClient';
import { startTestServer } from '../support/testServer';
import * as arbitraries from './arbitraries';
import { createCourseWithFeed, DATE, NOW } from './support';

const RADIUS_KM = 40;
// The last course lies outside the radius.
const COURSE_LAT_OFFSETS = [0.1, 0.2, 0.45];

const server = await startTestServer();
const user = await server.createUser();
const socketUrl = `${server.url.replace('http', 'ws')}/ws?token=${user.token}`;

// Unlike a phone's WebSocket, ws throws an "error" event that has no listener.
class PhoneWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
}
vi.stubGlobal('WebSocket', PhoneWebSocket);

const date = fc.constantFrom(DATE, DATE, DATE, '2027-05-16');
const target = { courseIndex: fc.nat(COURSE_LAT_OFFSETS.length - 1), date };
const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const { feedSlots, slotIds, status, currency, filter } = arbitraries;

const write = fc.oneof(
  createStep('putDay', { ...target, batch: fc.record({ slots: feedSlots, status, currency }) }),
  createStep('patchDay', { ...target, batch: fc.record({ upsert: feedSlots }) }),
  createStep('patchDay', { ...target, batch: fc.record({ remove: slotIds }) }),
);
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: createStep('write', { writes: fc.array(write, { minLength: 1, maxLength: 4 }) }),
  },
  createStep('setFilter', { filter }),
  createStep('setDate', { date }),
  createStep('disconnect'),
  createStep('connect'),
);

async function fetchTeeTimes(near, query) {
  const area = { near: formatNearParameter(near), radiusKm: RADIUS_KM };
  return (await user.api.get('/teetimes', { ...area, ...query })).body;
}

/** The Tee times tab without its views. */
class Screen {
  client = new LiveClient(vi.fn(), vi.fn());
  filter = {};

  constructor(near, responseDelayMs) {
    Object.assign(this, { near, responseDelayMs });
    this.connect();
    this.setDate({ date: DATE });
  }

  connect() {
    if (this.client.connection.state === 'stopped') this.client.connection.start(socketUrl);
  }

  disconnect() {
    this.client.connection.stop();
  }

  setFilter({ filter }) {
    this.filter = filter;
  }

  setDate({ date }) {
    const { near } = this;
    this.stopSync?.();
    this.date = date;
    this.sync = new TeeSheetSync(
      { scope: { near, radiusKm: RADIUS_KM }, date },
      this.client,
      async () => {
        const response = await fetchTeeTimes(near, { date });
        // Lets newer frames overtake the response.
        await sleep(this.responseDelayMs);
        return response;
      },
    );
    this.stopSync = this.sync.start();
  }

  getVisibleCourses(nowMs) {
    const options = { origin: this.near, filter: this.filter, sort: 'distance' };
    const results = getTeeTimeResults(this.sync.getState().courses, options, nowMs);
    return results.map(({ course, slots }) => ({ ...course, slots }));
  }
}

let clockMs = Date.parse(NOW);
let runCount = 0;

async function runScenario(steps, responseDelayMs) {
  runCount += 1;
  const near = { lat: Math.floor(runCount / 100), lng: runCount % 100 };
  const courses = await Promise.all(
    COURSE_LAT_OFFSETS.map((offset) =>
      createCourseWithFeed(server, user, { ...near, lat: near.lat + offset }),
    ),
  );
  const screen = new Screen(near, responseDelayMs);
  const sendWrite = ({ type, courseIndex, batch, date }) => courses[courseIndex][type](batch, date);

  try {
    for (const step of steps) {
      clockMs += 1000;
      server.setTime(new Date(clockMs).toISOString());
      if (step.type === 'write') await Promise.all(step.writes.map(sendWrite));
      else screen[step.type](step);
    }
    screen.connect();

    const expected = await fetchTeeTimes(near, { date: screen.date, ...screen.filter });
    await vi.waitFor(
      () => {
        expect(screen.sync.getState()).toMatchObject({ isLive: true, isFetching: false });
        expect(screen.getVisibleCourses(clockMs)).toEqual(expected.courses);
      },
      { timeout: 10_000, interval: 5 },
    );
  } finally {
    screen.stopSync();
    screen.disconnect();
  }
}

test('after random feed changes, filters and disconnects the screen equals a fresh GET /teetimes', async () => {
  const steps = fc.array(step, { minLength: 6, maxLength: 16 });
  await fc.assert(fc.asyncProperty(steps, fc.constantFrom(0, 10, 30), runScenario), {
    seed: arbitraries.SEED,
    numRuns: 30,
    // Each failing run waits for its timeout, which makes shrinking too slow.
    endOnFailure: true,
  });
});
