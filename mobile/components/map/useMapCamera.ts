import type { MapCamera } from '@marram/core';
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewHandle, MapViewport } from '../../lib/services';

const MOVE_DURATION_MS = 350;

type CameraMove = (viewport: MapViewport) => MapCamera;

/** Tracks a MapView's viewport. A move requested before the map is ready waits until it is. */
export function useMapCamera(onViewportChange: (viewport: MapViewport) => void) {
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapViewHandle>(null);
  const pendingMoveRef = useRef<CameraMove>(null);
  // A caller can hold the moveCamera of an earlier render, whose `viewport` is out of date.
  const viewportRef = useRef<MapViewport>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  function moveCamera(move: CameraMove): void {
    if (viewportRef.current) mapRef.current?.moveCamera(move(viewportRef.current), durationMs);
    else pendingMoveRef.current = move;
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    const pendingMove = pendingMoveRef.current;
    pendingMoveRef.current = null;
    viewportRef.current = nextViewport;
    setViewport(nextViewport);
    onViewportChange(nextViewport);
    if (pendingMove) mapRef.current?.moveCamera(pendingMove(nextViewport), 0);
  }

  return { mapRef, viewport, moveCamera, handleViewportChange };
}
