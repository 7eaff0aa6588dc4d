import { hash } from 'node:crypto';
import type { PlaceRow, RegionRow } from '../../db/catalogue';
import type { Listing, Note, SourceRecord } from '../model';

export type FileContent =
  | { type: 'regions'; rows: RegionRow[]; notes?: Note[] }
  | { type: 'places'; rows: PlaceRow[]; notes?: Note[] }
  | { type: 'records'; rows: SourceRecord[]; notes?: Note[] };

/** Nothing of the file is stored. `message` tells the operator why. */
export class RefusedFileError extends Error {}

export function toListingRecord(data: Listing): SourceRecord {
  return { kind: 'listing', key: data.key, data };
}

export function hashContent(content: unknown): string {
  return hash('sha1', JSON.stringify(content), 'base64url').slice(0, 16);
}

/** Calls `parseLine` on each non-blank line, and adds the line number to its RefusedFileError. */
export function parseLines<Row>(text: string, parseLine: (line: string) => Row): Row[] {
  const rows: Row[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    try {
      if (line.trim() !== '') rows.push(parseLine(line));
    } catch (error) {
      if (!(error instanceof RefusedFileError)) throw error;
      throw new RefusedFileError(`Line ${index + 1}: ${error.message}`);
    }
  }
  return rows;
}
