import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';
import { createRoundWrite } from '../../test/sessionFixtures';
import { createSignedInStore, TEST_USER } from '../../test/testStore';
import { positionReceived } from '../location/locationSlice';
import { preferencesChanged } from '../preferences';
import { replayStateChanged, writeQueued } from '../queue/queueSlice';

const QUEUED_WRITE = {
  ...createRoundWrite('round-1'),
  id: 'write-1',
  createdAt: '2027-05-01T12:00:00Z',
};

const getRestartedState = async () => (await createSignedInStore()).getState();

function storeSlice(sliceName, text) {
  return AsyncStorage.setItem(`marram/${TEST_USER.id}/state/1/${sliceName}`, text);
}

test('a slice with a persisted schema survives a restart', async () => {
  const store = await createSignedInStore();
  store.dispatch(preferencesChanged({ distanceUnit: 'km' }));
  expect((await getRestartedState()).preferences).toEqual({ distanceUnit: 'km' });
});

test("the device's position is not stored", async () => {
  const store = await createSignedInStore();
  store.dispatch(positionReceived({ lat: 56.3, lng: -2.8 }));
  expect((await getRestartedState()).location.position).toBeNull();
});

test('a restart during a replay keeps the write and unlocks the queue', async () => {
  const store = await createSignedInStore();
  store.dispatch(replayStateChanged(true));
  store.dispatch(writeQueued(QUEUED_WRITE));
  expect((await getRestartedState()).queue).toEqual({
    writes: [QUEUED_WRITE],
    drafts: [],
    isReplaying: false,
  });
});

test.each([
  ['truncated JSON', '{"distanceUn'],
  ['an unknown value', '{"distanceUnit":"furlong"}'],
])('a slice with %s is reset without affecting the queue', async (_name, text) => {
  await storeSlice('preferences', text);
  await storeSlice('queue', JSON.stringify({ writes: [QUEUED_WRITE], drafts: [] }));
  const { preferences, queue } = await getRestartedState();
  expect(preferences).toEqual({});
  expect(queue.writes).toEqual([QUEUED_WRITE]);
});

test('a write survives an app update that removes its cache tag', async () => {
  const writes = [{ ...QUEUED_WRITE, invalidatedTags: ['RemovedTag'] }];
  await storeSlice('queue', JSON.stringify({ writes, drafts: [] }));
  expect((await getRestartedState()).queue.writes).toMatchObject([{ entityId: 'round-1' }]);
});

test('a failed storage write shows a toast', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const store = await createSignedInStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  store.dispatch(writeQueued(QUEUED_WRITE));
  await new Promise(setImmediate);
  expect(showToast).toHaveBeenCalledWith({
    type: 'error',
    text1: expect.stringContaining('couldn’t be saved'),
  });
});
