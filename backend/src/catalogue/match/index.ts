import { createNote, type Listing, type Note } from '../model';
import { isLayoutName } from '../names/split';
import { groupByClub } from './clubs';
import { groupByCourse } from './courses';
import { findMedoid, mergeCourse, selectName, selectPosition } from './merge';
import type { Club, ListingGroup, NamedListing, Pins } from './model';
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

/** "Par 3 Course", or holes tagged "Black", when no rule found their club. */
function lacksClub({ club, card, details, source }: NamedListing): boolean {
  const hasNameOnly = source === 'osm' && card.pars.length === 0 && !details.website;
  return (
    !club.text || (hasNameOnly && isLayoutName(club.text) && !/golf (?!course)/i.test(club.text))
  );
}

/** Turns listings, in order of precedence, into clubs and their courses. */
export function matchListings(listings: readonly (Listing & Pins)[], notes: Note[]): Club[] {
  const namedListings = resolveNameParts(listings).filter((listing) => {
    if (!lacksClub(listing)) return true;
    notes.push(createNote('Row set aside: a course of no known club', listing));
    return false;
  });
  return groupByClub(namedListings).map((group) => mergeClub(group, notes));
}
