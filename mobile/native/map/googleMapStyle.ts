import type { MapStyleElement } from 'react-native-maps';
import { mapColors, turfColors } from '../../lib/mapColors';

const HIDDEN = [{ visibility: 'off' }];

/** MapKit cannot be restyled, and uses its own dark appearance. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: mapColors.border }],
  },
  { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: turfColors.tree }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
