import moment from 'moment';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Text, Touchable } from '../../../components';
import { colors, radius, spacing } from '../../../lib/theme';
import { formatLongDate } from '../format';
import { useTeeTimeSearch } from '../teeTimesSlice';
import type { TeeTimeDay } from './useTeeTimeDay';

const TILE_SIZE = 52;
const MAX_FONT_SCALE = 1.5;

function DayTile({ date, day }: { date: string; day: TeeTimeDay }) {
  const { t } = useTranslation('teeTimes');
  const { updateSearch } = useTeeTimeSearch();
  const isSelected = date === day.date;
  const isToday = date === day.today;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isToday ? `${t('day.today')}, ${formatLongDate(date)}` : formatLongDate(date)}
      onPress={() => updateSearch({ date })}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onAccent' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isToday ? t('day.today') : moment.utc(date).format('ddd')}
      </Text>
      <Text
        variant="figure"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {moment.utc(date).format('D')}
      </Text>
    </Touchable>
  );
}

/** Chooses the shared day. It adds the screen gutter itself, and `children` follow the last day. */
export function DayStrip({ day, children }: PropsWithChildren<{ day: TeeTimeDay }>) {
  const { t } = useTranslation('teeTimes');
  const scrollRef = useRef<ScrollView>(null);
  const [tilesWidth, setTilesWidth] = useState(0);
  const selectedCenterX =
    spacing.gutter + (tilesWidth * (day.dates.indexOf(day.date) + 0.5)) / day.dates.length;
  const { width } = useWindowDimensions();
  const scrollX = selectedCenterX + TILE_SIZE < width ? 0 : selectedCenterX - width / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Row
        role="radiogroup"
        aria-label={t('day.title')}
        gap="xs"
        onLayout={({ nativeEvent }) => setTilesWidth(nativeEvent.layout.width)}
      >
        {day.dates.map((date) => (
          <DayTile key={date} date={date} day={day} />
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
