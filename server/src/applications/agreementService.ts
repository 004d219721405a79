import type {Agreement, AgreementRevision} from '@seamlane/contract/applications';
import type {OfficeActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {insertAgreement, selectAgreement} from './agreementQueries';

/** Returns `version`, or the current agreement when it is omitted. */
export async function getAgreement({database}: Context, version?: number): Promise<Agreement> {
  return requireFound(await selectAgreement(database, version));
}

export async function publishAgreement(
  {database, clock}: Context,
  actor: OfficeActor,
  revision: AgreementRevision,
): Promise<Agreement> {
  const agreement = await insertAgreement(database, revision, actor.userId, clock.now());
  if (!agreement) {
    throw new ApiError('agreement_version_conflict');
  }
  return agreement;
}
