import {CERTIFICATE_WARNING_DAYS} from '@seamlane/contract/profiles';
import type {Database} from '../platform/database/database';

const EARLIEST_LOCAL_HOUR = 9;

/**
 * Marks and returns the certificates that expire soon and were not notified, for the businesses
 * whose local time is past `EARLIEST_LOCAL_HOUR`.
 */
export function markExpiringCertificates(database: Database, now: Date) {
  return database.queryRows<{businessId: string; name: string; expiresOn: string}>(
    `UPDATE certificates SET is_expiry_notified = true
     FROM businesses, timezone(businesses.time_zone, $1::timestamptz) AS local_time
     WHERE businesses.id = certificates.business_id AND NOT is_expiry_notified
       AND expires_on BETWEEN local_time::date AND local_time::date + $2::integer
       AND extract(hour FROM local_time) >= $3
     RETURNING certificates.business_id, certificates.name, certificates.expires_on`,
    [now, CERTIFICATE_WARNING_DAYS, EARLIEST_LOCAL_HOUR],
  );
}
