import { deleteUnusedMedia } from '../services/media';
import type { ScheduledJob } from './scheduler';

export const mediaJobs: ScheduledJob[] = [
  { name: 'delete_unused_media', schedule: '25 * * * *', run: deleteUnusedMedia },
];
