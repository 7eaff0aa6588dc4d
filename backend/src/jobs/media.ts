import type { ScheduledJob } from './scheduler';

export const mediaJobs: ScheduledJob[] = [];
