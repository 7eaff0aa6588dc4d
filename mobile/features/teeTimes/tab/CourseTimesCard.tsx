import { formatCourseTitle, type TeeTimeResult, type TeeTimeSlot } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  describeRating,
  Icon,
  Row,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { formatDistance, joinFacts } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { MIN_TOUCH_SIZE, spacing } from '../../../lib/theme';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { describeSheet } from '../format';
import { openCourseClub } from '../navigation';
import { NoticeList, UnconfirmedNotice } from '../NoticeList';
import { MoreTile, SlotGrid, SlotRow, useSlotColumnCount } from '../slot/SlotGrid';

function CourseHeader({ result: { course, distanceKm } }: { result: TeeTimeResult }) {
  const { t } = useTranslation('teeTimes');
  const isLargeText = useIsLargeText();
  const distance = formatDistance(distanceKm, usePreferences().distanceUnit);
  const sheetText = describeSheet(course, useCurrentMinute());
  const title = formatCourseTitle(course);
  const { average } = course.rating;
  return (
    <Touchable
      label={[title, distance, describeRating(course.rating), sheetText].join(', ')}
      hint={t('results.openClub')}
      onPress={() => openCourseClub(course)}
      style={styles.header}
    >
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Row style={styles.facts}>
          {average !== null && <Icon name="star" size={13} color="accent" />}
          <Text variant="caption" color="secondary" style={styles.factsText}>
            {joinFacts([average?.toFixed(1), isLargeText && distance, sheetText])}
          </Text>
        </Row>
      </Column>
      {!isLargeText && (
        <Text variant="figure" color="accent" style={styles.distance}>
          {distance}
        </Text>
      )}
    </Touchable>
  );
}

interface CourseTimesCardProps {
  result: TeeTimeResult;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onSlotPress: (slot: TeeTimeSlot) => void;
}

export function CourseTimesCard({
  result,
  isExpanded,
  onExpandedChange,
  onSlotPress,
}: CourseTimesCardProps) {
  const { t } = useTranslation('teeTimes');
  const columnCount = useSlotColumnCount();
  const { course, slots, isUnconfirmed } = result;
  const hiddenCount = slots.length - columnCount;
  return (
    <Card role="group" aria-label={formatCourseTitle(course)}>
      <CourseHeader result={result} />
      {isExpanded && hiddenCount > 0 ? (
        <>
          <SlotGrid slots={slots} onSlotPress={onSlotPress} />
          <TextButton
            label={t('tiles.fewer')}
            onPress={() => onExpandedChange(false)}
            style={styles.fewer}
          />
        </>
      ) : (
        <SlotRow slots={slots.slice(0, columnCount)} onSlotPress={onSlotPress}>
          <MoreTile kind="more" hiddenCount={hiddenCount} onPress={() => onExpandedChange(true)} />
        </SlotRow>
      )}
      {isUnconfirmed && <UnconfirmedNotice />}
      <NoticeList notices={course.notices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xxs,
  },
  facts: { gap: 4 },
  factsText: { flexShrink: 1 },
  distance: { fontSize: 15 },
  fewer: { alignItems: 'center', marginVertical: -spacing.xs },
});
