import { StyleSheet, View } from 'react-native';
import { getTeeColors } from '../../lib/teeColors';
import { colors, radius } from '../../lib/theme';

interface TeeSwatchProps {
  teeName: string;
  /** "edge" is a bar down the left edge of the parent. */
  shape?: 'dot' | 'edge';
}

/** The colour of the tee's markers. It renders nothing when the name mentions no colour. */
export function TeeSwatch({ teeName, shape = 'dot' }: TeeSwatchProps) {
  const teeColors = getTeeColors(teeName);
  if (teeColors.length === 0) return null;
  return (
    <View style={styles[shape]}>
      {teeColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 11,
    height: 11,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.faint,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  segment: { flex: 1 },
});
