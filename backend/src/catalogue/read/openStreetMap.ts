import type { AccessType, CourseShape } from '@marram/core';
import { EMPTY_CARD, type Listing, type Note, type SourceRecord } from '../model';
import { getCenter } from '../polygons';
import { type FileContent, hashContent, RefusedFileError, toListingRecord } from './content';
import { featureCollectionSchema, type Geometry, geometrySchema } from './geoJson';
import { parseJson, toOptionalInteger, toOptionalText } from './json';

const SHAPE_KINDS = new Map<unknown, CourseShape['kind']>([
  ['fairway', 'fairway'],
  ['green', 'green'],
  ['tee', 'tee'],
  ['bunker', 'bunker'],
  ['water_hazard', 'water'],
  ['lateral_water_hazard', 'water'],
]);

const ACCESS_TYPES = new Map<unknown, AccessType>([
  ['private', 'private'],
  ['members', 'private'],
  ['public', 'public'],
  ['yes', 'public'],
]);

interface Feature {
  /** "way/123" from overpass-turbo, "w123" from osmium, or a hash where the export has no ids. */
  id: string;
  tags: Record<string, unknown>;
  geometry: Geometry;
}

function getTag({ tags }: Feature, ...names: string[]): string | undefined {
  return names.map((name) => toOptionalText(tags[name])).find(Boolean);
}

function readCourse(feature: Feature): SourceRecord[] {
  const { id, tags, geometry } = feature;
  const name = getTag(feature, 'name', 'name:en', 'official_name')?.split(';')[0];
  if (!name) return [];
  const hasOutline = geometry.type.endsWith('Polygon');
  const street = getTag(feature, 'addr:street');
  const data: Listing = {
    // An export of centre points and an export of outlines can carry different tags of one element.
    key: `osm:${id}:${hasOutline ? 'outline' : 'point'}`,
    source: 'osm',
    name,
    ...getCenter(geometry.coordinates.flat()),
    town: getTag(feature, 'addr:city'),
    country: getTag(feature, 'addr:country'),
    operator: getTag(feature, 'operator'),
    osmId: Number(/^(?:way|relation)\/(\d+)$/.exec(id)?.[1]) || undefined,
    outline: hasOutline ? geometry.coordinates : undefined,
    card: {
      ...EMPTY_CARD,
      holeCount: toOptionalInteger(
        getTag(feature, 'golf:course', 'golf:holes', 'holes')?.replace(/[_ ]holes?$/, ''),
        1,
        36,
      ),
      par: toOptionalInteger(tags['golf:par'] ?? tags.par, 18, 160),
    },
    details: {
      accessType: ACCESS_TYPES.get(tags.access),
      address: street && [getTag(feature, 'addr:housenumber'), street].join(' ').trim(),
      phone: getTag(feature, 'phone', 'contact:phone')?.split(/[;,]/)[0],
      website: getTag(feature, 'website', 'contact:website', 'url')?.split(';')[0],
      architect: getTag(feature, 'architect'),
    },
  };
  return [toListingRecord(data)];
}

function readHole(feature: Feature): SourceRecord[] {
  const { id, tags, geometry } = feature;
  const number = toOptionalInteger(tags.ref, 1, 36);
  if (!number || geometry.type !== 'LineString') return [];
  const data = {
    number,
    line: geometry.coordinates.flat(),
    par: toOptionalInteger(tags.par, 3, 7),
    strokeIndex: toOptionalInteger(tags.handicap, 1, 36),
    courseName: getTag(feature, 'golf:course:name'),
  };
  return [{ kind: 'hole', key: `osm:${id}`, data }];
}

function readShapes({ id, tags, geometry }: Feature): SourceRecord[] {
  const kind = SHAPE_KINDS.get(tags.golf);
  if (!kind || !geometry.type.endsWith('Polygon')) return [];
  return geometry.coordinates.map((ring, index) => ({
    kind: 'shape',
    key: `osm:${id}:${index}`,
    data: { kind, ring },
  }));
}

function selectReader(tags: Feature['tags']) {
  if (tags.leisure === 'golf_course' && tags.golf !== 'driving_range') return readCourse;
  if (tags.golf === 'hole') return readHole;
  return SHAPE_KINDS.has(tags.golf) ? readShapes : null;
}

export function readOpenStreetMap(text: string): FileContent {
  const rows: SourceRecord[] = [];
  const notes: Note[] = [];
  for (const [index, feature] of parseJson(text, featureCollectionSchema).features.entries()) {
    const tags = feature.properties ?? {};
    const readFeature = selectReader(tags);
    if (!readFeature) continue;
    const geometry = geometrySchema.safeParse(feature.geometry).data;
    const elementId = /^[a-z]+\/?\d{1,15}$/.exec(String(feature.id ?? tags['@id']))?.[0];
    const id = elementId ?? hashContent([tags.name, tags.golf, geometry]);
    const records = geometry ? readFeature({ id, tags, geometry }) : [];
    rows.push(...records);
    // osmium exports every area a second time as a line.
    if (records.length === 0 && readFeature !== readShapes) {
      const reason = 'Feature set aside: no name, hole number or usable geometry';
      notes.push({ reason, subject: elementId ?? `Feature ${index + 1}` });
    }
  }
  if (rows.length + notes.length === 0) {
    throw new RefusedFileError('No feature is tagged leisure=golf_course or golf=*.');
  }
  return { type: 'records', rows, notes };
}
