import type {Profile, ProfileChanges} from '@seamlane/contract/profiles';
import type {Database} from '../platform/database/database';

export type ProfileRecord = Required<ProfileChanges>;

export async function selectProfile(database: Database, businessId: string) {
  const {profile} = await database.queryRow<{profile: Profile}>(
    'SELECT profile FROM business_profiles WHERE business_id = $1',
    [businessId],
  );
  return profile;
}

/** Serializes the writers of one profile. Returns false when the business is closed. */
export async function lockOpenBusiness(database: Database, businessId: string) {
  const rowCount = await database.execute(
    `SELECT FROM businesses WHERE id = $1 AND status <> 'closed' FOR NO KEY UPDATE`,
    [businessId],
  );
  return rowCount > 0;
}

export function upsertProfile(
  database: Database,
  businessId: string,
  profile: ProfileRecord,
  now: Date,
) {
  return database.execute(
    `WITH renamed AS (UPDATE businesses SET name = $2, city = $3 WHERE id = $1)
     INSERT INTO profiles
       (business_id, categories, services, quality_level, language, description_en, description_zh, updated_at)
     VALUES ($1, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (business_id) DO UPDATE SET
       (categories, services, quality_level, language, description_en, description_zh, updated_at) =
       ($4, $5, $6, $7, $8, $9, $10)`,
    [
      businessId,
      profile.legalName,
      profile.city,
      profile.categories,
      profile.services,
      profile.qualityLevel,
      profile.language,
      profile.description.en,
      profile.description.zh,
      now,
    ],
  );
}

export function replaceWorkModes(
  database: Database,
  businessId: string,
  workModes: ProfileRecord['workModes'],
) {
  return database.execute(
    `WITH removed AS (DELETE FROM work_modes WHERE business_id = $1)
     INSERT INTO work_modes (business_id, kind, moq, dispatch_days, position)
     SELECT $1, entry.* FROM unnest($2::text[], $3::integer[], $4::integer[]) WITH ORDINALITY AS entry`,
    [
      businessId,
      workModes.map(workMode => workMode.kind),
      workModes.map(workMode => workMode.moq),
      workModes.map(workMode => workMode.dispatchDays),
    ],
  );
}

export function replaceSites(
  database: Database,
  businessId: string,
  sites: ProfileRecord['sites'],
) {
  return database.execute(
    `WITH removed AS (DELETE FROM sites WHERE business_id = $1)
     INSERT INTO sites (business_id, name, city, position)
     SELECT $1, entry.* FROM unnest($2::text[], $3::text[]) WITH ORDINALITY AS entry`,
    [businessId, sites.map(site => site.name), sites.map(site => site.city)],
  );
}

/** A certificate that keeps its file and expiry date also keeps `is_expiry_notified`. */
export function replaceCertificates(
  database: Database,
  businessId: string,
  certificates: ProfileRecord['certificates'],
) {
  return database.execute(
    `WITH removed AS (DELETE FROM certificates WHERE business_id = $1 RETURNING *)
     INSERT INTO certificates (business_id, name, file_id, expires_on, position, is_expiry_notified)
     SELECT $1, entry.*, EXISTS (
       SELECT FROM removed
       WHERE is_expiry_notified AND file_id = entry.file_id AND expires_on = entry.expires_on
     )
     FROM unnest($2::text[], $3::uuid[], $4::date[]) WITH ORDINALITY AS entry (name, file_id, expires_on)`,
    [
      businessId,
      certificates.map(certificate => certificate.name),
      certificates.map(certificate => certificate.file.id),
      certificates.map(certificate => certificate.expiresOn),
    ],
  );
}

export function replacePhotos(database: Database, businessId: string, fileIds: string[]) {
  return database.execute(
    `WITH removed AS (DELETE FROM profile_photos WHERE business_id = $1)
     INSERT INTO profile_photos (business_id, file_id, position)
     SELECT $1, entry.* FROM unnest($2::uuid[]) WITH ORDINALITY AS entry`,
    [businessId, fileIds],
  );
}

/** Cascades to the sites, work modes, certificates and photos. */
export function deleteProfile(database: Database, businessId: string) {
  return database.execute('DELETE FROM profiles WHERE business_id = $1', [businessId]);
}
