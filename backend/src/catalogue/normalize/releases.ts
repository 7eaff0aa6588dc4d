import { groupBy, isPresent } from '../collections';
import type { Card, ClubDetails, Listing } from '../model';
import { fillGaps, hasConflict } from './cards';

/** Each detail from the first of `detailsList` that has it. */
export function mergeDetails(detailsList: readonly ClubDetails[]): ClubDetails {
  const entries = detailsList.toReversed().flatMap((details) => Object.entries(details));
  return Object.fromEntries(entries.filter(([, value]) => isPresent(value)));
}

/** An older card fills gaps only if it agrees with the newer one: a course can be rebuilt. */
function joinCards(newer: Card, older: Card): Card {
  const hasSamePars = !hasConflict(newer.pars, older.pars);
  const hasSameIndexes = hasSamePars && !hasConflict(newer.strokeIndexes, older.strokeIndexes);
  return {
    par: newer.par ?? older.par,
    lengthYards: newer.lengthYards ?? older.lengthYards,
    pars: fillGaps(newer.pars, hasSamePars ? older.pars : []),
    strokeIndexes: fillGaps(newer.strokeIndexes, hasSameIndexes ? older.strokeIndexes : []),
  };
}

/** Reduces the versions of each row to one listing, in which the newest value of a field wins. */
export function joinReleases(listings: readonly Listing[]): Listing[] {
  return [...groupBy(listings, ({ key }) => key).values()].map((versions) =>
    versions
      .sort((a, b) => (b.updatedAt ?? 0) - (a.updatedAt ?? 0))
      .reduce((newer, older) => ({
        ...newer,
        details: mergeDetails([newer.details, older.details]),
        card: joinCards(newer.card, older.card),
      })),
  );
}
