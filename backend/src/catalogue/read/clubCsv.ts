import { accessTypeSchema, facilitySchema } from '@marram/core';
import {
  CellError,
  type CellParser,
  createChoiceParser,
  createIntegerParser,
  createListParser,
  createTextParser,
  type CsvRow,
  readCsv,
  toSingleLine,
} from '../../csv';
import { EMPTY_CARD, type Listing } from '../model';
import { normalizeUrl } from '../normalize/contacts';
import { type FileContent, toListingRecord } from './content';
import { createEditorKey, parseNameCell, readPosition } from './csvCells';

export const CLUB_COLUMNS = {
  required: ['name', 'lat', 'lng'],
  optional: [
    'access',
    'holes',
    'address',
    'phone',
    'website',
    'booking_url',
    'facilities',
    'description',
    'photo_urls',
  ],
} as const;
type Column = (typeof CLUB_COLUMNS)['required' | 'optional'][number];

const parseAccessCell = createChoiceParser(accessTypeSchema.options, { municipal: 'public' });
const parseFacilitiesCell = createListParser(createChoiceParser(facilitySchema.options));

function parseUrlCell(text: string): string {
  const url = normalizeUrl(text);
  if (!url) throw new CellError('is not an http or https link');
  return url;
}

/** The number is stored as typed, in the form that clubs.phone accepts. */
function parsePhoneCell(text: string): string {
  const phone = toSingleLine(text.normalize('NFKC')).replace(/[\p{Pd}/]/gu, '-');
  const digits = phone.replace(/\D/g, '');
  if (/^\+?[0-9(][0-9 ().-]{5,24}$/.test(phone) && digits.length >= 6 && !/^(\d)\1+$/.test(digits))
    return phone;
  throw new CellError('is not a phone number such as +1 831 555 0142');
}

function toListing(row: CsvRow<Column>): Listing {
  const readCell = <Value>(column: Column, parseCell: CellParser<Value>) =>
    row.getOptional(column, parseCell) ?? undefined;
  const name = row.getRequired('name', parseNameCell);
  const position = readPosition(row);
  return {
    key: createEditorKey(position, name),
    source: 'editor',
    name,
    ...position,
    card: { ...EMPTY_CARD, holeCount: readCell('holes', createIntegerParser(1, 360)) },
    details: {
      accessType: readCell('access', parseAccessCell),
      address: readCell('address', createTextParser(500)),
      phone: readCell('phone', parsePhoneCell),
      website: readCell('website', parseUrlCell),
      bookingUrl: readCell('booking_url', parseUrlCell),
      facilities: readCell('facilities', parseFacilitiesCell),
      description: readCell('description', createTextParser(10_000, { isMultiline: true })),
      photoUrls: readCell('photo_urls', createListParser(parseUrlCell)),
    },
  };
}

export function readClubCsv(text: string): FileContent {
  const listings = readCsv(text, CLUB_COLUMNS).map(toListing);
  return {
    type: 'records',
    rows: listings.map(toListingRecord),
  };
}
