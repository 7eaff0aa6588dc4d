import { toSingleLine } from '../../csv';
import type { PlaceRow } from '../../db/catalogue';
import { isPresent } from '../collections';
import { repairCapitalization } from '../names/spelling';
import { selectAlternateNames } from './alternateNames';
import { type FileContent, parseLines, RefusedFileError } from './content';

// Historical, abandoned and destroyed places.
const FORMER_PLACE_CODES = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);

// GeoNames numbers these regions, whereas its US codes are the postal ones.
const POSTAL_REGION_CODES: Record<string, string> = {
  'AU.01': 'ACT',
  'AU.02': 'NSW',
  'AU.03': 'NT',
  'AU.04': 'QLD',
  'AU.05': 'SA',
  'AU.06': 'TAS',
  'AU.07': 'VIC',
  'AU.08': 'WA',
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};
const COUNTRIES_WITH_REGION_CODES = new Set(['US', 'CA', 'AU']);

/** The tab-separated cells of one line. Column numbers start at 1, as in the error messages. */
class TableLine {
  private readonly cells: string[];

  constructor(line: string, minColumnCount: number) {
    this.cells = line.replaceAll('\0', '').split('\t');
    if (this.cells.length < minColumnCount) {
      throw new RefusedFileError(`Expected ${minColumnCount} columns, found ${this.cells.length}.`);
    }
  }

  getText(column: number): string {
    return this.cells[column - 1]?.trim() ?? '';
  }

  getMatch(column: number, pattern: RegExp, description: string): string {
    const text = this.getText(column);
    if (pattern.test(text)) return text;
    throw new RefusedFileError(`Column ${column} is "${text.slice(0, 60)}", not ${description}.`);
  }

  getName(column: number): string {
    return toSingleLine(this.getMatch(column, /^[^\uFFFD]{1,200}$/, 'a name in UTF-8'));
  }

  getCountry(column: number): string {
    return this.getMatch(column, /^[A-Z]{2}$/, 'a country code');
  }

  getDegrees(column: number, limit: number): number {
    const degrees = Number(this.getMatch(column, /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i, 'a coordinate'));
    if (Math.abs(degrees) <= limit) return degrees;
    throw new RefusedFileError(`Column ${column} is ${degrees}, beyond ${limit} degrees.`);
  }
}

function parseTown(text: string): PlaceRow | null {
  const line = new TableLine(text, 18);
  const name = line.getName(2);
  const country = line.getCountry(9);
  if (line.getText(7) !== 'P' || FORMER_PLACE_CODES.has(line.getText(8))) return null;
  const regionKey = `${country}.${line.getText(11)}`;
  const population = Number(line.getMatch(15, /^\d{0,9}$/, 'a population'));
  return {
    id: line.getMatch(1, /^\d{1,12}$/, 'a GeoNames id'),
    name,
    region_key: regionKey,
    region_code: country === 'US' ? line.getText(11) : POSTAL_REGION_CODES[regionKey],
    country,
    lat: line.getDegrees(5, 90),
    lng: line.getDegrees(6, 180),
    population,
    time_zone: line.getText(18) || undefined,
    alternate_names: selectAlternateNames(
      { name, country, population },
      line.getText(3),
      line.getText(4),
    ),
  };
}

function parsePostcode(text: string): PlaceRow | null {
  const line = new TableLine(text, 11);
  const country = line.getCountry(1);
  const postcode = line.getMatch(2, /^[\w -]{1,20}$/, 'a postcode');
  const region = line.getText(4) || undefined;
  // A US postcode without a state is a military address, positioned at a base abroad.
  if (country === 'US' && !region) return null;
  return {
    id: `${country}-${postcode}`,
    name:
      country === 'US'
        ? repairCapitalization(line.getName(3).replace(/^Mc /, 'Mc'))
        : line.getName(3),
    postcode,
    region,
    region_code: COUNTRIES_WITH_REGION_CODES.has(country) ? line.getText(5) : undefined,
    country,
    lat: line.getDegrees(10, 90),
    lng: line.getDegrees(11, 180),
    population: 0,
    alternate_names: [],
  };
}

export function readTowns(text: string): FileContent {
  return { type: 'places', rows: parseLines(text, parseTown).filter(isPresent) };
}

export function readPostcodes(text: string): FileContent {
  return { type: 'places', rows: parseLines(text, parsePostcode).filter(isPresent) };
}

export function readRegions(text: string): FileContent {
  const rows = parseLines(text, (lineText) => {
    const line = new TableLine(lineText, 2);
    return { key: line.getMatch(1, /^[A-Z]{2}\.\w+$/, 'a region code'), name: line.getName(2) };
  });
  return { type: 'regions', rows };
}
