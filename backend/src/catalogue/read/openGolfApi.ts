import { type AccessType, positionSchema, toCoordinates } from '@marram/core';
import { z } from 'zod';
import { isPresent } from '../collections';
import type { Card, Listing, Note, SourceRecord } from '../model';
import { type FileContent, hashContent, parseLines } from './content';
import { parseJson, toOptionalInteger, toOptionalText } from './json';

// The source's phone numbers without separators are random digits or coordinates.
const FORMATTED_PHONE_PATTERN = /^\+|\d{3}\D+\d{3}\D+\d{4}|^\(\d{3}\)/;

const CANADIAN_POSTCODE_PATTERN = /^[A-Z]\d[A-Z] ?\d[A-Z]\d$/;

// The first match wins: "Private/Resort" admits guests, and "Public/Resort" admits anyone.
const ACCESS_PATTERNS: [RegExp, AccessType][] = [
  [/semi.?private/i, 'semi_private'],
  [/public|municipal/i, 'public'],
  [/resort/i, 'resort'],
  [/private|military/i, 'private'],
];

type Properties = Record<string, unknown>;

const pointSchema = z.object({ coordinates: positionSchema });
const featureSchema = z.object({
  geometry: z.unknown(),
  properties: z.looseObject({
    id: z.union([z.string().regex(/^[\w.:/ -]{1,200}$/), z.number()]),
    scorecard: z.array(z.custom<Properties>((hole) => hole instanceof Object)).nullish(),
  }),
});
type Feature = z.infer<typeof featureSchema>;

/** The property "holes" is ignored: it counts the rows of the scorecard that the release kept. */
function readCard({ scorecard, par, total_yardage }: Feature['properties']): Card {
  const holes: (Properties | undefined)[] = [];
  for (const hole of scorecard ?? []) {
    const number = toOptionalInteger(hole.hole, 1, 36);
    if (number) holes[number - 1] = hole;
  }
  return {
    par: toOptionalInteger(par, 9, 160),
    lengthYards: toOptionalInteger(total_yardage, 200, 16000),
    pars: Array.from(holes, (hole) => toOptionalInteger(hole?.par, 0, 99) ?? null),
    strokeIndexes: Array.from(
      holes,
      (hole) => toOptionalInteger(hole?.handicap_index, 1, 99) ?? null,
    ),
  };
}

function toListing({ geometry, properties }: Feature): Listing | null {
  const point = pointSchema.safeParse(geometry).data;
  const name = toOptionalText(properties.name);
  if (!point || !name) return null;
  const phone = toOptionalText(properties.phone) ?? '';
  const postcode = toOptionalText(properties.postal_code);
  const type = toOptionalText(properties.type) ?? '';
  return {
    key: `opengolfapi:${properties.id}`,
    source: 'opengolfapi',
    name,
    ...toCoordinates(point.coordinates),
    town: toOptionalText(properties.city),
    postcode,
    // Every row says US, including those across the border.
    country: CANADIAN_POSTCODE_PATTERN.test(postcode ?? '')
      ? 'CA'
      : toOptionalText(properties.country),
    osmId: toOptionalInteger(properties.osm_id, 1, Number.MAX_SAFE_INTEGER),
    updatedAt: Date.parse(String(properties.updated_at)) || undefined,
    card: readCard(properties),
    details: {
      accessType: ACCESS_PATTERNS.find(([pattern]) => pattern.test(type))?.[1],
      address: toOptionalText(properties.address),
      phone: FORMATTED_PHONE_PATTERN.test(phone) ? phone : undefined,
      website: toOptionalText(properties.website),
      architect: toOptionalText(properties.architect),
      yearBuilt: toOptionalInteger(properties.year_built, 1400, 2100),
    },
  };
}

/** Each version of a row is a record of its own, because each release lacks different holes. */
export function readOpenGolfApi(text: string): FileContent {
  const notes: Note[] = [];
  const records = parseLines(text, (line): SourceRecord | null => {
    const feature = parseJson(line, featureSchema);
    const data = toListing(feature);
    if (data) return { kind: 'listing', key: `${data.key}:${hashContent(data)}`, data };
    const subject = `OpenGolfAPI id ${feature.properties.id}`;
    notes.push({ reason: 'Row set aside: no name or no valid position', subject });
    return null;
  });
  return { type: 'records', rows: records.filter(isPresent), notes };
}
