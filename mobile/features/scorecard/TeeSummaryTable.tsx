import { formatCourseHandicap, getTeeLength, type LayoutTee } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { formatInteger, joinFacts } from '../../lib/format';
import { usePreferences } from '../../lib/preferences';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';
import {
  describeRating,
  formatRating,
  formatTeeName,
  joinPhrases,
  UNKNOWN_VALUE_TEXT,
} from './format';
import { TableFrame } from './table/CardTable';
import { TeeSwatch } from './TeeSwatch';
import { useNearestTee } from './useDefaultTee';
import { findCourseHandicap, usePlayer } from './usePlayer';

interface TeeRowProps {
  tee: LayoutTee;
  isNearest: boolean;
  onPress: () => void;
}

function TeeRow({ tee, isNearest, onPress }: TeeRowProps) {
  const { t } = useTranslation('scorecard');
  const { lengthUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const courseHandicap = findCourseHandicap(usePlayer(), tee);
  const strokes = courseHandicap === null ? null : formatCourseHandicap(courseHandicap);
  const length = getTeeLength(tee, lengthUnit);
  const facts = [
    length !== null &&
      t('spoken.length', { value: length, unitName: t(`unitWords.${lengthUnit}`) }),
    tee.par !== null && t('spoken.par', { value: tee.par }),
    describeRating(tee),
    strokes !== null && t('summary.courseHandicap', { value: strokes }),
    isNearest && t('summary.nearest'),
  ];

  return (
    <Touchable
      label={joinPhrases([formatTeeName(tee), ...facts])}
      style={[styles.teeRow, !isLargeText && styles.columns]}
      onPress={onPress}
    >
      <Row gap="xs" style={!isLargeText && styles.name}>
        <TeeSwatch teeName={tee.name} />
        <Text variant="captionStrong" style={styles.nameText}>
          {formatTeeName(tee)}
        </Text>
        {isNearest && <Icon name="star" size={12} color="accent" />}
      </Row>
      {isLargeText ? (
        <Text variant="caption" color="secondary">
          {joinFacts(facts)}
        </Text>
      ) : (
        <>
          <Text variant="caption" style={styles.length}>
            {length === null ? UNKNOWN_VALUE_TEXT : formatInteger(length)}
          </Text>
          <Text variant="caption" style={styles.count}>
            {tee.par ?? UNKNOWN_VALUE_TEXT}
          </Text>
          <Text variant="caption" style={styles.rating}>
            {formatRating(tee)}
          </Text>
          <Text variant="captionStrong" color="accent" style={styles.count}>
            {strokes ?? UNKNOWN_VALUE_TEXT}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface TeeSummaryTableProps {
  title: string;
  tees: LayoutTee[];
  onSelectTee: (tee: LayoutTee) => void;
}

/** Each tee's totals and rating, with the golfer's course handicap from it. */
export function TeeSummaryTable({ title, tees, onSelectTee }: TeeSummaryTableProps) {
  const { t } = useTranslation(['scorecard', 'common']);
  const { gender, lengthUnit } = usePreferences();
  const isLargeText = useIsLargeText();
  const nearestTee = useNearestTee(tees.filter((tee) => tee.gender === gender));
  const headers = [
    { text: title, style: styles.name },
    { text: t(`common:unitNames.${lengthUnit}`), style: styles.length },
    { text: t('rows.par'), style: styles.count },
    { text: t('summary.rating'), style: styles.rating },
    { text: t('rows.strokes'), style: styles.count },
  ];

  return (
    <TableFrame>
      <View accessible role="heading" aria-label={title} style={[styles.header, styles.columns]}>
        {(isLargeText ? headers.slice(0, 1) : headers).map(({ text, style }) => (
          <Text
            key={text}
            variant="captionStrong"
            color="secondary"
            style={[styles.headerText, style]}
          >
            {text}
          </Text>
        ))}
      </View>
      {tees.map((tee) => (
        <TeeRow
          key={tee.id}
          tee={tee}
          isNearest={tee === nearestTee}
          onPress={() => onSelectTee(tee)}
        />
      ))}
    </TableFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: 4, backgroundColor: colors.raised },
  headerText: { fontSize: 11 },
  teeRow: {
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 3.3 },
  nameText: { flexShrink: 1 },
  length: { flex: 1.6, textAlign: 'center' },
  count: { flex: 1, textAlign: 'center' },
  rating: { flex: 2.9, textAlign: 'center' },
});
