import { findUniqueBest, getOnlyItem, groupBy } from '../collections';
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
const MAIN_COURSE_NAMES = ['Championship', 'Main', 'Regulation', '18', '18 Hole'].map(createName);

export function isMainCourseName(name: Name): boolean {
  return MAIN_COURSE_NAMES.some((mainName) => isSameName(name, mainName));
}

/** Positive if the pars show the same layout, negative if another, and 0 if too few are known. */
function scorePars({ card }: NamedListing, { card: otherCard }: NamedListing): number {
  if (card.holeCount && otherCard.holeCount && card.holeCount !== otherCard.holeCount) return -1;
  const { equalCount, differentCount } = compareHoleValues(card.pars, otherCard.pars);
  if (equalCount + differentCount < MIN_COMPARED_HOLES) return 0;
  if (differentCount > (equalCount > 9 ? MAX_PAR_DIFFERENCES : 0)) return -1;
  return (isSameCard(card, otherCard) ? 2 : 1) / (1 + differentCount);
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

/** The course that a listing without a course name describes, "club" if none, or a new one. */
function findGroupOfUnnamed(
  listing: NamedListing,
  groups: ListingGroup[],
): ListingGroup | 'club' | undefined {
  const groupWithSamePars = findBestGroup(listing, groups, scorePars);
  if (groupWithSamePars) return groupWithSamePars;
  const fullCourses = groups.filter(
    ([{ course, card }]) => !course || !(isShortCourse(course) || card.par === 27),
  );
  const unnamedCourse = fullCourses.find(([{ course }]) => !course);
  if (unnamedCourse || fullCourses.length === 0) return unnamedCourse;

  const onlyCourse = getOnlyItem(fullCourses);
  const [{ course = null } = {}] = onlyCourse ?? [];
  if (course && isMainCourseName(course)) return onlyCourse;
  const hasOwnCard =
    listing.teeSet ?? (listing.source !== 'osm' && countKnown(listing.card.pars) > 0);
  const matchesSeveral = groups.flat().some((other) => scorePars(listing, other) > 0);
  return (hasOwnCard && !matchesSeveral) || listing.pinnedCourseId ? undefined : 'club';
}

/** Groups one club's listings by course. A listing of the club as a whole joins no course. */
export function groupByCourse(listings: ListingGroup, notes: Note[]): ListingGroup[] {
  const getTurn = ({ source, course, card }: NamedListing) => {
    if (source === 'database') return 0;
    if (course) return 1;
    return card.pars.length > 0 ? 2 : 3;
  };
  const groups: ListingGroup[] = [];
  for (const listing of listings.toSorted((a, b) => getTurn(a) - getTurn(b))) {
    const { pinnedCourseId } = listing;
    const groupsByPin = groupBy(
      groups,
      (group) => group.find((member) => member.pinnedCourseId)?.pinnedCourseId ?? '',
    );
    const candidates = pinnedCourseId ? (groupsByPin.get('') ?? []) : groups;
    const group =
      (pinnedCourseId ? groupsByPin.get(pinnedCourseId)?.[0] : undefined) ??
      (listing.course
        ? findBestGroup(listing, candidates, scoreCourseNames)
        : findGroupOfUnnamed(listing, candidates));

    if (!group) groups.push([listing]);
    else if (group !== 'club') group.push(listing);
    else if (listing.lines)
      notes.push(createNote('Holes set aside: they fit none of the club’s courses', listing));
  }
  return groups.map((group) => group.sort((a, b) => listings.indexOf(a) - listings.indexOf(b)));
}
