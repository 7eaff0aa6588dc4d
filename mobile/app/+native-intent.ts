import { OAUTH_REDIRECT_PATH } from '../lib/services';

/** Null makes the router ignore a link, and stay on the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${OAUTH_REDIRECT_PATH}`) ? null : path;
}
