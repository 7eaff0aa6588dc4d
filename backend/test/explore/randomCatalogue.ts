import { accessTypeSchema } from '@marram/core';
import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { insertReview, insertTeeSet, insertTeeTimes, TODAY } from './fixtures';

// Monterey, Fife, and Fiji on both sides of the antimeridian.
export const CENTERS = [
  { lat: 36.6, lng: -121.9 },
  { lat: 56.3, lng: -2.8 },
  { lat: -17, lng: 179.4 },
  { lat: -17, lng: -179.4 },
];
export const FACILITIES = ['range', 'walking', 'dining'];
export const DATES = [TODAY, '2027-05-16'];

const makeNullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const stars = fc.array(fc.integer({ min: 3, max: 5 }), { maxLength: 2 });
// A coarse grid and few names, so that clubs tie on distance and on name.
const offset = fc.integer({ min: -2, max: 2 }).map((step) => step / 5);

const teeSet = fc.record({
  holeLength: makeNullable(fc.integer({ min: 280, max: 400 })),
  unit: fc.constantFrom('yd', 'm'),
  gender: fc.constantFrom('men', 'women'),
  slope: makeNullable(fc.integer({ min: 105, max: 145 })),
  isPrivate: fc.constantFrom(false, false, false, true),
});

const teeSheet = fc.record({
  date: fc.constantFrom(...DATES),
  currency: fc.constantFrom('USD', 'USD', 'GBP'),
  slots: fc
    .array(
      fc.record({
        openSpots: fc.integer({ min: 1, max: 4 }),
        priceCents: makeNullable(fc.constantFrom(2500, 5000, 7500)),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map((slots) => slots.map((slot, index) => ({ ...slot, time: `${11 + index}:30` }))),
});

const course = fc.record({
  layout: fc.constantFrom(
    { holes: 18, par: 72, kind: 'full_length' },
    { holes: 18, par: 67, kind: 'full_length' },
    { holes: 18, par: 66, kind: 'executive' },
    { holes: 9, par: 36, kind: 'full_length' },
    { holes: 9, par: 27, kind: 'par_3' },
    { holes: 12, par: 40, kind: 'executive' },
    { holes: null, par: null, kind: null },
  ),
  latOffset: fc.constantFrom(0, 0, 0.03),
  card: fc.constantFrom('none', 'pars', 'complete', 'mapped'),
  teeSets: fc.array(teeSet, { maxLength: 3 }),
  teeSheet: makeNullable(teeSheet),
  stars,
  listIndexes: fc.subarray([0, 1]),
  playedBy: fc.subarray(['golfer', 'friend', 'stranger'], { maxLength: 2 }),
});

const club = fc.record({
  name: fc.constantFrom('Alder', 'birch', 'Écluse', 'Fescue', 'Zephyr'),
  center: fc.constantFrom(...CENTERS),
  latOffset: offset,
  lngOffset: offset,
  accessType: makeNullable(fc.constantFrom(...accessTypeSchema.options)),
  facilities: fc.subarray(FACILITIES),
  stars,
  savedBy: fc.subarray(['golfer', 'stranger']),
  courses: fc.array(course, { minLength: 1, maxLength: 3 }),
});

function insertHoles(db, { id, holes, card }) {
  const line = card === 'mapped' ? '[[0, 0], [0, 0.003]]' : null;
  return db.execute(sql`
    INSERT INTO holes (course_id, number, par, stroke_index, line)
    SELECT ${id}, number, 4, CASE WHEN ${card !== 'pars'} THEN number END, ${line}
    FROM generate_series(1, ${holes}::integer) number`);
}

async function insertCourseDetails(db, course, users) {
  const { id: courseId, clubId } = course;
  if (course.card !== 'none') await insertHoles(db, course);
  if (course.teeSheet) await insertTeeTimes(db, course, course.teeSheet);
  for (const { isPrivate, ...columns } of course.teeSets) {
    await insertTeeSet(db, course, { ...columns, ownerId: isPrivate ? users.stranger.id : null });
  }
  for (const stars of course.stars) await insertReview(db, { clubId, courseId, stars });
  for (const [listId, rank] of course.ranks) {
    await insertRow(db, 'ranking_entries', { listId, rank, courseId });
  }
  for (const role of course.playedBy) {
    const round = { userId: users[role].id, courseId, playedOn: TODAY, totalStrokes: 90 };
    await insertRow(db, 'rounds', round);
  }
}

/** Stores a seeded random catalogue. Resolves to its courses, each with its `club`. */
export async function insertRandomCatalogue(db, users, lists) {
  const courses = [];
  const lastRanks = lists.map(() => 0);
  for (const clubValues of fc.sample(fc.noBias(club), { seed: 1, numRuns: 70 })) {
    const { name, center, accessType, facilities } = clubValues;
    const lat = center.lat + clubValues.latOffset;
    const lng = center.lng + clubValues.lngOffset;
    const clubRow = await insertClub(db, { name, lat, lng, accessType, facilities });
    const clubId = clubRow.id;
    for (const stars of clubValues.stars) await insertReview(db, { clubId, stars });
    for (const role of clubValues.savedBy) {
      await insertRow(db, 'saved_clubs', { userId: users[role].id, clubId });
    }

    for (const [index, values] of clubValues.courses.entries()) {
      const { holes, par, kind } = values.layout;
      const columns = { name: `No. ${index + 1}`, holes, par, lat: lat + values.latOffset };
      const storedCourse = {
        ...values,
        ...(holes === null && { card: 'none', teeSets: [] }),
        ...(await insertCourse(db, clubRow, columns)),
        kind,
        ranks: new Map(values.listIndexes.map((list) => [lists[list].id, ++lastRanks[list]])),
        club: { ...clubValues, id: clubId, lat, lng },
      };
      await insertCourseDetails(db, storedCourse, users);
      courses.push(storedCourse);
    }
  }
  return courses;
}
