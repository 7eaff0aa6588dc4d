import {
  cartPolicySchema,
  type FeedSlot,
  feedSlotSchema,
  getCurrencyDigits,
  MAX_PARTY_SIZE,
  MAX_PRICE_CENTS,
  rateHolesSchema,
  type TeeSheetStatus,
  teeSheetStatusSchema,
  type TeeTimeRate,
} from '@marram/core';
import {
  CellError,
  type CellParser,
  createChoiceParser,
  createIntegerParser,
  createPriceParser,
  type CsvRow,
  parseTimeCell,
} from '../../csv';

export const SHEET_COLUMNS = {
  required: ['date', 'time', 'spots'],
  optional: [
    'status',
    'holes',
    'price',
    'currency',
    'cart',
    'cart_price',
    'start_hole',
    'min_players',
    'booking_url',
  ],
} as const;
export type SheetRow = CsvRow<(typeof SHEET_COLUMNS)['required' | 'optional'][number]>;

const KNOWN_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const parseStatus = createChoiceParser(teeSheetStatusSchema.options);
const parseCart = createChoiceParser(cartPolicySchema.options);
const parseSpots = createIntegerParser(0, MAX_PARTY_SIZE);
const parsePartySize = createIntegerParser(1, MAX_PARTY_SIZE);
const parseHoleNumber = createIntegerParser(1, 36);

export function parseCurrency(text: string): string {
  const currency = text.toUpperCase();
  if (!KNOWN_CURRENCIES.has(currency)) throw new CellError('is not a currency code such as USD');
  return currency;
}

function parseHoles(text: string): 9 | 18 {
  const { data: holes } = rateHolesSchema.safeParse(Number(text.replace(',', '.')));
  if (holes === undefined) throw new CellError('is not 9 or 18');
  return holes;
}

function parseBookingUrl(text: string): string {
  if (feedSlotSchema.shape.bookingUrl.safeParse(text).success) return text;
  throw new CellError('is not a link that starts with https://');
}

function getCurrencySign(currency: string): string {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.formatToParts(0).find((part) => part.type === 'currency')?.value ?? currency;
}

/** Refuses a price whose sign or code contradicts `currency`, such as "£40" on a sheet in USD. */
export function createCurrencyPriceParser(currency: string | null): CellParser<number> {
  if (currency === null) {
    return () => {
      throw new CellError('needs a code such as USD in the column "currency"');
    };
  }
  const parsePrice = createPriceParser(getCurrencyDigits(currency));
  // For CAD: none, "$", "C$" and "CA$".
  const sign = getCurrencySign(currency);
  const acceptedMarkers = ['', ...[0, 1, 2].map((length) => currency.slice(0, length) + sign)];
  return (text) => {
    const priceCents = parsePrice(text);
    const marker = text
      .normalize('NFKC')
      .replace(/[\d\s.,'’]/g, '')
      .replace('円', '¥');
    if (!acceptedMarkers.includes(marker.replace(currency, ''))) {
      throw new CellError(`is not in ${currency}. Put its code in the column "currency"`);
    }
    if (priceCents > MAX_PRICE_CENTS) throw new CellError('is too large for a price');
    return priceCents;
  };
}

export function readStatus(row: SheetRow): TeeSheetStatus {
  return row.getOptional('status', parseStatus) ?? 'open';
}

function readRates(row: SheetRow, parsePrice: CellParser<number>): TeeTimeRate[] {
  const rate = {
    holes: row.getOptional('holes', parseHoles),
    priceCents: row.getOptional('price', parsePrice),
    cart: row.getOptional('cart', parseCart),
    cartCents: row.getOptional('cart_price', parsePrice),
  };
  return Object.values(rate).every((value) => value === null) ? [] : [rate];
}

/** The row as a slot with at most one rate. */
export function readSlot(row: SheetRow, parsePrice: CellParser<number>): FeedSlot {
  const time = row.getRequired('time', parseTimeCell);
  const startHole = row.getOptional('start_hole', parseHoleNumber);
  return {
    id: `${time}-${startHole ?? 1}`,
    time,
    openSpots: row.getRequired('spots', parseSpots),
    minPlayers: row.getOptional('min_players', parsePartySize) ?? 1,
    startHole,
    bookingUrl: row.getOptional('booking_url', parseBookingUrl),
    rates: readRates(row, parsePrice),
  };
}
