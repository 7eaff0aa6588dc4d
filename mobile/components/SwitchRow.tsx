import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../lib/format';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../lib/theme';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  count?: number;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ label, description, count, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={count === undefined ? label : `${label}, ${formatInteger(count)}`}
      hint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      {count !== undefined && (
        <Text variant="caption" color="secondary">
          {formatInteger(count)}
        </Text>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  track: { width: 44, padding: 3, borderRadius: radius.round, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
});
