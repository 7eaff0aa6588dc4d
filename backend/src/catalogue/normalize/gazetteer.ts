import { type Coordinates, getDistanceKm, type Locality } from '@marram/core';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Place } from '../../db/catalogue';
import { findBest, groupBy } from '../collections';
import { foldText } from '../names/words';
import { SpatialIndex } from '../spatialIndex';

/** How far a club can lie from the centre of its town or postcode. */
export const TOWN_RADIUS_KM = 30;
const SEARCH_RADII_KM = [6, 20, 60, 300];
const MIN_NEIGHBOR_COUNT = 3;
const MAX_TOWN_DISTANCE_KM = 60;
const VILLAGE_POPULATION = 300;
const OTHER_COUNTRY_WEIGHT = 0.2;

interface Address {
  town?: string;
  postcode?: string;
  country?: string;
}

function toTownKey(name: string): string {
  return foldText(name)
    .replace(/\bsaint\b/, 'st')
    .replace(/^(town|city|village) of | (charter )?township$|[\s.-]/g, '');
}

export class Gazetteer {
  private readonly index: SpatialIndex<Place>;
  private readonly placesByName: Map<string, Place[]>;
  private readonly placesByPostcode: Map<string, Place[]>;

  constructor(
    places: readonly Place[],
    /** The time zones that the database accepts. */
    private readonly timeZones: ReadonlySet<string>,
  ) {
    this.index = new SpatialIndex(places);
    this.placesByName = groupBy(places, ({ name }) => toTownKey(name));
    this.placesByPostcode = groupBy(places, ({ postcode }) => postcode ?? undefined);
  }

  /** Towns and postcodes of that name, anywhere. */
  findByName(name = ''): Place[] {
    return this.placesByName.get(toTownKey(name)) ?? [];
  }

  findByPostcode({ postcode = '', country }: Address): Place | undefined {
    const places = this.placesByPostcode.get(postcode.replace(/-\d{4}$/, ''));
    return places?.find((place) => place.country === country);
  }

  /** A few of the nearest places, nearest first. */
  findNearby(position: Coordinates): Place[] {
    let places: Place[] = [];
    for (const radiusKm of SEARCH_RADII_KM) {
      places = this.index.findWithin(position, radiusKm);
      if (places.length >= MIN_NEIGHBOR_COUNT) break;
    }
    return places;
  }

  /** A source's address counts only as far as it agrees with the position. */
  getLocality(position: Coordinates, address: Address): Locality & { timeZone: string } {
    const nearbyPlaces = this.findNearby(position);
    const place =
      this.findStatedPlace(position, address) ?? this.selectTown(position, nearbyPlaces, address);
    const timeZone = this.selectTimeZone(
      position,
      nearbyPlaces.filter(({ country }) => country === place?.country),
    );
    if (!place) {
      const country = address.country?.match(/^[A-Z]{2}$/)?.[0] ?? null;
      return { town: address.town ?? null, region: null, regionCode: null, country, timeZone };
    }
    const { name, region, regionCode, country } = place;
    const town = getDistanceKm(position, place) <= MAX_TOWN_DISTANCE_KM ? name : null;
    return { town, region, regionCode, country, timeZone };
  }

  /** The town or postcode of `address`, if it lies near `position`. */
  findStatedPlace(position: Coordinates, address: Address): Place | undefined {
    const isNear = (place: Place) => getDistanceKm(position, place) <= TOWN_RADIUS_KM;
    const places = this.findByName(address.town).filter(isNear);
    const [nearest] = findBest(places, (place) => -getDistanceKm(position, place));
    // The town table spells names better than the postcode table ("McAfee", "Mc Afee").
    const town = places.find(
      (place) => !place.postcode && place.regionCode === nearest?.regionCode,
    );
    const postcode = this.findByPostcode(address);
    return town ?? nearest ?? (postcode && isNear(postcode) ? postcode : undefined);
  }

  /** The nearest town, where a town of 100,000 counts as half as far away as a village. */
  private selectTown(position: Coordinates, nearbyPlaces: Place[], { country }: Address) {
    const isInOtherCountry = (place: Place) => country !== undefined && place.country !== country;
    const places = nearbyPlaces.every(isInOtherCountry)
      ? [...nearbyPlaces, ...this.index.findWithin(position, TOWN_RADIUS_KM)]
      : nearbyPlaces;
    const getWeight = (place: Place) =>
      Math.log10(Math.max(place.population, VILLAGE_POPULATION)) *
      (isInOtherCountry(place) ? OTHER_COUNTRY_WEIGHT : 1);
    return findBest(places, (place) => -getDistanceKm(position, place) / getWeight(place))[0];
  }

  /** The time-zone map is coarse at borders, so the nearby towns can overrule it. */
  private selectTimeZone(position: Coordinates, nearbyPlaces: Place[]): string {
    const mapZone = lookUpTimeZone(position.lat, position.lng);
    const townZones = nearbyPlaces
      .filter((place) => getDistanceKm(position, place) <= TOWN_RADIUS_KM)
      .flatMap(({ timeZone }) => timeZone ?? []);
    const candidates = townZones.includes(mapZone)
      ? [mapZone, ...townZones]
      : [...townZones, mapZone];
    // A zone can be newer than the database's time-zone tables.
    const fallbacks = nearbyPlaces.flatMap(({ timeZone }) => timeZone ?? []);
    return [...candidates, ...fallbacks].find((zone) => this.timeZones.has(zone)) ?? mapZone;
  }
}
