import { getVisibleBounds } from '@marram/core';
import { useMemo } from 'react';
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

/** What to draw in `viewport`, which is null until the map is ready. A selected pin is never merged. */
export function usePinLayout<Pin extends MapPin>(
  pins: readonly Pin[],
  viewport: MapViewport | null,
  isClustered: boolean,
  selectedPinId: string | null | undefined,
) {
  // The compiler would rebuild the index with the layout, on each camera move.
  const index = useMemo(
    () => (isClustered ? createPinIndex(pins.filter(({ id }) => id !== selectedPinId)) : null),
    [isClustered, pins, selectedPinId],
  );
  if (!viewport) return { clusters: [], placedPins: [] };

  const { zoom } = viewport.camera;
  if (!index) return { clusters: [], placedPins: separatePins(pins, zoom) };

  const { clusters, singlePins } = groupPins(index, getOverscanBounds(viewport), zoom);
  const shownIds = new Set([selectedPinId, ...singlePins.map(({ id }) => id)]);
  return {
    clusters,
    placedPins: separatePins(
      pins.filter(({ id }) => shownIds.has(id)),
      zoom,
    ),
  };
}
