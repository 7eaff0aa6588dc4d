import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components';
import { colors } from '../../../lib/theme';
import { type CardColumn, describeColumn } from './cardColumns';

export interface HoleSelection {
  number: number;
  onSelect: (number: number) => void;
}

export interface ColumnProps {
  column: CardColumn;
  selection?: HoleSelection;
}

/** Makes a column one element for screen readers, and a button when its hole can be selected. */
export function ColumnFrame({
  column,
  selection,
  style,
  children,
}: PropsWithChildren<ColumnProps & { style: StyleProp<ViewStyle> }>) {
  const { number } = column;
  const label = describeColumn(column);
  if (!selection || number === undefined) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  const isSelected = number === selection.number;
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      style={[style, isSelected && styles.selected]}
      onPress={() => selection.onSelect(number)}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.accentWash },
});
