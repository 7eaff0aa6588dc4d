import {
  type CourseTeeSheet,
  getMatchingSlots,
  getNoTeeTimesReason,
  isSheetUnconfirmed,
  type TeeTimeSlot,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../components';
import { joinFacts } from '../../../lib/format';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { describeSheet } from '../format';
import { UnconfirmedNotice } from '../NoticeList';
import { MoreTile, SlotGrid, SlotRow, useSlotColumnCount } from '../slot/SlotGrid';

interface ClubCourseTimesProps {
  course: CourseTeeSheet;
  players: number | undefined;
  onSlotPress: (slot: TeeTimeSlot) => void;
  /** Shows one line of tiles that ends in "See all". Without it, the whole day is shown. */
  onSeeAllPress?: () => void;
}

export function ClubCourseTimes({
  course,
  players,
  onSlotPress,
  onSeeAllPress,
}: ClubCourseTimesProps) {
  const { t } = useTranslation('teeTimes');
  const nowMs = useCurrentMinute();
  const columnCount = useSlotColumnCount();
  const slots = getMatchingSlots(course, { players }, nowMs);
  const hasSlots = slots.length > 0;
  const summary = joinFacts([
    course.name !== course.clubName && course.name,
    hasSlots
      ? t('results.timeCount', { count: slots.length })
      : t(`unavailable.${getNoTeeTimesReason(course, nowMs)}`),
  ]);

  return (
    <Column gap="xs">
      <Text variant="smallStrong">
        {summary}
        {course.checkedAt !== null && (
          <Text variant="small" color="secondary">{` · ${describeSheet(course, nowMs)}`}</Text>
        )}
      </Text>
      {hasSlots && onSeeAllPress && (
        <SlotRow slots={slots.slice(0, columnCount)} onSlotPress={onSlotPress}>
          <MoreTile
            kind="seeAll"
            hiddenCount={slots.length - columnCount}
            onPress={onSeeAllPress}
          />
        </SlotRow>
      )}
      {hasSlots && !onSeeAllPress && <SlotGrid slots={slots} onSlotPress={onSlotPress} />}
      {hasSlots && isSheetUnconfirmed(course, nowMs) && <UnconfirmedNotice />}
    </Column>
  );
}
