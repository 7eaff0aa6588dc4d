import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text, Touchable } from '../../components';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../lib/theme';

interface HoleTabsProps {
  holeNumbers: number[];
  selectedNumber: number;
  onSelect: (holeNumber: number) => void;
}

export function HoleTabs({ holeNumbers, selectedNumber, onSelect }: HoleTabsProps) {
  const { t } = useTranslation('flyover');
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = Math.max(MIN_TOUCH_SIZE + 2, 30 * fontScale, width / holeNumbers.length);
  const centeredOffset = (holeNumbers.indexOf(selectedNumber) + 0.5) * tabWidth - width / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
  }, [centeredOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View role="tablist" aria-label={t('holes')} style={styles.tabs}>
        {holeNumbers.map((number) => {
          const isSelected = number === selectedNumber;
          return (
            <Touchable
              key={number}
              role="tab"
              label={t('hole', { holeNumber: number })}
              aria-selected={isSelected}
              onPress={() => onSelect(number)}
              style={[styles.tab, { width: tabWidth }, isSelected && styles.selectedTab]}
            >
              <Text variant="figure" color={isSelected ? 'accent' : 'secondary'}>
                {number}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
