import type { Coordinates, HoleLine } from '@marram/core';
import Svg, { Circle, Path } from 'react-native-svg';
import { i18n } from '../../lib/i18n';
import { turfColors } from '../../lib/mapColors';
import type { MapMarker } from '../../lib/services';
import { colors } from '../../lib/theme';

const TEE_SIZE = { width: 12, height: 12 };
const FLAG_SIZE = { width: 32, height: 26 };

function createFlagMarker(position: Coordinates, label: string): MapMarker {
  return {
    key: 'flag',
    position,
    size: FLAG_SIZE,
    anchor: { x: 0.5, y: 1 },
    label,
    content: (
      <Svg {...FLAG_SIZE}>
        <Path
          d="M16 26V2l14 5.5L16 13"
          fill={colors.accent}
          stroke={turfColors.line}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    ),
  };
}

export function createSiteMarker(position: Coordinates): MapMarker {
  return createFlagMarker(position, i18n.t('flyover:site'));
}

export function createHoleMarkers({ tee, green }: HoleLine): MapMarker[] {
  const teeMarker = {
    key: 'tee',
    position: tee,
    size: TEE_SIZE,
    label: i18n.t('flyover:tee'),
    content: (
      <Svg {...TEE_SIZE}>
        <Circle cx={6} cy={6} r={4.5} fill={turfColors.line} />
      </Svg>
    ),
  };
  return [teeMarker, createFlagMarker(green, i18n.t('flyover:flag'))];
}
