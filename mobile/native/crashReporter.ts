import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../lib/services';

/** E-mail addresses, URL queries (tokens, positions, searches) and UUIDs. */
const PERSONAL_DATA =
  /[\w.+-]+@[\w-]+\.[\w.-]+|\?\w+=\S*|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Keeps an error's name and stack frames. The content of any other value is left out. */
function createAnonymousError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  const anonymousError = new Error(error.message.replace(PERSONAL_DATA, '[redacted]'));
  anonymousError.name = error.name;
  anonymousError.stack = error.stack?.replace(error.message, () => anonymousError.message);
  return anonymousError;
}

export function createCrashlyticsReporter(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase's native modules are absent from some builds.
  const firebase = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // This also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = firebase.getCrashlytics();
  return { recordError: (error) => firebase.recordError(crashlytics, createAnonymousError(error)) };
}

/** Writes to the device's log. */
export const consoleCrashReporter: CrashReporter = { recordError: (error) => console.error(error) };
