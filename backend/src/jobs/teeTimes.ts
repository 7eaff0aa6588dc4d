import { deleteEndedNotices } from '../db/clubNotices';
import { deletePastSheets } from '../db/teeSheets';
import type { ScheduledJob } from './scheduler';

export const teeTimeJobs: ScheduledJob[] = [
  {
    name: 'delete_past_tee_sheets',
    schedule: '20 * * * *',
    run: ({ db, getCurrentTime }) => deletePastSheets(db, getCurrentTime()),
  },
  {
    name: 'delete_ended_notices',
    schedule: '25 3 * * *',
    run: ({ db, getCurrentTime }) => deleteEndedNotices(db, getCurrentTime()),
  },
];
