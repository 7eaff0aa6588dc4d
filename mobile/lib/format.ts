import { convertDistance, convertLength, type DistanceUnit, type LengthUnit } from '@marram/core';
import moment from 'moment';
import { i18n } from './i18n';

const integerFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "4 May 2027", from a calendar date or a timestamp. */
export function formatDate(date: string): string {
  return moment(date).format('D MMM YYYY');
}

/** "6.2" below ten, "18" from there on. */
export function formatDistanceValue(distanceKm: number, unit: DistanceUnit): string {
  const distance = convertDistance(distanceKm, 'km', unit);
  return distance < 9.95 ? distance.toFixed(1) : formatInteger(distance);
}

export function formatQuantity(value: string, unit: DistanceUnit | LengthUnit): string {
  return i18n.t('quantity', { value, unit: i18n.t(`units.${unit}`) });
}

export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  return formatQuantity(formatDistanceValue(distanceKm, unit), unit);
}

/** A distance in whole units. */
export function formatRadius(radiusKm: number, unit: DistanceUnit): string {
  return formatQuantity(formatInteger(convertDistance(radiusKm, 'km', unit)), unit);
}

export function formatLength(lengthYards: number, unit: LengthUnit): string {
  return formatQuantity(formatInteger(convertLength(lengthYards, 'yd', unit)), unit);
}

/** "Public · 18 holes · par 72", without the parts that are unknown. */
export function joinFacts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
