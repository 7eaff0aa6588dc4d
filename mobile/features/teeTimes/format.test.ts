import { getCalendars } from 'expo-localization';
import { formatPrice, formatTime, formatWindow, getForeignZoneName } from './format';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn().mockReturnValue([{}]) }));

const [deviceCalendar] = getCalendars();

beforeEach(() => {
  deviceCalendar.uses24hourClock = false;
});

test.each([
  [6800, 'USD', '$68'],
  [6850, 'GBP', '£68.50'],
  [12_000, 'JPY', '¥12,000'],
  [0, 'EUR', '€0'],
])('formatPrice(%i, %s) is %s', (priceCents, currency, expected) => {
  expect(formatPrice(priceCents, currency)).toBe(expected);
});

test.each([
  [7, 11, '7–11 am'],
  [11, 12, '11 am–12 pm'],
  [15, null, 'From 3 pm'],
  [null, 8, 'Until 8 am'],
])('formatWindow(%p, %p) is %s', (fromHour, toHour, expected) => {
  expect(formatWindow(fromHour, toHour)).toBe(expected);
});

test("times follow the device's 24-hour clock", () => {
  deviceCalendar.uses24hourClock = true;
  expect([formatTime('14:10'), formatWindow(7, 11)]).toEqual(['14:10', '07:00–11:00']);
});

test('a zone without an abbreviation is named by its offset', () => {
  expect(getForeignZoneName('2027-06-30', 'Asia/Kathmandu')).toBe('UTC+0545');
});
