import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { createFeedKey } from '../../src/services/feedKeys';

/** 08:00 on 13 May in California. */
export const NOW = '2027-05-13T15:00:00.000Z';
export const DATE = '2027-05-15';

export function createSlot(time, fields = {}) {
  return { id: time, time, openSpots: 4, ...fields };
}

/** A new US club with one course, and clients for its feed and for its tee times. */
export async function createCourseWithFeed(server, user, clubColumns = {}) {
  const club = await insertClub(server.db, { country: 'US', ...clubColumns });
  const course = await insertCourse(server.db, club);
  const key = await createFeedKey(server.db, club.id);
  const feed = server.createClient(key);
  const getDayPath = (date) => `/feeds/courses/${course.id}/days/${date}`;
  const addTimestamp = (batch) => ({ generatedAt: server.context.getCurrentTime(), ...batch });

  async function getSheet(query = {}) {
    const { body } = await user.api.get('/teetimes', { clubId: club.id, date: DATE, ...query });
    return body.courses[0];
  }

  return {
    club,
    course,
    key,
    feed,
    getSheet,
    getSlotIds: async (query?) => (await getSheet(query)).slots.map((slot) => slot.id),
    putDay: (batch, date = DATE) => feed.put(getDayPath(date), addTimestamp(batch)),
    patchDay: (batch, date = DATE) => feed.patch(getDayPath(date), addTimestamp(batch)),
    putCsv: (...lines) =>
      feed.put(`/feeds/courses/${course.id}/sheet`, lines.join('\n'), {
        'content-type': 'text/csv',
      }),
  };
}
