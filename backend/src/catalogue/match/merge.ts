import { type Coordinates, getDistanceKm } from '@marram/core';
import { findBest, groupBy, isPresent, sumValues } from '../collections';
import type { Note } from '../model';
import { createName, type Name } from '../names/compare';
import { restoreSpelling } from '../names/spelling';
import { countKnown } from '../normalize/cards';
import { mergeCards } from './cards';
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
