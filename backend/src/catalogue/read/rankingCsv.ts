import { createIntegerParser, type CsvRow, readCsv } from '../../csv';
import { groupBy } from '../collections';
import type { RankingEntry } from '../model';
import type { FileContent } from './content';
import { parseNameCell, readPosition } from './csvCells';

export const RANKING_COLUMNS = {
  required: ['list', 'publisher', 'year', 'rank', 'course'],
  optional: ['city', 'region', 'country', 'lat', 'lng'],
} as const;
type Row = CsvRow<(typeof RANKING_COLUMNS)['required' | 'optional'][number]>;

function readList(row: Row) {
  return {
    name: row.getRequired('list', parseNameCell),
    publisher: row.getRequired('publisher', parseNameCell),
    year: row.getRequired('year', createIntegerParser(1900, 2100)),
  };
}

function readEntries(rows: Row[]): RankingEntry[] {
  const rowsByRank = groupBy(rows, (row) => row.getRequired('rank', createIntegerParser(1, 100)));
  return [...rowsByRank].map(([rank, [row, repeatedRow]]) => {
    if (repeatedRow) {
      throw repeatedRow.createError('rank', `row ${row.rowNumber} of this list also has ${rank}`);
    }
    const hasPosition = row.getOptional('lat', Boolean) ?? row.getOptional('lng', Boolean);
    return {
      rank,
      name: row.getRequired('course', parseNameCell),
      town: row.getOptional('city', parseNameCell),
      region: row.getOptional('region', parseNameCell),
      country: row.getOptional('country', parseNameCell),
      position: hasPosition ? readPosition(row) : null,
    };
  });
}

/** One record for each list, so a corrected file replaces the whole list. */
export function readRankingCsv(text: string): FileContent {
  const rows = readCsv(text, RANKING_COLUMNS);
  const rowsByList = groupBy(rows, (row) => Object.values(readList(row)).join(':'));
  const records = [...rowsByList].map(([key, listRows]) => ({
    kind: 'ranking' as const,
    key,
    data: { ...readList(listRows[0]), entries: readEntries(listRows) },
  }));
  return { type: 'records', rows: records };
}
