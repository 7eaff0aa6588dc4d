import { type Coordinates, getDistanceKm } from '@marram/core';
import { findBest, groupBy, isPresent, sumValues } from '../collections';
import { type Card, createNote, type Listing, type Note } from '../model';
import { createName, type Name } from '../names/compare';
import { restoreSpelling } from '../names/spelling';
import {
  countKnown,
  fillGaps,
  fitsHoleLines,
  hasConflict,
  hasDuplicates,
} from '../normalize/cards';
import { type Course, getSourceCodes, type ListingGroup, type NamedListing } from './model';

/** The point with the least total distance to the others. */
export function findMedoid(points: readonly Coordinates[]): Coordinates | undefined {
  const [medoid] = findBest(
    points,
    (point) => -sumValues(points.map((other) => getDistanceKm(point, other))),
  );
  return medoid && { lat: medoid.lat, lng: medoid.lng };
}

/** OpenStreetMap's positions are mapped, whereas OpenGolfAPI's are often geocoded addresses. */
export function selectPosition(listings: ListingGroup): Coordinates {
  const listingsBySource = groupBy(listings, ({ source }) => source);
  const [editorListing] = listingsBySource.get('editor') ?? [];
  const { lat, lng } =
    editorListing ??
    findMedoid(listingsBySource.get('osm') ?? listingsBySource.get('opengolfapi') ?? []) ??
    listings[0];
  return { lat, lng };
}

/** The best source's most used name, with the punctuation that other sources kept. */
export function selectName(
  listings: readonly NamedListing[],
  getName: (listing: NamedListing) => Name | null,
) {
  const candidates = listings.flatMap((listing) => {
    const text = getName(listing)?.text;
    return text ? { text, source: listing.source } : [];
  });
  const [first] = candidates;
  if (!first || first.source === 'editor' || candidates.length === 1) return first?.text;
  const getTexts = (source: string) =>
    candidates.filter((other) => other.source === source).map(({ text }) => text);
  const texts = getTexts(first.source);
  const fullTexts = findBest(texts, (text) => Number(/golf|club|resort/i.test(text)));
  const [text = first.text] = findBest(
    fullTexts,
    (candidate) => texts.filter((other) => other === candidate).length,
  );
  return first.source === 'opengolfapi' ? restoreSpelling(text, getTexts('osm')) : text;
}

function isComplete({ holeCount, pars }: Card): boolean {
  return countKnown(pars) === holeCount;
}

/** Null if `fallback` contradicts `card`. */
function fillCard(card: Card, fallback: Card): Card | null {
  const holeCount = card.holeCount ?? fallback.holeCount;
  const pars = fillGaps(card.pars, fallback.pars);
  if (hasConflict(card.pars, fallback.pars) || holeCount !== (fallback.holeCount ?? holeCount))
    return null;
  if (pars.length > (holeCount ?? Infinity)) return null;
  const strokeIndexes = fillGaps(card.strokeIndexes, fallback.strokeIndexes);
  const hasOtherIndexes =
    hasConflict(card.strokeIndexes, fallback.strokeIndexes) || hasDuplicates(strokeIndexes);
  const filled = {
    holeCount,
    par: card.par ?? fallback.par,
    lengthYards: card.lengthYards ?? fallback.lengthYards,
    pars,
    strokeIndexes: hasOtherIndexes ? card.strokeIndexes : strokeIndexes,
  };
  return card.par && isComplete(filled) && sumValues(pars) !== card.par ? null : filled;
}

/** Each card in turn fills the gaps of those before it, unless it contradicts them. */
function mergeCards(listings: readonly Listing[], lines: Course['lines'], notes: Note[]): Card {
  const getCompleteness = ({ card }: Listing) =>
    countKnown(card.pars) + countKnown(card.strokeIndexes);
  const ordered = [...groupBy(listings, ({ source }) => source)].flatMap(([source, group]) =>
    source === 'editor'
      ? group.sort((a, b) => getTeePrecedence(b) - getTeePrecedence(a))
      : group.sort((a, b) => getCompleteness(b) - getCompleteness(a)),
  );
  let card: Card = { pars: [], strokeIndexes: [] };
  for (const listing of ordered) {
    if (!listing.teeSet && !fitsHoleLines(listing.card, lines)) {
      notes.push(createNote('Card set aside: its pars do not fit the mapped holes', listing));
      continue;
    }
    const filled = fillCard(card, listing.card);
    if (filled) card = isComplete(filled) ? { ...filled, par: sumValues(filled.pars) } : filled;
    else if (!listing.teeSet)
      notes.push(createNote('Card set aside: it contradicts a better one', listing));
  }
  const isFullyMapped = lines.length === 18 && countKnown(lines) === 18;
  return isFullyMapped ? { ...card, holeCount: card.holeCount ?? 18 } : card;
}

/** The course's own card is that of a men's tee with every hole, if there is one. */
function getTeePrecedence({ teeSet }: Listing): number {
  return teeSet ? 2 * teeSet.lengths.length + Number(teeSet.gender === 'men') : 0;
}

export function mergeCourse(listings: ListingGroup, notes: Note[]): Course {
  const sourceListings = listings.filter(({ source }) => source !== 'database');
  const name = selectName(
    sourceListings.length > 0 ? sourceListings : listings,
    ({ course }) => course,
  );
  const [mapped] = findBest(listings, ({ lines = [] }) => countKnown(lines));
  const teeSetVersions = groupBy(
    listings.map(({ teeSet }) => teeSet).filter(isPresent),
    (teeSet) => `${teeSet.gender}:${teeSet.name.toLowerCase()}`,
  );
  return {
    keys: listings.map(({ key }) => key),
    listings,
    name: name ? createName(name) : null,
    ...selectPosition(listings),
    card: mergeCards(sourceListings, mapped?.lines ?? [], notes),
    teeSets: [...teeSetVersions.values()].map(([latest]) => latest),
    lines: mapped?.lines ?? [],
    shapes: mapped?.shapes ?? [],
    sourceCodes: getSourceCodes(listings),
  };
}
