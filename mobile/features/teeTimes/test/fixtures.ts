export const DATE = '2027-06-30';
/** 05:00 on DATE in Chicago. */
export const MORNING = '2027-06-30T10:00:00.000Z';
export const CHICAGO = { lat: 41.88, lng: -87.63 };
export const COURSE_ID = '00000000-0000-4000-8000-0000000000c1';

export function createRate(holes, priceCents, fields = {}) {
  return { holes, priceCents, cart: null, cartCents: null, ...fields };
}

export function createSlot(time, fields = {}) {
  return {
    id: time,
    courseId: COURSE_ID,
    startsAt: new Date(`${DATE}T${time}:00-05:00`).toISOString(),
    time,
    openSpots: 4,
    minPlayers: 1,
    startHole: null,
    priceCents: 6800,
    currency: 'USD',
    rates: [createRate(18, 6800)],
    bookingUrl: null,
    updatedAt: MORNING,
    ...fields,
  };
}

export function createCourse(slots, fields = {}) {
  return {
    ...CHICAGO,
    courseId: COURSE_ID,
    clubId: '00000000-0000-4000-8000-0000000000b1',
    name: 'Lakeside Links',
    clubName: 'Lakeside Links',
    holes: 18,
    timeZone: 'America/Chicago',
    bookingUrl: null,
    phone: null,
    website: null,
    rating: { average: null, count: 0 },
    notices: [],
    date: DATE,
    status: 'open',
    isSoldOut: false,
    checkedAt: MORNING,
    version: 1,
    slots,
    ...fields,
  };
}

/** The frame that takes the sheet from version - 1 to `version` by removing one slot. */
export function createRemovalFrame(slotId, version) {
  const header = { courseId: COURSE_ID, date: DATE, version };
  const summary = { status: 'open', isSoldOut: false, checkedAt: MORNING };
  return [
    { type: 'slot_remove', ...header, slotId },
    { type: 'sheet_checked', ...header, ...summary, baseVersion: version - 1 },
  ];
}
