import { genderSchema, lengthUnitSchema } from '@marram/core';
import {
  type CellParser,
  createChoiceParser,
  createDecimalParser,
  createIntegerParser,
  type CsvRow,
  readCsv,
} from '../../csv';
import { groupBy } from '../collections';
import { createNote, type Listing, type Note, type TeeSet } from '../model';
import { type FileContent, toListingRecord } from './content';
import { createEditorKey, parseNameCell, readPosition } from './csvCells';

export const SCORECARD_COLUMNS = {
  required: ['club', 'lat', 'lng', 'course', 'tee', 'gender', 'unit', 'hole'],
  optional: ['rating', 'slope', 'par', 'stroke_index', 'length'],
} as const;
type Column = (typeof SCORECARD_COLUMNS)['required' | 'optional'][number];
type Row = CsvRow<Column>;

const MAX_NINE_HOLE_RATING = 50;

const parseGenderCell = createChoiceParser(genderSchema.options, {
  mens: 'men',
  male: 'men',
  m: 'men',
  womens: 'women',
  ladies: 'women',
  female: 'women',
  w: 'women',
  f: 'women',
});
const parseUnitCell = createChoiceParser(lengthUnitSchema.options, {
  yds: 'yd',
  yards: 'yd',
  metres: 'm',
  meters: 'm',
});
const parseHoleCell = createIntegerParser(1, 36);

/** False for the Out, In and Total rows of a printed card. */
function isHoleRow(row: Row): boolean {
  return !/^(out|in|total)$/i.test(row.getRequired('hole', String));
}

function getTeeKey(row: Row): string {
  return createEditorKey(
    readPosition(row),
    row.getRequired('club', parseNameCell),
    row.getOptional('course', parseNameCell) ?? '',
    row.getRequired('tee', parseNameCell),
    row.getRequired('gender', parseGenderCell),
  );
}

/** A value of the whole tee. Any of its rows may state it, and those that do must agree. */
function readTeeValue<Value>(rows: Row[], column: Column, parseCell: CellParser<Value>) {
  let teeValue: Value | null = null;
  for (const row of rows) {
    const value = row.getOptional(column, parseCell);
    teeValue ??= value;
    if (value !== null && value !== teeValue) {
      throw row.createError(column, `an earlier row of this tee has ${String(teeValue)}`);
    }
  }
  return teeValue;
}

function assertDistinct(rows: Row[], column: 'hole' | 'stroke_index'): void {
  const groups = groupBy(rows, (row) => row.getOptional(column, parseHoleCell) ?? undefined);
  for (const [value, [firstRow, repeatedRow]] of groups) {
    if (!repeatedRow) continue;
    throw repeatedRow.createError(
      column,
      `row ${firstRow.rowNumber} of this tee also has ${value}`,
    );
  }
}

function toTeeSet(rows: [Row, ...Row[]]): TeeSet {
  assertDistinct(rows, 'hole');
  assertDistinct(rows, 'stroke_index');
  const rowsByHole: (Row | undefined)[] = [];
  for (const row of rows) rowsByHole[row.getRequired('hole', parseHoleCell) - 1] = row;
  const readHoleValues = (column: Column, parseCell: CellParser<number>) =>
    Array.from(rowsByHole, (row) => row?.getOptional(column, parseCell) ?? null);

  const [firstRow] = rows;
  return {
    name: firstRow.getRequired('tee', parseNameCell),
    gender: firstRow.getRequired('gender', parseGenderCell),
    unit: readTeeValue(rows, 'unit', parseUnitCell) ?? firstRow.getRequired('unit', parseUnitCell),
    rating: readTeeValue(rows, 'rating', createDecimalParser(15, 95)),
    slope: readTeeValue(rows, 'slope', createIntegerParser(55, 155)),
    lengths: readHoleValues('length', createIntegerParser(10, 1200)),
    pars: readHoleValues('par', createIntegerParser(3, 7)),
    strokeIndexes: readHoleValues('stroke_index', parseHoleCell),
  };
}

function toListing(key: string, rows: [Row, ...Row[]], notes: Note[]): Listing {
  const [firstRow] = rows;
  const teeSet = toTeeSet(rows);
  const { pars, strokeIndexes } = teeSet;
  // A tee that skips holes can lack its last ones too.
  const isCountCertain = rows.length === pars.length || pars.length % 9 === 0;
  const listing: Listing = {
    key,
    source: 'editor',
    name: firstRow.getRequired('club', parseNameCell),
    courseName: firstRow.getOptional('course', parseNameCell) ?? undefined,
    ...readPosition(firstRow),
    details: {},
    card: { holeCount: isCountCertain ? pars.length : undefined, pars, strokeIndexes },
    teeSet,
  };
  if (pars.length !== 9 || (teeSet.rating ?? 0) <= MAX_NINE_HOLE_RATING) return listing;
  notes.push(createNote('Rating set aside: an 18-hole rating on a 9-hole tee', listing));
  return { ...listing, teeSet: { ...teeSet, rating: null } };
}

/** One listing for each tee set. */
export function readScorecardCsv(text: string): FileContent {
  const notes: Note[] = [];
  const rowsByTee = groupBy(readCsv(text, SCORECARD_COLUMNS).filter(isHoleRow), getTeeKey);
  const listings = [...rowsByTee].map(([key, rows]) => toListing(key, rows, notes));
  return { type: 'records', rows: listings.map(toListingRecord), notes };
}
