import {
  convertLength,
  type CourseFilterName,
  type Facility,
  type HolesOption,
  type LengthUnit,
  type NullableFilter,
} from '@marram/core';
import { formatInteger, formatQuantity, formatRadius } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import type { Preferences } from '../../../lib/preferences';
import { formatPrice } from '../../teeTimes';
import type { FilterValues, ValueRange } from './filterValues';

const t = i18n.getFixedT(null, 'explore');

export function formatHolesOption(option: HolesOption): string {
  return option === '27' ? t('orMore', { value: option }) : option;
}

/** "115 – 130", "115+" or "Up to 130". */
export function formatRange({ min = 0, max }: ValueRange): string {
  if (max === undefined) return t('orMore', { value: formatInteger(min) });
  if (min === 0) return t('upTo', { value: formatInteger(max) });
  return t('range', { min: formatInteger(min), max: formatInteger(max) });
}

export function convertLengthRange({ min, max }: ValueRange, from: LengthUnit, to: LengthUnit) {
  return { min: min && convertLength(min, from, to), max: max && convertLength(max, from, to) };
}

/** "Include 4 courses with no lengths listed". */
export function describeUnknowns(name: NullableFilter, count: number): string {
  return t('unknown.label', {
    courses: t('courseCount', { count }),
    reason: t(`unknown.reasons.${name}`),
  });
}

/** "Public", or "Public +2" for several options. */
function summarizeOptions([first = '', ...others]: string[]): string {
  return others.length > 0 ? t('chips.more', { first, count: others.length }) : first;
}

function summarizeFacilities(facilities: Facility[]): string {
  return summarizeOptions(facilities.map((facility) => i18n.t(`facilities.${facility}`)));
}

/** The value that each filter's chip shows. Undefined for a filter that is off. */
export function getChipLabels(
  filters: FilterValues,
  { distanceUnit, lengthUnit }: Preferences,
  dayLabel: string,
): Record<CourseFilterName, string | undefined> {
  const { access, holes, minRating, length, slope, kind, price, distance, played } = filters;
  return {
    access: access && summarizeOptions(access.map((option) => i18n.t(`access.${option}`))),
    holes: holes && t('chips.holesValue', { options: holes.map(formatHolesOption).join(', ') }),
    minRating: minRating && t('orMore', { value: minRating }),
    length:
      length &&
      formatQuantity(formatRange(convertLengthRange(length, 'yd', lengthUnit)), lengthUnit),
    slope: slope && t('chips.slopeValue', { range: formatRange(slope).toLowerCase() }),
    kind: kind && summarizeOptions(kind.map((option) => t(`kinds.${option}`))),
    facilities: filters.facilities && summarizeFacilities(filters.facilities),
    allFacilities: filters.allFacilities && summarizeFacilities(filters.allFacilities),
    price: price && t('upTo', { value: formatPrice(price.maxCents, price.currency) }),
    distance:
      distance === undefined
        ? undefined
        : t('chips.distanceValue', { distance: formatRadius(distance, distanceUnit) }),
    ranked: filters.ranked && t('chips.ranked'),
    listId: filters.listId?.name,
    hasTeeTimes: filters.hasTeeTimes && t('teeTimesOn', { day: dayLabel }),
    hasScorecard: filters.hasScorecard && t('switches.hasScorecard'),
    hasFlyover: filters.hasFlyover && t('switches.hasFlyover'),
    played: played === undefined ? undefined : t(played ? 'switches.played' : 'switches.notPlayed'),
    friendsPlayed: filters.friendsPlayed && t('switches.friendsPlayed'),
    saved: filters.saved && t('switches.saved'),
  };
}
