import type { MapCamera, Size } from '@marram/core';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { MeasuredView } from '../../components';
import type { MapViewProps } from '../../lib/services';
import { IS_MAPKIT, toMapCamera, toNativeCamera } from './camera';
import { CourseOverlays } from './CourseOverlays';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import { NativeMarker } from './NativeMarker';

// MapKit tilts imagery only in its flyover type. Google Maps draws a road map for that type.
const MAP_TYPES = IS_MAPKIT
  ? ({ standard: 'mutedStandard', satellite: 'satelliteFlyover' } as const)
  : ({ standard: 'standard', satellite: 'satellite' } as const);

const FRAME_DURATION_MS = 16;
/** MapKit reports a marker's tap as the map's too, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 600;

function SizedMapView({
  ref,
  size,
  kind,
  label,
  getInitialCamera,
  isInteractive,
  markers,
  line,
  course,
  onViewportChange,
  onPress,
}: MapViewProps & { size: Size }) {
  const mapRef = useRef<MapView>(null);
  const markerPressTimeRef = useRef(0);
  const [initialCamera] = useState(() => getInitialCamera(size));

  function moveCamera(camera: MapCamera, durationMs: number): void {
    const nativeCamera = toNativeCamera(camera, size);
    if (durationMs === 0) mapRef.current?.setCamera(nativeCamera);
    else mapRef.current?.animateCamera(nativeCamera, { duration: durationMs });
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    // On MapKit, animateCamera ignores its duration, and would lag far behind the frames.
    stepCamera: (camera) => moveCamera(camera, IS_MAPKIT ? 0 : FRAME_DURATION_MS),
  }));

  function handleRegionChange(region: Region): void {
    const camera = toMapCamera(region, size);
    if (camera) onViewportChange?.({ camera, size });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      mapType={MAP_TYPES[kind]}
      userInterfaceStyle="dark"
      customMapStyle={GOOGLE_MAP_STYLE}
      initialCamera={toNativeCamera(initialCamera, size)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // MapKit ignores a camera's heading and pitch while their gestures are disabled.
      rotateEnabled={kind === 'satellite'}
      pitchEnabled={kind === 'satellite'}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={() => onViewportChange?.({ camera: initialCamera, size })}
      onRegionChangeComplete={handleRegionChange}
      onPress={() => {
        if (Date.now() - markerPressTimeRef.current > DUPLICATE_PRESS_WINDOW_MS) onPress?.();
      }}
      style={StyleSheet.absoluteFill}
    >
      <CourseOverlays line={line} course={course} />
      {markers.map((marker) => (
        <NativeMarker
          key={marker.key}
          marker={marker}
          onPress={() => {
            markerPressTimeRef.current = Date.now();
            marker.onPress?.();
          }}
        />
      ))}
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps) {
  return <MeasuredView>{(size) => <SizedMapView {...props} size={size} />}</MeasuredView>;
}
