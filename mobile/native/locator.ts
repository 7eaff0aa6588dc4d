import * as Location from 'expo-location';
import type { Locator } from '../lib/services';

const MAX_FIX_AGE_MS = 120_000;

export const locator: Locator = {
  async getPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return null;
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // expo-location rejects when location services are switched off.
      return null;
    }
  },
};
