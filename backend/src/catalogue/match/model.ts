import type { Coordinates, CourseShape, Position } from '@marram/core';
import type { Card, HoleValues, Listing, TeeSet } from '../model';
import type { Name } from '../names/compare';

/** The stored club and course that a listing must stay with, because they are edited or in use. */
export interface Pins {
  pinnedClubId?: string;
  pinnedCourseId?: string;
}

export interface NamedListing extends Listing, Pins {
  fullName: Name;
  club: Name;
  /** Null when the listing names only the club. */
  course: Name | null;
  /** The last digits of the phone number and the website's host, for comparison. */
  phoneKey?: string;
  websiteHost?: string;
}

/** Never empty, and in order of precedence. */
export type ListingGroup = [NamedListing, ...NamedListing[]];

export interface Course extends Coordinates {
  /** The keys under which the course's id is kept between imports. */
  keys: string[];
  /** Empty for a nine that is known only as half of an 18. */
  listings: NamedListing[];
  /** Null for a course that uses its club's name. */
  name: Name | null;
  card: Card;
  teeSets: TeeSet[];
  lines: HoleValues<Position[]>;
  shapes: CourseShape[];
  sourceCodes: string[];
  nines?: [Course, Course];
}

export interface Club extends Coordinates {
  listings: ListingGroup;
  name: string;
  courses: Course[];
}

export function getSourceCodes(listings: readonly Listing[]): string[] {
  return [...new Set(listings.map(({ source }) => source))].filter((code) => code !== 'database');
}
