import {subDays} from 'date-fns';
import {defineScheduledJob} from './jobs';
import {deleteFailedJobsBefore} from './queries';

const RETENTION_DAYS = 7;

/** A job without attempts left would otherwise keep its payload, which can hold an address. */
export const failedJobCleanupJob = defineScheduledJob(
  'delete_failed_jobs',
  '50 * * * *',
  ({database, clock}) => deleteFailedJobsBefore(database, subDays(clock.now(), RETENTION_DAYS)),
);
