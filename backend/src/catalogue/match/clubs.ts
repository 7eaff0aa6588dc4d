import { getDistanceKm } from '@marram/core';
import { groupBy } from '../collections';
import { compareNames, isCountryClub, isSameName, Similarity } from '../names/compare';
import { compareHoleValues, isSameCard } from '../normalize/cards';
import { SpatialIndex } from '../spatialIndex';
import { hasOtherContact, sharesContact } from './contacts';
import type { ListingGroup, NamedListing } from './model';
import { CLUB_RADIUS_KM } from './nameParts';

const DUPLICATE_RADIUS_KM = 3;
const SAME_SPOT_RADIUS_KM = 0.3;
const MAX_PAR_DIFFERENCES = 2;

// How far apart two sources can place a club whose names agree only this well.
const LOOSE_MATCH_RADII_KM: Record<Similarity, number> = {
  [Similarity.same]: 1.5,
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

  merge(a: NamedListing, b: NamedListing): void {
    if (this.getSet(a) === this.getSet(b)) return;
    const merged = [...this.getSet(a), ...this.getSet(b)];
    if (groupBy(merged, ({ pinnedClubId }) => pinnedClubId).size > 1) return;
    for (const listing of merged) this.sets.set(listing, merged);
  }
}

function findPairs(listings: readonly NamedListing[]): Pair[] {
  const index = new SpatialIndex(listings);
  const pairs = listings.flatMap((a) =>
    index
      .findWithin(a, CLUB_RADIUS_KM)
      .filter((b) => a.key < b.key)
      .map((b) => ({
        a,
        b,
        distanceKm: getDistanceKm(a, b),
        similarity: compareNames(a.club, b.club),
      }))
      .filter(({ similarity }) => similarity !== Similarity.none),
  );
  return pairs.sort((x, y) => y.similarity - x.similarity || x.distanceKm - y.distanceKm);
}

function isExactMatch({ a, b, distanceKm }: Pair): boolean {
  if (!isSameName(a.club, b.club)) return false;
  if (sharesContact(a, b) || isSameCard(a.card, b.card)) return true;
  const isBare = ({ club }: NamedListing) => !/golf|club|\bcc\b/i.test(club.text);
  const isSameKind = isCountryClub(a.club) === isCountryClub(b.club) || isBare(a) || isBare(b);
  return isSameKind && (distanceKm <= DUPLICATE_RADIUS_KM || Boolean(a.course ?? b.course));
}

/** A source that lists both names, at two spots or with two cards, knows them as two clubs. */
function areListedApart(a: NamedListing, b: NamedListing, pair: Pair): boolean {
  if (a.source !== b.source) return false;
  if (a.source === 'editor' || pair.similarity === Similarity.sharedWord) return true;
  if (sharesContact(a, b) && (a.course ?? b.course)) return false;
  if (isSameCard(a.card, b.card)) return false;
  const hasOtherCard =
    compareHoleValues(a.card.pars, b.card.pars).differentCount > MAX_PAR_DIFFERENCES;
  return pair.distanceKm > SAME_SPOT_RADIUS_KM || hasOtherContact(a, b) || hasOtherCard;
}

function isLooseMatch(pair: Pair, sets: ClubSets): boolean {
  if (pair.distanceKm > LOOSE_MATCH_RADII_KM[pair.similarity]) return false;
  if (pair.a.source === 'database' || pair.b.source === 'database') return false;
  return !sets
    .getSet(pair.a)
    .some((a) => sets.getSet(pair.b).some((b) => areListedApart(a, b, pair)));
}

/** Groups the listings by club. Names decide, within a distance; distance alone never does. */
export function groupByClub(listings: readonly NamedListing[]): ListingGroup[] {
  const sets = new ClubSets(listings);
  const pairs = findPairs(listings);
  for (const pair of pairs) if (isExactMatch(pair)) sets.merge(pair.a, pair.b);
  for (const pair of pairs) if (isLooseMatch(pair, sets)) sets.merge(pair.a, pair.b);
  for (const [first, ...others] of groupBy(listings, ({ pinnedClubId }) => pinnedClubId).values()) {
    for (const other of others) sets.merge(first, other);
  }
  return [...groupBy(listings, (listing) => sets.getSet(listing)).values()];
}
