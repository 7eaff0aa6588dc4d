import type { Coordinates } from '@marram/core';

export interface MapPin extends Coordinates {
  /** Unique among the map's pins. */
  id: string;
  /** The accessible name. */
  label: string;
  /** A count or a rank, drawn in place of the icon. */
  text?: string;
  /** Defaults to "flag". */
  icon?: 'flag' | 'lock';
  /** How many courses the pin stands for. Above 1 it is drawn as a cluster. Defaults to 1. */
  weight?: number;
}

export interface PinCluster extends Coordinates {
  weight: number;
  /** The zoom at which the cluster splits, or 0 for a single weighted pin. */
  expansionZoom: number;
}
