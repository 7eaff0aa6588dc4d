import type {
  AccessType,
  Coordinates,
  CourseShape,
  Facility,
  Gender,
  LengthUnit,
  Position,
} from '@marram/core';

/** In order of precedence. "database" is a club that an editor inserted, renamed or moved in SQL. */
export const SOURCES = ['editor', 'opengolfapi', 'osm', 'database'] as const;
export type Source = (typeof SOURCES)[number];

/** Indexed by hole number minus one. Null where unknown. */
export type HoleValues<Value = number> = (Value | null)[];

export interface Card {
  holeCount?: number;
  par?: number;
  lengthYards?: number;
  pars: HoleValues;
  strokeIndexes: HoleValues;
}

export const EMPTY_CARD: Card = { pars: [], strokeIndexes: [] };

export interface TeeSet extends Pick<Card, 'pars' | 'strokeIndexes'> {
  name: string;
  gender: Gender;
  unit: LengthUnit;
  rating: number | null;
  slope: number | null;
  lengths: HoleValues;
}

export interface ClubDetails {
  accessType?: AccessType;
  address?: string;
  phone?: string;
  website?: string;
  bookingUrl?: string;
  description?: string;
  facilities?: Facility[];
  photoUrls?: string[];
  architect?: string;
  yearBuilt?: number;
}

/** What one source says about one club or course. */
export interface Listing extends Coordinates {
  /** Identifies the source's row from one import to the next. */
  key: string;
  source: Source;
  /** Names a club, a course or both. Empty for holes that are tagged with a course name only. */
  name: string;
  /** Set by the sources that name the course apart from the club. */
  courseName?: string;
  details: ClubDetails;
  card: Card;
  teeSet?: TeeSet;
  town?: string;
  postcode?: string;
  country?: string;
  operator?: string;
  osmId?: number;
  updatedAt?: number;
  outline?: Position[][];
  lines?: HoleValues<Position[]>;
  shapes?: CourseShape[];
}

export interface HoleFeature {
  number: number;
  line: Position[];
  par?: number;
  strokeIndex?: number;
  courseName?: string;
}

export interface RankingEntry {
  rank: number;
  name: string;
  town: string | null;
  region: string | null;
  country: string | null;
  position: Coordinates | null;
}

export interface Ranking {
  name: string;
  publisher: string;
  year: number;
  entries: RankingEntry[];
}

/** Everything read so far, by kind, the most recently imported first. */
export interface SourceData {
  listing: Listing[];
  hole: HoleFeature[];
  shape: CourseShape[];
  ranking: Ranking[];
}

/** A record replaces an earlier one of the same kind and key. */
export type SourceRecord = {
  [Kind in keyof SourceData]: { kind: Kind; key: string; data: SourceData[Kind][number] };
}[keyof SourceData];

/** Something that the import set aside or corrected. */
export interface Note {
  reason: string;
  subject: string;
}

export function createNote(reason: string, { name, courseName, lat, lng }: Listing): Note {
  return { reason, subject: `${name || courseName} (${lat.toFixed(4)}, ${lng.toFixed(4)})` };
}
