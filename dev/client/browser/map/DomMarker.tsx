import type { MapMarker } from '@marram/mobile/lib/services';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type CSSProperties, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const BUTTON_STYLE: CSSProperties = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
};

function createAnchor(): Marker {
  return new Marker({
    element: document.createElement('div'),
    anchor: 'top-left',
    subpixelPositioning: true,
  });
}

export function DomMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const {
    position,
    size,
    anchor = { x: 0.5, y: 0.5 },
    zIndex = 0,
    label,
    content,
    onPress,
  } = marker;
  const { lat, lng } = position;
  const offsetX = -anchor.x * size.width;
  const offsetY = -anchor.y * size.height;
  const [mapAnchor] = useState(createAnchor);

  useLayoutEffect(() => {
    mapAnchor.setLngLat({ lat, lng }).setOffset([offsetX, offsetY]);
    mapAnchor.getElement().style.setProperty('z-index', String(zIndex));
  }, [mapAnchor, lat, lng, offsetX, offsetY, zIndex]);

  useLayoutEffect(() => {
    // MapLibre makes its element a button named "Map marker", which would hide the content's own name.
    const element = mapAnchor.addTo(map).getElement();
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void mapAnchor.remove();
  }, [mapAnchor, map]);

  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        aria-pressed={marker.isSelected}
        onClick={onPress}
        style={BUTTON_STYLE}
      >
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {content}
      </div>
    ),
    mapAnchor.getElement(),
  );
}
