import {
  canPartyBook,
  type CourseTeeSheet,
  findOpenSlot,
  getMatchingRates,
  hasSlotStarted,
  isSheetUnconfirmed,
  type TeeTimeFilter,
  type TeeTimeSlot,
  UNKNOWN_RATE,
} from '@marram/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, RadioChips, Sheet } from '../../../components';
import { joinFacts } from '../../../lib/format';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { formatPrice } from '../format';
import { NoticeList, UnconfirmedNotice } from '../NoticeList';
import { OutdatedTimesBanner } from '../sync/SyncStatus';
import { OfferActions } from './OfferActions';
import { OfferFacts, OfferHeader } from './OfferDetails';

interface SlotSheetProps {
  /** The slot as it was when tapped. */
  selectedSlot: TeeTimeSlot;
  /** Its course's current sheet. Undefined when the course no longer has a feed. */
  course: CourseTeeSheet | undefined;
  /** Replaces the content while `course` is loading. */
  fallback?: ReactNode;
  filter: TeeTimeFilter;
  isOutdated: boolean;
  onClose: () => void;
  /** Called before another screen opens, to close every open sheet. Defaults to onClose. */
  onNavigate?: () => void;
}

interface RateChipsProps {
  slot: TeeTimeSlot;
  rateIndex: number;
  onChange: (rateIndex: number) => void;
}

function RateChips({ slot, rateIndex, onChange }: RateChipsProps) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const options = slot.rates.map(({ holes, cart, priceCents }, index) => ({
    value: index,
    label: joinFacts([
      holes !== null && t('common:holeCount', { count: holes }),
      cart === 'included' && t('slot.withCart'),
      priceCents === null ? t('price.unknown') : formatPrice(priceCents, slot.currency),
    ]),
  }));
  return (
    <RadioChips label={t('slot.rate')} options={options} value={rateIndex} onChange={onChange} />
  );
}

export function SlotSheet({
  selectedSlot,
  course,
  fallback,
  filter,
  isOutdated,
  onClose,
  onNavigate,
}: SlotSheetProps) {
  const { t } = useTranslation('teeTimes');
  const nowMs = useCurrentMinute();
  const isLargeText = useIsLargeText();
  const [chosenRateIndex, setChosenRateIndex] = useState<number | null>(null);

  const openSlot = course && findOpenSlot(course, selectedSlot.id, nowMs);
  const slot = openSlot ?? selectedSlot;
  const chosenRate = chosenRateIndex === null ? undefined : slot.rates[chosenRateIndex];
  const rate =
    chosenRate ??
    getMatchingRates(slot, { holes: filter.holes })[0] ??
    slot.rates[0] ??
    UNKNOWN_RATE;

  if (!course || !openSlot) {
    const message = t(hasSlotStarted(slot, nowMs) ? 'slot.started' : 'slot.gone');
    return (
      <Sheet title={t('slot.title')} isTitleHidden onClose={onClose}>
        {course && <OfferHeader offer={{ course, slot, rate }} />}
        {fallback ?? (
          <>
            <Banner tone="bad" icon="close-circle" message={message} />
            <Button variant="primary" label={t('slot.otherTimes')} onPress={onClose} />
          </>
        )}
      </Sheet>
    );
  }

  const offer = { course, slot, rate };
  // At large text sizes a fixed footer would leave no room for the details.
  const actions = <OfferActions offer={offer} onNavigate={onNavigate ?? onClose} />;
  return (
    <Sheet
      title={t('slot.title')}
      isTitleHidden
      footer={isLargeText ? undefined : actions}
      onClose={onClose}
    >
      <Column gap="md">
        <OfferHeader offer={offer} />
        {isOutdated && <OutdatedTimesBanner />}
        {filter.players !== undefined && !canPartyBook(slot, filter.players) && (
          <Banner
            tone="bad"
            icon="people"
            message={t('slot.partyMismatch', { count: filter.players })}
          />
        )}
        {slot.rates.length > 1 && (
          <RateChips
            slot={slot}
            rateIndex={slot.rates.indexOf(rate)}
            onChange={setChosenRateIndex}
          />
        )}
        <OfferFacts offer={offer} players={filter.players} />
        {isSheetUnconfirmed(course, nowMs) && <UnconfirmedNotice />}
        <NoticeList notices={course.notices} />
      </Column>
      {isLargeText && actions}
    </Sheet>
  );
}
