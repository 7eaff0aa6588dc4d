// Handicap arithmetic runs on integers. In floating point, eight 5.4s average 5.399999999999999,
// which truncates to 5.3.

export const STANDARD_SLOPE = 113;

export function toTenths(value: number): number {
  return Math.round(value * 10);
}

/** For ratings, because half of one can end in 0.05. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function normalizeNegativeZero(value: number): number {
  return value === 0 ? 0 : value;
}

export function fromTenths(tenths: number): number {
  return normalizeNegativeZero(tenths / 10);
}
