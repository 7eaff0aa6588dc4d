import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius } from '../../../lib/theme';

const MARK_SIZE = 23;
const COMPACT_MARK_SIZE = 20;

interface ScoreMarkProps extends PropsWithChildren {
  overPar?: number;
  isCompact?: boolean;
}

/** Circles a birdie and squares a bogey, with a double line at two or more from par. */
export function ScoreMark({ overPar, isCompact = false, children }: ScoreMarkProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const size = (isCompact ? COMPACT_MARK_SIZE : MARK_SIZE) * fontScale;
  if (!overPar) return children;
  const shape = overPar < 0 ? styles.circle : styles.square;
  return (
    <View style={[styles.mark, shape, { width: size, height: size }]}>
      {Math.abs(overPar) > 1 && <View style={[styles.innerLine, shape]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  innerLine: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 1 },
  circle: { borderWidth: 1, borderRadius: radius.round, borderColor: colors.accent },
  square: { borderWidth: 1, borderRadius: 2, borderColor: colors.faint },
});
