import type { Size } from '@marram/core';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom, NO_ZOOM, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
// A pinch that ends below this scale springs back, so that swiping works again.
const MIN_ZOOMED_SCALE = 1.05;

interface ZoomGestureOptions {
  size: Size;
  aspectRatio: number;
  /** Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, and drag to pan while zoomed. */
export function useZoomGesture({ size, aspectRatio, isZoomed, onZoomChange }: ZoomGestureOptions) {
  // Reanimated animates an object in place, so it only ever receives copies of NO_ZOOM.
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      zoom.set(clampZoom(scaleZoom(zoom.get(), scaleChange, { x, y }, size), size, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale >= MIN_ZOOMED_SCALE));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size, aspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const zoomedIn = scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
      zoom.set(withTiming(clampZoom(zoomedIn, size, aspectRatio)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
