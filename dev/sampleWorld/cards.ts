import { convertLength, type Gender, type LengthUnit } from '@marram/core';
import { pickFloat, pickInteger, pickOne, random } from './random';

export type CourseKind = 'full' | 'executive' | 'par3';

export interface SampleHole {
  number: number;
  par: number;
  strokeIndex: number;
  /** From the back tee. */
  yards: number;
}

const PARS_OF_NINE: Record<CourseKind, string[]> = {
  full: ['453444354', '445343454', '544344534', '434544345', '443534444'],
  executive: ['343343434', '433434334'],
  par3: ['333333333'],
};

const TEES: { name: string; scale: number; genders: Gender[] }[] = [
  { name: 'Black', scale: 1, genders: ['men'] },
  { name: 'Blue', scale: 0.93, genders: ['men'] },
  { name: 'White', scale: 0.86, genders: ['men', 'women'] },
  { name: 'Red', scale: 0.75, genders: ['men', 'women'] },
];

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function pickYards(par: number, kind: CourseKind): number {
  const scale = kind === 'full' ? 1 : 0.76;
  if (par === 3) return Math.round(pickInteger(135, 210) * scale);
  return Math.round((par === 4 ? pickInteger(335, 450) : pickInteger(485, 570)) * scale);
}

export function generateHoles(holeCount: number, kind: CourseKind): SampleHole[] {
  const pars = [...(pickOne(PARS_OF_NINE[kind]) + pickOne(PARS_OF_NINE[kind]))].map(Number);
  const indexes = random.helpers.shuffle(
    Array.from({ length: holeCount }, (_, index) => index + 1),
  );
  // An 18 has its odd indexes on the front nine.
  if (holeCount === 18) indexes.sort((a, b) => (b % 2) - (a % 2));

  return pars.slice(0, holeCount).map((par, index) => ({
    number: index + 1,
    par,
    strokeIndex: indexes[index] ?? index + 1,
    yards: pickYards(par, kind),
  }));
}

/** Follows the yardage formulas of course rating, so that the figures look right to a golfer. */
function estimateRating(yards: number, holeCount: number, gender: Gender, difficulty: number) {
  const yardsPer18 = (yards * 18) / holeCount;
  const scratchRating = gender === 'men' ? yardsPer18 / 220 + 40.9 : yardsPer18 / 180 + 40.1;
  return {
    rating: Number((((scratchRating + difficulty) * holeCount) / 18).toFixed(1)),
    slope: Math.min(155, Math.round(122 + (scratchRating - 70) * 2.2 + difficulty * 6)),
  };
}

export function generateTeeSets(holes: SampleHole[], kind: CourseKind, unit: LengthUnit) {
  const difficulty = pickFloat(-0.3, 1.8);
  const isRated = kind !== 'par3' && holes.length % 9 === 0;
  return TEES.slice(kind === 'full' ? 0 : 2).flatMap(({ name, scale, genders }) => {
    const yards = holes.map((hole) => Math.round(hole.yards * scale * pickFloat(0.98, 1)));
    return genders.map((gender) => ({
      name,
      gender,
      unit,
      par: sumValues(holes.map((hole) => hole.par)),
      lengths: yards.map((length) => convertLength(length, 'yd', unit)),
      ...(isRated
        ? estimateRating(sumValues(yards), holes.length, gender, difficulty)
        : { rating: null, slope: null }),
    }));
  });
}
