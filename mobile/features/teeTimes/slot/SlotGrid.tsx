import type { TeeTimeSlot } from '@marram/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Tile } from '../../../components';
import { spacing } from '../../../lib/theme';
import { formatTime, getTimeParts } from '../format';
import { formatSlotPrice, formatTileCaption } from './slotText';

const MIN_COLUMN_WIDTH = 85;
// The gutters, a card's padding and the "more" tile.
const RESERVED_WIDTH = 118;

/** How many slot tiles fit on a line at this screen width and text size. */
export function useSlotColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor((width - RESERVED_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)));
}

interface SlotListProps {
  slots: readonly TeeTimeSlot[];
  /** Captions hold only the price. */
  isCompact?: boolean;
  onSlotPress: (slot: TeeTimeSlot) => void;
}

function SlotTile({
  slot,
  isCompact,
  onSlotPress,
}: Omit<SlotListProps, 'slots'> & { slot: TeeTimeSlot }) {
  const { t } = useTranslation('teeTimes');
  const { digits, meridiem } = getTimeParts(slot.time);
  const price = formatSlotPrice(slot);
  const spots = t('slot.spots', { count: slot.openSpots });
  const startHole = (slot.startHole ?? 1) > 1 && t('slot.hole', { number: String(slot.startHole) });
  return (
    <Tile
      figure={digits}
      suffix={slot.time >= '12:00' ? meridiem : undefined}
      caption={[isCompact ? price : formatTileCaption(slot), startHole].filter(Boolean).join('\n')}
      label={[formatTime(slot.time), price, spots, startHole].filter(Boolean).join(', ')}
      onPress={() => onSlotPress(slot)}
      style={styles.tile}
    />
  );
}

/** Tiles that share one line. `children` follow them. */
export function SlotRow({ slots, children, ...tileProps }: PropsWithChildren<SlotListProps>) {
  return (
    <Row gap="xs" align="stretch">
      {slots.map((slot) => (
        <SlotTile key={slot.id} slot={slot} {...tileProps} />
      ))}
      {children}
    </Row>
  );
}

interface MoreTileProps {
  kind: 'more' | 'seeAll';
  hiddenCount: number;
  onPress: () => void;
}

/** Counts the slots that a row leaves out. Renders nothing when there are none. */
export function MoreTile({ kind, hiddenCount, onPress }: MoreTileProps) {
  const { t } = useTranslation('teeTimes');
  if (hiddenCount <= 0) return null;
  return (
    <Tile
      isAccented
      figure={`+${hiddenCount}`}
      caption={t(`tiles.${kind}`)}
      label={t(`tiles.${kind}Label`, { count: hiddenCount })}
      onPress={onPress}
    />
  );
}

export function SlotGrid({ slots, onSlotPress }: SlotListProps) {
  const columnCount = useSlotColumnCount();
  // Just under 100% in all, so that rounding cannot wrap the last column.
  const width = `${99.9 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.id} style={[styles.cell, { width }]}>
          <SlotTile slot={slot} onSlotPress={onSlotPress} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: spacing.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs / 2 },
  cell: { flexDirection: 'row', padding: spacing.xs / 2 },
});
