import { getDestination, getDistanceKm, getMetersPerPoint } from '@marram/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../lib/services';
import { toLatLng } from '../../native/map/camera';
import { NativeMapView } from '../../native/map/NativeMapView';
import { installFakeApi } from '../../test/fakeApi';
import { layOutNativeMaps, recordCameraCalls } from '../../test/nativeMap';
import { createSignedInStore } from '../../test/testStore';
import { HoleFlyover } from './HoleFlyover';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const KM_PER_YARD = 0.0009144;
const MAP_SIZE = { width: 390, height: 300 };
const TEE = { lat: 36.57, lng: -121.95 };
const BEND = getDestination(TEE, 0, 300 * KM_PER_YARD);
const SHORT_HOLE = [TEE, getDestination(TEE, 200, 95 * KM_PER_YARD)];
const LONG_HOLE = [TEE, BEND, getDestination(BEND, 50, 310 * KM_PER_YARD)];
const HOLES = [SHORT_HOLE, LONG_HOLE, null].map((points, index) => ({
  number: index + 1,
  line: points?.map(({ lat, lng }) => [lng, lat]) ?? null,
}));

function ControlledFlyover({ holes }) {
  const [holeNumber, setHoleNumber] = useState(1);
  return (
    <HoleFlyover
      courseId="bluff"
      courseName="Bluff"
      center={TEE}
      holes={holes}
      caption=""
      selectedHoleNumber={holeNumber}
      onSelectHole={setHoleNumber}
    />
  );
}

async function renderFlyover({ holes = HOLES, services = { MapView: NativeMapView } } = {}) {
  installFakeApi({ 'GET /courses/bluff/shapes': { shapes: [], holeLines: [] } });
  render(
    <Provider store={await createSignedInStore()}>
      <ServicesContext value={services}>
        <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
          <ControlledFlyover holes={holes} />
        </SafeAreaInsetsContext>
      </ServicesContext>
    </Provider>,
  );
  await advanceTime(100);
  layOutNativeMaps(MAP_SIZE);
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function getMetersFromCenter({ center }, point) {
  return getDistanceKm({ lat: center.latitude, lng: center.longitude }, point) * 1000;
}

let cameraCalls;
beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  cameraCalls = recordCameraCalls();
});

test('the flyover map type is used on iOS only', async () => {
  await renderFlyover();
  const expectedType = Platform.select({ ios: 'satelliteFlyover', android: 'satellite' });
  expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe(expectedType);
});

test('the selected hole has its line, tee and flag drawn', async () => {
  await renderFlyover();
  pressControl('Hole 2');
  const [tee, bend, green] = LONG_HOLE.map(toLatLng);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([tee, bend, green]);
  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate)).toEqual([
    tee,
    green,
  ]);
});

describe('a 610-yard hole selected during the flight over a 95-yard one', () => {
  let shortCamera;
  let longCamera;
  beforeEach(async () => {
    await renderFlyover();
    shortCamera = cameraCalls.at(-1).camera;
    pressControl('Play flyover');
    await advanceTime(300);
    pressControl('Hole 2');
    await advanceTime(1000);
    longCamera = cameraCalls.at(-1).camera;
  });

  test('is framed from tee to green by animateCamera', () => {
    const halfWidthMeters = (getMetersPerPoint(TEE.lat, longCamera.zoom) * MAP_SIZE.width) / 2;
    expect(cameraCalls.at(-1).method).toBe('animateCamera');
    for (const point of LONG_HOLE)
      expect(getMetersFromCenter(longCamera, point)).toBeLessThan(halfWidthMeters);
  });

  test('changes the altitude for Apple in step with the zoom for Google', () => {
    const scale = 2 ** (shortCamera.zoom - longCamera.zoom);
    expect(scale).toBeGreaterThan(3);
    expect(longCamera.altitude / shortCamera.altitude).toBeCloseTo(scale);
  });
});

test('a tab starts a flight over the tee, the bend and the green, in that order', async () => {
  await renderFlyover();
  pressControl('Hole 2');
  await advanceTime(12_000);
  const [teeIndex, bendIndex, greenIndex] = LONG_HOLE.map((point) =>
    cameraCalls.findIndex(
      ({ camera }) => camera.pitch > 45 && getMetersFromCenter(camera, point) < 25,
    ),
  );
  expect(teeIndex).toBeGreaterThan(0);
  expect(bendIndex).toBeGreaterThan(teeIndex);
  expect(greenIndex).toBeGreaterThan(bendIndex);
});

test('frames use setCamera on iOS, where animateCamera ignores its duration', async () => {
  await renderFlyover();
  pressControl('Play flyover');
  await advanceTime(300);
  expect(cameraCalls.at(-1).method).toBe(
    Platform.select({ ios: 'setCamera', android: 'animateCamera' }),
  );
});

describe('a paused flight', () => {
  let pausedCallCount;
  beforeEach(async () => {
    await renderFlyover();
    pressControl('Play flyover');
    await advanceTime(3000);
    pressControl('Pause flyover');
    pausedCallCount = cameraCalls.length;
    await advanceTime(3000);
  });

  test('leaves the camera still', () => {
    expect(cameraCalls).toHaveLength(pausedCallCount);
  });

  test('resumes from where it stopped', async () => {
    pressControl('Play flyover');
    await advanceTime(100);
    const [metersBefore, metersAfter] = cameraCalls
      .slice(pausedCallCount - 1)
      .map(({ camera }) => getMetersFromCenter(camera, TEE));
    expect(metersBefore).toBeGreaterThan(20);
    expect(Math.abs(metersAfter - metersBefore)).toBeLessThan(3);
  });
});

describe('a finished flight', () => {
  beforeEach(async () => {
    await renderFlyover();
    pressControl('Play flyover');
    await advanceTime(5500);
  });

  test('returns to the view of the whole hole', () => {
    expect(cameraCalls.at(-1)).toEqual(cameraCalls[0]);
  });

  test('replays from the tee', async () => {
    pressControl('Replay flyover');
    await advanceTime(1550);
    expect(getMetersFromCenter(cameraCalls.at(-1).camera, TEE)).toBeLessThan(2);
  });
});

test('"Next hole" selects the next tab', async () => {
  await renderFlyover();
  pressControl('Next hole');
  expect(screen.getByRole('tab', { name: 'Hole 2' })).toBeSelected();
});

test('with reduced motion, a tab cuts to its hole and the view stays still', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderFlyover();
  cameraCalls.length = 0;
  pressControl('Hole 2');
  await advanceTime(5000);
  expect(cameraCalls.map(({ method }) => method)).toEqual(['setCamera']);
});

test('a hole without a line says that it is not mapped', async () => {
  await renderFlyover();
  pressControl('Hole 3');
  expect(screen.getByText('This hole isn’t mapped yet.')).toBeOnTheScreen();
});

test('a course without hole positions shows its whole site with a notice', async () => {
  await renderFlyover({ holes: [{ number: 1, line: null }] });
  expect(getMetersFromCenter(cameraCalls.at(-1).camera, TEE)).toBeLessThan(600);
  expect(screen.getByText('This course’s holes aren’t mapped yet.')).toBeOnTheScreen();
});

test('a build without maps keeps the hole tabs', async () => {
  await renderFlyover({ services: { MapView: null } });
  pressControl('Hole 2');
  expect(screen.getByRole('heading', { name: 'Hole 2 · Bluff' })).toBeOnTheScreen();
});
