import { findUniqueBest, getOnlyItem } from '../collections';
import { createNote, type Note } from '../model';
import {
  compareNames,
  createName,
  isSameName,
  isShortCourse,
  type Name,
  Similarity,
} from '../names/compare';
import { compareHoleValues, countKnown, isSameCard } from '../normalize/cards';
import type { ListingGroup, NamedListing } from './model';

const MIN_COMPARED_HOLES = 6;
const MAX_PAR_DIFFERENCES = 2;
const MAIN_COURSE_NAMES = [
  'Championship',
  'Main',
  'Regulation',
  '18',
  '18 Hole',
  'Front Nine Back Nine',
].map(createName);

type Placement = ListingGroup | 'new course' | 'club';

export function isMainCourseName(name: Name): boolean {
  return MAIN_COURSE_NAMES.some((mainName) => isSameName(name, mainName));
}

/** Positive if the pars show the same layout, negative if another, and 0 if too few are known. */
function scorePars({ source, card }: NamedListing, other: NamedListing): number {
  if (card.holeCount && other.card.holeCount && card.holeCount !== other.card.holeCount) return -1;
  const { equalCount, differentCount } = compareHoleValues(card.pars, other.card.pars);
  if (equalCount + differentCount < MIN_COMPARED_HOLES) return 0;
  // Two sources can print a par or two of the same 18 holes differently.
  const tolerance = source !== other.source && equalCount > 9 ? MAX_PAR_DIFFERENCES : 0;
  if (differentCount > tolerance) return -1;
  return (isSameCard(card, other.card) ? 2 : 1) / (1 + differentCount);
}

function scoreCourseNames(listing: NamedListing, other: NamedListing): number {
  if (!listing.course || !other.course) return 0;
  const similarity = compareNames(listing.course, other.course);
  if (similarity === Similarity.same) return similarity;
  // A source lists "Red" and "Red Blue", or "Lake" and "Lake View", as different courses.
  const isOneCourse =
    listing.source === other.source
      ? isSameCard(listing.card, other.card)
      : scorePars(listing, other) >= 0;
  return isOneCourse && similarity >= Similarity.subset ? similarity : 0;
}

function findBestGroup(
  listing: NamedListing,
  groups: readonly ListingGroup[],
  getScore: (listing: NamedListing, other: NamedListing) => number,
) {
  return findUniqueBest(groups, (group) =>
    Math.max(...group.map((other) => getScore(listing, other))),
  );
}

/** "Pete Dye & Clive Clark Courses" fits two courses equally, so it describes the club. */
function findGroupOfNamed(listing: NamedListing, groups: ListingGroup[]): Placement {
  const group = findBestGroup(listing, groups, scoreCourseNames);
  if (group) return group;
  const fitsSeveral = groups.flat().some((other) => scoreCourseNames(listing, other) > 0);
  return fitsSeveral && listing.source === 'osm' ? 'club' : 'new course';
}

/** A listing that names only the club is placed by its pars, or else is the club's main course. */
function findGroupOfUnnamed(listing: NamedListing, groups: ListingGroup[]): Placement {
  const groupWithSamePars = findBestGroup(listing, groups, scorePars);
  if (groupWithSamePars) return groupWithSamePars;
  const fullCourses = groups.filter(
    ([{ course, card }]) => !course || !(isShortCourse(course) || card.par === 27),
  );
  const mainCourse = fullCourses.find(
    ([{ course }]) => !course || (fullCourses.length === 1 && isMainCourseName(course)),
  );
  if (mainCourse) return mainCourse;
  if (fullCourses.length === 0 || listing.teeSet) return 'new course';

  // A mapped 18 beside OpenStreetMap's "Wee Course" is the main course.
  if (listing.lines && getOnlyItem(fullCourses)?.[0].source === 'osm') return 'new course';
  // Beside three or more named courses, a further card is a mix of their nines.
  const hasOwnCard =
    listing.source === 'opengolfapi' &&
    countKnown(listing.card.pars) > 0 &&
    fullCourses.length < 3 &&
    groups.flat().every((other) => scorePars(listing, other) <= 0);
  return hasOwnCard ? 'new course' : 'club';
}

function getPinnedId(group: ListingGroup): string | undefined {
  return group.find(({ pinnedCourseId }) => pinnedCourseId)?.pinnedCourseId;
}

/** A listing that is pinned to a course stays a course, and joins no other pinned course. */
function findGroup(listing: NamedListing, groups: ListingGroup[]): Placement {
  const findPlacement = listing.course ? findGroupOfNamed : findGroupOfUnnamed;
  if (!listing.pinnedCourseId) return findPlacement(listing, groups);
  const placement =
    groups.find((group) => getPinnedId(group) === listing.pinnedCourseId) ??
    findPlacement(
      listing,
      groups.filter((group) => !getPinnedId(group)),
    );
  return placement === 'club' ? 'new course' : placement;
}

/** Stored courses are placed first, then named ones, then those that have pars to compare. */
function getPlacementOrder({ source, course, card }: NamedListing): number {
  if (source === 'database') return 0;
  if (course) return 1;
  return card.pars.length > 0 ? 2 : 3;
}

/** Groups one club's listings by course. A listing of the club as a whole joins no course. */
export function groupByCourse(listings: ListingGroup, notes: Note[]): ListingGroup[] {
  const groups: ListingGroup[] = [];
  for (const listing of listings.toSorted((a, b) => getPlacementOrder(a) - getPlacementOrder(b))) {
    const placement = findGroup(listing, groups);
    if (placement === 'new course') groups.push([listing]);
    else if (placement !== 'club') placement.push(listing);
    else if (listing.lines)
      notes.push(createNote('Holes set aside: they fit no course of their club', listing));
  }
  const compareByPrecedence = (a: NamedListing, b: NamedListing) =>
    listings.indexOf(a) - listings.indexOf(b);
  return groups
    .map((group) => group.sort(compareByPrecedence))
    .sort(([a], [b]) => compareByPrecedence(a, b));
}
