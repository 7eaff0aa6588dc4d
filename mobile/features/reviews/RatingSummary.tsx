import { STAR_VALUES, toStarRating } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Column, describeRating, Icon, Row, Text, Touchable } from '../../components';
import { formatInteger } from '../../lib/format';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../lib/theme';
import { useIsLargeText } from '../../lib/useIsLargeText';

const BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 2;
// Five 44-point bars beside the average need this much of the screen.
const SIDE_BY_SIDE_MIN_WIDTH = 375;
// A count such as "1,250" has to fit above its bar at every text size.
const COUNT_TEXT_STYLE = { fontSize: 11, lineHeight: 16 };

interface RatingSummaryProps {
  starCounts: number[];
  /** Says what was reviewed, under the count. */
  scope?: string;
  selectedStars?: number;
  onStarsPress: (stars: number) => void;
}

/** The average, and a histogram whose bars are buttons. */
export function RatingSummary({
  starCounts,
  scope,
  selectedStars,
  onStarsPress,
}: RatingSummaryProps) {
  const { t } = useTranslation('club');
  const isNarrow = useWindowDimensions().width < SIDE_BY_SIDE_MIN_WIDTH;
  const isStacked = useIsLargeText() || isNarrow;
  const rating = toStarRating(starCounts);
  const maxCount = Math.max(1, ...starCounts);

  return (
    <Card style={[styles.card, !isStacked && styles.sideBySide]}>
      <View
        accessible
        role="img"
        aria-label={describeRating(rating)}
        style={isStacked ? styles.averageRow : styles.averageColumn}
      >
        <Text variant="display">{rating.average?.toFixed(1) ?? '–'}</Text>
        <Text variant="caption" color="secondary" align="center">
          {t('reviews.count', { count: rating.count })}
        </Text>
        {scope !== undefined && (
          <Text variant="caption" color="faint">
            {scope}
          </Text>
        )}
      </View>
      <View style={styles.histogram}>
        {[...STAR_VALUES].reverse().map((stars) => {
          const count = starCounts[stars - 1] ?? 0;
          const isSelected = stars === selectedStars;
          const isMuted = count === 0 || (selectedStars !== undefined && !isSelected);
          const height = Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * count) / maxCount);
          return (
            <Touchable
              key={stars}
              role="checkbox"
              label={`${t('reviews.stars', { count: stars })}, ${t('reviews.count', { count })}`}
              aria-checked={isSelected}
              onPress={() => onStarsPress(stars)}
              style={[styles.column, isSelected && styles.selectedColumn]}
            >
              <Column align="center" justify="flex-end" style={styles.plot}>
                <Text color="secondary" allowFontScaling={false} style={COUNT_TEXT_STYLE}>
                  {formatInteger(count)}
                </Text>
                <View style={[styles.bar, isMuted && styles.mutedBar, { height }]} />
              </Column>
              <Row gap="xxs" justify="center">
                <Text variant="captionStrong">{stars}</Text>
                <Icon name="star" size={11} color="accent" />
              </Row>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xxs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  averageColumn: { minWidth: 96, alignItems: 'center' },
  averageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  histogram: { flexGrow: 1, flexDirection: 'row' },
  column: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    gap: 4,
    paddingVertical: 4,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedColumn: { borderColor: colors.accentLine, backgroundColor: colors.accentWash },
  plot: { height: BAR_HEIGHT + COUNT_TEXT_STYLE.lineHeight },
  bar: { width: 26, borderRadius: 2, backgroundColor: colors.accent },
  mutedBar: { backgroundColor: colors.control },
});
