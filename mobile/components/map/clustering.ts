import { type Bounds, toCoordinates, type Position } from '@marram/core';
import Supercluster from 'supercluster';
import type { MapPin, PinCluster } from './types';

const CLUSTER_RADIUS = 40;
const MAX_CLUSTER_ZOOM = 11;

export interface PinGroups<Pin> {
  clusters: PinCluster[];
  singlePins: Pin[];
}

export type PinIndex<Pin> = Supercluster<{ pin: Pin }, { weight: number }>;

export function createPinIndex<Pin extends MapPin>(pins: readonly Pin[]): PinIndex<Pin> {
  const index: PinIndex<Pin> = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ pin }) => ({ weight: pin.weight ?? 1 }),
    reduce: (total, { weight }) => void (total.weight += weight),
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

export function groupPins<Pin extends MapPin>(
  index: PinIndex<Pin>,
  { west, south, east, north }: Bounds,
  zoom: number,
): PinGroups<Pin> {
  const groups: PinGroups<Pin> = { clusters: [], singlePins: [] };
  for (const { geometry, properties } of index.getClusters([west, south, east, north], zoom)) {
    const position = toCoordinates(geometry.coordinates as Position);
    if ('cluster' in properties) {
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      groups.clusters.push({ ...position, weight: properties.weight, expansionZoom });
      continue;
    }
    const { weight = 1 } = properties.pin;
    if (weight > 1) groups.clusters.push({ ...position, weight, expansionZoom: 0 });
    else groups.singlePins.push(properties.pin);
  }
  return groups;
}
