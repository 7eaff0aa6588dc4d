import { isHandicapHoleCount, isRated, type Round, type RoundCard } from '@marram/core';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import { formatRoundDate } from '../scorecard';

const t = i18n.getFixedT(null, ['passport', 'common']);

/** "+12", "E" or "-2". Null when par is unknown. */
export function formatToPar({ totalStrokes, par }: Round): string | null {
  if (par === null) return null;
  if (totalStrokes === par) return t('round.level');
  return totalStrokes > par ? `+${totalStrokes - par}` : String(totalStrokes - par);
}

function formatHolesPlayed({ holesPlayed, holeCount }: Round): string | null {
  if (holesPlayed !== 'all') return t(`round.holesPlayed.${holesPlayed}`);
  return holeCount === null ? null : t('common:holeCount', { count: holeCount });
}

/** "15 May 2027 · Blue tees · Front nine". */
export function formatRoundFacts(round: Round): string {
  return joinFacts([
    formatRoundDate(round.playedOn),
    round.teeName !== null && t('round.tees', { name: round.teeName }),
    formatHolesPlayed(round),
  ]);
}

/** Why a round on `card` does not count toward the handicap. Null when it does. */
export function getExclusionMessage(card: RoundCard): string | null {
  const hasOtherHoleCount = card.holeCount !== null && !isHandicapHoleCount(card.holeCount);
  if (hasOtherHoleCount) return t('round.otherHoleCount');
  return isRated(card) ? null : t('round.unrated');
}
