import {
  accessTypeSchema,
  courseKindSchema,
  holesOptionSchema,
  nullableFilterSchema,
} from '@marram/core';
import { insertFriendship } from '@marram/dev/database/rowFactories';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { fetchAllClubs, insertRankingList, NOW } from './fixtures';
import { CENTERS, DATES, FACILITIES, insertRandomCatalogue } from './randomCatalogue';
import {
  filterCourses,
  getActiveFilterNames,
  getClubDistanceKm,
  getLowestPrice,
  getRating,
  removeFilter,
} from './referenceFilter';

const server = await startTestServer();
const { db } = server;
server.setTime(NOW);
const [golfer, friend, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
await insertFriendship(db, friend, golfer);
const lists = [await insertRankingList(db), await insertRankingList(db)];
const courses = await insertRandomCatalogue(db, { golfer, friend, stranger }, lists);

const createSubsetArbitrary = (values) => fc.subarray([...values], { minLength: 1 });
const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const extent = fc.constantFrom(0.215, 0.53, 1.51, 1.51, 131, 250);

const areaArbitrary = fc.constantFrom(...CENTERS).chain(({ lat, lng }) =>
  fc.record({
    near: fc.constant([lat + 0.01, lng + 0.02]),
    bbox: makeOptional(
      fc
        .tuple(extent, extent, extent, extent)
        .map(([west, south, east, north]) => [lng - west, lat - south, lng + east, lat + north]),
    ),
  }),
);

const filterArbitrary = fc.oneof(
  ...[
    { access: createSubsetArbitrary(accessTypeSchema.options) },
    { holes: createSubsetArbitrary(holesOptionSchema.options) },
    { minRating: fc.constantFrom(3.5, 4, 4.2, 4.5) },
    {
      minLengthYards: fc.constantFrom(3000, 5800),
      maxLengthYards: makeOptional(fc.constant(6400)),
    },
    { minSlope: makeOptional(fc.constant(120)), maxSlope: fc.constantFrom(125, 135) },
    { kind: createSubsetArbitrary(courseKindSchema.options) },
    { facilities: createSubsetArbitrary(FACILITIES) },
    { allFacilities: createSubsetArbitrary(FACILITIES) },
    { maxPriceCents: fc.constantFrom(2500, 6000) },
    { radiusKm: fc.constantFrom(25, 50, 150) },
    { listId: fc.constantFrom(...lists.map((list) => list.id)) },
    { played: fc.boolean() },
    ...['ranked', 'hasTeeTimes', 'hasScorecard', 'hasFlyover', 'friendsPlayed', 'saved'].map(
      (name) => ({ [name]: fc.constant(true) }),
    ),
  ].map((model) => fc.record(model)),
);

const modifierArbitrary = fc.record({
  date: makeOptional(fc.constantFrom(...DATES)),
  players: makeOptional(fc.integer({ min: 1, max: 4 })),
  currency: makeOptional(fc.constant('USD')),
  gender: makeOptional(fc.constantFrom('men', 'women')),
  includeUnknown: fc.subarray([...nullableFilterSchema.options]),
});

const queryArbitrary = fc
  .tuple(areaArbitrary, modifierArbitrary, fc.array(filterArbitrary, { maxLength: 4 }))
  .map(([area, modifiers, filters]) => Object.assign({}, area, modifiers, ...filters));

function checkRandomQueries(numRuns, check) {
  return fc.assert(fc.asyncProperty(fc.noBias(queryArbitrary), check), { seed: 4, numRuns });
}

const countMatches = (query) => filterCourses(courses, query).length;
const getMatchingIds = (query) =>
  filterCourses(courses, query)
    .map((course) => course.id)
    .sort();
const fetchCounts = async (query) => (await golfer.api.get('/clubs/counts', query)).body;

function getOptionParameters(name, key) {
  if (name === 'distance') return { radiusKm: Number(key) };
  const isList = ['access', 'holes', 'kind', 'facilities'].includes(name);
  return { [name]: isList ? [key] : JSON.parse(key) };
}

const SORT_VALUES = {
  distance: (course, { near }) => Number(getClubDistanceKm(course, near).toFixed(6)),
  rating: (course) => -getRating(course) || Infinity,
  rank: ({ ranks }, { listId }) => ranks.get(listId) ?? Math.min(...ranks.values()),
  price: (course, query) =>
    getLowestPrice(course, query) + (course.teeSheet?.currency === query.currency ? 0 : 1e6),
  name: ({ club }) => ['Alder', 'birch', 'Écluse', 'Fescue', 'Zephyr'].indexOf(club.name),
};

test.each(Object.keys(SORT_VALUES))('pages by %s hold each matching course once', (sort) =>
  checkRandomQueries(25, async (query) => {
    const clubs = await fetchAllClubs(golfer.api, { ...query, sort, limit: 7 });
    const listedIds = clubs.flatMap((club) => club.courses.map((course) => course.id));
    expect(listedIds.sort()).toEqual(getMatchingIds(query));
  }),
);

test.each(Object.keys(SORT_VALUES))('clubs sort by the %s of their best matching course', (sort) =>
  checkRandomQueries(20, async (randomQuery) => {
    const query = { ...randomQuery, sort, currency: 'USD', limit: 15 };
    const matches = filterCourses(courses, query);
    const values = (await fetchAllClubs(golfer.api, query)).map(({ id }) => {
      const clubCourses = matches.filter((course) => course.clubId === id);
      return Math.min(...clubCourses.map((course) => SORT_VALUES[sort](course, query)));
    });
    expect(values).toEqual(values.toSorted((a, b) => a - b));
  }),
);

test('each matching course has one pin', () =>
  checkRandomQueries(200, async (query) => {
    const { pins } = (await golfer.api.get('/clubs/pins', query)).body;
    expect(pins.map((pin) => pin.courseId).sort()).toEqual(getMatchingIds(query));
  }));

test('the total is the number of matching courses', () =>
  checkRandomQueries(60, async (query) => {
    expect((await fetchCounts(query)).total).toBe(countMatches(query));
  }));

test("an option's count is the total with that option and the other filters", () =>
  checkRandomQueries(60, async (query) => {
    const { options } = await fetchCounts({ ...query, radiusOptionsKm: [10, 40.5, 200] });
    for (const [name, counts] of Object.entries(options)) {
      for (const [key, count] of Object.entries(counts)) {
        const expectedCount = countMatches({ ...query, ...getOptionParameters(name, key) });
        expect(count, `${name}=${key}`).toBe(expectedCount);
      }
    }
  }));

test("a ranking list's count is the total with that list and the other filters", () =>
  checkRandomQueries(30, async (query) => {
    const counts = (await fetchCounts(query)).lists.map(({ id, count }) => [id, count]);
    const expectedCounts = lists.map(({ id }) => [id, countMatches({ ...query, listId: id })]);
    expect(new Map(counts)).toEqual(new Map(expectedCounts));
  }));

test('the price counts up to a limit add up to the total with that limit', () =>
  checkRandomQueries(30, async (randomQuery) => {
    const query = { ...randomQuery, includeUnknown: [] };
    const count = (await fetchCounts(query)).prices
      .filter(({ currency, priceCents }) => currency === 'USD' && priceCents <= 5000)
      .reduce((total, price) => total + price.count, 0);
    expect(count).toBe(countMatches({ ...query, currency: 'USD', maxPriceCents: 5000 }));
  }));

test('each active filter except distance reports the total without it', () =>
  checkRandomQueries(60, async (query) => {
    const expectedTotals = getActiveFilterNames(query)
      .filter((name) => name !== 'distance')
      .map((name) => [name, countMatches(removeFilter(query, name))]);
    expect((await fetchCounts(query)).without).toEqual(Object.fromEntries(expectedTotals));
  }));

test('each active filter reports the courses that including its unknowns adds', () =>
  checkRandomQueries(60, async (query) => {
    const expectedCounts = getActiveFilterNames(query)
      .filter((name) => nullableFilterSchema.options.includes(name))
      .map((name) => {
        const otherNames = query.includeUnknown.filter((otherName) => otherName !== name);
        const totalWith = countMatches({ ...query, includeUnknown: [...otherNames, name] });
        return [name, totalWith - countMatches({ ...query, includeUnknown: otherNames })];
      });
    expect((await fetchCounts(query)).unknown).toEqual(Object.fromEntries(expectedCounts));
  }));
