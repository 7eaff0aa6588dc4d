import { createFeedKey } from '@marram/backend/services/feedKeys';
import { addDaysToDate, getDateInZone, getInstantInZone } from '@marram/core';

/** A feed slot for four players at $68 for 18 holes, with its time as its id. */
export function createFeedSlot(time, fields = {}) {
  return { id: time, time, openSpots: 4, rates: [{ holes: 18, priceCents: 6800 }], ...fields };
}

/**
 * Moves the server's and the pages' running clocks to 05:00 tomorrow in timeZone, and resolves to
 * that date. It is then the app's default day, with all its tee times ahead. Call before page.goto.
 */
export async function setClocksToMorning(stack, pages, timeZone = 'America/Los_Angeles') {
  const date = addDaysToDate(getDateInZone(Date.now(), timeZone), 1);
  const morning = getInstantInZone(date, '05:00', timeZone);
  stack.setTime(morning.toISOString());
  for (const page of pages) await page.clock.setSystemTime(morning);
  return date;
}

/** Gives the club of `course` a feed key, and sends that course's days through the feed routes. */
export async function createCourseFeed(stack, course) {
  const key = await createFeedKey(stack.db, course.clubId);
  const sendBatch = (method, date, batch) =>
    stack.callApi(key, method, `/feeds/courses/${course.id}/days/${date}`, {
      generatedAt: stack.context.getCurrentTime().toISOString(),
      currency: 'USD',
      ...batch,
    });

  return {
    sendDay: (date, slots, fields = {}) => sendBatch('PUT', date, { slots, ...fields }),
    patchDay: (date, patch) => sendBatch('PATCH', date, patch),
    sendNotices: (notices) => stack.callApi(key, 'PUT', '/feeds/notices', { notices }),
  };
}
