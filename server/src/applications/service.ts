import {
  canSubmitApplication,
  type ApplicationForm,
  type ApplicationInput,
} from '@seamlane/contract/applications';
import type {Session} from '@seamlane/contract/sessions';
import {isCountryCode} from '../accounts/regions';
import {resolveTimeZone} from '../accounts/service';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, createFieldError} from '../platform/errors';
import {selectSession} from '../sessions/queries';
import {lockMembership} from '../team/membershipService';
import {insertOwner} from '../team/queries';
import {emitToBusiness} from '../threads/events';
import {getAgreement} from './agreementService';
import * as queries from './queries';

export async function getApplicationForm(
  context: Context,
  {businessId}: Actor,
): Promise<ApplicationForm> {
  return {
    agreement: await getAgreement(context),
    submitted:
      businessId === null
        ? null
        : await queries.selectSubmittedAnswers(context.database, businessId),
  };
}

/** Returns the id of the business that the user owns, creating a draft one for an applicant. */
async function lockOrCreateBusiness(
  transaction: Context,
  userId: string,
  timeZone: string,
): Promise<string> {
  const {database, clock} = transaction;
  const {email, membership} = await lockMembership(transaction, userId);
  if (membership?.role === 'member') {
    throw new ApiError('already_in_business');
  }
  if (membership) {
    return membership.businessId;
  }
  const {id: businessId} = await queries.insertBusiness(
    database,
    await resolveTimeZone(transaction, timeZone),
    clock.now(),
  );
  await insertOwner(database, {businessId, userId, email}, clock.now());
  return businessId;
}

export async function submitApplication(
  context: Context,
  {userId}: Actor,
  input: ApplicationInput,
): Promise<Session> {
  if (!isCountryCode(input.country)) {
    throw createFieldError('country', 'invalid_value');
  }
  const currentAgreement = await getAgreement(context);
  if (input.agreementVersion !== currentAgreement.version) {
    throw new ApiError('agreement_changed');
  }

  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const businessId = await lockOrCreateBusiness(transaction, userId, input.timeZone);
    if (!canSubmitApplication(await queries.selectBusinessStatus(database, businessId))) {
      throw new ApiError('application_already_submitted');
    }
    const now = clock.now();
    await queries.markBusinessSubmitted(database, businessId, input, now);
    await queries.insertApplication(database, {...input, businessId, signerId: userId}, now);
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
    return selectSession(database, userId);
  });
}
