import { COURSE_ID, createCourse, createRemovalFrame, createSlot, DATE } from '../test/fixtures';
import { TeeSheetSync } from './teeSheetSync';

const SLOTS = ['07:00', '08:00', '09:00'].map((time) => createSlot(time));

let sync;
let stopSync;
let fetchSheets;
let listener;
let unsubscribe;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSlotIds = () => sync.getState().courses[0].slots.map((slot) => slot.id);

async function startLiveSync(course = createCourse(SLOTS)) {
  fetchSheets = jest.fn().mockResolvedValue({ courses: [course] });
  unsubscribe = jest.fn();
  function subscribe(_channels, channelListener) {
    listener = channelListener;
    return unsubscribe;
  }
  sync = new TeeSheetSync(
    { scope: { courseId: COURSE_ID }, date: DATE },
    { subscribe },
    fetchSheets,
  );
  stopSync = sync.start();
  await flushPromises();
  listener.onReady();
  await flushPromises();
  fetchSheets.mockClear();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopSync());

test('a live sheet is not polled', async () => {
  await startLiveSync();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(fetchSheets).not.toHaveBeenCalled();
});

test('an interrupted sheet is polled every 60 s', async () => {
  await startLiveSync();
  listener.onInterrupted();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(fetchSheets).toHaveBeenCalledTimes(3);
});

test('a frame that overtakes a response is applied to that response', async () => {
  await startLiveSync();
  sync.reload();
  listener.onEvents(createRemovalFrame('07:00', 2));
  await flushPromises();
  expect(getSlotIds()).toEqual(['08:00', '09:00']);
});

test('a frame older than the sheet is ignored', async () => {
  await startLiveSync(createCourse(SLOTS, { version: 3 }));
  listener.onEvents(createRemovalFrame('07:00', 2));
  expect(getSlotIds()).toContain('07:00');
});

test('a gap in versions causes a reload', async () => {
  await startLiveSync();
  listener.onEvents(createRemovalFrame('07:00', 3));
  expect(fetchSheets).toHaveBeenCalledTimes(1);
});

test('a frame for an expired sheet causes a reload', async () => {
  await startLiveSync(createCourse([], { checkedAt: '2027-06-20T10:00:00.000Z' }));
  listener.onEvents(createRemovalFrame('07:00', 2));
  expect(fetchSheets).toHaveBeenCalledTimes(1);
});

test('a failed reload keeps the slots and is retried while the socket is open', async () => {
  await startLiveSync();
  fetchSheets.mockRejectedValueOnce({ kind: 'server' });
  sync.reload();
  await flushPromises();
  expect(sync.getState()).toMatchObject({
    isLive: false,
    isOutdated: true,
    courses: [{ slots: SLOTS }],
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sync.getState()).toMatchObject({ isLive: true, isOutdated: false });
});

test("the device's stored copy does not bring back a removed slot", async () => {
  await startLiveSync();
  listener.onEvents(createRemovalFrame('07:00', 2));
  fetchSheets.mockResolvedValue({ courses: [createCourse(SLOTS)], isOutdated: true });
  sync.reload();
  await flushPromises();
  expect(getSlotIds()).toEqual(['08:00', '09:00']);
});

test('a stopped sheet neither listens nor polls', async () => {
  await startLiveSync();
  stopSync();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(fetchSheets).not.toHaveBeenCalled();
});
