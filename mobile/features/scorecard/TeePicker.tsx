import type { LayoutTee } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components';
import { spacing } from '../../lib/theme';
import { TeeChip } from './TeeChip';
import { useNearestTee } from './useDefaultTee';

interface TeePickerProps {
  tees: LayoutTee[];
  /** Null while all tees are shown. */
  selectedTee: LayoutTee | null;
  onSelectTee: (tee: LayoutTee) => void;
  /** Undefined leaves out the "All tees" chip. */
  onSelectAll?: () => void;
}

export function TeePicker({ tees, selectedTee, onSelectTee, onSelectAll }: TeePickerProps) {
  const { t } = useTranslation('scorecard');
  const nearestTee = useNearestTee(tees);
  return (
    <ChipGroup role="radiogroup" label={t('tees')}>
      {tees.map((tee) => (
        <TeeChip
          key={tee.id}
          tee={tee}
          isSelected={tee === selectedTee}
          isNearest={tee === nearestTee && tees.length > 1}
          style={styles.chip}
          onPress={() => onSelectTee(tee)}
        />
      ))}
      {onSelectAll && (
        <Chip
          role="radio"
          label={t('allTees')}
          isSelected={selectedTee === null}
          style={styles.chip}
          onPress={onSelectAll}
        />
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, gap: 4, paddingHorizontal: spacing.xs },
});
