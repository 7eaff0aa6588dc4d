import { describe, expect, test } from 'vitest';
import {
  estimateDaylight,
  getDefaultTeeTimeDate,
  getNoTeeTimesReason,
  getTeeTimeResults,
} from '../src';

const MONTEREY = { lat: 36.6, lng: -121.9, timeZone: 'America/Los_Angeles' };
const AUCKLAND = { lat: -36.85, lng: 174.76, timeZone: 'Pacific/Auckland' };
const TROMSO = { lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo' };
const NOW = '2027-05-15T05:00:00Z';

function createSlot(time, priceCents = null, currency = 'USD') {
  return { time, startsAt: `2027-05-15T${time}:00Z`, currency, rates: [{ priceCents }] };
}

function createSheet(fields) {
  return { lng: 0, status: 'open', isSoldOut: false, checkedAt: NOW, slots: [], ...fields };
}

describe('getDefaultTeeTimeDate', () => {
  test.each([
    ['today just after midnight', MONTEREY, '2027-05-15T00:10:00-07:00', '2027-05-15'],
    ['today before sunset', MONTEREY, '2027-05-15T20:00:00-07:00', '2027-05-15'],
    ['tomorrow after sunset', MONTEREY, '2027-05-15T20:20:00-07:00', '2027-05-16'],
    ['today on a morning ahead of UTC', AUCKLAND, '2027-01-10T06:00:00+13:00', '2027-01-10'],
    ['today under the midnight sun', TROMSO, '2027-06-21T23:30:00+02:00', '2027-06-21'],
  ])('is %s', (_name, location, now, expected) => {
    expect(getDefaultTeeTimeDate(location, Date.parse(now))).toBe(expected);
  });
});

describe('estimateDaylight', () => {
  test.each([
    ['nine holes from 17:00 in May', MONTEREY, '2027-05-15T17:00:00-07:00', 9, true],
    ['18 holes from 17:00 in May', MONTEREY, '2027-05-15T17:00:00-07:00', 18, false],
    ['a round under the midnight sun', TROMSO, '2027-06-21T23:00:00+02:00', 18, true],
    ['a round in the polar night', TROMSO, '2027-12-21T10:00:00+01:00', 9, false],
  ])('judges %s', (_name, location, startsAt, holeCount, expected) => {
    expect(estimateDaylight(location, startsAt, holeCount).endsInDaylight).toBe(expected);
  });
});

describe('getNoTeeTimesReason', () => {
  test.each([
    ['sold_out', { isSoldOut: true }],
    ['closed', { status: 'closed' }],
    ['not_released', { status: 'not_released', checkedAt: null }],
    ['expired', { isSoldOut: true, checkedAt: '2027-05-07T05:00:00Z' }],
    ['ended', { slots: [createSlot('04:50')] }],
    ['no_match', { slots: [createSlot('07:40')] }],
  ])('gives %s', (expected, fields) => {
    expect(getNoTeeTimesReason(createSheet(fields), Date.parse(NOW))).toBe(expected);
  });
});

describe('getTeeTimeResults', () => {
  const courses = [
    createSheet({
      name: 'unconfirmed',
      lat: 0,
      slots: [createSlot('06:00', 100)],
      checkedAt: '2027-05-14T04:00:00Z',
    }),
    createSheet({ name: 'unpriced', lat: 0.1, slots: [createSlot('09:00')] }),
    createSheet({ name: 'early', lat: 0.2, slots: [createSlot('07:00', 5000)] }),
    createSheet({
      name: 'cheap',
      lat: 0.3,
      slots: [createSlot('08:00', 9000), createSlot('16:00', 3000)],
    }),
    createSheet({ name: 'abroad', lat: 0.4, slots: [createSlot('10:00', 2000, 'CAD')] }),
  ];

  test.each([
    ['distance', ['unpriced', 'early', 'cheap', 'abroad', 'unconfirmed']],
    ['time', ['early', 'cheap', 'unpriced', 'abroad', 'unconfirmed']],
    ['price', ['cheap', 'early', 'abroad', 'unpriced', 'unconfirmed']],
  ])('sorts by %s, with unconfirmed courses last', (sort, expectedNames) => {
    const options = { origin: { lat: 0, lng: 0 }, filter: {}, sort };
    const results = getTeeTimeResults(courses, options, Date.parse(NOW));
    expect(results.map(({ course }) => course.name)).toEqual(expectedNames);
  });
});
