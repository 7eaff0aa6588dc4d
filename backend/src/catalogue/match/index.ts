import { createNote, type Listing, type Note } from '../model';
import { groupByClub } from './clubs';
import { groupByCourse } from './courses';
import { findMedoid, mergeCourse, selectName, selectPosition } from './merge';
import type { Club, ListingGroup, Pins } from './model';
import { resolveNameParts } from './nameParts';
import { linkNines } from './nines';

function mergeClub(listings: ListingGroup, notes: Note[]): Club {
  const courses = groupByCourse(listings, notes).map((group) => mergeCourse(group, notes));
  const [first] = listings;
  const importedCourses = courses.filter(({ sourceCodes }) => sourceCodes.length > 0);
  const courseCenter = first.source === 'editor' ? undefined : findMedoid(importedCourses);
  return {
    listings,
    name: selectName(listings, ({ club }) => club) ?? first.name,
    ...(courseCenter ?? selectPosition(listings)),
    courses: linkNines(courses, notes),
  };
}

/** Turns listings, in order of precedence, into clubs and their courses. */
export function matchListings(listings: readonly (Listing & Pins)[], notes: Note[]): Club[] {
  const named = resolveNameParts(listings);
  for (const listing of named.filter(({ club }) => !club.text)) {
    notes.push(createNote('Holes set aside: no course of that name nearby', listing));
  }
  return groupByClub(named.filter(({ club }) => club.text)).map((group) => mergeClub(group, notes));
}
