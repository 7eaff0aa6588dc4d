import type { BagClubFields } from '@marram/core';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';

const t = i18n.getFixedT(null, 'account');

/** "Driver", "7 Iron" or "Wedge (PW)". */
export function formatClubTitle({ type, marking }: BagClubFields): string {
  const typeName = t(`bag.types.${type}`);
  if (marking === '') return typeName;
  const key = /^\d+$/.test(marking) ? 'bag.numberedTitle' : 'bag.letteredTitle';
  return t(key, { marking, type: typeName });
}

/** "Dunlin Forged · 30.5°". */
export function formatClubDetails({ brand, model, loft }: BagClubFields): string {
  return joinFacts([`${brand} ${model}`.trim(), loft !== null && t('bag.degrees', { loft })]);
}
