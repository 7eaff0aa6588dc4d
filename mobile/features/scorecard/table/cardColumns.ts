import { formatCourseHandicap, splitIntoBlocks, sumHoleValues } from '@marram/core';
import { i18n } from '../../../lib/i18n';
import { joinPhrases, UNKNOWN_VALUE_TEXT } from '../format';
import type { CardRow } from './cardRows';

export interface CardCell {
  row: CardRow;
  value: number | null;
  /** Set on a hole's score when the hole has a par. */
  overPar?: number;
}

/** A hole, or a total over several holes. */
export interface CardColumn {
  title: string;
  /** Undefined for a total. */
  number?: number;
  cells: CardCell[];
}

export interface CardBlock {
  holes: CardColumn[];
  total: CardColumn;
}

const t = i18n.getFixedT(null, 'scorecard');

export function isSummable({ kind }: CardRow): boolean {
  return kind !== 'index' && kind !== 'heading';
}

export function formatCell({ row, value }: CardCell): string {
  if (value === null) return UNKNOWN_VALUE_TEXT;
  return row.kind === 'strokes' ? formatCourseHandicap(value) : String(value);
}

/** The column as one phrase for screen readers. Golfers say a hole's par before its length. */
export function describeColumn({ title, number, cells }: CardColumn): string {
  const name = number === undefined ? title : t('spoken.hole', { number });
  const hasHeadings = cells.some(({ row }) => row.kind === 'heading');
  const parCells = hasHeadings ? [] : cells.filter(({ row }) => row.kind === 'par');
  const phrases = [...new Set([...parCells, ...cells])].map(({ row, value }) =>
    value === null ? row.kind === 'heading' && row.label : row.describeValue(value),
  );
  return joinPhrases([name, ...phrases]);
}

function createHoleColumn(rows: CardRow[], holeIndex: number, number: number): CardColumn {
  const par = rows.find(({ kind }) => kind === 'par')?.values[holeIndex];
  const cells = rows.map((row): CardCell => {
    const value = row.values[holeIndex] ?? null;
    return { row, value, overPar: row.kind === 'score' && value && par ? value - par : undefined };
  });
  return { number, title: String(number), cells };
}

function createTotalColumn(rows: CardRow[], holeIndexes: number[], title: string): CardColumn {
  const cells = rows.map((row) => {
    const values = holeIndexes.map((index) => row.values[index] ?? null);
    return { row, value: isSummable(row) ? sumHoleValues(values) : null };
  });
  return { title, cells };
}

/** Rows without any known value are left out, except for a score row that awaits its entries. */
export function arrangeCard(allRows: CardRow[], firstHoleNumber: number) {
  const rows = allRows.filter(
    ({ kind, values }) =>
      kind === 'heading' || kind === 'score' || values.some((value) => value !== null),
  );
  const holeCount = Math.max(0, ...rows.map(({ values }) => values.length));
  const holeIndexes = Array.from({ length: holeCount }, (_, index) => index);
  const indexBlocks = splitIntoBlocks(holeIndexes);
  const blockTitles = indexBlocks.length === 2 ? [t('rows.out'), t('rows.in')] : [];

  const blocks = indexBlocks.map((indexes, blockIndex): CardBlock => ({
    holes: indexes.map((index) => createHoleColumn(rows, index, firstHoleNumber + index)),
    total: createTotalColumn(rows, indexes, blockTitles[blockIndex] ?? t('rows.total')),
  }));
  const grandTotal = createTotalColumn(rows, holeIndexes, t('rows.total'));
  return { blocks, grandTotal: blocks.length > 1 ? grandTotal : null };
}
