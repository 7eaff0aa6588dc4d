import type { LiveFeedFactory } from './feed';

export const teeTimeFeeds: LiveFeedFactory[] = [];
