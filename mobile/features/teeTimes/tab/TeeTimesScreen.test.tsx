import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createErrorReply, NETWORK_ERROR } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { teeTimesSlice } from '../teeTimesSlice';
import { CHICAGO, createCourse, createRate, createSlot, DATE, MORNING } from '../test/fixtures';

const getButton = (name) => screen.getByRole('button', { name });
const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(100));

/** `handler` answers GET /teetimes. */
async function renderTab(handler, { now = MORNING, services = {}, directClubs = [] } = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const app = await renderApp('/tee-times', {
    handlers: { 'GET /teetimes': handler, 'GET /teetimes/direct': { clubs: directClubs } },
    services: { locator: { getPosition: async () => CHICAGO }, ...services },
  });
  await flushRequests();
  return app;
}

function chooseOption(chipName, optionName) {
  fireEvent.press(getButton(chipName));
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

async function setAppState(appState) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
  await flushRequests();
}

beforeEach(() => jest.clearAllMocks());

test("Today is the course's date when it is already tomorrow in UTC", async () => {
  const courses = [createCourse([createSlot('19:45')])];
  await renderTab(({ params }) => ({ courses: params.date === DATE ? courses : [] }), {
    now: '2027-07-01T00:30:00Z',
  });
  expect(screen.getByRole('radio', { name: 'Today, Wednesday 30 June' })).toBeChecked();
  expect(getButton(/^19:45/)).toBeOnTheScreen();
});

test('an 18-hole filter prices a slot from its 18-hole rate', async () => {
  const rates = [createRate(9, 2000), createRate(18, 5500)];
  await renderTab({ courses: [createCourse([createSlot('07:40', { rates })])] });
  chooseOption('Holes', '18 holes');
  expect(screen.getByText('from $55')).toBeOnTheScreen();
});

test("the slot sheet totals the chosen party's price", async () => {
  await renderTab({ courses: [createCourse([createSlot('07:40')])] });
  chooseOption('Players', '3 players');
  fireEvent.press(getButton(/^07:40/));
  expect(screen.getByText('$204')).toBeOnTheScreen();
});

test.each([
  ['https://club.example/book', { bookingUrl: 'https://club.example/book', phone: '312 555 0100' }],
  ['tel:+13125550100', { phone: '+1 312 555 0100', website: 'https://club.example' }],
  ['https://club.example', { website: 'https://club.example' }],
])('a slot without its own link books at %s', async (expectedUrl, contact) => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderTab({ courses: [createCourse([createSlot('07:40')], contact)] });
  fireEvent.press(getButton(/^07:40/));
  fireEvent.press(getButton('Book with course'));
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a sheet over 24 hours old reads as unconfirmed', async () => {
  await renderTab({
    courses: [createCourse([createSlot('07:40')], { checkedAt: '2027-06-29T09:00:00.000Z' })],
  });
  expect(screen.getByText(/unconfirmed, ask the course/)).toBeOnTheScreen();
});

test('a change made while the app was in the background shows on its return', async () => {
  let slots = [createSlot('07:40'), createSlot('08:00')];
  await renderTab(() => ({ courses: [createCourse(slots)] }));
  await setAppState('background');
  slots = slots.slice(1);
  await setAppState('active');
  expect(screen.getByText('1 time at 1 course')).toBeOnTheScreen();
});

test('a return from the permission dialog does not request the position again', async () => {
  const getPosition = jest.fn(() => new Promise(() => undefined));
  await renderTab({ courses: [] }, { services: { locator: { getPosition } } });
  await setAppState('background');
  await setAppState('active');
  expect(getPosition).toHaveBeenCalledTimes(1);
});

test.each([
  [0.001, '41.8800,-87.6300'],
  [0.01, '41.8900,-87.6300'],
])('after a move of %d degrees the search is near %s', async (offset, expectedNear) => {
  const getPosition = jest.fn().mockResolvedValue(CHICAGO);
  const getTeeTimes = jest.fn(() => ({ courses: [] }));
  await renderTab(getTeeTimes, { services: { locator: { getPosition } } });
  getPosition.mockResolvedValue({ ...CHICAGO, lat: CHICAGO.lat + offset });
  await setAppState('background');
  await setAppState('active');
  await flushRequests();
  expect(getTeeTimes.mock.lastCall[0].params.near).toBe(expectedNear);
});

test('a club with a feed names its course that books direct', async () => {
  const course = createCourse([createSlot('07:40')]);
  const club = {
    ...CHICAGO,
    id: course.clubId,
    name: course.clubName,
    holes: 9,
    courses: [{ id: 'short', name: 'Short' }],
  };
  await renderTab({ courses: [course] }, { directClubs: [club] });
  expect(await screen.findByLabelText(/^Lakeside Links · Short, Books direct/)).toBeOnTheScreen();
});

test('a price limit in pounds does not show as the same amount in dollars', async () => {
  const { store } = await renderTab({ courses: [createCourse([createSlot('07:40')])] });
  const priceLimit = { maxPriceCents: 7000, currency: 'GBP' };
  await act(async () => store.dispatch(teeTimesSlice.actions.searchChanged({ priceLimit })));
  fireEvent.press(getButton('Up to £70'));
  expect(screen.getByRole('radio', { name: 'Up to $70' })).not.toBeChecked();
});

test('Retry loads the times after a server error', async () => {
  let reply = createErrorReply(500, 'Something went wrong.');
  await renderTab(() => reply);
  reply = { courses: [createCourse([createSlot('07:40')])] };
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('1 time at 1 course')).toBeOnTheScreen();
});

test('a build without a map keeps the list', async () => {
  await renderTab(
    { courses: [createCourse([createSlot('07:40')])] },
    { services: { MapView: null } },
  );
  fireEvent.press(getButton('Show map'));
  expect(screen.getByText('1 time at 1 course')).toBeOnTheScreen();
});

describe('after a restart without a connection', () => {
  beforeEach(async () => {
    await renderTab({ courses: [createCourse([createSlot('07:40')])] });
    screen.unmount();
    await renderTab(NETWORK_ERROR);
  });

  test('the last search shows, marked as outdated', async () => {
    expect(await screen.findByText('Offline – times may be outdated')).toBeOnTheScreen();
    expect(getButton(/^07:40/)).toBeOnTheScreen();
  });

  test("another day does not show the stored day's times", async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Thursday 1 July' }));
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
