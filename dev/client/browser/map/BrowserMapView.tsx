import type { Size } from '@marram/core';
import { MeasuredView } from '@marram/mobile/components/MeasuredView';
import type { MapViewProps } from '@marram/mobile/lib/services';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { readCamera, toCameraOptions } from './camera';
import { createCourseFeatures } from './courseFeatures';
import { createMap } from './createMap';
import { DomMarker } from './DomMarker';

function SizedMapView({
  ref,
  size,
  markers,
  line,
  course,
  ...props
}: MapViewProps & { size: Size }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const openMap = useEffectEvent((container: HTMLElement) =>
    createMap(container, props.getInitialCamera(size), props),
  );
  const reportViewport = useEffectEvent((source: MapLibreMap) =>
    props.onViewportChange?.({ camera: readCamera(source), size }),
  );
  const reportPress = useEffectEvent(() => props.onPress?.());

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = openMap(containerRef.current);
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('click', ({ originalEvent }) => {
      if (originalEvent.target === newMap.getCanvas()) reportPress();
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const subscription = map.on('moveend', () => reportViewport(map));
    reportViewport(map);
    return () => subscription.unsubscribe();
  }, [map]);

  useEffect(() => {
    const canvas = map?.getCanvas();
    if (canvas?.clientWidth !== size.width || canvas.clientHeight !== size.height) map?.resize();
  }, [map, size]);

  useEffect(() => {
    if (!map || !course) return;
    map.getSource<GeoJSONSource>('course')?.setData(createCourseFeatures(map.getCenter(), course));
  }, [map, course]);

  useEffect(() => {
    const coordinates = line ? [line.map(({ lat, lng }) => [lng, lat])] : [];
    map?.getSource<GeoJSONSource>('line')?.setData({ type: 'MultiLineString', coordinates });
  }, [map, line]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) => map?.easeTo({ ...toCameraOptions(camera), duration }),
    stepCamera: (camera) => map?.jumpTo(toCameraOptions(camera)),
  }));

  return (
    <div ref={containerRef} style={{ ...size, isolation: 'isolate' }}>
      {map && markers.map((marker) => <DomMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}

export function BrowserMapView(props: MapViewProps) {
  return <MeasuredView>{(size) => <SizedMapView {...props} size={size} />}</MeasuredView>;
}
