import type { Position } from '@marram/core';
import { sumValues } from '../collections';
import {
  type Card,
  createNote,
  EMPTY_CARD,
  type HoleValues,
  type Listing,
  type Note,
  SOURCES,
} from '../model';
import {
  countKnown,
  fillGaps,
  fitsHoleLines,
  hasConflict,
  hasDuplicates,
} from '../normalize/cards';

function isComplete({ holeCount, pars }: Card): boolean {
  return countKnown(pars) === holeCount;
}

/** Null if `fallback` contradicts `card`. */
function fillCard(card: Card, fallback: Card): Card | null {
  const holeCount = card.holeCount ?? fallback.holeCount;
  const pars = fillGaps(card.pars, fallback.pars);
  if (hasConflict(card.pars, fallback.pars) || holeCount !== (fallback.holeCount ?? holeCount))
    return null;
  if (pars.length > (holeCount ?? Infinity)) return null;
  const strokeIndexes = fillGaps(card.strokeIndexes, fallback.strokeIndexes);
  const hasOtherIndexes =
    hasConflict(card.strokeIndexes, fallback.strokeIndexes) || hasDuplicates(strokeIndexes);
  const filled = {
    holeCount,
    par: card.par ?? fallback.par,
    lengthYards: card.lengthYards ?? fallback.lengthYards,
    pars,
    strokeIndexes: hasOtherIndexes ? card.strokeIndexes : strokeIndexes,
  };
  return card.par && isComplete(filled) && sumValues(pars) !== card.par ? null : filled;
}

/** Lower sorts first: by source, then the tee or card with the most holes, then a men's tee. */
function getCardOrder({ source, card, teeSet }: Listing): number {
  // A bare count of 27 or 36 is the whole club's, and yields to the card of any one course.
  const isClubTotal = (card.holeCount ?? 0) > 18 && card.pars.length === 0;
  const sourceIndex = isClubTotal ? SOURCES.length : SOURCES.indexOf(source);
  const completeness = card.pars.length + countKnown(card.pars) + countKnown(card.strokeIndexes);
  return 1000 * sourceIndex - 2 * completeness - Number(teeSet?.gender === 'men');
}

/** Each card in turn fills the gaps of those before it, unless it contradicts them. */
export function mergeCards(
  listings: readonly Listing[],
  lines: HoleValues<Position[]>,
  notes: Note[],
): Card {
  const ordered = listings.toSorted((a, b) => getCardOrder(a) - getCardOrder(b));
  let card = EMPTY_CARD;
  for (const listing of ordered) {
    if (!listing.teeSet && !fitsHoleLines(listing.card, lines)) {
      notes.push(createNote('Card set aside: its pars do not fit the mapped holes', listing));
      continue;
    }
    const filled = fillCard(card, listing.card);
    if (filled) card = isComplete(filled) ? { ...filled, par: sumValues(filled.pars) } : filled;
    else if (!listing.teeSet)
      notes.push(createNote('Card set aside: it contradicts a better one', listing));
  }
  const isFullyMapped = lines.length === 18 && countKnown(lines) === 18;
  return isFullyMapped ? { ...card, holeCount: card.holeCount ?? 18 } : card;
}
