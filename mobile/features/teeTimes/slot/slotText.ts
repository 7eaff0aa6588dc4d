import {
  type CourseTeeSheet,
  estimateDaylight,
  formatCourseTitle,
  MAX_PARTY_SIZE,
  type TeeTimeRate,
  type TeeTimeSlot,
} from '@marram/core';
import { joinFacts } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import type { ColorName } from '../../../lib/theme';
import {
  formatInstant,
  formatLongDate,
  formatPrice,
  formatTime,
  getForeignZoneName,
} from '../format';

const t = i18n.getFixedT(null, 'teeTimes');

/** One rate of one slot. */
export interface Offer {
  course: CourseTeeSheet;
  slot: TeeTimeSlot;
  rate: TeeTimeRate;
}

interface OfferFact {
  label: string;
  value: string;
  color?: ColorName;
}

/** "$68", or "from $38" when the slot has several rates. */
export function formatSlotPrice({ priceCents, currency, rates }: TeeTimeSlot): string {
  if (priceCents === null) return t('price.unknown');
  const price = formatPrice(priceCents, currency);
  return rates.length > 1 ? t('price.from', { price }) : price;
}

function getPriceQualifier({ openSpots, rates: [rate] }: TeeTimeSlot): string {
  const spots = t('slot.spots', { count: openSpots });
  if (openSpots < MAX_PARTY_SIZE) return spots;
  if (rate?.holes === 9) return i18n.t('holeCount', { count: rate.holes });
  return rate?.cart === 'included' ? t('tiles.cartIncluded') : spots;
}

/** The price and, for a single rate, the fact that matters most. It wraps only between the two. */
export function formatTileCaption(slot: TeeTimeSlot): string {
  const price = formatSlotPrice(slot);
  if (slot.priceCents === null || slot.rates.length > 1) return price;
  return joinFacts([price, getPriceQualifier(slot).replace(/ /g, '\u00a0')]);
}

/** "18 holes, walking". Empty when the club said neither. */
function describeRound({ holes, cart }: TeeTimeRate): string {
  const transport = cart && t(cart === 'included' ? 'slot.withCart' : 'slot.walking');
  return [holes && i18n.t('holeCount', { count: holes }), transport].filter(Boolean).join(', ');
}

function getPriceFact({ slot, rate }: Offer, partySize: number): OfferFact {
  if (rate.priceCents === null) return { label: t('price.title'), value: t('slot.askPrice') };
  const value = formatPrice(rate.priceCents * partySize, slot.currency);
  return { label: t('slot.total', { count: partySize }), value };
}

function getCartFact({ slot, rate: { cart, cartCents } }: Offer): OfferFact | null {
  const label = t('slot.cart');
  if (cartCents !== null && (cart ?? 'optional') === 'optional') {
    return { label, value: t('slot.cartPrice', { price: formatPrice(cartCents, slot.currency) }) };
  }
  return cart && { label, value: t(`slot.carts.${cart}`) };
}

function getDaylightFact({ course, slot, rate }: Offer): OfferFact | null {
  const holeCount = rate.holes ?? (course.holes && Math.min(course.holes, 18));
  if (!holeCount) return null;
  const { endsAt, sunset, endsInDaylight } = estimateDaylight(course, slot.startsAt, holeCount);
  const value = joinFacts([
    endsInDaylight
      ? t('slot.endsInDaylight', { time: formatInstant(endsAt, course.timeZone) })
      : t('slot.endsInDark'),
    sunset && t('slot.sunset', { time: formatInstant(sunset, course.timeZone) }),
  ]);
  return { label: t('slot.daylight'), value, color: endsInDaylight ? 'good' : 'bad' };
}

/** The rows of the slot sheet. Without a chosen party, the total is for all the open spots. */
export function getOfferFacts(offer: Offer, players: number | undefined): OfferFact[] {
  const { openSpots, minPlayers, startHole } = offer.slot;
  return [
    {
      label: describeRound(offer.rate) || t('slot.round'),
      value: t('slot.spotsOpen', { count: openSpots }),
    },
    minPlayers > 1
      ? { label: t('slot.minPlayers'), value: t('players.count', { count: minPlayers }) }
      : null,
    getPriceFact(offer, players ?? openSpots),
    getCartFact(offer),
    startHole === null
      ? null
      : { label: t('slot.startHole'), value: t('slot.hole', { number: String(startHole) }) },
    getDaylightFact(offer),
  ].filter((fact) => fact !== null);
}

/** The text that "Copy details" puts on the clipboard. */
export function formatOfferDetails({ course, slot, rate }: Offer): string {
  const time = formatTime(slot.time, getForeignZoneName(course.date, course.timeZone));
  return [
    formatCourseTitle(course),
    `${formatLongDate(course.date)}, ${time}`,
    joinFacts([
      describeRound(rate),
      rate.priceCents !== null &&
        t('slot.pricePerPlayer', { price: formatPrice(rate.priceCents, slot.currency) }),
      t('slot.spotsOpen', { count: slot.openSpots }),
    ]),
    slot.bookingUrl ?? course.bookingUrl ?? course.phone ?? course.website,
  ]
    .filter(Boolean)
    .join('\n');
}
