import type {Category, Service} from '@seamlane/contract';
import type {Supplier, SupplierQuery} from '@seamlane/contract/profiles';
import {buildContainsPattern, type Database} from '../platform/database/database';

const SUPPLIER_COLUMNS = `
  businesses.id, businesses.name, businesses.status, businesses.time_zone,
  businesses.submitted_at IS NOT NULL AS has_application,
  (SELECT json_build_object('name', users.name, 'email', users.email)
   FROM members JOIN users ON users.id = members.user_id
   WHERE members.business_id = businesses.id AND role = 'owner' AND invite_status = 'active') AS owner,
  (SELECT profile FROM business_profiles WHERE business_id = businesses.id) AS profile`;

interface SupplierFilter extends SupplierQuery {
  /** The codes whose labels contain `search`. */
  searchedCodes: {categories: Category[]; services: Service[]};
  /** The name and id of the previous page's last row. */
  after: [string, string] | undefined;
}

/** Selects up to `limit + 1` suppliers. */
export function selectSuppliers(database: Database, filter: SupplierFilter) {
  return database.queryRows<Supplier>(
    `SELECT ${SUPPLIER_COLUMNS}
     FROM businesses
     LEFT JOIN profiles ON profiles.business_id = businesses.id
     WHERE businesses.status = $1
       AND ($2::text IS NULL OR (lower(businesses.name), businesses.id) > (lower($2), $3))
       AND ($4::text IS NULL OR profiles.categories @> ARRAY[$4])
       AND ($5::text IS NULL OR profiles.services @> ARRAY[$5])
       AND ($6::text IS NULL OR profiles.quality_level = $6)
       AND ($7::text IS NULL OR EXISTS (
         SELECT FROM work_modes WHERE business_id = businesses.id AND kind = $7
       ))
       AND ($8::text IS NULL OR businesses.id IN (
         SELECT id FROM businesses WHERE matches_pattern(name, $8) OR matches_pattern(city, $8)
         UNION ALL SELECT business_id FROM sites WHERE matches_pattern(city, $8)
         UNION ALL SELECT business_id FROM certificates WHERE matches_pattern(name, $8)
         UNION ALL SELECT business_id FROM profiles
           WHERE matches_pattern(description_en, $8) OR matches_pattern(description_zh, $8)
             OR categories && $9 OR services && $10
       ))
     ORDER BY lower(businesses.name), businesses.id
     LIMIT $11`,
    [
      filter.status,
      filter.after?.[0],
      filter.after?.[1],
      filter.category,
      filter.service,
      filter.qualityLevel,
      filter.workMode,
      filter.search === '' ? null : buildContainsPattern(filter.search),
      filter.searchedCodes.categories,
      filter.searchedCodes.services,
      filter.limit + 1,
    ],
    {customPlan: true},
  );
}

export function selectSupplier(database: Database, businessId: string) {
  return database.queryOptionalRow<Supplier>(
    `SELECT ${SUPPLIER_COLUMNS} FROM businesses WHERE id = $1 AND status <> 'draft'`,
    [businessId],
  );
}
