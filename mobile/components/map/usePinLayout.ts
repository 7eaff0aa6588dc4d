import { getVisibleBounds } from '@marram/core';
import type { MapViewport } from '../../lib/services';
import { createPinIndex, groupPins } from './clustering';
import { separatePins } from './separation';
import type { MapPin } from './types';

/** Markers this far outside the view are mounted too, so that a short pan finds them drawn. */
const OVERSCAN = 60;

function getOverscanBounds({ camera, size }: MapViewport) {
  const { width, height } = size;
  return getVisibleBounds(camera, { width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN });
}

/** A hook of its own, so that the compiler keeps the index across camera moves. */
function usePinIndex<Pin extends MapPin>(pins: readonly Pin[], isClustered: boolean) {
  'use memo';
  return isClustered ? createPinIndex(pins) : null;
}

/** What to draw for `pins` in `viewport`, which is null until the map is ready. */
export function usePinLayout<Pin extends MapPin>(
  pins: readonly Pin[],
  viewport: MapViewport | null,
  isClustered: boolean,
) {
  const index = usePinIndex(pins, isClustered);
  if (!viewport) return { clusters: [], placedPins: [] };

  const { zoom } = viewport.camera;
  const { clusters, singlePins } = index
    ? groupPins(index, getOverscanBounds(viewport), zoom)
    : { clusters: [], singlePins: pins };
  return { clusters, placedPins: separatePins(singlePins, zoom) };
}
