import type {Database} from '../platform/database/database';

/** Returns each `ExportedItem` as JSON text, which only the child process parses. */
export function selectItemJsons(database: Database, businessId: string): Promise<string[]> {
  return database.queryColumn<string>(
    `SELECT json_build_object(
       'style', style_number, 'name', name, 'category', category, 'unit', unit,
       'variants', ARRAY(
         SELECT json_build_object('colour', colour, 'size', size, 'qty', qty)
         FROM stock_variants WHERE item_id = items.id ORDER BY position
       )
     )::text AS json
     FROM stock_items items WHERE business_id = $1 AND archived_at IS NULL ORDER BY style_key`,
    [businessId],
  );
}
