import type {Match, OrderRequirements, SupplierFacts} from '@seamlane/contract/matching';
import {buildContainsPattern, type Database} from '../platform/database/database';
import {SELECT_ON_TIME_SHIPPING} from '../scorecards/queries';

export function selectOrderRequirements(database: Database, orderId: string) {
  return database.queryOptionalRow<OrderRequirements>(
    'SELECT category, work_mode, quantity, due_date FROM orders WHERE id = $1',
    [orderId],
  );
}

/** Selects the approved suppliers that match `search`, by name. */
export function selectCandidates(database: Database, search: string, now: Date) {
  return database.queryRows<Omit<Match, 'reasons'> & {facts: SupplierFacts}>(
    `SELECT businesses.id AS business_id, name, city, time_zone,
       json_build_object(
         'today', ($1::timestamptz AT TIME ZONE time_zone)::date,
         'categories', coalesce(profiles.categories, '{}'),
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
     FROM businesses LEFT JOIN profiles ON profiles.business_id = businesses.id
     WHERE status = 'approved' AND (
       name ILIKE $2 OR city ILIKE $2 OR businesses.id IN (SELECT business_id FROM certificates WHERE name ILIKE $2)
     )
     ORDER BY lower(name), businesses.id`,
    [now, buildContainsPattern(search)],
  );
}
