import {
  getMeasuredLength,
  getPrintedLength,
  isOwnTee,
  type LayoutHole,
  type LayoutTee,
  type LengthUnit,
  type TeeRating,
} from '@marram/core';
import moment from 'moment';
import { formatQuantity, joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';

export const UNKNOWN_VALUE_TEXT = '–';
const NO_BREAK_SPACE = '\u00a0';

const t = i18n.getFixedT(null, 'scorecard');

/** A phrase for screen readers, without the parts that are unknown. */
export function joinPhrases(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "70.9 / 129". */
export function formatRating({ rating, slope }: TeeRating): string {
  if (rating === null && slope === null) return t('tiles.unrated');
  // Half of an 18-hole rating can end in 0.05.
  const ratingText = rating?.toFixed(2).replace(/0$/, '');
  return [ratingText ?? UNKNOWN_VALUE_TEXT, '/', slope ?? UNKNOWN_VALUE_TEXT].join(NO_BREAK_SPACE);
}

export function describeRating({ rating, slope }: TeeRating): string {
  const phrase = joinPhrases([
    rating !== null && t('spoken.rating', { value: rating }),
    slope !== null && t('spoken.slope', { value: slope }),
  ]);
  return phrase || t('tiles.unrated');
}

export function formatTeeName(tee: LayoutTee): string {
  return isOwnTee(tee) ? t('ownTee', { name: tee.name }) : tee.name;
}

export function formatRoundDate(playedOn: string): string {
  return moment(playedOn).format('D MMM YYYY');
}

function formatHoleLength(hole: LayoutHole, unit: LengthUnit): string | null {
  const printedLength = getPrintedLength(hole, unit);
  if (printedLength !== null) return formatQuantity(String(printedLength), unit);
  const measuredLength = getMeasuredLength(hole, unit);
  if (measuredLength === null) return null;
  return t('caption.measured', { length: formatQuantity(String(measuredLength), unit) });
}

/** "Par 4 · 412 yd · index 1". */
export function formatHoleCaption(hole: LayoutHole, unit: LengthUnit): string {
  return joinFacts([
    hole.par !== null && t('caption.par', { par: hole.par }),
    formatHoleLength(hole, unit),
    hole.strokeIndex !== null && t('caption.index', { index: hole.strokeIndex }),
  ]);
}
