import {
  type CourseTeeSheet,
  findOpenSlot,
  formatCourseTitle,
  isSheetUnconfirmed,
  type SlotReference,
} from '@marram/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardButton, Text } from '../../../components';
import { joinFacts } from '../../../lib/format';
import { spacing } from '../../../lib/theme';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { formatInstant, getForeignZoneName } from '../format';
import { openCourseClub } from '../navigation';
import { type TeeSheets, useTeeSheets } from '../sync/useTeeSheets';
import { SlotSheet } from './SlotSheet';
import { formatSlotPrice } from './slotText';
import { useSlotSelection } from './useSlotSelection';

interface TeeTimeCardProps extends SlotReference {
  /** The start time when the card was sent, shown after the slot has gone. */
  startsAt?: string;
}

function getCardStatus(
  { courses, isOutdated }: TeeSheets,
  { slotId, startsAt }: TeeTimeCardProps,
  nowMs: number,
) {
  const course = courses?.[0];
  if (course && findOpenSlot(course, slotId, nowMs)) {
    return isOutdated || isSheetUnconfirmed(course, nowMs) ? 'unconfirmed' : 'open';
  }
  if (startsAt !== undefined && Date.parse(startsAt) <= nowMs) return 'started';
  if (courses) return 'gone';
  return isOutdated ? 'unknown' : 'checking';
}

function formatStartTime(startsAt: string, { date, timeZone }: CourseTeeSheet): string {
  return formatInstant(startsAt, timeZone, getForeignZoneName(date, timeZone));
}

/** A tee time in a conversation. It says, live, whether the slot is still open. */
export function TeeTimeCard(props: TeeTimeCardProps) {
  const { t } = useTranslation('teeTimes');
  const nowMs = useCurrentMinute();
  const sheets = useTeeSheets({ courseId: props.courseId }, props.date);
  const { selectSlot, slotSheetProps } = useSlotSelection(sheets);

  const course = sheets.courses?.[0];
  const slot = course && findOpenSlot(course, props.slotId, nowMs);
  const startsAt = slot?.startsAt ?? props.startsAt;
  const status = getCardStatus(sheets, props, nowMs);
  const dateText = moment.utc(props.date).format('ddd D MMM');
  const timeText = course && startsAt ? formatStartTime(startsAt, course) : t('slot.title');
  const statusText = joinFacts([
    t(`card.${status}`),
    slot && t('slot.spots', { count: slot.openSpots }),
    slot && formatSlotPrice(slot),
  ]);

  const content = (
    <>
      <Text variant="overline" color="secondary">
        {dateText}
      </Text>
      <Text variant="heading">{timeText}</Text>
      {course && (
        <Text variant="small" color="accent">
          {formatCourseTitle(course)}
        </Text>
      )}
      <Text variant="captionStrong" color={status === 'open' ? 'good' : 'secondary'}>
        {statusText}
      </Text>
    </>
  );

  if (!course) return <Card style={styles.card}>{content}</Card>;
  return (
    <>
      <CardButton
        label={[dateText, timeText, formatCourseTitle(course), statusText].join(', ')}
        onPress={() => (slot ? selectSlot(slot) : openCourseClub(course))}
        style={styles.card}
      >
        {content}
      </CardButton>
      {slotSheetProps && <SlotSheet {...slotSheetProps} filter={{}} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 200, gap: spacing.xxs },
});
