import { getDistanceKm } from '@marram/core';
import { findBest, isPresent } from '../collections';
import type { Listing } from '../model';
import { compareNames, createName, isSameName, type Name, Similarity } from '../names/compare';
import { tidyName } from '../names/spelling';
import { hasCourseSuffix, isLayoutName, type NameSplit, splitName } from '../names/split';
import { COMMON_WORDS, foldText, getSignificantWords } from '../names/words';
import { getPhoneKey, getWebsiteHost } from '../normalize/contacts';
import { SpatialIndex } from '../spatialIndex';
import { hasOtherContact, sharesContact } from './contacts';
import type { NamedListing, Pins } from './model';

export const CLUB_RADIUS_KM = 5;
const COURSE_RADIUS_KM = 2;
const MAX_COURSE_WORDS = 3;

type Parts = Pick<NamedListing, 'club' | 'course'>;
type Rule = (listing: NamedListing, neighbors: NamedListing[]) => Parts | undefined;

function isOpenData({ source }: Listing): boolean {
  return source === 'opengolfapi' || source === 'osm';
}

/** "Old Course", whose operator is the club. */
function splitByOperator({ name, operator }: Listing): NameSplit | null {
  if (!operator || /golf|club/i.test(name)) return null;
  const operatorWords = getSignificantWords(operator);
  if (getSignificantWords(name).some((word) => operatorWords.includes(word))) return null;
  const isCourseOfOperator = isLayoutName(name) || /\b(golf.*club|links|golfing)\b/i.test(operator);
  const club = tidyName(operator).replace(/ (trust|management committee)$/i, '');
  return isCourseOfOperator ? { club, course: name, isCertain: true } : null;
}

function findSplit(listing: Listing): NameSplit | null {
  const { name, courseName } = listing;
  if (courseName) return { club: name, course: courseName, isCertain: true };
  return isOpenData(listing) ? (splitName(name) ?? splitByOperator(listing)) : null;
}

function toNamedListing(listing: Listing & Pins, split: NameSplit | null): NamedListing {
  const { name, courseName, details } = listing;
  const fullName = createName(
    courseName && courseName !== name ? `${name} ${courseName}`.trim() : name,
  );
  const hasCourse = split !== null && foldText(split.course) !== foldText(split.club);
  return {
    ...listing,
    fullName,
    club: split ? createName(split.club) : fullName,
    course: hasCourse ? createName(split.course) : null,
    phoneKey: getPhoneKey(details.phone),
    websiteHost: getWebsiteHost(details.website),
  };
}

/** "The Quarry at La Quinta" is no course of La Quinta Country Club unless more than a name says so. */
function confirmsSplit(listing: NamedListing, neighbor: NamedListing): boolean {
  if (!isSameName(listing.club, neighbor.club) || isSameName(listing.fullName, neighbor.fullName)) {
    return false;
  }
  if (sharesContact(listing, neighbor)) return true;
  if (hasOtherContact(listing, neighbor)) return false;
  if (!listing.name.startsWith(listing.club.text)) return neighbor.club.text === listing.club.text;
  // Beside the bare club name, "Cerbat Cliffs Golf Course (Kingman Municipal)" is another name of it.
  return neighbor.course !== null || isLayoutName(listing.course?.text ?? '');
}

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
      neighbors.some(({ club, course }) => course && isSameName(club, neighbor.club)),
  );
  return resort && { club: resort.club, course: listing.fullName };
};

// The first rule runs again last, to spread the splits that the others found.
const RULES = [
  copyFromSameCourse,
  splitAfterSharedPrefix,
  splitAfterClubName,
  joinByContact,
  joinResort,
  copyFromSameCourse,
];

/** Decides which words of each name are the club's and which the course's. */
export function resolveNameParts(listings: readonly (Listing & Pins)[]): NamedListing[] {
  const splits = listings.map(findSplit);
  const named = listings.map((listing, index) => toNamedListing(listing, splits[index] ?? null));
  const index = new SpatialIndex(named.filter(({ source }) => source !== 'database'));
  const findNeighbors = (listing: NamedListing) =>
    index.findWithin(listing, CLUB_RADIUS_KM).filter((neighbor) => neighbor !== listing);

  const unconfirmed = named.filter(
    (listing, listingIndex) =>
      splits[listingIndex]?.isCertain === false &&
      !findNeighbors(listing).some((neighbor) => confirmsSplit(listing, neighbor)),
  );
  for (const listing of unconfirmed)
    Object.assign(listing, { club: listing.fullName, course: null });

  const pending = new Map(
    named
      .filter((listing) => isOpenData(listing) && !(listing.course && listing.name))
      .map((listing) => [listing, findNeighbors(listing)]),
  );
  for (const applyRule of RULES) {
    for (const [listing, neighbors] of pending) {
      const parts = applyRule(listing, neighbors);
      if (!parts) continue;
      Object.assign(listing, { club: parts.club, course: parts.course });
      pending.delete(listing);
    }
  }
  return named;
}
