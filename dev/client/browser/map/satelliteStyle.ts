import { getMetersPerPoint } from '@marram/core';
import { turfColors } from '@marram/mobile/lib/mapColors';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { ZOOM_OFFSET } from './camera';

const EMPTY_SOURCE: SourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
  maxzoom: 15,
};

function selectKind(kind: string) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { source: 'course', filter };
}

/** Draws the sources "course" (see createCourseFeatures) and "line", to scale at latitude `lat`. */
export function createSatelliteStyle(lat: number): StyleSpecification {
  function toPixels(meters: number | ExpressionSpecification): ExpressionSpecification {
    const getPixelsAt = (zoom: number): ExpressionSpecification => [
      '/',
      meters,
      getMetersPerPoint(lat, zoom + ZOOM_OFFSET),
    ];
    return ['interpolate', ['exponential', 2], ['zoom'], 0, getPixelsAt(0), 22, getPixelsAt(22)];
  }

  const createFill = (kind: keyof typeof turfColors): LayerSpecification => ({
    id: `${kind}Fill`,
    type: 'fill',
    ...selectKind(kind),
    paint: { 'fill-color': turfColors[kind] },
  });
  const createStroke = (kind: string, color: string, widthMeters: number): LayerSpecification => ({
    id: `${kind}Stroke`,
    type: 'line',
    ...selectKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': toPixels(widthMeters) },
  });
  const createDisc = (
    kind: string,
    color: string,
    radius: ExpressionSpecification,
    opacity = 1,
  ): LayerSpecification => ({
    id: `${kind}Disc`,
    type: 'circle',
    ...selectKind(kind),
    paint: {
      'circle-color': color,
      'circle-radius': radius,
      'circle-opacity': opacity,
      'circle-pitch-alignment': 'map',
    },
  });

  return {
    version: 8,
    sources: { course: EMPTY_SOURCE, line: EMPTY_SOURCE },
    layers: [
      { id: 'woods', type: 'background', paint: { 'background-color': turfColors.woods } },
      createDisc('tree', turfColors.tree, toPixels(['get', 'radiusMeters']), 0.7),
      createStroke('rough', turfColors.rough, 72),
      createStroke('fairway', turfColors.rough, 24),
      createFill('water'),
      createStroke('plainFairway', turfColors.fairway, 30),
      createFill('fairway'),
      createStroke('green', turfColors.fairway, 6),
      createFill('tee'),
      createDisc('plainGreen', turfColors.green, toPixels(17)),
      createFill('green'),
      createFill('bunker'),
      {
        id: 'line',
        type: 'line',
        source: 'line',
        paint: { 'line-color': turfColors.line, 'line-width': 1.5, 'line-dasharray': [3, 3] },
      },
    ],
  };
}
