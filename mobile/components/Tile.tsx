import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  figure: string;
  /** Small text after the figure, such as "pm". */
  suffix?: string;
  caption: string;
  /** Defaults to the figure followed by the caption. */
  label?: string;
  figureVariant?: 'figure' | 'title';
  isAccented?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A serif figure over a caption: a tee time, a length, a distance. */
export function Tile({
  figure,
  suffix,
  caption,
  label = `${figure} ${caption}`,
  figureVariant = 'figure',
  isAccented = false,
  onPress,
  style,
}: TileProps) {
  const tileStyle = [styles.tile, isAccented && styles.accented, style];
  const content = (
    <>
      <Text variant={figureVariant} color={isAccented ? 'accent' : 'text'} align="center">
        {figure}
        {Boolean(suffix) && <Text variant="caption">{` ${suffix}`}</Text>}
      </Text>
      <Text variant="caption" color="secondary" align="center" style={styles.caption}>
        {caption}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={tileStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={tileStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 52,
    minWidth: 48,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  accented: { backgroundColor: colors.accentWash, borderColor: colors.accentLine },
  caption: { fontSize: 11, lineHeight: 15 },
});
