import { getDistanceKm } from '@marram/core';
import { groupBy } from '../collections';
import { type Card, createNote, EMPTY_CARD, type Listing, type Note } from '../model';
import { COMMON_WORDS, getSignificantWords } from '../names/words';
import { countKnown, isSameCard } from './cards';

const MAX_CLUB_SPAN_KM = 25;

/** One text for each complete nine, so that a card with a gap still meets its copies. */
function getFingerprints({ pars, strokeIndexes }: Card): string[] {
  return [0, 9]
    .map((start) => [...pars.slice(start, start + 9), ...strokeIndexes.slice(start, start + 9)])
    .filter((values) => countKnown(values) === 18)
    .map((values) => values.join());
}

/** The listings that have the same value as a listing too far away to be of the same club. */
function findDistantTwins(listings: readonly Listing[], getValues: (listing: Listing) => string[]) {
  const entries = listings.flatMap((listing) =>
    getValues(listing).map((value) => ({ listing, value })),
  );
  const twins = new Map<Listing, Listing[]>();
  for (const group of groupBy(entries, ({ value }) => value).values()) {
    const members = group.map(({ listing }) => listing);
    for (const listing of members.length > 1 ? members : []) {
      const distant = members.filter((other) => getDistanceKm(listing, other) > MAX_CLUB_SPAN_KM);
      if (distant.length > 0) twins.set(listing, [...(twins.get(listing) ?? []), ...distant]);
    }
  }
  return twins;
}

function isNamedInWebsite({ name, details }: Listing): boolean {
  const url = details.website?.toLowerCase() ?? '';
  return getSignificantWords(name).some(
    (word) => word.length > 2 && !COMMON_WORDS.has(word) && url.includes(word),
  );
}

/**
 * OpenGolfAPI joined cards and contacts to its OpenStreetMap rows by similar names, so many stand at
 * several clubs. A row without an osm_id brought its own, and keeps them against the joined rows.
 */
export function removeCopies(listings: Listing[], notes: Note[]): Listing[] {
  const rows = listings.filter(({ source }) => source === 'opengolfapi');
  const cardTwins = findDistantTwins(rows, ({ card }) => getFingerprints(card));
  const phoneTwins = findDistantTwins(rows, ({ details: { phone } }) =>
    phone ? [phone.replace(/\D/g, '').slice(-10)] : [],
  );
  const websiteTwins = findDistantTwins(rows, ({ details: { website } }) =>
    website ? [website] : [],
  );

  return listings.map((listing) => {
    const outranksListing = (twin: Listing) => Boolean(listing.osmId) || !twin.osmId;
    const hasCopiedCard = cardTwins
      .get(listing)
      ?.some((twin) => isSameCard(listing.card, twin.card) && outranksListing(twin));
    let { card, details } = listing;
    if (hasCopiedCard) {
      notes.push(createNote('Card set aside: a distant course has the same one', listing));
      card = EMPTY_CARD;
    }
    if (phoneTwins.get(listing)?.some(outranksListing)) {
      notes.push(createNote('Phone number set aside: a distant club has the same one', listing));
      details = { ...details, phone: undefined };
    }
    if (websiteTwins.get(listing)?.some(outranksListing) && !isNamedInWebsite(listing)) {
      notes.push(createNote('Website set aside: a distant club has the same one', listing));
      details = { ...details, website: undefined };
    }
    return { ...listing, card, details };
  });
}
