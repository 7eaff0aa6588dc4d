import type { ScheduledJob } from './scheduler';

export const teeTimeJobs: ScheduledJob[] = [];
