// A plain in-memory statement of docs/filters.md over the courses of randomCatalogue.ts.
import { convertLength, getDistanceKm, isWithinBounds, normalizeBounds } from '@marram/core';
import { NOW } from './fixtures';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const getPublicTeeSets = (course) => course.teeSets.filter((teeSet) => !teeSet.isPrivate);

export function getRating(course) {
  const stars = course.stars.length > 0 ? course.stars : course.club.stars;
  return stars.length > 0 ? sumValues(stars) / stars.length : null;
}

export function getClubDistanceKm({ club }, [lat, lng]) {
  return getDistanceKm(club, { lat, lng });
}

function getOpenSlots({ teeSheet }, { date, players = 1 }) {
  if (!teeSheet || (date && date !== teeSheet.date)) return [];
  return teeSheet.slots.filter(
    ({ time, openSpots }) => `${teeSheet.date}T${time}` > NOW && openSpots >= players,
  );
}

/** Infinity when no open slot has a price. */
export function getLowestPrice(course, query) {
  return Math.min(...getOpenSlots(course, query).map((slot) => slot.priceCents ?? Infinity));
}

function hasValueInRange(values, min = -Infinity, max = Infinity) {
  const knownValues = values.filter(Boolean);
  return knownValues.length > 0 ? knownValues.some((value) => value >= min && value <= max) : null;
}

/** Each filter's parameters, and a predicate that returns null when the value is unknown. */
const FILTERS = {
  access: [
    ['access'],
    ({ club }, { access }) => club.accessType && access.includes(club.accessType),
  ],
  holes: [
    ['holes'],
    (course, { holes }) => {
      const clubHoles = sumValues(course.club.courses.map(({ layout }) => layout.holes));
      if (holes.includes('27') && clubHoles >= 27) return true;
      return course.holes && holes.includes(String(course.holes));
    },
  ],
  minRating: [
    ['minRating'],
    (course, { minRating }) => getRating(course) && getRating(course) >= minRating,
  ],
  length: [
    ['minLengthYards', 'maxLengthYards'],
    (course, query) => {
      const totals = getPublicTeeSets(course).map(({ holeLength, unit }) =>
        convertLength(holeLength * course.holes, unit, 'yd'),
      );
      return hasValueInRange(totals, query.minLengthYards, query.maxLengthYards);
    },
  ],
  slope: [
    ['minSlope', 'maxSlope'],
    (course, { gender, minSlope, maxSlope }) => {
      const slopes = getPublicTeeSets(course)
        .filter((teeSet) => !gender || teeSet.gender === gender)
        .map((teeSet) => teeSet.slope);
      return hasValueInRange(slopes, minSlope, maxSlope);
    },
  ],
  kind: [['kind'], (course, { kind }) => course.kind && kind.includes(course.kind)],
  facilities: [
    ['facilities'],
    ({ club: { facilities } }, query) =>
      facilities.length > 0 ? query.facilities.some((name) => facilities.includes(name)) : null,
  ],
  allFacilities: [
    ['allFacilities'],
    ({ club: { facilities } }, query) =>
      facilities.length > 0 ? query.allFacilities.every((name) => facilities.includes(name)) : null,
  ],
  price: [
    ['maxPriceCents'],
    (course, query) => {
      if (getOpenSlots(course, query).length === 0) return false;
      const price = getLowestPrice(course, query);
      if (price === Infinity) return null;
      const { currency = course.teeSheet.currency } = query;
      return price <= query.maxPriceCents && currency === course.teeSheet.currency;
    },
  ],
  distance: [
    ['radiusKm'],
    (course, { near, radiusKm }) => getClubDistanceKm(course, near) <= radiusKm,
  ],
  ranked: [['ranked'], (course) => course.ranks.size > 0],
  listId: [['listId'], (course, { listId }) => course.ranks.has(listId)],
  hasTeeTimes: [['hasTeeTimes'], (course, query) => getOpenSlots(course, query).length > 0],
  hasScorecard: [
    ['hasScorecard'],
    (course) =>
      ['complete', 'mapped'].includes(course.card) &&
      getPublicTeeSets(course).some((teeSet) => teeSet.holeLength !== null),
  ],
  hasFlyover: [['hasFlyover'], (course) => course.card === 'mapped'],
  played: [['played'], (course, { played }) => course.playedBy.includes('golfer') === played],
  friendsPlayed: [['friendsPlayed'], (course) => course.playedBy.includes('friend')],
  saved: [['saved'], ({ club }) => club.savedBy.includes('golfer')],
};

export function getActiveFilterNames(query) {
  return Object.keys(FILTERS).filter((name) =>
    FILTERS[name][0].some((parameter) => query[parameter] !== undefined),
  );
}

export function removeFilter(query, name) {
  const [parameters] = FILTERS[name];
  return Object.fromEntries(Object.entries(query).filter(([key]) => !parameters.includes(key)));
}

export function filterCourses(courses, query) {
  const [west, south, east, north] = query.bbox ?? [-180, -90, 180, 90];
  const bounds = normalizeBounds({ west, south, east, north });
  const names = getActiveFilterNames(query);
  return courses.filter(
    (course) =>
      isWithinBounds(course, bounds) &&
      names.every((name) => {
        const [, isMatch] = FILTERS[name];
        return isMatch(course, query) ?? query.includeUnknown?.includes(name);
      }),
  );
}
