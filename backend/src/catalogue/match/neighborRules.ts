import { getDistanceKm } from '@marram/core';
import { findBest, isPresent } from '../collections';
import type { Listing } from '../model';
import { compareNames, createName, isSameName, type Name, Similarity } from '../names/compare';
import { hasCourseSuffix, isLayoutName } from '../names/split';
import { COMMON_WORDS, foldText, getSignificantWords } from '../names/words';
import { hasOtherContact, sharesContact } from './evidence';
import type { NamedListing } from './model';

const COURSE_RADIUS_KM = 2;
const MAX_COURSE_WORDS = 3;

type Parts = Pick<NamedListing, 'club' | 'course'>;
/** Finds the club and course in a name whose wording alone does not separate them. */
type Rule = (listing: NamedListing, neighbors: NamedListing[]) => Parts | undefined;

/** "Osprey Point Golf Course" beside "Osprey Point at Kiawah Island Golf Resort". */
const copyFromSameCourse: Rule = (listing, neighbors) =>
  neighbors.find(
    (neighbor) =>
      neighbor.course &&
      neighbor.name &&
      (isSameName(listing.fullName, neighbor.fullName) ||
        (isSameName(listing.fullName, neighbor.course) &&
          getDistanceKm(listing, neighbor) <= COURSE_RADIUS_KM)) &&
      !isSameName(listing.fullName, neighbor.club),
  );

function splitAfterTokens({ text }: Name, tokenCount: number): Parts | undefined {
  const tokens = text.split(' ');
  const club = tokens
    .slice(0, tokenCount)
    .join(' ')
    .replace(/( (the|at|of|and|&|-))+$/i, '');
  const course = text.slice(club.length).trim();
  const hasBothNames = [club, course].every((part) => getSignificantWords(part).length > 0);
  if (!hasBothNames || isLayoutName(club) || /\b(club|resort)\b|^(at|of|on|and|&) /i.test(course)) {
    return undefined;
  }
  return { club: createName(club), course: createName(course) };
}

function countSharedTokens(a: Name, b: Name): number {
  const tokensOfB = foldText(b.text).split(' ');
  return foldText(a.text)
    .split(' ')
    .findIndex((token, index) => token !== tokensOfB[index]);
}

/** "TPC Sawgrass Stadium Course" beside "TPC Sawgrass Dyes Valley Course". */
const splitAfterSharedPrefix: Rule = (listing, neighbors) => {
  const siblings = neighbors.filter(
    (neighbor) =>
      neighbor.fullName.words[0] === listing.fullName.words[0] &&
      !isSameName(listing.fullName, neighbor.fullName) &&
      !hasOtherContact(listing, neighbor),
  );
  const splits = siblings.map((sibling) => {
    const tokenCount = countSharedTokens(listing.fullName, sibling.fullName);
    const isSiblingCourse =
      (hasCourseSuffix(listing.name) && hasCourseSuffix(sibling.name)) ||
      (sibling.source === listing.source && sharesContact(listing, sibling));
    const isSplit =
      tokenCount > 0 && isSiblingCourse && splitAfterTokens(sibling.fullName, tokenCount);
    return isSplit ? splitAfterTokens(listing.fullName, tokenCount) : undefined;
  });
  return findBest(splits.filter(isPresent), ({ club }) => -club.text.length)[0];
};

/** "Desert Mountain Apache Golf Course" beside the courses of Desert Mountain Golf Club. */
const splitAfterClubName: Rule = (listing, neighbors) => {
  const parents = neighbors.filter(
    (neighbor) =>
      listing.fullName.letters.startsWith(neighbor.club.letters) &&
      !hasOtherContact(listing, neighbor) &&
      (hasCourseSuffix(listing.name) ||
        (neighbor.course && getDistanceKm(listing, neighbor) <= COURSE_RADIUS_KM)),
  );
  if (
    parents.length === 0 ||
    neighbors.some(({ club, course }) => course && isSameName(club, listing.fullName))
  ) {
    return undefined;
  }
  return listing.name
    .split(' ')
    .map((_, tokenCount) => splitAfterTokens(listing.fullName, tokenCount))
    .findLast(
      (parts) =>
        parts &&
        !/^((state )?park|municipal|public|golf)\b/i.test(parts.course?.text ?? '') &&
        parents.some(({ club }) => isSameName(club, parts.club)),
    );
};

/** "Struie Course", which has its club's phone number or website. */
const joinByContact: Rule = (listing, neighbors) => {
  const namesCourseOnly = ({ name }: Listing) => hasCourseSuffix(name) || isLayoutName(name);
  const parent = neighbors.find(
    (neighbor) =>
      sharesContact(listing, neighbor) && (neighbor.course ?? !namesCourseOnly(neighbor)),
  );
  if (!parent || isSameName(listing.fullName, parent.club)) return undefined;
  const isCourse = namesCourseOnly(listing) && listing.fullName.words.length <= MAX_COURSE_WORDS;
  return isCourse ? { club: parent.club, course: listing.fullName } : undefined;
};

/** "Bandon Trails", which is no club's name, beside the courses of Bandon Dunes Golf Resort. */
const joinResort: Rule = (listing, neighbors) => {
  const [firstWord = ''] = listing.fullName.words;
  if (/golf|club|resort/i.test(listing.name) || COMMON_WORDS.has(firstWord)) return undefined;
  const resort = neighbors.find(
    (neighbor) =>
      neighbor.club.words[0] === firstWord &&
      /resort/i.test(neighbor.club.text) &&
      compareNames(listing.fullName, neighbor.club) === Similarity.sharedWord &&
      !hasOtherContact(listing, neighbor) &&
      neighbor.source === 'osm',
  );
  const courses = neighbors.filter(
    ({ club, course }) => course && resort && isSameName(club, resort.club),
  );
  // Another source that lists the resort's courses would list this one too.
  const isUncontested =
    courses.length > 0 && [listing, ...courses].every(({ source }) => source === 'osm');
  return resort && isUncontested ? { club: resort.club, course: listing.fullName } : undefined;
};

// The first rule runs again last, to spread the splits that the others found.
export const NEIGHBOR_RULES = [
  copyFromSameCourse,
  splitAfterSharedPrefix,
  splitAfterClubName,
  joinByContact,
  joinResort,
  copyFromSameCourse,
];
