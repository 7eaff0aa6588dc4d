import { deleteExpiredSessions } from '../db/sessions';
import type { ScheduledJob } from './scheduler';

export const accountJobs: ScheduledJob[] = [
  {
    name: 'delete_expired_sessions',
    schedule: '10 3 * * *',
    run: ({ db }) => deleteExpiredSessions(db),
  },
];
