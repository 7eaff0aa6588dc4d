import type { DistanceUnit } from '@marram/core';

/** In kilometres, chosen to be round numbers in each unit. */
export const RADIUS_CHOICES: Record<DistanceUnit, number[]> = {
  km: [5, 10, 25, 40, 60, 100],
  mi: [5, 16, 24, 40, 64, 97],
};
