import type { Listing } from '../model';
import { compareNames, createName, isSameName, Similarity } from '../names/compare';
import { cleanName } from '../names/spelling';
import { isLayoutName, type NameSplit, splitName } from '../names/split';
import { foldText, getSignificantWords } from '../names/words';
import { getPhoneKey, getWebsiteHost } from '../normalize/contacts';
import { SpatialIndex } from '../spatialIndex';
import { hasOtherContact, hasSameCourseName, sharesContact } from './evidence';
import type { NamedListing, Pins } from './model';
import { NEIGHBOR_RULES } from './neighborRules';

export const CLUB_RADIUS_KM = 5;

function isOpenData({ source }: Listing): boolean {
  return source === 'opengolfapi' || source === 'osm';
}

/** "Old Course", whose operator is the club. */
function splitByOperator({ name, operator }: Listing): NameSplit | null {
  if (!operator || /golf|club/i.test(name)) return null;
  const operatorWords = getSignificantWords(operator);
  if (getSignificantWords(name).some((word) => operatorWords.includes(word))) return null;
  const isCourseOfOperator = isLayoutName(name) || /\b(golf.*club|links|golfing)\b/i.test(operator);
  const club = cleanName(operator).replace(/ (trust|management committee)$/i, '');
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
  if (hasSameCourseName(listing, neighbor))
    return compareNames(listing.club, neighbor.club) === Similarity.subset;
  if (!isSameName(listing.club, neighbor.club) || isSameName(listing.fullName, neighbor.fullName)) {
    return false;
  }
  if (sharesContact(listing, neighbor)) return true;
  if (hasOtherContact(listing, neighbor)) return false;
  if (!listing.name.startsWith(listing.club.text)) return neighbor.club.text === listing.club.text;
  // Beside the bare club name, "Cerbat Cliffs Golf Course (Kingman Municipal)" is another name of it.
  return neighbor.course !== null || isLayoutName(listing.course?.text ?? '');
}

/** Decides which words of each name are the club's and which the course's. */
export function resolveNameParts(listings: readonly (Listing & Pins)[]): NamedListing[] {
  const splits = listings.map(findSplit);
  const namedListings = listings.map((listing, index) =>
    toNamedListing(listing, splits[index] ?? null),
  );
  const index = new SpatialIndex(namedListings.filter(({ source }) => source !== 'database'));
  const findNeighbors = (listing: NamedListing) =>
    index.findWithin(listing, CLUB_RADIUS_KM).filter((neighbor) => neighbor !== listing);

  const unconfirmed = namedListings.filter(
    (listing, listingIndex) =>
      splits[listingIndex]?.isCertain === false &&
      !findNeighbors(listing).some((neighbor) => confirmsSplit(listing, neighbor)),
  );
  for (const listing of unconfirmed)
    Object.assign(listing, { club: listing.fullName, course: null });

  const pending = new Map(
    namedListings
      .filter((listing) => isOpenData(listing) && !(listing.course && listing.name))
      .map((listing) => [listing, findNeighbors(listing)]),
  );
  for (const applyRule of NEIGHBOR_RULES) {
    for (const [listing, neighbors] of pending) {
      const parts = applyRule(listing, neighbors);
      if (!parts) continue;
      Object.assign(listing, { club: parts.club, course: parts.course });
      pending.delete(listing);
    }
  }
  return namedListings;
}
