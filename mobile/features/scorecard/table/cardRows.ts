import {
  allocateStrokes,
  type Gender,
  getMeasuredLength,
  getPrintedLength,
  type HoleValues,
  type LayoutHole,
  type LayoutTee,
  type LengthUnit,
} from '@marram/core';
import { i18n } from '../../../lib/i18n';

/** One line of a printed card. */
export interface CardRow {
  kind: 'heading' | 'length' | 'measured' | 'par' | 'index' | 'strokes' | 'score';
  label: string;
  values: HoleValues;
  /** The value as a screen reader says it: "412 yards". */
  describeValue: (value: number) => string;
}

const t = i18n.getFixedT(null, ['scorecard', 'common']);

export function createParRow(values: HoleValues): CardRow {
  const describeValue = (value: number) => t('spoken.par', { value });
  return { kind: 'par', label: t('rows.par'), values, describeValue };
}

export function createIndexRow(values: HoleValues): CardRow {
  const describeValue = (value: number) => t('spoken.index', { value });
  return { kind: 'index', label: t('rows.index'), values, describeValue };
}

export function createScoreRow(values: HoleValues): CardRow {
  const describeValue = (value: number) => t('spoken.score', { value });
  return { kind: 'score', label: t('rows.score'), values, describeValue };
}

export function createStrokesRow(holes: LayoutHole[], courseHandicap: number): CardRow {
  const strokeIndexes = holes.map((hole) => hole.strokeIndex);
  return {
    kind: 'strokes',
    label: t('rows.strokes'),
    values: allocateStrokes(courseHandicap, strokeIndexes),
    describeValue: (value) =>
      t(value < 0 ? 'spoken.given' : 'spoken.received', { count: Math.abs(value) }),
  };
}

function createLengthRow(holes: LayoutHole[], unit: LengthUnit): CardRow {
  return {
    kind: 'length',
    label: t(`common:unitNames.${unit}`),
    values: holes.map((hole) => getPrintedLength(hole, unit)),
    describeValue: (value) => t('spoken.length', { value, unitName: t(`unitWords.${unit}`) }),
  };
}

function createNamedLengthRow({ name, holes }: LayoutTee, unit: LengthUnit): CardRow {
  return {
    ...createLengthRow(holes, unit),
    label: name,
    describeValue: (value) =>
      t('spoken.teeLength', { name, value, unitName: t(`unitWords.${unit}`) }),
  };
}

/** Only for the holes that have no printed length. */
function createMeasuredRow(holes: LayoutHole[], unit: LengthUnit): CardRow {
  return {
    kind: 'measured',
    label: t('rows.measured'),
    values: holes.map((hole) => (hole.printedLength ? null : getMeasuredLength(hole, unit))),
    describeValue: (value) => t('spoken.measured', { value, unitName: t(`unitWords.${unit}`) }),
  };
}

function createParAndIndexRows(holes: LayoutHole[]): CardRow[] {
  return [
    createParRow(holes.map((hole) => hole.par)),
    createIndexRow(holes.map((hole) => hole.strokeIndex)),
  ];
}

export function createHoleRows(holes: LayoutHole[], unit: LengthUnit): CardRow[] {
  return [
    createLengthRow(holes, unit),
    createMeasuredRow(holes, unit),
    ...createParAndIndexRows(holes),
  ];
}

function haveSameParsAndIndexes(tee: LayoutTee, otherTee: LayoutTee): boolean {
  return tee.holes.every(({ par, strokeIndex }, index) => {
    const otherHole = otherTee.holes[index];
    return par === otherHole?.par && strokeIndex === otherHole.strokeIndex;
  });
}

/** As on a printed card, a par and an index row follow each run of tees that share them. */
export function createTeeGroupRows(gender: Gender, tees: LayoutTee[], unit: LengthUnit): CardRow[] {
  const label = t(`common:genders.${gender}`);
  return [
    { kind: 'heading', label, values: [], describeValue: () => label },
    ...tees.flatMap((tee, index) => {
      const nextTee = tees[index + 1];
      const endsRun = !nextTee || !haveSameParsAndIndexes(tee, nextTee);
      return [
        createNamedLengthRow(tee, unit),
        ...(endsRun ? createParAndIndexRows(tee.holes) : []),
      ];
    }),
  ];
}
