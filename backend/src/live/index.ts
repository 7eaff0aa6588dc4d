import { socialFeeds } from './social';
import { teeTimeFeeds } from './teeTimes';

export const liveFeeds = [...teeTimeFeeds, ...socialFeeds];
