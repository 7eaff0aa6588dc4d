import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createCourseWithFeed, createSlot, DATE, NOW } from './support';

const server = await startTestServer();
const user = await server.createUser();
const createCourse = (clubColumns?) => createCourseWithFeed(server, user, clubColumns);
server.setTime(NOW);

test('rows of one time become one slot with several rates', async () => {
  const { putCsv, getSheet } = await createCourse();
  await putCsv(
    'date,time,spots,holes,price,cart,cart_price',
    `${DATE},07:40,4,18,$68.00,optional,20`,
    `${DATE},07:40,4,9,38,,`,
  );
  const { slots } = await getSheet();
  expect(slots.map((slot) => slot.rates)).toEqual([
    [
      { holes: 18, priceCents: 6800, cart: 'optional', cartCents: 2000 },
      { holes: 9, priceCents: 3800, cart: null, cartCents: null },
    ],
  ]);
});

test('one time off the 1st and the 10th is two slots', async () => {
  const { putCsv, getSlotIds } = await createCourse();
  await putCsv('date,time,spots,start_hole', `${DATE},07:40,4,10`, `${DATE},07:40,2,1`);
  expect(await getSlotIds()).toEqual(['07:40-1', '07:40-10']);
});

test('a price in yen has no cents', async () => {
  const { putCsv, getSheet } = await createCourse({ country: 'JP' });
  await putCsv('date,time,spots,price', `${DATE},07:40,4,"¥12,000"`);
  expect((await getSheet()).slots).toMatchObject([{ priceCents: 12_000, currency: 'JPY' }]);
});

test('an empty price is unknown, not free', async () => {
  const { putCsv, getSheet } = await createCourse();
  await putCsv('date,time,spots,holes,price', `${DATE},07:40,4,18,`);
  expect((await getSheet()).slots).toMatchObject([{ priceCents: null }]);
});

test('a sheet saved by a European spreadsheet is read', async () => {
  const { putCsv, getSheet } = await createCourse();
  await putCsv(
    '\uFEFFTee sheet\r',
    'Price;Currency;TIME;Date;Spots\r',
    ';;;;\r',
    '68,50 €;eur;2:10 PM;15 May 2027;3\r',
  );
  expect((await getSheet()).slots).toMatchObject([
    { time: '14:10', openSpots: 3, priceCents: 6850, currency: 'EUR' },
  ]);
});

test('a closed day needs no time or spots', async () => {
  const { putCsv, getSheet } = await createCourse();
  await putCsv('date,time,spots,status', `${DATE},,,Closed`);
  expect((await getSheet()).status).toBe('closed');
});

test('a day without rows between the first and last dates is sold out', async () => {
  const { putDay, putCsv, getSheet } = await createCourse();
  await putDay({ slots: [createSlot('07:00')] });
  await putCsv('date,time,spots', '2027-05-16,07:40,4', '2027-05-14,07:40,4');
  expect(await getSheet()).toMatchObject({ isSoldOut: true, slots: [] });
});

test('a conflict on a later day stores none of the earlier days', async () => {
  const { putDay, putCsv, getSlotIds } = await createCourse();
  await putDay({ generatedAt: '2027-05-13T15:04:00Z', slots: [] }, '2027-05-16');
  const { status } = await putCsv('date,time,spots', `${DATE},07:40,4`, '2027-05-16,07:40,4');
  expect(status).toBe(409);
  expect(await getSlotIds()).toEqual([]);
});

test.each([
  ['holes', `${DATE},08:00,4,27`],
  ['price', `${DATE},08:00,4,18,£40`],
  ['price', `${DATE},08:00,4,18,4000円`],
  ['price', `${DATE},08:00,4,18,450 kr`],
  ['price', `${DATE},08:00,4,18,CA$40`],
  ['price', `${DATE},08:00,4,18,99999999999`],
  ['spots', `${DATE},07:40,2,9`],
  ['date', '05/06/2027,08:00,4'],
  ['date', '2072-05-15,08:00,4'],
  ['status', `${DATE},08:00,4,,,closed`],
  ['currency', `${DATE},08:00,4,18,40,,dollars`],
])('an invalid %s in "%s" is refused with its row, and nothing is stored', async (column, line) => {
  const { putCsv, getSheet } = await createCourse();
  const { status, body } = await putCsv(
    'date,time,spots,holes,price,status,currency',
    `${DATE},07:40,4,18,US$68`,
    line,
  );
  expect(status).toBe(400);
  expect(body.error.message).toContain(`Row 3, column "${column}"`);
  expect(await getSheet()).toBeUndefined();
});

test('a time that daylight saving skips is refused with its row', async () => {
  const { putCsv } = await createCourse();
  const { body } = await putCsv('date,time,spots', '2028-03-12,02:30,4');
  expect(body.error.message).toContain('Row 2, column "time": 02:30 does not exist');
});

test.each(['', 'date,time,spots', 'date,time,spots\n9999-12-31,07:40,4'])(
  'the file %j is refused',
  async (text) => {
    const { putCsv } = await createCourse();
    expect((await putCsv(text)).status).toBe(400);
  },
);
