import { getBoundsAround, isWithinBounds, projectCoordinates } from '@marram/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { ServicesContext } from '../../lib/services';
import { NativeMapView } from '../../native/map/NativeMapView';
import { layOutNativeMaps, recordCameraCalls } from '../../test/nativeMap';
import { PinMap } from './PinMap';

const MONTEREY = { lat: 36.6, lng: -121.9 };

function createPin(id, fields = {}) {
  return { id, label: id, ...MONTEREY, ...fields };
}

function createMap(props, services = { MapView: NativeMapView }) {
  return (
    <ServicesContext value={services}>
      <PinMap label="Courses" pins={[]} initialBounds={getBoundsAround(MONTEREY, 30)} {...props} />
    </ServicesContext>
  );
}

function renderMap(props) {
  render(createMap(props));
  layOutNativeMaps();
}

function pressMarker(label) {
  fireEvent.press(screen.getByLabelText(label), new Event('press'));
}

function showRegion(region) {
  const defaultRegion = { latitude: MONTEREY.lat, longitude: MONTEREY.lng, latitudeDelta: 0.01 };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', {
    ...defaultRegion,
    ...region,
  });
}

/** Reports what a native map shows after moving to `camera`. */
function finishMove({ center, zoom }) {
  showRegion({ ...center, longitudeDelta: (360 * 390) / (256 * 2 ** zoom) });
}

let cameraCalls;
beforeEach(() => {
  jest.useFakeTimers();
  cameraCalls = recordCameraCalls();
});

describe('markers', () => {
  test('a marker is mounted anew when its count goes from 3 to 2', () => {
    renderMap({ pins: [createPin('Bluff', { text: '3' })] });
    const firstMarker = screen.UNSAFE_getByType(Marker).instance;
    screen.rerender(createMap({ pins: [createPin('Bluff', { text: '2' })] }));
    expect(screen.getByText('2')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Marker).instance === firstMarker).toBe(false);
  });

  test('an unchanged marker stays mounted when the pins are reloaded', () => {
    renderMap({ pins: [createPin('Bluff')], isClustered: true });
    const firstMarker = screen.UNSAFE_getByType(Marker).instance;
    screen.rerender(createMap({ pins: [createPin('Bluff')], isClustered: true }));
    expect(screen.UNSAFE_getByType(Marker).instance === firstMarker).toBe(true);
  });

  test.each([
    ['100', { text: '100' }],
    ['1,250', { weight: 1250 }],
  ])('the text %s does not grow out of its fixed-size marker', (text, fields) => {
    renderMap({ pins: [createPin('Bluff', fields)], isClustered: true });
    expect(screen.getByText(text)).toHaveProp('allowFontScaling', false);
    expect(screen.UNSAFE_getByType(Marker).props.style.width).toBeGreaterThan(text.length * 12);
  });

  test('two courses at one point are drawn side by side', () => {
    renderMap({ pins: [createPin('Old'), createPin('New')] });
    const { zoom } = screen.UNSAFE_getByType(MapView).props.initialCamera;
    const [first, second] = screen
      .UNSAFE_getAllByType(Marker)
      .map(({ props: { coordinate } }) =>
        projectCoordinates({ lat: coordinate.latitude, lng: coordinate.longitude }, zoom),
      );
    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(30);
  });
});

describe('clusters', () => {
  test('a cluster shows the sum of its weights', () => {
    renderMap({
      pins: [createPin('a', { weight: 40 }), createPin('b'), createPin('c')],
      isClustered: true,
    });
    expect(screen.getByRole('button', { name: '42 courses, zoom in' })).toHaveTextContent('42');
  });

  test('each of two courses at one point can be opened after a tap on their cluster', () => {
    const onPinPress = jest.fn();
    const pins = [createPin('Old'), createPin('New')];
    renderMap({ pins, isClustered: true, onPinPress });
    pressMarker('2 courses, zoom in');
    finishMove(cameraCalls[0].camera);

    pressMarker('Old');
    pressMarker('New');
    expect(onPinPress.mock.calls.flat()).toEqual(pins);
  });

  test('the selected pin is left out of its cluster', () => {
    renderMap({
      pins: ['a', 'b', 'c'].map((id) => createPin(id)),
      isClustered: true,
      selectedPinId: 'b',
    });
    expect(screen.getByLabelText('b')).toBeSelected();
    expect(screen.getByLabelText('2 courses, zoom in')).toBeOnTheScreen();
  });
});

describe('bounds', () => {
  test.each([
    ['crosses the date line, as MapKit reports it', 25, { west: 170, east: -165 }],
    ['crosses the date line, as Google Maps reports it', -335, { west: 170, east: -165 }],
    ['is 500 degrees wide', 500, { west: -180, east: 180 }],
  ])('a region that %s gives valid bounds', (_description, longitudeDelta, { west, east }) => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });
    showRegion({ latitude: -17.5, longitude: -177.5, latitudeDelta: 15, longitudeDelta });
    expect(onBoundsChange.mock.lastCall[0]).toMatchObject({
      west: expect.closeTo(west),
      east: expect.closeTo(east),
    });
  });

  test('pins on both sides of the date line are drawn', () => {
    const pins = [
      createPin('Fiji', { lat: -18, lng: 178 }),
      createPin('Samoa', { lat: -14, lng: -172 }),
    ];
    renderMap({
      pins,
      isClustered: true,
      initialBounds: { west: 170, south: -25, east: -165, north: -10 },
    });
    expect(screen.getAllByLabelText(/Fiji|Samoa/)).toHaveLength(2);
  });

  test.each([NaN, 0])('a region whose span is %d is ignored', (span) => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });
    showRegion({ latitudeDelta: span, longitudeDelta: span });
    expect(onBoundsChange).toHaveBeenCalledTimes(1);
  });

  test('a move requested before the map is ready is made once it is', () => {
    const ref = createRef();
    const bounds = getBoundsAround({ lat: 56.34, lng: -2.8 }, 10);
    render(createMap({ ref }));
    ref.current.showBounds(bounds);
    layOutNativeMaps();
    const { latitude: lat, longitude: lng } = cameraCalls[0].camera.center;
    expect(isWithinBounds({ lat, lng }, bounds)).toBe(true);
  });
});

test.each([
  ['ignored 350 ms', 350, 0],
  ['reported 1 s', 1000, 1],
])('a press on the map is %s after a press on a pin', (_description, delayMs, expectedCount) => {
  const onMapPress = jest.fn();
  renderMap({ pins: [createPin('Bluff')], onPinPress: jest.fn(), onMapPress });
  pressMarker('Bluff');
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.UNSAFE_getByType(MapView));
  expect(onMapPress).toHaveBeenCalledTimes(expectedCount);
});

test('a build without maps shows a notice', () => {
  render(createMap({}, { MapView: null }));
  expect(screen.getByText(/Maps aren’t available/)).toBeOnTheScreen();
});
