import type { Size } from '@marram/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon, Text } from '../../../components';
import { colors } from '../../../lib/theme';
import { LatticeBackground } from './LatticeBackground';
import { getMonogram } from './monogram';

const MEDALLION_RADIUS = 46;
const RULE_START = MEDALLION_RADIUS + 14;
const RULE_LENGTH = 52;
const DIAMOND_RADIUS = 4;

// The medallion has a fixed size, so its letters do not follow the system text size.
const MONOGRAM_TEXT_STYLE = { fontSize: 32, lineHeight: 42, letterSpacing: 1 };

function Flourish({ direction }: { direction: 1 | -1 }) {
  const radius = DIAMOND_RADIUS;
  return (
    <G transform={`scale(${direction} 1) translate(${RULE_START} 0)`}>
      <Path d={`M0 ${-radius}L${radius} 0L0 ${radius}L${-radius} 0Z`} fill={colors.accent} />
      <Path d={`M${3 * radius} 0h${RULE_LENGTH}`} stroke={colors.accentLine} />
    </G>
  );
}

/** The club's monogram in a medallion. */
export function Ornament({ name, size, topInset }: { name: string; size: Size; topInset: number }) {
  return (
    <View aria-hidden style={[styles.ornament, { paddingTop: topInset }]}>
      <LatticeBackground size={size} />
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${size.width / 2} ${(size.height + topInset) / 2})`}>
          <Circle
            r={MEDALLION_RADIUS}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          <Circle r={MEDALLION_RADIUS - 5} fill="none" stroke={colors.accentLine} />
          <Flourish direction={1} />
          <Flourish direction={-1} />
        </G>
      </Svg>
      <Text variant="display" color="accent" allowFontScaling={false} style={MONOGRAM_TEXT_STYLE}>
        {getMonogram(name) || <Icon name="golf" size={32} color="accent" />}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
