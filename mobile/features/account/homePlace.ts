import type { Coordinates, User } from '@marram/core';
import { i18n } from '../../lib/i18n';
import type { NamedPlace } from '../search';

/** Two decimals (1 km) locate a region without storing the user's street. */
export function createUnnamedPlace(position: Coordinates): NamedPlace {
  const lat = position.lat.toFixed(2);
  const lng = position.lng.toFixed(2);
  const label = i18n.t('profile.nearPosition', { ns: 'account', latitude: lat, longitude: lng });
  return { label, lat: Number(lat), lng: Number(lng) };
}

export function getHomePlace({ homeName, homeLat: lat, homeLng: lng }: User): NamedPlace | null {
  if (lat === null || lng === null) return null;
  return homeName === null ? createUnnamedPlace({ lat, lng }) : { label: homeName, lat, lng };
}
