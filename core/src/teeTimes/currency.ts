/** ISO 4217's code for "no currency". Only a sheet without prices carries it. */
export const NO_CURRENCY = 'XXX';

// From ISO 4217. Intl's digits differ between engines, and both ends must agree on the unit.
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

// A club in another country must name its currency.
const COUNTRIES_BY_CURRENCY = {
  USD: 'US PR GU MP VI',
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC MT NL PT SI SK',
  GBP: 'GB GG IM JE',
  AUD: 'AU',
  CAD: 'CA',
  CHF: 'CH LI',
  DKK: 'DK',
  JPY: 'JP',
  KRW: 'KR',
  NOK: 'NO',
  NZD: 'NZ',
  SEK: 'SE',
  ZAR: 'ZA',
};

const PRICE_LIMITS_IN_DOLLARS = [30, 50, 70, 100, 150, 250];

// The power of ten nearest to a dollar's worth. It scales the filter's choices, never a price.
const CURRENCIES_BY_MAGNITUDE = {
  10: 'AED BRL CNY CZK DKK HKD MAD MXN MYR NOK PLN QAR SAR SEK ZAR',
  100: 'DOP INR ISK JPY KES MUR PHP THB TRY TWD',
  1000: 'ARS CLP COP HUF KRW',
  10000: 'IDR VND',
};

function findKeyByCode(codeLists: Record<string, string>, code: string): string | undefined {
  return Object.entries(codeLists).find(([, codes]) => codes.split(' ').includes(code))?.[0];
}

/** The decimals between a currency's main unit and its smallest one. */
export function getCurrencyDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getCountryCurrency(country: string | null): string | null {
  return findKeyByCode(COUNTRIES_BY_CURRENCY, country ?? '') ?? null;
}

/** The choices of a "highest price" filter, ascending, in the currency's smallest unit. */
export function getPriceLimits(currency: string): number[] {
  const magnitude = Number(findKeyByCode(CURRENCIES_BY_MAGNITUDE, currency) ?? 1);
  const scale = magnitude * 10 ** getCurrencyDigits(currency);
  return PRICE_LIMITS_IN_DOLLARS.map((limit) => limit * scale);
}
