import { setTimeout as sleep } from 'node:timers/promises';
import type { Queryable } from '@marram/backend/db/database';
import { createFeedKey } from '@marram/backend/services/feedKeys';
import { type FeedCourse, getDateInZone } from '@marram/core';
import { pickBoolean, pickInteger, pickOne } from '../sampleWorld/random';
import {
  CLUB_SCRIPTS,
  type ClubScript,
  generateDay,
  generateNotices,
  type ScriptedDay,
} from './scriptedDays';

const DAY_COUNT = 15;
const BOOKING_INTERVAL_MS = 1500;

type FeedClient = (method: string, path: string, body?: object) => Promise<unknown>;

function createFeedClient(apiUrl: string, key: string): FeedClient {
  return async (method, path, body) => {
    const response = await fetch(`${apiUrl}/feeds${path}`, {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.ok) return response.json();
    throw new Error(
      `${method} /feeds${path} returned ${response.status}: ${await response.text()}`,
    );
  };
}

/** One course's tee-sheet software. */
class ScriptedCourse {
  private days: ScriptedDay[] = [];

  constructor(
    private readonly sendRequest: FeedClient,
    private readonly course: FeedCourse,
    private readonly script: ClubScript,
  ) {}

  /** Sends every day, at first and again after each midnight at the course. */
  async sendDaysIfOutdated(): Promise<void> {
    const { course, script } = this;
    const today = getDateInZone(Date.now(), course.timeZone);
    if (this.days[0]?.date === today) return;
    const days = Array.from({ length: DAY_COUNT }, (_, offset) =>
      generateDay(script, course, today, offset),
    );
    for (const { date, ...day } of days) await this.sendBatch('PUT', date, day);
    await this.sendRequest('PUT', '/notices', { notices: generateNotices(script, today) });
    this.days = days;
  }

  /** Books some spots or releases a full slot, most often today or tomorrow. */
  async sendBooking(): Promise<void> {
    await this.sendDaysIfOutdated();
    const day = pickOne(pickBoolean(0.6) ? this.days.slice(0, 2) : this.days);
    const isCancellation = pickBoolean(0.4);
    const candidates = day.slots.filter(({ openSpots }) => (openSpots === 0) === isCancellation);
    if (candidates.length === 0) return this.sendBatch('PATCH', day.date, {});

    const slot = pickOne(candidates);
    slot.openSpots = isCancellation ? pickOne([2, 4, 4]) : pickInteger(0, slot.openSpots - 1);
    await this.sendBatch('PATCH', day.date, { upsert: [slot] });
  }

  private async sendBatch(method: string, date: string, batch: object): Promise<void> {
    const body = { generatedAt: new Date().toISOString(), currency: 'USD', ...batch };
    await this.sendRequest(method, `/courses/${this.course.id}/days/${date}`, body);
  }
}

interface ScriptedFeedOptions {
  db: Queryable;
  apiUrl: string;
  clubIds: readonly string[];
}

async function connectCourses({
  db,
  apiUrl,
  clubIds,
}: ScriptedFeedOptions): Promise<ScriptedCourse[]> {
  const scriptedCourses: ScriptedCourse[] = [];
  for (const [index, clubId] of clubIds.entries()) {
    const script = CLUB_SCRIPTS[index] ?? pickOne(CLUB_SCRIPTS);
    const sendRequest = createFeedClient(apiUrl, await createFeedKey(db, clubId));
    const { courses } = (await sendRequest('GET', '/courses')) as { courses: FeedCourse[] };
    scriptedCourses.push(
      ...courses.map((course) => new ScriptedCourse(sendRequest, course, script)),
    );
  }
  return scriptedCourses;
}

/** Stands in for the clubs' tee-sheet vendors. Resolves once every day has been sent. */
export async function startScriptedFeed(options: ScriptedFeedOptions) {
  const courses = await connectCourses(options);
  await Promise.all(courses.map((course) => course.sendDaysIfOutdated()));

  const controller = new AbortController();
  const waitForNextBooking = () =>
    sleep(BOOKING_INTERVAL_MS, true, { signal: controller.signal }).catch(() => false);
  async function sendBookings(): Promise<void> {
    while (await waitForNextBooking()) await pickOne(courses).sendBooking();
  }
  const bookings = sendBookings().catch((error: unknown) => {
    console.warn(`The scripted tee-time feed stopped. ${String(error)}`);
  });

  return {
    /** Resolves when the request in flight, if any, has finished. */
    async stop(): Promise<void> {
      controller.abort();
      await bookings;
    },
  };
}
