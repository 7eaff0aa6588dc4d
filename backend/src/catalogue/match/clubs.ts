import { getDistanceKm } from '@marram/core';
import { groupBy } from '../collections';
import { compareNames, isCountryClub, Similarity } from '../names/compare';
import { getWording } from '../names/words';
import { compareHoleValues, isSameCard } from '../normalize/cards';
import { SpatialIndex } from '../spatialIndex';
import { hasOtherContact, hasSameCourseName, sharesContact } from './evidence';
import type { ListingGroup, NamedListing } from './model';
import { CLUB_RADIUS_KM } from './nameParts';

const DUPLICATE_RADIUS_KM = 3;
const SAME_POSITION_RADIUS_KM = 0.3;
const MAX_PAR_DIFFERENCES = 2;

// How far apart two sources can place a club whose names agree only this well.
const LOOSE_MATCH_RADII_KM: Record<Similarity, number> = {
  [Similarity.same]: 1,
  [Similarity.typo]: 1.5,
  [Similarity.subset]: 1.2,
  [Similarity.sharedWord]: 0.5,
  [Similarity.none]: -Infinity,
};

interface Pair {
  a: NamedListing;
  b: NamedListing;
  distanceKm: number;
  similarity: Similarity;
}

/** Disjoint sets of listings. Two sets that are pinned to different clubs never merge. */
class ClubSets {
  private readonly sets = new Map<NamedListing, NamedListing[]>();

  constructor(listings: readonly NamedListing[]) {
    for (const listing of listings) this.sets.set(listing, [listing]);
  }

  getSet(listing: NamedListing): NamedListing[] {
    return this.sets.get(listing) ?? [];
  }

  /** Merges the two sets unless `areDistinct` holds for a member of each. */
  merge(
    a: NamedListing,
    b: NamedListing,
    areDistinct: (a: NamedListing, b: NamedListing) => boolean,
  ): void {
    const [setA, setB] = [this.getSet(a), this.getSet(b)];
    if (setA === setB || setA.some((x) => setB.some((y) => areDistinct(x, y)))) return;
    const merged = [...setA, ...setB];
    if (groupBy(merged, ({ pinnedClubId }) => pinnedClubId).size > 1) return;
    for (const listing of merged) this.sets.set(listing, merged);
  }
}

/** Nearby listings with related club names, the most similar pairs first. */
function findPairs(listings: readonly NamedListing[]): Pair[] {
  const index = new SpatialIndex(listings);
  const pairs: Pair[] = [];
  for (const a of listings) {
    for (const b of index.findWithin(a, CLUB_RADIUS_KM)) {
      const similarity = a.key < b.key ? compareNames(a.club, b.club) : Similarity.none;
      if (similarity !== Similarity.none)
        pairs.push({ a, b, similarity, distanceKm: getDistanceKm(a, b) });
    }
  }
  const getScore = ({ a, b, similarity }: Pair) => similarity + Number(a.club.text === b.club.text);
  return pairs.sort((x, y) => getScore(y) - getScore(x) || x.distanceKm - y.distanceKm);
}

function isExactMatch({ a, b, distanceKm, similarity }: Pair): boolean {
  if (similarity === Similarity.subset) {
    // "Bethpage Black" and "Black at Bethpage State Park".
    return a.source !== b.source && hasSameCourseName(a, b) && distanceKm <= DUPLICATE_RADIUS_KM;
  }
  if (similarity !== Similarity.same) return false;
  if (sharesContact(a, b) || isSameCard(a.card, b.card)) return true;
  const lacksClubNoun = ({ club }: NamedListing) => !/golf|club|\bcc\b/i.test(club.text);
  const isSameKind =
    isCountryClub(a.club) === isCountryClub(b.club) || lacksClubNoun(a) || lacksClubNoun(b);
  return isSameKind && (distanceKm <= DUPLICATE_RADIUS_KM || Boolean(a.course ?? b.course));
}

/** An editor's club is not merged on weak evidence. */
function isLooseMatch({ a, b, distanceKm, similarity }: Pair): boolean {
  const sources = [a.source, b.source];
  if (sources.includes('database')) return false;
  if (sources.includes('editor') && similarity < Similarity.subset) return false;
  return distanceKm <= LOOSE_MATCH_RADII_KM[similarity];
}

/** Kiawah Island Club and Kiawah Island Golf Resort: one source, two wordings, two websites. */
function hasOtherOwner(a: NamedListing, b: NamedListing): boolean {
  return (
    a.source === b.source &&
    hasOtherContact(a, b) &&
    getWording(a.club.text) !== getWording(b.club.text) &&
    Boolean(a.course ?? b.course) &&
    !isSameCard(a.card, b.card)
  );
}

/** A source that lists both names, at two positions or with two cards, knows them as two clubs. */
function areListedSeparately(
  a: NamedListing,
  b: NamedListing,
  { similarity, distanceKm }: Pair,
): boolean {
  if (a.source !== b.source) return false;
  if (a.source === 'editor' || similarity === Similarity.sharedWord) return true;
  if (isSameCard(a.card, b.card) || (sharesContact(a, b) && (a.course ?? b.course))) return false;
  const { differentCount } = compareHoleValues(a.card.pars, b.card.pars);
  const radiusKm =
    similarity === Similarity.same ? 2 * SAME_POSITION_RADIUS_KM : SAME_POSITION_RADIUS_KM;
  return distanceKm > radiusKm || hasOtherContact(a, b) || differentCount > MAX_PAR_DIFFERENCES;
}

/** Groups the listings by club. Names decide, within a distance; distance alone never does. */
export function groupByClub(listings: readonly NamedListing[]): ListingGroup[] {
  const sets = new ClubSets(listings);
  const pairs = findPairs(listings);
  for (const { a, b } of pairs.filter(isExactMatch)) sets.merge(a, b, hasOtherOwner);
  for (const pair of pairs.filter(isLooseMatch)) {
    sets.merge(pair.a, pair.b, (a, b) => areListedSeparately(a, b, pair));
  }
  for (const [first, ...others] of groupBy(listings, ({ pinnedClubId }) => pinnedClubId).values()) {
    for (const other of others) sets.merge(first, other, () => false);
  }
  return [...groupBy(listings, (listing) => sets.getSet(listing)).values()];
}
