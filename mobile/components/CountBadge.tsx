import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius } from '../lib/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Decorative, so the enclosing control's label must state the count. Renders nothing for zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: 11, lineHeight: 15 }}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
