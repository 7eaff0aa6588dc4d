import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../lib/services';
import { toLatLng } from './camera';

/** Android copies a marker's view into a bitmap for as long as it tracks changes. */
const TRACKING_DURATION_MS = 500;

export function NativeMarker({ marker, onPress }: { marker: MapMarker; onPress: () => void }) {
  const { position, size, anchor = { x: 0.5, y: 0.5 }, label } = marker;
  const [isTrackingChanges, setIsTrackingChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingChanges(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // Google Maps reads `anchor`, and MapKit reads `centerOffset`.
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={marker.zIndex}
      tracksViewChanges={isTrackingChanges}
      stopPropagation
      onPress={onPress}
      style={size}
    >
      <View
        accessible
        collapsable={false}
        role={marker.onPress ? 'button' : 'img'}
        aria-label={label}
        aria-selected={marker.isSelected}
        onAccessibilityTap={onPress}
        style={size}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
