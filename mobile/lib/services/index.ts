import { createContext, use } from 'react';
import type { Services } from './types';

export type * from './mapTypes';
export type * from './types';

/** The path of the link by which Google sign-in returns to the app. It is not a screen. */
export const OAUTH_REDIRECT_PATH = 'oauthredirect';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
