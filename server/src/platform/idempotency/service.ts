import {subDays} from 'date-fns';
import {runTransaction, type Context} from '../context';
import {ApiError} from '../errors';
import {defineScheduledJob} from '../jobs/jobs';
import {
  claimIdempotencyKey,
  deleteIdempotencyKeysBefore,
  updateIdempotentResponse,
  type IdempotentRequest,
} from './queries';

const RETENTION_DAYS = 7;

/** Runs `operation` once per key and replays its result. A failed operation leaves the key unused. */
export function runIdempotently(
  context: Context,
  request: IdempotentRequest,
  operation: (transaction: Context) => Promise<unknown>,
) {
  return runTransaction(context, async transaction => {
    const claim = await claimIdempotencyKey(transaction.database, request, context.clock.now());
    if (!claim.requestHash.equals(request.requestHash)) {
      throw new ApiError('idempotency_key_reused');
    }
    if (claim.isComplete) {
      return claim.response;
    }
    const response = await operation(transaction);
    await updateIdempotentResponse(transaction.database, request, response);
    return response;
  });
}

export const idempotencyCleanupJob = defineScheduledJob(
  'delete_idempotency_keys',
  '10 * * * *',
  ({database, clock}) =>
    deleteIdempotencyKeysBefore(database, subDays(clock.now(), RETENTION_DAYS)),
);
