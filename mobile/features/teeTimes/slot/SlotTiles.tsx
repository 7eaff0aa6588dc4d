import {
  getMatchingSlots,
  isSheetUnconfirmed,
  type NextTeeTimes,
  type TeeTimeSlot,
} from '@marram/core';
import { useState } from 'react';
import { Column, QueryFallback, Text } from '../../../components';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { describeSheet, getForeignZoneName } from '../format';
import { UnconfirmedNotice } from '../NoticeList';
import { useTeeSheets } from '../sync/useTeeSheets';
import { useTeeTimeSearch } from '../teeTimesSlice';
import { MoreTile, SlotRow, useSlotColumnCount } from './SlotGrid';
import { SlotSheet } from './SlotSheet';

interface SelectedSlot {
  slot: TeeTimeSlot;
  date: string;
}

/** The slot sheet for a caller that does not hold the course's sheet. */
function StandaloneSlotSheet({ slot, date, onClose }: SelectedSlot & { onClose: () => void }) {
  const { search } = useTeeTimeSearch();
  const sheets = useTeeSheets({ courseId: slot.courseId }, date);
  return (
    <SlotSheet
      selectedSlot={slot}
      course={sheets.courses?.[0]}
      filter={{ players: search.players ?? undefined }}
      isOutdated={sheets.isOutdated}
      fallback={sheets.courses ? undefined : <QueryFallback query={sheets} skeletonCount={3} />}
      onClose={onClose}
    />
  );
}

interface SlotTilesProps {
  teeTimes: NextTeeTimes;
  isCompact?: boolean;
  /** Adds a tile that counts the slots that are not shown. */
  onMorePress?: () => void;
}

/** A course's next tee times, each of which opens its slot sheet. */
export function SlotTiles({ teeTimes, isCompact, onMorePress }: SlotTilesProps) {
  const nowMs = useCurrentMinute();
  const columnCount = useSlotColumnCount();
  const [selection, setSelection] = useState<SelectedSlot | null>(null);
  const { date, timeZone } = teeTimes;

  const upcomingSlots = getMatchingSlots(teeTimes, {}, nowMs);
  const slots = upcomingSlots.slice(0, columnCount);
  const startedCount = teeTimes.slots.length - upcomingSlots.length;
  const hiddenCount = teeTimes.slotCount - startedCount - slots.length;

  return (
    <Column gap="xs">
      <SlotRow
        slots={slots}
        isCompact={isCompact}
        onSlotPress={(slot) => setSelection({ slot, date })}
      >
        {onMorePress && <MoreTile kind="more" hiddenCount={hiddenCount} onPress={onMorePress} />}
      </SlotRow>
      {getForeignZoneName(date, timeZone) !== null && (
        <Text variant="caption" color="secondary">
          {describeSheet(teeTimes, nowMs)}
        </Text>
      )}
      {isSheetUnconfirmed(teeTimes, nowMs) && <UnconfirmedNotice />}
      {selection && <StandaloneSlotSheet {...selection} onClose={() => setSelection(null)} />}
    </Column>
  );
}
