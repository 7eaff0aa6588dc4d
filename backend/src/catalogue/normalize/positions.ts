import { type Coordinates, getDistanceKm } from '@marram/core';
import { findBest, groupBy } from '../collections';
import { createNote, type Listing, type Note } from '../model';
import { createName } from '../names/compare';
import { getCoastline } from './coastline';
import { type Gazetteer, TOWN_RADIUS_KM } from './gazetteer';

const SAME_SITE_RADIUS_KM = 3;
// The coastline is coarse and lacks small islands, on which only OpenGolfAPI lists no courses.
const OPEN_GOLF_API_SHORE_MARGIN_KM = 10;
const SHORE_MARGIN_KM = 100;

function isAtSea(listing: Listing, gazetteer: Gazetteer): boolean {
  const marginKm =
    listing.source === 'opengolfapi' ? OPEN_GOLF_API_SHORE_MARGIN_KM : SHORE_MARGIN_KM;
  if (!getCoastline().isOffshore(listing, marginKm)) return false;
  return gazetteer.findNearby(listing).every((place) => getDistanceKm(listing, place) > marginKm);
}

function findNearest(listings: readonly Listing[], center: Coordinates, radiusKm: number) {
  const [nearest] = findBest(listings, (listing) => -getDistanceKm(center, listing));
  return nearest && getDistanceKm(center, nearest) <= radiusKm ? nearest : undefined;
}

/** Corrects OpenGolfAPI's misplaced rows from other evidence, and sets aside rows at sea. */
export function correctPositions(listings: Listing[], gazetteer: Gazetteer, notes: Note[]) {
  const mappedListings = listings.filter(({ source }) => source === 'osm');
  const mappedByOsmId = groupBy(mappedListings, ({ osmId }) => osmId);
  const mappedByName = groupBy(mappedListings, ({ name }) => createName(name).key);

  /** The postcode, if it lies far from the row's position and the row's town confirms it. */
  function findDistantPostcode(listing: Listing) {
    const postcode = gazetteer.findByPostcode(listing);
    if (!postcode || gazetteer.findStatedPlace(listing, listing)) return undefined;
    return gazetteer.findStatedPlace(postcode, { town: listing.town }) && postcode;
  }

  function correctPosition(listing: Listing): Listing {
    const element = mappedByOsmId.get(listing.osmId ?? 0)?.[0];
    const postcode = findDistantPostcode(listing);
    if (!element && !postcode) return listing;
    const sameNameListings = mappedByName.get(createName(listing.name).key) ?? [];
    if (findNearest(sameNameListings, listing, SAME_SITE_RADIUS_KM)) return listing;

    const mapped =
      sameNameListings.find((candidate) => candidate === element) ??
      (postcode && findNearest(sameNameListings, postcode, TOWN_RADIUS_KM));
    if (mapped) {
      notes.push(createNote('Position corrected from OpenStreetMap', listing));
      const moved = { ...listing, lat: mapped.lat, lng: mapped.lng };
      if (postcode) return moved;
      // An address that agrees with the wrong position was derived from it.
      const details = { ...listing.details, address: undefined };
      return { ...moved, town: undefined, postcode: undefined, details };
    }
    if (!postcode || !listing.osmId || isAtSea(listing, gazetteer)) return listing;
    const moved = { ...listing, lat: postcode.lat, lng: postcode.lng };
    notes.push(createNote('Position approximate: moved to the centre of its postcode', moved));
    return moved;
  }

  function isOnLand(listing: Listing): boolean {
    if (!isAtSea(listing, gazetteer)) return true;
    notes.push(createNote('Row set aside: it lies at sea', listing));
    return false;
  }

  return listings
    .map((listing) => (listing.source === 'opengolfapi' ? correctPosition(listing) : listing))
    .filter(isOnLand);
}
