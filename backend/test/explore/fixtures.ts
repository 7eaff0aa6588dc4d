import { insertClub, insertCourse, insertRow, insertUser } from '@marram/dev/database/rowFactories';
import { insertTeeSheet } from '@marram/dev/database/teeSheets';

/** Noon in the time zone of the test clubs. */
export const NOW = '2027-05-15T12:00:00-07:00';
export const TODAY = '2027-05-15';

/** Resolves to the only course of a new club, with the club's row as `club`. */
export async function insertClubCourse(db, clubColumns = {}, courseColumns = {}) {
  const club = await insertClub(db, clubColumns);
  return { ...(await insertCourse(db, club, courseColumns)), club };
}

export function insertTeeSet(db, course, { holeLength = 350, ...columns } = {}) {
  return insertRow(db, 'tee_sets', {
    courseId: course.id,
    name: crypto.randomUUID(),
    gender: 'men',
    unit: 'yd',
    lengths: holeLength && Array(course.holes).fill(holeLength),
    ...columns,
  });
}

export async function insertReview(db, columns) {
  return insertRow(db, 'reviews', {
    userId: columns.userId ?? (await insertUser(db)).id,
    text: 'Firm fairways and true greens.',
    ...columns,
  });
}

export function insertRankingList(db, name = crypto.randomUUID()) {
  return insertRow(db, 'ranking_lists', { name, publisher: 'Test Golfer', year: 2027 });
}

/** Each of `slots` is { time, openSpots, priceCents }. */
export function insertTeeTimes(db, course, { date = TODAY, currency = 'USD', slots }) {
  const feedSlots = slots.map(({ time, openSpots, priceCents }) => ({
    id: time,
    time,
    openSpots,
    rates: priceCents === null ? [] : [{ holes: 18, priceCents }],
  }));
  return insertTeeSheet(db, course.id, date, feedSlots, { now: new Date(NOW), currency });
}

/** Follows `next` to the end of the list. */
export async function fetchAllClubs(api, query) {
  const clubs = [];
  let cursor;
  do {
    const { status, body } = await api.get('/clubs', { ...query, cursor });
    if (status !== 200) throw new Error(`GET /clubs returned ${status}: ${body.error.message}`);
    clubs.push(...body.clubs);
    cursor = body.next;
  } while (cursor);
  return clubs;
}
