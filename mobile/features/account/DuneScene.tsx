import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../lib/theme';

/** Each blade of a tuft as [x, y] of its tip, relative to the root. The wind blows to the right. */
const BLADE_TIPS = [
  [-26, -44],
  [-15, -66],
  [-4, -82],
  [9, -96],
  [20, -78],
  [31, -86],
  [38, -60],
  [50, -46],
  [44, -24],
] as const;

const TUFT_PATH = BLADE_TIPS.map(([tipX, tipY], index) => {
  const rootX = index - BLADE_TIPS.length / 2;
  const bendX = rootX + tipX * 0.15;
  const bendY = tipY * 0.7;
  return `M${rootX} 0Q${bendX} ${bendY} ${tipX} ${tipY}Q${bendX + 2.4} ${bendY} ${rootX + 2} 0Z`;
}).join('');

const TUFTS = [
  { x: 348, y: 141, scale: 0.26, opacity: 0.45 },
  { x: 368, y: 139, scale: 0.34, opacity: 0.5 },
  { x: 92, y: 184, scale: 0.42, opacity: 0.5 },
  { x: 8, y: 172, scale: 0.62, opacity: 0.55 },
  { x: 44, y: 174, scale: 0.95, opacity: 0.9 },
];

/** A links green at sunset, seen over the dunes. It fills the width of its parent. */
export function DuneScene() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 50 390 160" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <RadialGradient id="sunGlow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.42} />
            <Stop offset={0.45} stopColor={colors.accent} stopOpacity={0.13} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={195} cy={126} rx={250} ry={76} fill="url(#sunGlow)" />
        <Circle cx={195} cy={122} r={27} fill={colors.accent} />

        <Path d="M0 126H390V210H0Z" fill={colors.card} />
        <Path d="M0 126H390" stroke={colors.accentLine} />
        <Path
          d="M168 132H222M176 138H214M183 144H207M190 150H200"
          stroke={colors.accent}
          strokeOpacity={0.65}
          strokeWidth={1.5}
          strokeLinecap="round"
        />

        <Path
          d="M90 196C150 166 205 158 250 154S325 140 392 135V212H90Z"
          fill={colors.raised}
          stroke={colors.control}
        />
        <Ellipse cx={286} cy={165} rx={44} ry={6.5} fill={colors.good} fillOpacity={0.24} />
        <Ellipse cx={290} cy={165} rx={3.5} ry={1.2} fill={colors.page} />
        <Path d="M290 165V94" stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
        <Path d="M291 94Q302 96 317 103Q303 107 291 112Z" fill={colors.accent} />

        {TUFTS.map(({ x, y, scale, opacity }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Path d={TUFT_PATH} fill={colors.accent} fillOpacity={opacity} />
          </G>
        ))}
        <Path
          d="M-2 168C50 164 90 180 150 192S300 208 392 190V214H-2Z"
          fill={colors.page}
          stroke={colors.accentLine}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 390 / 160 },
});
