import type { MapCamera } from '@marram/core';
import type { Map as MapLibreMap } from 'maplibre-gl';

/** MapLibre's world is 512 points wide at zoom 0, which is MapCamera's zoom 1. */
export const ZOOM_OFFSET = 1;

export function toCameraOptions({ center, zoom, heading, pitch }: MapCamera) {
  return { center, zoom: zoom - ZOOM_OFFSET, bearing: heading, pitch };
}

export function readCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return {
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    heading: map.getBearing(),
    pitch: map.getPitch(),
  };
}
