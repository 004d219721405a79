import {
  MAX_MATCHES,
  type Match,
  type OrderRequirements,
  type SupplierFacts,
} from '@seamlane/contract/matching';
import {buildContainsPattern, type Database} from '../platform/database/database';
import {SELECT_ON_TIME_SHIPPING} from '../scorecards/queries';

export function selectOrderRequirements(database: Database, orderId: string) {
  return database.queryOptionalRow<OrderRequirements>(
    'SELECT category, work_mode, quantity, due_date FROM orders WHERE id = $1',
    [orderId],
  );
}

/**
 * Selects, by name, the approved suppliers that match `search` and can rank among the first `MAX_MATCHES + 1`.
 * Category and then work mode outweigh the other reasons, so they rule out the rest before any record is read.
 */
export function selectCandidates(
  database: Database,
  order: OrderRequirements,
  search: string,
  now: Date,
) {
  return database.queryRows<Omit<Match, 'reasons'> & {facts: SupplierFacts}>(
    `WITH candidates AS (
       SELECT businesses.id, name, city, time_zone, coalesce(categories, '{}') AS categories
       FROM businesses
       LEFT JOIN profiles ON profiles.business_id = businesses.id
       LEFT JOIN work_modes ON work_modes.business_id = businesses.id AND kind = $4
       WHERE status = 'approved' AND (
         name ILIKE $2 OR city ILIKE $2 OR businesses.id IN (SELECT business_id FROM certificates WHERE name ILIKE $2)
       )
       ORDER BY ($3 = ANY (categories)) IS NOT TRUE, work_modes.id IS NULL
       FETCH FIRST ${MAX_MATCHES + 1} ROWS WITH TIES
     )
     SELECT id AS business_id, name, city, time_zone,
       json_build_object(
         'today', ($1::timestamptz AT TIME ZONE time_zone)::date,
         'categories', categories,
         'workModes', ARRAY(
           SELECT json_build_object('kind', kind, 'moq', moq, 'dispatchDays', dispatch_days)
           FROM work_modes WHERE business_id = businesses.id
         ),
         'certificates', ARRAY(
           SELECT json_build_object('name', name, 'expiresOn', expires_on)
           FROM certificates WHERE business_id = businesses.id ORDER BY position
         ),
         'onTimeShipping', (${SELECT_ON_TIME_SHIPPING})
       ) AS facts
     FROM candidates AS businesses ORDER BY lower(name), id`,
    [now, buildContainsPattern(search), order.category, order.workMode],
  );
}
