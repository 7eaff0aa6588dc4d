import { deleteExpiredChallenges } from '../db/passkeys';
import { deleteExpiredRateLimits } from '../db/rateLimits';
import { deleteExpiredSessions } from '../db/sessions';
import { deleteExpiredSignInCodes } from '../db/signInCodes';
import type { ScheduledJob } from './scheduler';

export const accountJobs: ScheduledJob[] = [
  {
    name: 'delete_expired_sessions',
    schedule: '10 3 * * *',
    run: ({ db }) => deleteExpiredSessions(db),
  },
  {
    name: 'delete_expired_sign_in_data',
    schedule: '20 * * * *',
    async run({ db, getCurrentTime }) {
      await deleteExpiredSignInCodes(db, getCurrentTime());
      await deleteExpiredChallenges(db, getCurrentTime());
      await deleteExpiredRateLimits(db);
    },
  },
];
