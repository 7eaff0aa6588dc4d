import type { LayoutTee } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components';
import { spacing } from '../../lib/theme';
import { formatTeeName } from './format';
import { TeeSwatch } from './TeeSwatch';
import { useNearestTee } from './useDefaultTee';

interface TeePickerProps {
  tees: LayoutTee[];
  /** Adds a chip after the tees, such as "All tees", that stands for null. */
  lastChipLabel?: string;
  selectedId: string | null;
  onSelect: (tee: LayoutTee | null) => void;
}

/** Chips in the tees' colours. A star marks the tee nearest the preferred length. */
export function TeePicker({ tees, lastChipLabel, selectedId, onSelect }: TeePickerProps) {
  const { t } = useTranslation('scorecard');
  const hasSeveralTees = tees.length > 1;
  const nearestTee = useNearestTee(hasSeveralTees ? tees : []);
  const chipStyle = hasSeveralTees && styles.rowFillingChip;
  return (
    <ChipGroup role="radiogroup" label={t('tees')}>
      {tees.map((tee) => (
        <Chip
          key={tee.id}
          role="radio"
          label={formatTeeName(tee)}
          leading={<TeeSwatch teeName={tee.name} />}
          isSelected={tee.id === selectedId}
          style={chipStyle}
          onPress={() => onSelect(tee)}
          {...(tee === nearestTee && { icon: 'star', hint: t('summary.nearest') })}
        />
      ))}
      {lastChipLabel !== undefined && (
        <Chip
          role="radio"
          label={lastChipLabel}
          isSelected={selectedId === null}
          style={chipStyle}
          onPress={() => onSelect(null)}
        />
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  rowFillingChip: { flexGrow: 1, gap: 4, paddingHorizontal: spacing.xs },
});
