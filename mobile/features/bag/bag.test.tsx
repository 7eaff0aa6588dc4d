import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { applyQueuedWrites } from './bagEntries';

const [DRIVER, PUTTER] = ['driver', 'putter'].map((type, index) => ({
  id: `00000000-0000-4000-8000-00000000001${index}`,
  type,
  marking: '',
  brand: '',
  model: '',
  loft: null,
}));

const getButton = (name) => screen.getByRole('button', { name });

async function renderBag(handlers = {}) {
  const app = await renderApp('/bag', {
    handlers: { 'GET /me/bag': { clubs: [DRIVER, PUTTER] }, ...handlers },
  });
  await screen.findByRole('button', { name: 'Driver' });
  return app;
}

function editDriver(label, text) {
  fireEvent.press(getButton('Driver'));
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(getButton('Save'));
}

function moveDriverDown() {
  fireEvent(getButton('Driver'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
}

test('a queued create that the server already has is listed once', () => {
  const write = { method: 'POST', entityId: DRIVER.id, body: DRIVER };
  expect(applyQueuedWrites([DRIVER], [write])).toEqual([{ ...DRIVER, isPending: true }]);
});

test('a queued edit does not restore a club deleted on another device', () => {
  const write = { method: 'PATCH', entityId: DRIVER.id, body: { brand: 'Dunlin' } };
  expect(applyQueuedWrites([], [write])).toEqual([]);
});

test('the "Move down" screen reader action reorders the bag', async () => {
  const { requests } = await renderBag();
  expect(getButton('Driver').props.accessibilityActions).toEqual([
    { name: 'moveDown', label: 'Move down' },
  ]);
  moveDriverDown();

  const movedRow = await screen.findByRole('button', { name: 'Driver · Pending sync' });
  expect(movedRow.props.accessibilityActions).toEqual([{ name: 'moveUp', label: 'Move up' }]);
  expect(requests.find(({ route }) => route === 'PUT /me/bag/order').body).toEqual({
    ids: [PUTTER.id, DRIVER.id],
  });
});

test('a synced edit is shown before the bag has been refetched', async () => {
  const getBag = jest
    .fn(() => new Promise(() => undefined))
    .mockReturnValueOnce({ clubs: [DRIVER] });
  await renderBag({
    'GET /me/bag': getBag,
    [`PATCH /me/bag/${DRIVER.id}`]: ({ body }) => ({ clubs: [{ ...DRIVER, ...body }] }),
  });
  editDriver('Brand', 'Dunlin');
  expect(await screen.findByRole('button', { name: 'Driver · Dunlin' })).toBeOnTheScreen();
});

test('a refused edit is kept as a draft with its reason and its text', async () => {
  await renderBag({ [`PATCH /me/bag/${DRIVER.id}`]: createErrorReply(404, 'Club not found') });
  editDriver('Brand', 'Dunlin');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Driver · Not saved, Club not found' }),
  );
  await waitFor(() => expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Dunlin'));
});

test('moving a club keeps the draft of its refused edit', async () => {
  await renderBag({ [`PATCH /me/bag/${DRIVER.id}`]: createErrorReply(404, 'Club not found') });
  editDriver('Brand', 'Dunlin');
  await screen.findByRole('button', { name: /Not saved/ });
  moveDriverDown();
  await screen.findByRole('button', { name: 'Driver · Pending sync' });
  expect(getButton(/Not saved/)).toBeOnTheScreen();
});

test('a loft that is not a number shows an error', async () => {
  await renderBag();
  editDriver('Loft', '10.5.1');
  expect(await screen.findByText('Enter 0 to 80 degrees.')).toBeOnTheScreen();
});
