import type {BusinessStatus} from '@seamlane/contract';
import type {ApplicationForm, ApplicationInput} from '@seamlane/contract/applications';
import type {Database} from '../platform/database/database';

export function selectSubmittedAnswers(database: Database, businessId: string) {
  return database.queryRow<ApplicationForm['submitted']>(
    `SELECT types, name, country, city,
       (SELECT contact_role FROM applications WHERE business_id = $1 ORDER BY id DESC LIMIT 1)
     FROM businesses WHERE id = $1`,
    [businessId],
  );
}

export function insertBusiness(database: Database, timeZone: string, now: Date) {
  return database.queryRow<{id: string}>(
    'INSERT INTO businesses (time_zone, created_at) VALUES ($1, $2) RETURNING id',
    [timeZone, now],
  );
}

export async function selectBusinessStatus(database: Database, businessId: string) {
  const {status} = await database.queryRow<{status: BusinessStatus}>(
    'SELECT status FROM businesses WHERE id = $1',
    [businessId],
  );
  return status;
}

export function markBusinessSubmitted(
  database: Database,
  businessId: string,
  input: ApplicationInput,
  now: Date,
) {
  return database.execute(
    `UPDATE businesses
     SET types = $2, name = $3, country = $4, city = $5, submitted_at = $6,
       status = 'pending_review', reject_reason = NULL
     WHERE id = $1`,
    [businessId, input.types, input.name, input.country, input.city, now],
  );
}

export function insertApplication(
  database: Database,
  application: ApplicationInput & {businessId: string; signerId: string},
  now: Date,
) {
  return database.execute(
    `INSERT INTO applications
       (business_id, contact_role, agreement_version, agreement_language, signer_id, signer_name, legal_name,
        signed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      application.businessId,
      application.contactRole,
      application.agreementVersion,
      application.agreementLanguage,
      application.signerId,
      application.signerName,
      application.name,
      now,
    ],
  );
}
