import type { Size } from '@marram/core';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { turfColors } from '../../../lib/mapColors';
import { colors } from '../../../lib/theme';

const LINE_SPACING = 44;
const LINE_SLOPE = 1.5;

/** Two sets of diagonals, symmetrical about the center. */
function getLatticePath({ width, height }: Size): string {
  const run = height / 2 / LINE_SLOPE;
  const countPerSide = Math.ceil((width / 2 + run) / LINE_SPACING);
  return Array.from({ length: 2 * countPerSide + 1 }, (_, index) => {
    const x = width / 2 + (index - countPerSide) * LINE_SPACING;
    return `M${x - run} 0L${x + run} ${height}M${x + run} 0L${x - run} ${height}`;
  }).join('');
}

/** The background of a drawn cover. Abstract, so that it is not mistaken for real terrain. */
export function LatticeBackground({ size }: { size: Size }) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Rect {...size} fill={turfColors.tree} />
      <Path d={getLatticePath(size)} stroke={colors.accentWash} />
    </Svg>
  );
}
