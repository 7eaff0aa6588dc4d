import type { MapCamera } from '@marram/core';
import type { MapViewProps } from '@marram/mobile/lib/services';
import { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { devConfig } from '../../config';
import { toCameraOptions } from './camera';
import { createSatelliteStyle } from './satelliteStyle';
import { standardStyle } from './standardStyle';

export function createMap(
  container: HTMLElement,
  camera: MapCamera,
  { kind, label, isInteractive }: Pick<MapViewProps, 'kind' | 'label' | 'isInteractive'>,
): MapLibreMap {
  const styleUrl = kind === 'standard' ? devConfig.mapStyleUrl : undefined;
  const ownStyle = kind === 'standard' ? standardStyle : createSatelliteStyle(camera.center.lat);
  const map = new MapLibreMap({
    container,
    style: styleUrl ?? ownStyle,
    ...toCameraOptions(camera),
    interactive: isInteractive,
    locale: { 'Map.Title': label },
    attributionControl: styleUrl !== undefined && { compact: true },
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
    validateStyle: false,
    // Each frame of a label's fade is a full redraw, which is slow without a GPU.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('error', ({ error }: { error: Error }) => {
    // A failed request, as when offline, leaves its tile blank.
    if (!('url' in error)) console.error(error);
  });
  return map;
}
