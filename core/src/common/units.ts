import { z } from 'zod';

const METRES_PER_YARD = 0.9144;
const KILOMETRES_PER_MILE = 1.609344;

/** The unit of hole and course lengths. */
export const lengthUnitSchema = z.enum(['yd', 'm']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

/** The unit of travel distances. */
export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

/** Rounds to a whole number, as scorecards do. */
export function convertLength(length: number, from: LengthUnit, to: LengthUnit): number {
  if (from === to) return Math.round(length);
  return Math.round(to === 'm' ? length * METRES_PER_YARD : length / METRES_PER_YARD);
}

export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return distance;
  return to === 'km' ? distance * KILOMETRES_PER_MILE : distance / KILOMETRES_PER_MILE;
}
