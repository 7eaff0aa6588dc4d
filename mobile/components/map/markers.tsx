import type { Coordinates } from '@marram/core';
import { StyleSheet, Text, View } from 'react-native';
import { formatInteger } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { MapMarker } from '../../lib/services';
import { type ColorName, colors, fonts, MIN_TOUCH_SIZE, radius } from '../../lib/theme';
import { Icon } from '../Icon';
import type { MapPin, PinCluster } from './types';

const PIN_ICONS = { flag: 'golf', lock: 'lock-closed' } as const;
const SELECTED_Z_INDEX = 10_000;
const HALO_WIDTH = 5;

function createSquare(side: number) {
  return { width: side, height: side };
}

/** A marker is a bitmap of fixed size, so its text ignores the system text size. */
function Figure({ text, color, fontSize }: { text: string; color: ColorName; fontSize: number }) {
  return (
    <Text allowFontScaling={false} style={[styles.figure, { color: colors[color], fontSize }]}>
      {text}
    </Text>
  );
}

function PinContent({ pin, isSelected }: { pin: MapPin; isSelected: boolean }) {
  const { text, icon = 'flag' } = pin;
  const tint = icon === 'lock' ? 'secondary' : 'accent';
  const color = isSelected ? 'onAccent' : tint;
  const isLongText = text !== undefined && text.length > 2;
  const contentSize = (isLongText ? 12 : 15) + (isSelected ? 3 : 0);
  return (
    <View style={[styles.disc, { borderColor: colors[tint] }, isSelected && styles.selectedDisc]}>
      {text === undefined ? (
        <Icon name={PIN_ICONS[icon]} size={contentSize} color={color} />
      ) : (
        <Figure text={text} color={color} fontSize={contentSize} />
      )}
    </View>
  );
}

interface PinMarkerOptions extends Pick<MapMarker, 'position' | 'zIndex' | 'onPress'> {
  isSelected: boolean;
}

export function createPinMarker(pin: MapPin, options: PinMarkerOptions): MapMarker {
  const size = createSquare(MIN_TOUCH_SIZE);
  return {
    ...options,
    key: [pin.id, pin.text, pin.icon, options.isSelected].join('|'),
    size,
    zIndex: options.isSelected ? SELECTED_Z_INDEX : options.zIndex,
    label: pin.label,
    content: (
      <View style={[styles.frame, size]}>
        <PinContent pin={pin} isSelected={options.isSelected} />
      </View>
    ),
  };
}

export function createClusterMarker(cluster: PinCluster, onPress: () => void): MapMarker {
  const text = formatInteger(cluster.weight);
  const diameter = 29 + 5 * text.length;
  const size = createSquare(diameter + 2 * HALO_WIDTH);
  return {
    key: ['cluster', cluster.lat, cluster.lng, text].join('|'),
    position: cluster,
    size,
    label: i18n.t('map:cluster', { formattedCount: text }),
    onPress,
    content: (
      <View style={[styles.frame, styles.halo, size]}>
        <View style={[styles.disc, createSquare(diameter)]}>
          <Figure text={text} color="accent" fontSize={15} />
        </View>
      </View>
    ),
  };
}

export function createUserMarker(position: Coordinates): MapMarker {
  const size = createSquare(16);
  return {
    key: 'user',
    position,
    size,
    label: i18n.t('map:userPosition'),
    content: <View style={[styles.userDot, size]} />,
  };
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.round, backgroundColor: colors.accentWash },
  disc: {
    ...createSquare(30),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  selectedDisc: { ...createSquare(42), borderColor: colors.accent, backgroundColor: colors.accent },
  figure: { fontFamily: fonts.serif, includeFontPadding: false },
  userDot: {
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.control,
    backgroundColor: colors.text,
  },
});
