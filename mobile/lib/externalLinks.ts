import type { Coordinates } from '@marram/core';
import { Linking, Platform } from 'react-native';
import { i18n } from './i18n';
import { showErrorToast } from './toast';

/** Hands `url` to another app. Shows a toast if none accepts it, as on a tablet with no dialler. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(i18n.t('linkFailed', { ns: 'club' })));
}

export function getPhoneUrl(phone: string): string {
  // In "+44 (0)1334 ...", the bracketed zero is dialled only without the country code.
  const number = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function getWebSearchUrl(query: string): string {
  return `https://www.google.com/search?q=${encodeURIComponent(query)}`;
}

/** An Apple Maps link on iOS, and otherwise a Google Maps URL, which opens the app if installed. */
export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`;
}

/** A pin on a map, for a recipient whose device is unknown. */
export function getMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)}%2C${lng.toFixed(6)}`;
}
