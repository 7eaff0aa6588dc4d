import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatInteger } from '../lib/format';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  /** "button" opens further choices. "radio" and "checkbox" announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  count?: number;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  count,
  style,
  ...props
}: ChipProps) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      label={count === undefined ? label : `${label}, ${formatInteger(count)}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        role !== 'button' && styles.option,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {leading}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={isSelected ? 'onAccent' : 'secondary'}>
          {formatInteger(count)}
        </Text>
      )}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. It adds the screen gutter itself. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  role?: 'group' | 'radiogroup';
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  option: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
