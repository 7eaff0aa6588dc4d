import { MAX_HANDICAP_INDEX } from './handicapIndex';
import { normalizeNegativeZero } from './tenths';

const MIN_TYPED_INDEX = -10;

// Golf writes a handicap below zero with a plus sign.

export function formatHandicapIndex(handicapIndex: number): string {
  return handicapIndex.toFixed(1).replace('-', '+');
}

export function formatCourseHandicap(courseHandicap: number): string {
  return String(courseHandicap).replace('-', '+');
}

/** Reads "14.2", "14,2" or "+1.5". Null for anything else, or outside +10.0 to 54.0. */
export function parseHandicapIndex(text: string): number | null {
  const notation = text.trim();
  if (!/^\+?\d{1,2}([.,]\d)?$/.test(notation)) return null;
  const index = normalizeNegativeZero(Number(notation.replace('+', '-').replace(',', '.')));
  return index >= MIN_TYPED_INDEX && index <= MAX_HANDICAP_INDEX ? index : null;
}
