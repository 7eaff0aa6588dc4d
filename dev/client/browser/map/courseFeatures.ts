import {
  type Coordinates,
  type CourseGeometry,
  type CourseShape,
  getDistanceKm,
  getMetersPerPoint,
  type Position,
  projectCoordinates,
  toCoordinates,
  unprojectPoint,
} from '@marram/core';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

const MAX_GREEN_DISTANCE_KM = 0.04;
const CLOSE_WOODS = { spacingMeters: 36, rowCount: 110 };
/** An unmapped course is seen only from high up, where single trees would be specks. */
const DISTANT_WOODS = { spacingMeters: 150, rowCount: 30 };

function createFeature(kind: string, geometry: Geometry, properties = {}): Feature {
  return { type: 'Feature', geometry, properties: { kind, ...properties } };
}

/** A repeatable pseudo-random number in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

function createTrees(
  center: Coordinates,
  { spacingMeters, rowCount }: typeof CLOSE_WOODS,
): Feature[] {
  const origin = projectCoordinates(center, 0);
  const spacing = spacingMeters / getMetersPerPoint(center.lat, 0);
  return Array.from({ length: rowCount ** 2 }, (_, index) => {
    const column = (index % rowCount) - rowCount / 2 + 2 * getNoise(index);
    const row = Math.floor(index / rowCount) - rowCount / 2 + 2 * getNoise(index + 0.3);
    const { lat, lng } = unprojectPoint(
      { x: origin.x + column * spacing, y: origin.y + row * spacing },
      0,
    );
    const radiusMeters = spacingMeters * (0.15 + 0.3 * getNoise(index + 0.6));
    return createFeature('tree', { type: 'Point', coordinates: [lng, lat] }, { radiusMeters });
  });
}

function hasGreenAt(position: Position, shapes: CourseShape[]): boolean {
  const isNear = (vertex: Position) =>
    getDistanceKm(toCoordinates(vertex), toCoordinates(position)) < MAX_GREEN_DISTANCE_KM;
  return shapes.some(({ kind, ring }) => kind === 'green' && ring.some(isNear));
}

/** The rough along a hole's line, with a plain fairway and green where their shapes are unknown. */
function createCorridor(line: Position[], shapes: CourseShape[]): Feature[] {
  const geometry: Geometry = { type: 'LineString', coordinates: line };
  const features = [createFeature('rough', geometry)];
  if (!shapes.some(({ kind }) => kind === 'fairway')) {
    features.push(createFeature('plainFairway', geometry));
  }
  const end = line.at(-1);
  if (end && !hasGreenAt(end, shapes)) {
    features.push(createFeature('plainGreen', { type: 'Point', coordinates: end }));
  }
  return features;
}

/** What the satellite style draws in place of imagery. Each feature has a `kind`. */
export function createCourseFeatures(
  center: Coordinates,
  { shapes, holeLines }: CourseGeometry,
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...createTrees(center, holeLines.length > 0 ? CLOSE_WOODS : DISTANT_WOODS),
      ...holeLines.flatMap((line) => createCorridor(line, shapes)),
      ...shapes.map(({ kind, ring }) =>
        createFeature(kind, { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] }),
      ),
    ],
  };
}
