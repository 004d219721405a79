import {randomInt} from 'node:crypto';
import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@seamlane/contract/accounts';
import {addMinutes} from 'date-fns';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {defineJob, HIGH_PRIORITY} from '../platform/jobs/jobs';
import {deliverMail} from '../platform/mail/service';
import type {RateLimit} from '../platform/rateLimiter';
import {hashPassword, verifyPassword} from '../sessions/passwords';
import {selectLogin} from '../sessions/queries';
import {buildCodeMail, buildNoAccountMail, type CodeDelivery} from './codeMail';
import {deleteCode, incrementAttemptCount, upsertCode, type CodeKey} from './codeQueries';

const MAX_ATTEMPTS_PER_CODE = 5;
/** The queue's backoff spreads these over about ten minutes. */
const MAX_DELIVERY_ATTEMPTS = 7;

const ADDRESS_BURST_LIMIT: RateLimit = {name: 'code_burst', maxCount: 5, windowSeconds: 900};
const ADDRESS_DAILY_LIMIT: RateLimit = {name: 'code_daily', maxCount: 20, windowSeconds: 86_400};
/** A whole factory can share one IP address, so these two limits are high. */
const IP_REQUEST_LIMIT: RateLimit = {name: 'code_request_ip', maxCount: 300, windowSeconds: 900};
const IP_ATTEMPT_LIMIT: RateLimit = {name: 'code_attempt_ip', maxCount: 1000, windowSeconds: 900};

const sendCodeJob = defineJob<CodeDelivery>('send_one_time_code', MAX_DELIVERY_ATTEMPTS);

/** Does the same work for every address. Only the job looks the account up. */
export async function requestCode(
  context: Context,
  delivery: CodeDelivery,
  ipAddress: string,
): Promise<void> {
  const addressKey = `${delivery.realm}:${delivery.email}`;
  await context.rateLimiter.consume(IP_REQUEST_LIMIT, ipAddress);
  await context.rateLimiter.consume(ADDRESS_BURST_LIMIT, addressKey);
  await context.rateLimiter.consume(ADDRESS_DAILY_LIMIT, addressKey);
  await sendCodeJob.enqueue(context, delivery, {
    key: `code:${delivery.purpose}:${addressKey}`,
    priority: HIGH_PRIORITY,
  });
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The job generates the code, so that no job payload holds it. */
export const sendCodeJobHandler = sendCodeJob.createHandler(async (context, delivery) => {
  const {database, clock, settings} = context;
  const code = generateCode();
  // An address without an account also gets a row, so that a wrong guess takes the same time for it.
  await upsertCode(
    database,
    delivery,
    await hashPassword(code),
    addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  );

  const hasAccount = (await selectLogin(database, delivery.realm, delivery.email)) !== undefined;
  if (hasAccount || delivery.purpose !== 'reset_password') {
    await deliverMail(context, buildCodeMail(delivery, code, hasAccount));
  } else if (delivery.realm === 'supplier') {
    await deliverMail(context, buildNoAccountMail(delivery, settings.PUBLIC_URL));
  }
});

interface CodeAttempt extends CodeKey {
  code: string;
  ipAddress: string;
}

/**
 * Verifies a code, then deletes it and runs `operation` in one transaction.
 * The code stays valid when `operation` throws. The attempt is counted in either case.
 */
export async function redeemCode<Result>(
  context: Context,
  {code, ipAddress, ...key}: CodeAttempt,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const {database, clock, rateLimiter} = context;
  await rateLimiter.consume(IP_ATTEMPT_LIMIT, ipAddress);
  const stored = await incrementAttemptCount(database, key, MAX_ATTEMPTS_PER_CODE, clock.now());
  const isCorrect = await verifyPassword(stored?.codeHash, code);
  if (!stored || !isCorrect) {
    throw new ApiError('invalid_code');
  }
  return runTransaction(context, async transaction => {
    if ((await deleteCode(transaction.database, key, stored.codeHash)) === 0) {
      throw new ApiError('invalid_code');
    }
    return operation(transaction);
  });
}
