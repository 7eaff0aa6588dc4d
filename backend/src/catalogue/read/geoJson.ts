import type { Position } from '@marram/core';
import { z } from 'zod';
import { roundDegrees } from '../polygons';

function isPosition(value: unknown): value is Position {
  if (!Array.isArray(value)) return false;
  const [lng, lat] = value as unknown[];
  return (
    typeof lng === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lng) <= 180 &&
    Math.abs(lat) <= 90
  );
}

function roundPosition([lng, lat]: Position): Position {
  return [roundDegrees(lng), roundDegrees(lat)];
}

// A file holds millions of positions. A predicate checks them several times faster than z.tuple.
const pathSchema = z
  .custom<Position[]>((path) => Array.isArray(path) && path.length >= 2 && path.every(isPosition))
  .transform((path) => path.map(roundPosition));
const polygonSchema = z.tuple([pathSchema], z.unknown()).transform(([outerRing]) => outerRing);
const pointSchema = z.custom<Position>(isPosition).transform((point) => [roundPosition(point)]);

function createSingleSchema(type: string, partSchema: z.ZodType<Position[]>) {
  return z.object({ type: z.literal(type), coordinates: partSchema.transform((path) => [path]) });
}

function createMultiSchema(type: string, partSchema: z.ZodType<Position[]>) {
  return z.object({ type: z.literal(type), coordinates: z.array(partSchema).min(1) });
}

/** `coordinates` becomes a list of paths: the point, the lines or the outer rings. */
export const geometrySchema = z.discriminatedUnion('type', [
  createSingleSchema('Point', pointSchema),
  createSingleSchema('LineString', pathSchema),
  createSingleSchema('Polygon', polygonSchema),
  createMultiSchema('MultiLineString', pathSchema),
  createMultiSchema('MultiPolygon', polygonSchema),
]);
export type Geometry = z.infer<typeof geometrySchema>;

export const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.unknown().optional(),
    }),
  ),
});
