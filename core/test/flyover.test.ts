import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createHoleLine,
  frameHole,
  frameSite,
  getBearing,
  getDestination,
  getDistanceKm,
  getFlightCamera,
  getFlightDurationMs,
  getMetersPerPoint,
  getPointAlongLine,
  getVisibleBounds,
  isWithinBounds,
  toRadians,
  wrapLongitude,
} from '../src';

const SIZE = { width: 320, height: 300 };
const PADDING = { top: 140, right: 36, bottom: 36, left: 36 };
const TEE = { lat: 56.35, lng: -2.8 };

/** Each leg is [degrees turned before it, metres]. */
function createLine(tee, legs) {
  const points = [tee];
  let bearing = 0;
  for (const [turn, meters] of legs) {
    bearing += turn;
    points.push(getDestination(points.at(-1), bearing, meters / 1000));
  }
  return createHoleLine(points.map(({ lat, lng }) => [lng, lat]));
}

function checkRandomHoles(checkHole) {
  const createLeg = (maxTurn) =>
    fc.tuple(fc.integer({ min: -maxTurn, max: maxTurn }), fc.integer({ min: 40, max: 300 }));
  const lines = fc
    .tuple(
      fc.record({ lat: fc.integer({ min: -60, max: 70 }), lng: fc.constantFrom(-122, 0, 179.999) }),
      createLeg(180),
      fc.array(createLeg(70), { maxLength: 2 }),
    )
    .map(([tee, firstLeg, laterLegs]) => createLine(tee, [firstLeg, ...laterLegs]));
  fc.assert(
    fc.property(lines, (line) => checkHole(line, frameHole(line, SIZE, PADDING))),
    { seed: 1 },
  );
}

/** Where `point` appears under a camera without pitch, worked out from its distance and bearing. */
function locateOnScreen(point, { center, zoom, heading }) {
  const radius = (getDistanceKm(center, point) * 1000) / getMetersPerPoint(center.lat, zoom);
  const angle = toRadians(getBearing(center, point) - heading);
  return {
    x: SIZE.width / 2 + radius * Math.sin(angle),
    y: SIZE.height / 2 - radius * Math.cos(angle),
  };
}

describe('a hole’s line', () => {
  const dogleg = createLine(TEE, [
    [0, 250],
    [90, 150],
  ]);

  test('is measured round its bends', () => {
    expect(dogleg.lengthMeters).toBeCloseTo(400);
  });

  test('is followed past a bend', () => {
    expect(getDistanceKm(getPointAlongLine(dogleg, 300), dogleg.green)).toBeCloseTo(0.1, 4);
  });
});

describe('framing', () => {
  test('every point of a hole lies inside the padding', () => {
    checkRandomHoles((line, overview) => {
      for (const { x, y } of line.points.map((point) => locateOnScreen(point, overview))) {
        expect(x).toBeGreaterThan(PADDING.left - 1);
        expect(x).toBeLessThan(SIZE.width - PADDING.right + 1);
        expect(y).toBeGreaterThan(PADDING.top - 1);
        expect(y).toBeLessThan(SIZE.height - PADDING.bottom + 1);
      }
    });
  });

  test('a long hole fills the width of the view', () => {
    const line = createLine(TEE, [[10, 500]]);
    const overview = frameHole(line, SIZE, PADDING);
    expect(locateOnScreen(line.tee, overview).x).toBeCloseTo(PADDING.left, 0);
  });

  test('a site view shows a hole that lies far from the course’s position', () => {
    const geometry = {
      shapes: [],
      holeLines: [
        [
          [-2.8, 56.35],
          [-2.85, 56.37],
        ],
      ],
    };
    const visibleBounds = getVisibleBounds(frameSite(TEE, geometry, SIZE, PADDING), SIZE);
    expect(isWithinBounds({ lat: 56.37, lng: -2.85 }, visibleBounds)).toBe(true);
  });
});

describe('a flight', () => {
  test('starts from the view of the whole hole', () => {
    checkRandomHoles((line, overview) => {
      expect(getFlightCamera(line, overview, 0)).toEqual({
        ...overview,
        center: {
          lat: expect.closeTo(overview.center.lat, 7),
          lng: expect.closeTo(overview.center.lng, 7),
        },
        heading: expect.closeTo(overview.heading),
      });
    });
  });

  test('ends over the green', () => {
    checkRandomHoles((line, overview) => {
      const { center } = getFlightCamera(line, overview, getFlightDurationMs(line));
      expect(getDistanceKm(center, line.green)).toBeLessThan(0.001);
    });
  });

  test('never jumps or spins between frames', () => {
    checkRandomHoles((line, overview) => {
      let previous = overview;
      for (let elapsedMs = 0; elapsedMs < getFlightDurationMs(line); elapsedMs += 16) {
        const camera = getFlightCamera(line, overview, elapsedMs);
        const turn = Math.abs(wrapLongitude(camera.heading - previous.heading));
        const isSmooth = turn < 3 && getDistanceKm(previous.center, camera.center) < 0.01;
        if (!isSmooth) return false;
        previous = camera;
      }
    });
  });

  test('has no NaN when the tee and the green are one point', () => {
    const line = createLine(TEE, [[0, 0]]);
    const { center, ...angles } = getFlightCamera(line, frameHole(line, SIZE, PADDING), 2000);
    expect(Object.values({ ...center, ...angles }).every(Number.isFinite)).toBe(true);
  });
});
