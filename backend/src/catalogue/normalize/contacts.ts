import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const MAX_URL_LENGTH = 2000;
const FILLER_DIGITS_PATTERN = /(\d)\1{6}$|1234567/;
// Unrelated clubs have pages on these hosts.
const SHARED_HOST_PATTERN = /(^|\.)(facebook|instagram|google|golfnow|chronogolf|teeitup)\./;

/** An http or https URL, or undefined. A bare host name such as "www.club.example" gets https. */
export function normalizeUrl(text: string | undefined): string | undefined {
  if (!text) return undefined;
  const url = /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}(\/|$)/i.test(text)
    ? `https://${text}`
    : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const isValid = /^https?:\/\/[^\s/@]+(\/\S*)?$/.test(url) && URL.canParse(url);
  return isValid && url.length <= MAX_URL_LENGTH ? url : undefined;
}

/** The host that identifies a club's own website. */
export function getWebsiteHost(url: string | undefined): string | undefined {
  const host = url?.match(/^https?:\/\/(?:www\.)?([^/?#]+)/)?.[1]?.toLowerCase();
  return host && !SHARED_HOST_PATTERN.test(host) ? host : undefined;
}

/** The last digits, which are equal however a number is written. */
export function getPhoneKey(phone: string | undefined): string | undefined {
  return phone?.replace(/\D/g, '').slice(-9) || undefined;
}

/** The number in international format, if the numbering plan has it. */
export function normalizePhone(text: string, country: string | null): string | undefined {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(text, defaultCountry);
  if (!phone?.isValid() || FILLER_DIGITS_PATTERN.test(phone.number)) return undefined;
  return phone.format('INTERNATIONAL', { formatExtension: (number) => number });
}

/** Removes a trailing ", Town, ST 12345, USA", which the club's own columns hold. */
export function getStreetAddress(address: string | undefined): string | undefined {
  return (
    address?.replace(/(^|, )[^,]+, [A-Z]{2}( [\dA-Z -]{3,10})?(, (USA?|Canada))?$/, '') || undefined
  );
}
