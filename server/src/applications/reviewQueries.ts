import type {BusinessStatus, Language} from '@seamlane/contract';
import type {ApplicationSummary, Submission} from '@seamlane/contract/applications';
import type {Database} from '../platform/database/database';

export type Review =
  {decision: 'approved'; reason?: undefined} | {decision: 'rejected'; reason: string};

const SELECT_OLDEST_FIRST = `SELECT * FROM application_summaries
  WHERE status = $1 AND (submitted_at, business_id) > (coalesce($2, '-infinity'::timestamptz), $3::uuid)
  ORDER BY submitted_at, business_id LIMIT $4`;

const SELECT_NEWEST_FIRST = `SELECT * FROM application_summaries
  WHERE status = $1 AND (submitted_at, business_id) < (coalesce($2, 'infinity'::timestamptz), $3::uuid)
  ORDER BY submitted_at DESC, business_id DESC LIMIT $4`;

/** `after` is the `[submittedAt, businessId]` sort key of the previous page's last row. */
export function selectApplications(
  database: Database,
  {status, after, limit}: {status: BusinessStatus; after?: [string, string]; limit: number},
) {
  return database.queryRows<ApplicationSummary>(
    status === 'pending_review' ? SELECT_OLDEST_FIRST : SELECT_NEWEST_FIRST,
    [status, after?.[0], after?.[1], limit],
  );
}

export function selectApplication(database: Database, businessId: string) {
  return database.queryOptionalRow<ApplicationSummary>(
    'SELECT * FROM application_summaries WHERE business_id = $1',
    [businessId],
  );
}

export function selectSubmissions(database: Database, businessId: string) {
  return database.queryRows<Submission>(
    `SELECT applications.id, legal_name, contact_role, agreement_version, agreement_language, signer_name, signed_at,
       CASE WHEN decision IS NOT NULL THEN json_build_object(
         'decision', decision, 'rejectReason', reject_reason,
         'reviewerName', reviewer.name, 'reviewedAt', reviewed_at
       ) END AS review
     FROM applications LEFT JOIN users reviewer ON reviewer.id = reviewer_id
     WHERE business_id = $1 ORDER BY applications.id DESC`,
    [businessId],
  );
}

/** Returns 0 when the business is not pending review. */
export function updatePendingApplication(
  database: Database,
  businessId: string,
  review: Review & {reviewerId: string},
  now: Date,
) {
  return database.execute(
    `WITH business AS (
       UPDATE businesses SET status = $2, reject_reason = $3
       WHERE id = $1 AND status = 'pending_review' RETURNING id
     )
     UPDATE applications SET decision = $2, reject_reason = $3, reviewer_id = $4, reviewed_at = $5
     FROM business WHERE business_id = business.id AND decision IS NULL`,
    [businessId, review.decision, review.reason, review.reviewerId, now],
  );
}

export interface OwnerContact {
  email: string;
  language: Language;
}

export function selectOwnerContact(database: Database, businessId: string) {
  return database.queryRow<OwnerContact>(
    `SELECT users.email, users.language FROM members JOIN users ON users.id = members.user_id
     WHERE business_id = $1 AND role = 'owner' AND invite_status = 'active'`,
    [businessId],
  );
}
