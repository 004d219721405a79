import {MAX_PROFILE_PHOTOS, type Profile, type ProfileChanges} from '@seamlane/contract/profiles';
import {deleteDraft} from '../ai-fill/queries';
import {linkFiles, unlinkRecords} from '../files/linkService';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {emitToBusiness} from '../threads/events';
import * as queries from './queries';

/** Returns the profile, which no other transaction can change until `transaction` ends. */
export async function lockProfile({database}: Context, businessId: string): Promise<Profile> {
  if (!(await queries.lockOpenBusiness(database, businessId))) {
    throw new ApiError('not_found');
  }
  return queries.selectProfile(database, businessId);
}

async function linkProfileFiles(
  transaction: Context,
  actor: SupplierActor,
  {photos, certificates}: queries.ProfileRecord,
): Promise<void> {
  const files = await linkFiles(
    transaction,
    actor,
    {recordId: actor.businessId, audience: 'business', audienceId: actor.businessId},
    [...photos, ...certificates.map(certificate => certificate.file)].map(file => file.id),
  );
  if (files.slice(0, photos.length).some(file => file.kind !== 'photo')) {
    throw new ApiError('photo_unsupported');
  }
}

export function updateProfile(
  context: Context,
  actor: SupplierActor,
  changes: ProfileChanges,
): Promise<Profile> {
  const {businessId} = actor;
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const current = await lockProfile(transaction, businessId);
    const profile = {...current, language: current.language ?? actor.language, ...changes};
    const photoIds = profile.photos.map(photo => photo.id);

    await linkProfileFiles(transaction, actor, profile);
    await queries.upsertProfile(database, businessId, profile, clock.now());
    await queries.replaceWorkModes(database, businessId, profile.workModes);
    await queries.replaceSites(database, businessId, profile.sites);
    await queries.replaceCertificates(database, businessId, profile.certificates);
    await queries.replacePhotos(database, businessId, photoIds);
    await emitToBusiness(transaction, businessId, 'business.updated', {businessId});
    return queries.selectProfile(database, businessId);
  });
}

export function addProfilePhoto(
  context: Context,
  actor: SupplierActor,
  photo: {id: string},
): Promise<Profile> {
  return runTransaction(context, async transaction => {
    const profile = await lockProfile(transaction, actor.businessId);
    if (profile.photos.some(({id}) => id === photo.id)) {
      return profile;
    }
    if (profile.photos.length >= MAX_PROFILE_PHOTOS) {
      throw new ApiError('profile_photo_limit', {maxCount: MAX_PROFILE_PHOTOS});
    }
    return updateProfile(transaction, actor, {photos: [...profile.photos, photo]});
  });
}

/** Deletes the profile and the AI draft of a closing business, and withdraws their files. */
export async function eraseBusinessProfile(
  transaction: Context,
  businessId: string,
): Promise<void> {
  await queries.deleteProfile(transaction.database, businessId);
  await deleteDraft(transaction.database, businessId);
  await unlinkRecords(transaction, [businessId]);
}
