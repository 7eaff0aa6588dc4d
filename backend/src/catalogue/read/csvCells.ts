import type { Coordinates } from '@marram/core';
import { createDecimalParser, createTextParser, type CsvRow } from '../../csv';

export const parseNameCell = createTextParser(200);
const parseLatitudeCell = createDecimalParser(-90, 90);
const parseLongitudeCell = createDecimalParser(-180, 180);

export function readPosition(row: CsvRow<'lat' | 'lng'>): Coordinates {
  return {
    lat: row.getRequired('lat', parseLatitudeCell),
    lng: row.getRequired('lng', parseLongitudeCell),
  };
}

/** An editor's row has no id. Its names and its position to about 1 km identify it. */
export function createEditorKey({ lat, lng }: Coordinates, ...names: string[]): string {
  const text = names.join(':').normalize('NFKC').toLowerCase().replaceAll('.', '');
  return `editor:${lat.toFixed(2)},${lng.toFixed(2)}:${text}`;
}
