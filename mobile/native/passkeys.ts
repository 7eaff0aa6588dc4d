import { create, get, isSupported } from 'react-native-passkeys';
import type { Passkeys } from '../lib/services';

/** iOS names a cancellation in the error's code or its text, and Android in its message. */
function ignoreCancellation(error: unknown): null {
  const { code, message } = error as { code?: string; message?: string };
  if (/user.?cancelled/i.test(`${code} ${message}`)) return null;
  throw error;
}

/** Null on a device without passkeys: before iOS 15 or Android 9. */
export function createPasskeys(): Passkeys | null {
  if (!isSupported()) return null;
  return {
    createCredential: (options) =>
      create(options as Parameters<typeof create>[0]).catch(ignoreCancellation),
    getCredential: (options) => get(options as Parameters<typeof get>[0]).catch(ignoreCancellation),
  };
}
