import { getDistanceKm } from '@marram/core';
import { groupBy } from '../collections';
import { createNote, EMPTY_CARD, type Listing, type Note } from '../model';
import { compareNames, createName, Similarity } from '../names/compare';
import { splitName } from '../names/split';
import { COMMON_WORDS, getSignificantWords } from '../names/words';
import { countKnown, isSameCard } from './cards';
import { getPhoneKey, getWebsiteHost } from './contacts';

// OpenGolfAPI attached cards, contacts and positions to its rows by similar names, so many of them
// are duplicated across clubs.

const MAX_CLUB_SPAN_KM = 25;
const MAX_COURSE_SPAN_KM = 1;
const SAME_POINT_KM = 0.01;
const MAX_COURSES_WITH_SAME_INDEXES = 8;

interface CopyRule {
  reason: string;
  /** Listings that share one of these values are peers. */
  getValues(listing: Listing): (string | undefined)[];
  isCopy(listing: Listing, peers: Listing[]): boolean;
  /** Null sets the whole listing aside. */
  repair(listing: Listing): Listing | null;
}

/** A row without an osm_id has original data, so it is never a copy of a row that has one. */
function canBeCopyOf(listing: Listing, peer: Listing): boolean {
  return Boolean(listing.osmId) || !peer.osmId;
}

function isDistantOriginal(listing: Listing, peer: Listing): boolean {
  return canBeCopyOf(listing, peer) && getDistanceKm(listing, peer) > MAX_CLUB_SPAN_KM;
}

function hasOtherName(a: Listing, b: Listing): boolean {
  return (
    a.name !== b.name && compareNames(createName(a.name), createName(b.name)) < Similarity.subset
  );
}

function areBothCourses(a: Listing, b: Listing): boolean {
  return splitName(a.name) !== null && splitName(b.name) !== null;
}

function isOtherCourse(a: Listing, b: Listing): boolean {
  const distanceKm = getDistanceKm(a, b);
  if (distanceKm > MAX_CLUB_SPAN_KM) return true;
  return hasOtherName(a, b) && (distanceKm > MAX_COURSE_SPAN_KM || areBothCourses(a, b));
}

function countNameWordsIn(text: string | undefined, { name }: Listing): number {
  const words = getSignificantWords(name).filter(
    (word) => word.length > 2 && !COMMON_WORDS.has(word),
  );
  return words.filter((word) => text?.toLowerCase().includes(word)).length;
}

const COPY_RULES: CopyRule[] = [
  {
    reason: 'Row set aside: it has the position and website of another club',
    getValues: ({ details }) => [getWebsiteHost(details.website)],
    isCopy: (listing, peers) =>
      peers.some(
        (peer) =>
          getDistanceKm(listing, peer) <= SAME_POINT_KM &&
          hasOtherName(listing, peer) &&
          !areBothCourses(listing, peer) &&
          countNameWordsIn(getWebsiteHost(peer.details.website), peer) > 0,
      ) && countNameWordsIn(listing.details.website, listing) === 0,
    repair: () => null,
  },
  {
    reason: 'Stroke indexes set aside: a placeholder that many courses have',
    getValues: ({ card }) =>
      countKnown(card.strokeIndexes) >= 9 ? [card.strokeIndexes.join()] : [],
    isCopy: (_, peers) =>
      new Set(peers.map(({ card }) => card.pars.join())).size > MAX_COURSES_WITH_SAME_INDEXES,
    repair: (listing) => ({ ...listing, card: { ...listing.card, strokeIndexes: [] } }),
  },
  {
    reason: 'Card set aside: another course has the same one',
    // One value for each complete nine, so that a card with a gap still matches its copies.
    getValues: ({ card: { pars, strokeIndexes } }) =>
      [0, 9]
        .map((start) => [...pars.slice(start, start + 9), ...strokeIndexes.slice(start, start + 9)])
        .filter((values) => countKnown(values) === 18)
        .map((values) => values.join()),
    isCopy: (listing, peers) =>
      peers.some(
        (peer) =>
          canBeCopyOf(listing, peer) &&
          isSameCard(listing.card, peer.card) &&
          isOtherCourse(listing, peer),
      ),
    repair: (listing) => ({ ...listing, card: EMPTY_CARD }),
  },
  {
    reason: 'Phone number set aside: a distant club has the same one',
    getValues: ({ details }) => [getPhoneKey(details.phone)],
    isCopy: (listing, peers) => peers.some((peer) => isDistantOriginal(listing, peer)),
    repair: (listing) => ({ ...listing, details: { ...listing.details, phone: undefined } }),
  },
  {
    reason: 'Website set aside: a distant club has the same one',
    getValues: ({ details }) => [details.website],
    isCopy: (listing, peers) =>
      peers.some((peer) => isDistantOriginal(listing, peer)) &&
      countNameWordsIn(listing.details.website, listing) === 0,
    repair: (listing) => ({ ...listing, details: { ...listing.details, website: undefined } }),
  },
];

function applyRule(listings: Listing[], rule: CopyRule, notes: Note[]): Listing[] {
  const entries = listings
    .filter(({ source }) => source === 'opengolfapi')
    .flatMap((listing) => rule.getValues(listing).map((value) => ({ listing, value })));
  const copies = new Set(
    [...groupBy(entries, ({ value }) => value).values()]
      .filter((group) => group.length > 1)
      .map((group) => group.map(({ listing }) => listing))
      .flatMap((peers) => peers.filter((listing) => rule.isCopy(listing, peers))),
  );
  for (const listing of copies) notes.push(createNote(rule.reason, listing));
  return listings.flatMap((listing) =>
    copies.has(listing) ? (rule.repair(listing) ?? []) : listing,
  );
}

export function removeCopies(listings: Listing[], notes: Note[]): Listing[] {
  return COPY_RULES.reduce((remaining, rule) => applyRule(remaining, rule, notes), listings);
}
