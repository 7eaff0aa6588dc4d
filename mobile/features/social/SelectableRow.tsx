import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardButton, Icon, Text } from '../../components';
import { colors, spacing } from '../../lib/theme';

const ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
} as const;

interface SelectableRowProps {
  role: keyof typeof ICONS;
  label: string;
  leading: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ leading, isSelected, ...props }: SelectableRowProps) {
  return (
    <CardButton
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      {...props}
    >
      {leading}
      <Text variant="bodyStrong" style={styles.label}>
        {props.label}
      </Text>
      <Icon
        name={ICONS[props.role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'accent' : 'faint'}
      />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  selected: { borderColor: colors.accentLine, backgroundColor: colors.accentWash },
  label: { flex: 1 },
});
