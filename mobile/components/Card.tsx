import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing } from '../lib/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

/** A card that is one control. Screen readers cannot reach controls nested in it. */
export function CardButton({ style, ...props }: TouchableProps) {
  return <Touchable style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
