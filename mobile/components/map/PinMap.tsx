import {
  type Bounds,
  centerCamera,
  type Coordinates,
  type EdgeInsets,
  fitCamera,
  getVisibleBounds,
} from '@marram/core';
import { type Ref, useImperativeHandle } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../../lib/services';
import { colors, spacing } from '../../lib/theme';
import { MapUnavailableNotice } from './availability';
import { createClusterMarker, createPinMarker, createUserMarker } from './markers';
import type { MapPin, PinCluster } from './types';
import { useMapCamera } from './useMapCamera';
import { usePinLayout } from './usePinLayout';

const MAX_FIT_ZOOM = 14;
const MIN_CLUSTER_ZOOM_STEP = 2;
/** Keeps a pin on the edge of fitted bounds wholly in view. */
const PIN_MARGIN = 28;

export interface PinMapHandle {
  showBounds(bounds: Bounds): void;
  /** Keeps the zoom. */
  centerOn(position: Coordinates): void;
}

interface PinMapProps<Pin extends MapPin> {
  ref?: Ref<PinMapHandle>;
  /** The map's accessible name. */
  label: string;
  /** Where pins overlap, an earlier one is drawn on top. */
  pins: readonly Pin[];
  /** Read once. Move the camera later through `ref`. */
  initialBounds: Bounds;
  /** Merges nearby pins into clusters that show the sum of their weights. */
  isClustered?: boolean;
  /** Pass false inside a scrolling page. Pins stay pressable. */
  isInteractive?: boolean;
  selectedPinId?: string | null;
  userPosition?: Coordinates | null;
  /** The edges that other views cover, which camera moves keep clear. */
  padding?: Partial<EdgeInsets>;
  style?: StyleProp<ViewStyle>;
  onPinPress?: (pin: Pin) => void;
  onMapPress?: () => void;
  /** Called with the whole view's normalized bounds, at first and after each move. */
  onBoundsChange?: (bounds: Bounds) => void;
}

function addPinMargin({ top = 0, right = 0, bottom = 0, left = 0 }: Partial<EdgeInsets> = {}) {
  return {
    top: top + PIN_MARGIN,
    right: right + PIN_MARGIN,
    bottom: bottom + PIN_MARGIN,
    left: left + PIN_MARGIN,
  };
}

/** A map of pins that fills its parent. */
export function PinMap<Pin extends MapPin>({
  ref,
  label,
  pins,
  initialBounds,
  isClustered = false,
  isInteractive = true,
  selectedPinId,
  userPosition,
  padding,
  style,
  onPinPress,
  onMapPress,
  onBoundsChange,
}: PinMapProps<Pin>) {
  const { MapView } = useServices();
  const { mapRef, viewport, moveCamera, handleViewportChange } = useMapCamera(({ camera, size }) =>
    onBoundsChange?.(getVisibleBounds(camera, size)),
  );
  const { clusters, placedPins } = usePinLayout(pins, viewport, isClustered, selectedPinId);
  const insets = addPinMargin(padding);

  function expandCluster(cluster: PinCluster): void {
    moveCamera(({ camera }) => {
      // Half a level beyond expansionZoom absorbs the rounding of native map views.
      const zoom = Math.max(cluster.expansionZoom + 0.5, camera.zoom + MIN_CLUSTER_ZOOM_STEP);
      return centerCamera(cluster, zoom, insets);
    });
  }

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => moveCamera(({ size }) => fitCamera(bounds, size, insets, MAX_FIT_ZOOM)),
    centerOn: (position) => moveCamera(({ camera }) => centerCamera(position, camera.zoom, insets)),
  }));

  if (!MapView) {
    return (
      <View style={[styles.map, styles.unavailable, style]}>
        <MapUnavailableNotice />
      </View>
    );
  }

  const markers = [
    ...(userPosition ? [createUserMarker(userPosition)] : []),
    ...clusters.map((cluster) => createClusterMarker(cluster, () => expandCluster(cluster))),
    ...placedPins.map(({ pin, position }, index) =>
      createPinMarker(pin, {
        position,
        zIndex: placedPins.length - index,
        isSelected: pin.id === selectedPinId,
        onPress: onPinPress && (() => onPinPress(pin)),
      }),
    ),
  ];

  return (
    <View style={[styles.map, style]}>
      <MapView
        ref={mapRef}
        kind="standard"
        label={label}
        getInitialCamera={(size) => fitCamera(initialBounds, size, insets, MAX_FIT_ZOOM)}
        isInteractive={isInteractive}
        markers={markers}
        onViewportChange={handleViewportChange}
        onPress={onMapPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.card },
  unavailable: { justifyContent: 'center', padding: spacing.gutter },
});
