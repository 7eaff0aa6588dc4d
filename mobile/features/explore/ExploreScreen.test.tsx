import { bboxParameter, isWithinBounds } from '@marram/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferencesChanged } from '../../lib/preferences';
import { createErrorReply, NETWORK_ERROR } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { placeSelected } from '../search';
import { filtersChanged } from './exploreSlice';

const MONTEREY = { lat: 36.6, lng: -121.9 };
const DENVER = { lat: 39.74, lng: -104.99 };

function createClub(name, position = MONTEREY) {
  const course = {
    id: `course-${name}`,
    name,
    ...position,
    holes: 18,
    par: 72,
    lengthYards: null,
    rating: { average: null, count: 0 },
    rank: null,
    teeTimes: null,
  };
  const locality = { town: 'Monterey', region: null, regionCode: 'CA', country: 'US' };
  return { id: name, name, accessType: 'public', ...position, ...locality, courses: [course] };
}

function toPinsResponse(clubs) {
  const courses = clubs.flatMap((club) => club.courses);
  return {
    pins: courses.map(({ id, name, lat, lng }) => ({
      lat,
      lng,
      count: 1,
      courseId: id,
      title: name,
    })),
  };
}

function renderExplore({ clubs = [createClub('Alder')], handlers = {}, services = {} } = {}) {
  return renderApp('/', {
    services,
    handlers: {
      'GET /clubs': { clubs, next: null },
      'GET /clubs/pins': toPinsResponse(clubs),
      ...handlers,
    },
  });
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(100));

async function dispatchAction(store, action) {
  await act(async () => store.dispatch(action));
  await advanceTimers();
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

async function adjustThumb(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

function getLastPinParameters(requests) {
  return requests.filter(({ route }) => route === 'GET /clubs/pins').at(-1).params;
}

function isInRequestedArea(position, requests) {
  return isWithinBounds(position, bboxParameter.parse(getLastPinParameters(requests).bbox));
}

describe('the area', () => {
  test('is around the device', async () => {
    const locator = { getPosition: async () => DENVER };
    const { requests } = await renderExplore({ services: { locator } });
    await advanceTimers();
    expect(isInRequestedArea(DENVER, requests)).toBe(true);
  });

  test('is around the home region when location is denied', async () => {
    const { requests } = await renderExplore();
    expect(isInRequestedArea(MONTEREY, requests)).toBe(true);
  });

  test('stays on a searched place when the first position arrives late', async () => {
    let resolvePosition;
    const locator = { getPosition: () => new Promise((resolve) => (resolvePosition = resolve)) };
    const { store, requests } = await renderExplore({ services: { locator } });
    await dispatchAction(store, placeSelected({ label: 'Denver, CO', ...DENVER }));
    resolvePosition(MONTEREY);
    await advanceTimers();
    expect(isInRequestedArea(DENVER, requests)).toBe(true);
  });

  test('is the whole circle of a distance filter, whatever the map shows', async () => {
    const { store, requests } = await renderExplore();
    await dispatchAction(store, filtersChanged({ distance: 40 }));
    const { radiusKm, bbox } = getLastPinParameters(requests);
    expect({ radiusKm, bbox }).toEqual({ radiusKm: 40, bbox: undefined });
  });
});

describe('while a request is pending', () => {
  let store;
  let resolvePendingPins;

  beforeEach(async () => {
    const getPins = ({ params }) =>
      params.holes === '9'
        ? new Promise((resolve) => (resolvePendingPins = resolve))
        : toPinsResponse([createClub('Alder')]);
    ({ store } = await renderExplore({ handlers: { 'GET /clubs/pins': getPins } }));
    await dispatchAction(store, filtersChanged({ holes: ['9'] }));
  });

  test('the previous pins stay on the map', () => {
    expect(screen.getByLabelText('Alder')).toBeOnTheScreen();
  });

  test('a newer request supersedes its response', async () => {
    await dispatchAction(store, filtersChanged({ holes: ['18'] }));
    resolvePendingPins(toPinsResponse([createClub('Late Nine')]));
    await advanceTimers();
    expect(screen.queryByLabelText('Late Nine')).toBeNull();
  });
});

describe('the length slider', () => {
  test('sends a length chosen in metres as yards', async () => {
    const { store, requests } = await renderExplore();
    await dispatchAction(store, preferencesChanged({ lengthUnit: 'm' }));
    await pressControl('button', 'Filters');
    await adjustThumb('Shortest length', 'increment');
    expect(getLastPinParameters(requests).minLengthYards).toBe(1094);
  });

  test('keeps its thumbs one stop apart', async () => {
    const { store, requests } = await renderExplore();
    await dispatchAction(store, preferencesChanged({ lengthUnit: 'yd' }));
    await dispatchAction(store, filtersChanged({ length: { min: 6000, max: 6100 } }));
    await pressControl('button', '6,000 – 6,100 yd');
    await adjustThumb('Longest length', 'decrement');
    expect(getLastPinParameters(requests).maxLengthYards).toBe(6100);
  });
});

test('a build without a map lists the courses', async () => {
  await renderExplore({ services: { MapView: null } });
  expect(await screen.findByText('Public · 18 holes · par 72')).toBeOnTheScreen();
});

describe('an offline launch', () => {
  beforeEach(async () => {
    const clubs = [createClub('Mile High', DENVER)];
    await renderExplore({ clubs, handlers: { 'GET /clubs': { clubs, next: 'second-page' } } });
    await advanceTimers();
    screen.unmount();
    await renderExplore({
      handlers: { 'GET /clubs': NETWORK_ERROR, 'GET /clubs/pins': NETWORK_ERROR },
    });
  });

  test('moves the map to the last region', async () => {
    expect(await screen.findByLabelText('Mile High')).toBeOnTheScreen();
  });

  test('says that the stored list is incomplete', async () => {
    await pressControl('button', 'Show list');
    expect(await screen.findByText('The rest of this list needs a connection.')).toBeOnTheScreen();
  });
});

test('Retry loads the pins after a server error', async () => {
  const getPins = jest.fn(() => createErrorReply(500, 'The server is restarting.'));
  await renderExplore({ handlers: { 'GET /clubs/pins': getPins } });
  await screen.findByText('The server is restarting.');
  getPins.mockReturnValue(toPinsResponse([createClub('Alder')]));
  await pressControl('button', 'Retry');
  expect(await screen.findByLabelText('Alder')).toBeOnTheScreen();
});
