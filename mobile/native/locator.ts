import * as Location from 'expo-location';
import type { Locator } from '../lib/services';
import { waitWithTimeout } from './timeout';

const MAX_FIX_AGE_MS = 120_000;
/** expo-location has no timeout of its own, and indoors a fix may never come. */
const FIX_TIMEOUT_MS = 8000;

/** Asking again after a grant of approximate location would make Android prompt for a precise one. */
async function ensurePermission(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function readFix(): Promise<Location.LocationObject | null> {
  const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
  if (recentFix) return recentFix;
  const newFix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return (await waitWithTimeout(newFix, FIX_TIMEOUT_MS)) ?? Location.getLastKnownPositionAsync();
}

export const locator: Locator = {
  async getPosition() {
    try {
      const fix = (await ensurePermission()) ? await readFix() : null;
      return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
    } catch {
      // expo-location rejects when location services are switched off.
      return null;
    }
  },
};
