import { accountJobs } from './accounts';
import { mediaJobs } from './media';
import { teeTimeJobs } from './teeTimes';

export const scheduledJobs = [...accountJobs, ...mediaJobs, ...teeTimeJobs];
