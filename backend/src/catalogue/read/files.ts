import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CsvError, findCsvColumns } from '../../csv';
import { findBest } from '../collections';
import { CLUB_COLUMNS, readClubCsv } from './clubCsv';
import { type FileContent, RefusedFileError } from './content';
import { readPostcodes, readRegions, readTowns } from './geoNames';
import { readOpenGolfApi } from './openGolfApi';
import { readOpenStreetMap } from './openStreetMap';
import { RANKING_COLUMNS, readRankingCsv } from './rankingCsv';
import { readScorecardCsv, SCORECARD_COLUMNS } from './scorecardCsv';

// Just below the longest string that Node.js can hold.
const MAX_FILE_BYTES = 500 * 1024 * 1024;
const DATA_FILE_PATTERN = /\.(csv|tsv|txt|json|geojson|ndjson|jsonl|gz)$/i;
// Hidden files and directories, and the readme.txt of each GeoNames archive.
const IGNORED_PATH_PATTERN = /(^|[\\/])(\.|(readme|licen[cs]e)\.txt$)/i;

const FORMAT_SIGNATURES = [
  { pattern: /^\s*\{[^]*?"features"\s*:\s*\[/, read: readOpenStreetMap },
  { pattern: /^\s*\{/, read: readOpenGolfApi },
  { pattern: /^\s*[A-Z]{2}\.\w+\t/, read: readRegions },
  { pattern: /^\s*\d+(\t[^\t\r\n]*){17}/, read: readTowns },
  { pattern: /^\s*[A-Z]{2}(\t[^\t\r\n]*){8}\t-?\d/, read: readPostcodes },
];

const CSV_FORMATS = [
  { columns: CLUB_COLUMNS, read: readClubCsv },
  { columns: SCORECARD_COLUMNS, read: readScorecardCsv },
  { columns: RANKING_COLUMNS, read: readRankingCsv },
];

function throwReadError(error: unknown): never {
  throw new RefusedFileError(`Cannot be read (${(error as Error).message}).`);
}

/** `path` itself, or the data files below it in name order. Throws a RefusedFileError. */
export async function listSourceFiles(path: string): Promise<string[]> {
  if (!(await stat(path).catch(throwReadError)).isDirectory()) return [path];
  const names = (await readdir(path, { recursive: true }).catch(throwReadError)).filter(
    (name) => DATA_FILE_PATTERN.test(name) && !IGNORED_PATH_PATTERN.test(name),
  );
  if (names.length === 0) throw new RefusedFileError('The directory has no data files.');
  return names.sort().map((name) => join(path, name));
}

async function readText(path: string): Promise<string> {
  const bytes = await readFile(path);
  const isGzipped = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return new TextDecoder().decode(
    isGzipped ? gunzipSync(bytes, { maxOutputLength: MAX_FILE_BYTES }) : bytes,
  );
}

function selectReader(text: string): (text: string) => FileContent {
  const signature = FORMAT_SIGNATURES.find(({ pattern }) => pattern.test(text));
  if (signature) return signature.read;
  const [format] = findBest(CSV_FORMATS, ({ columns }) => findCsvColumns(text, columns).length);
  if (format && findCsvColumns(text, format.columns).length >= 2) return format.read;
  throw new RefusedFileError(
    'Unknown format. Expected OpenGolfAPI NDJSON, OpenStreetMap GeoJSON, a GeoNames table, or a ' +
      'UTF-8 CSV with one of these headers: ' +
      `${CSV_FORMATS.map(({ columns }) => columns.required.join(',')).join(' | ')}.`,
  );
}

/** Detects the format from the content. Throws a RefusedFileError. */
export function readSourceText(text: string): FileContent {
  if (!/\S/.test(text)) throw new RefusedFileError('The file is empty.');
  try {
    return selectReader(text)(text);
  } catch (error) {
    throw error instanceof CsvError ? new RefusedFileError(error.message) : error;
  }
}

export async function readSourceFile(path: string): Promise<FileContent> {
  return readSourceText(await readText(path).catch(throwReadError));
}
