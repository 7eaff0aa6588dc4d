import type { LiveFeedFactory } from './feed';

export const socialFeeds: LiveFeedFactory[] = [];
