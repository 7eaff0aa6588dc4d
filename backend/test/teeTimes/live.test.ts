import { getNewFeedsChannel, getTeeSheetChannel } from '@marram/core';
import { expect, test } from 'vitest';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createCourseWithFeed, createSlot, DATE, NOW } from './support';

const server = await startTestServer();
const peerServer = await startTestServer({ peer: server });
const user = await server.createUser();
server.setTime(NOW);

const SLOTS = [createSlot('07:00'), createSlot('08:00'), createSlot('09:00')];

/** A course with SLOTS on one server, and a socket that listens to its day on the other. */
async function createSubscribedCourse() {
  const courseWithFeed = await createCourseWithFeed(server, user);
  const socket = await openSocket(peerServer, user.token);
  await socket.subscribe(getTeeSheetChannel(courseWithFeed.course.id, DATE));
  await courseWithFeed.putDay({ slots: SLOTS });

  async function readFrame() {
    await socket.waitForEvent({ type: 'sheet_checked' });
    return socket.events.splice(0);
  }
  await readFrame();
  return { ...courseWithFeed, readFrame };
}

test('a socket on another server receives only the slots that changed', async () => {
  const { putDay, readFrame } = await createSubscribedCourse();
  await putDay({ slots: [createSlot('07:00'), createSlot('08:00', { openSpots: 1 })] });
  expect(await readFrame()).toMatchObject([
    { type: 'slot_upsert', version: 2, slot: { id: '08:00', openSpots: 1 } },
    { type: 'slot_remove', version: 2, slotId: '09:00' },
    { type: 'sheet_checked', version: 2, baseVersion: 1 },
  ]);
});

test('the same sheet again raises no slot event', async () => {
  const { putDay, readFrame } = await createSubscribedCourse();
  await putDay({ slots: SLOTS.toReversed() });
  expect(await readFrame()).toMatchObject([{ type: 'sheet_checked', version: 1 }]);
});

test('closing a day removes every slot', async () => {
  const { putDay, readFrame } = await createSubscribedCourse();
  await putDay({ status: 'closed' });
  expect(await readFrame()).toMatchObject([
    ...SLOTS.map(({ id }) => ({ type: 'slot_remove', slotId: id })),
    { type: 'sheet_checked', status: 'closed' },
  ]);
});

test('a socket receives no event for another day', async () => {
  const { putDay, patchDay, readFrame } = await createSubscribedCourse();
  await putDay({ slots: SLOTS }, '2027-05-16');
  await patchDay({});
  expect(await readFrame()).toMatchObject([{ type: 'sheet_checked', date: DATE }]);
});

test('an area channel reports a new feed only inside its radius', async () => {
  const socket = await openSocket(peerServer, user.token);
  await socket.subscribe(getNewFeedsChannel({ near: { lat: -33, lng: -70 }, radiusKm: 40 }));
  const outside = await createCourseWithFeed(server, user, { lat: -33.4, lng: -70 });
  const inside = await createCourseWithFeed(server, user, { lat: -33.3, lng: -70 });
  await outside.putDay({ slots: [] });
  await inside.putDay({ slots: [] });
  expect(await socket.waitForEvent({ type: 'feed_started' })).toMatchObject({
    courseId: inside.course.id,
  });
});

test.each(['teetimes:1:2027-05-15', `teetimes:${crypto.randomUUID()}:today`, 'newfeeds:91:0:40'])(
  'malformed channel %# is refused',
  async (channel) => {
    const socket = await openSocket(server, user.token);
    expect(await socket.subscribe(channel)).toMatchObject({ type: 'error', code: 'invalid_input' });
  },
);
