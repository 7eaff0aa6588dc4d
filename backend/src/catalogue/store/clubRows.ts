import { getDistanceKm } from '@marram/core';
import type { TableRow } from '../../db/catalogue';
import { groupBy } from '../collections';
import { type Club, getSourceCodes } from '../match/model';
import { createNote, type Listing, type Note } from '../model';
import { isShortCourse } from '../names/compare';
import { normalizePhone } from '../normalize/contacts';
import type { Gazetteer } from '../normalize/gazetteer';
import { mergeDetails } from '../normalize/releases';

/** In order of precedence. Of one open source's rows, the one nearest to the club comes first. */
function sortByRelevance(club: Club): Listing[] {
  return [...groupBy(club.listings, ({ source }) => source)].flatMap(([source, listings]) =>
    source === 'editor'
      ? listings
      : listings.sort((a, b) => getDistanceKm(club, a) - getDistanceKm(club, b)),
  );
}

function selectPhone(listings: readonly Listing[], country: string | null, notes: Note[]) {
  for (const listing of listings) {
    const { phone } = listing.details;
    if (!phone) continue;
    const number = listing.source === 'editor' ? phone : normalizePhone(phone, country);
    if (number) return number;
    notes.push(createNote('Phone number set aside: not a real number', listing));
  }
  return undefined;
}

/** That of the oldest course. A short course is a later addition, whose year is not the club's. */
function selectYearBuilt({ listings }: Club): number | undefined {
  const years = listings
    .filter(({ course }) => !course || !isShortCourse(course))
    .flatMap(({ details }) => details.yearBuilt ?? []);
  return years.length > 0 ? Math.min(...years) : undefined;
}

export function toClubRow(
  club: Club,
  id: string | undefined,
  gazetteer: Gazetteer,
  notes: Note[],
): TableRow<'clubs'> {
  const listings = sortByRelevance(club);
  const details = mergeDetails(listings.map((listing) => listing.details));
  const locality = gazetteer.getLocality(
    club,
    listings.find(({ town }) => town) ?? listings.find(({ country }) => country) ?? {},
  );
  return {
    id,
    name: club.name,
    description: details.description,
    access_type: details.accessType,
    facilities: details.facilities ?? [],
    lat: club.lat,
    lng: club.lng,
    address: details.address,
    town: locality.town,
    region: locality.region,
    region_code: locality.regionCode,
    country: locality.country,
    time_zone: locality.timeZone,
    phone: selectPhone(listings, locality.country, notes),
    website: details.website,
    booking_url: details.bookingUrl,
    photo_urls: details.photoUrls ?? [],
    architect: details.architect,
    year_built: selectYearBuilt(club),
    source_codes: getSourceCodes(listings),
  };
}
