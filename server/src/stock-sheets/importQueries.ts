import type {CodedError, Currency} from '@seamlane/contract';
import type {ImportEntry, ImportOutcome, ImportSummary} from '@seamlane/contract/stock-sheets';
import type {Database} from '../platform/database/database';
import type {StockCount} from '../stock/ledgerQueries';

export interface ImportRow {
  id: string;
  businessId: string;
  fileId: string;
  previewedAt: string | null;
  appliedAt: string | null;
}

export function insertImport(database: Database, businessId: string, fileId: string) {
  return database.queryRow<{id: string}>(
    'INSERT INTO stock_imports (business_id, file_id) VALUES ($1, $2) RETURNING id',
    [businessId, fileId],
  );
}

export function selectImport(database: Database, businessId: string, importId: string) {
  return database.queryOptionalRow<ImportRow>(
    `SELECT id, business_id, file_id, previewed_at, applied_at
     FROM stock_imports WHERE business_id = $1 AND id = $2`,
    [businessId, importId],
  );
}

/** Serializes a business's imports: two of them could otherwise deadlock on the same new styles. */
export function lockBusinessImports(database: Database, businessId: string) {
  return database.execute(
    `SELECT pg_advisory_xact_lock(hashtextextended('stock_import:' || $1, 0))`,
    [businessId],
  );
}

export function updatePreviewedAt(database: Database, importId: string, now: Date) {
  return database.execute('UPDATE stock_imports SET previewed_at = $2 WHERE id = $1', [
    importId,
    now,
  ]);
}

export function updateAppliedAt(database: Database, importId: string, now: Date) {
  return database.execute('UPDATE stock_imports SET applied_at = $2 WHERE id = $1', [
    importId,
    now,
  ]);
}

export function deleteEntries(database: Database, importId: string) {
  return database.execute('DELETE FROM stock_import_entries WHERE import_id = $1', [importId]);
}

/** Inserts a JSON array of entries. Each readable one is `new` until `updateOutcomes` compares it. */
export function insertEntries(
  database: Database,
  importId: string,
  entriesJson: string,
  defaultCurrency: Currency,
) {
  return database.execute(
    `INSERT INTO stock_import_entries (import_id, position, outcome, sheet_name, row_number, style,
       colour, size, qty, fault, exported_at, name, category, unit, price, currency)
     SELECT $1, position, CASE WHEN fault IS NULL THEN 'new' ELSE 'faulty' END, "sheetName", "rowNumber",
       style, colour, size, qty, fault, "exportedAt", name, category, unit, price, coalesce(currency, $3)
     FROM json_to_recordset($2) AS entry (position integer, "sheetName" text, "rowNumber" integer,
       style text, colour text, size text, qty integer, fault jsonb, "exportedAt" timestamptz,
       name text, category text, unit text, price numeric, currency text)`,
    [importId, entriesJson, defaultCurrency],
  );
}

/** The quantity on hand and the outcome for the current row of `entries`, with the parameters of `updateOutcomes`. */
const SELECT_COMPARISON = `
  SELECT variants.qty, CASE
    WHEN variants.id IS NULL THEN 'new'
    WHEN variants.qty = entries.qty THEN 'unchanged'
    WHEN variants.changed_at > imports.previewed_at THEN 'conflict'
    WHEN variants.changed_at > entries.exported_at AND NOT $3 THEN 'conflict'
    ELSE 'changed'
  END
  FROM (SELECT) AS always_one_row
  LEFT JOIN stock_variants variants
    ON variants.item_id = ((SELECT get_stock_item_ids_by_style($2)) ->> lower(entries.style))::uuid
    AND lower(variants.colour) = lower(entries.colour) AND lower(variants.size) = lower(entries.size)`;

/**
 * Compares each readable entry with the stock on hand. A variant that changed after the preview is
 * always a conflict. One that changed after the export is a conflict unless `ignoreExportTime`.
 */
export function updateOutcomes(
  database: Database,
  stockImport: ImportRow,
  ignoreExportTime: boolean,
) {
  return database.execute(
    `UPDATE stock_import_entries entries SET (current_qty, outcome) = (${SELECT_COMPARISON})
     FROM stock_imports imports
     WHERE imports.id = $1 AND entries.import_id = $1 AND entries.outcome <> 'faulty' AND (
       SELECT (qty, outcome) IS DISTINCT FROM (entries.current_qty, entries.outcome)
       FROM (${SELECT_COMPARISON}) AS comparison (qty, outcome)
     )`,
    [stockImport.id, stockImport.businessId, ignoreExportTime],
  );
}

/** Marks as faulty the new variants of each style that would have more than `maxVariantCount`. */
export function rejectOversizedStyles(
  database: Database,
  stockImport: ImportRow,
  maxVariantCount: number,
  fault: CodedError,
) {
  return database.execute(
    `UPDATE stock_import_entries SET outcome = 'faulty', fault = $4
     WHERE import_id = $1 AND outcome = 'new' AND lower(style) = ANY (ARRAY(
       SELECT added.style_key
       FROM (
         SELECT lower(style) AS style_key, count(*) AS variant_count FROM stock_import_entries
         WHERE import_id = $1 AND outcome = 'new' GROUP BY 1
       ) added
       WHERE added.variant_count + (
         SELECT count(*) FROM stock_variants
         WHERE item_id = ((SELECT get_stock_item_ids_by_style($2)) ->> added.style_key)::uuid
       ) > $3
     ))`,
    [stockImport.id, stockImport.businessId, maxVariantCount, fault],
  );
}

export async function selectSummary(database: Database, importId: string): Promise<ImportSummary> {
  const counts = await database.queryRow<ImportSummary['counts']>(
    `SELECT count(*) FILTER (WHERE outcome = 'faulty') AS faulty,
       count(*) FILTER (WHERE outcome = 'conflict') AS conflict,
       count(*) FILTER (WHERE outcome = 'changed') AS changed,
       count(*) FILTER (WHERE outcome = 'new') AS new,
       count(*) FILTER (WHERE outcome = 'unchanged') AS unchanged
     FROM stock_import_entries WHERE import_id = $1`,
    [importId],
  );
  return {counts};
}

export function selectEntries(
  database: Database,
  importId: string,
  {
    outcome,
    afterPosition = -1,
    limit,
  }: {outcome: ImportOutcome; afterPosition?: number; limit: number},
) {
  return database.queryRows<ImportEntry>(
    `SELECT position, outcome, sheet_name, row_number, style, name, colour, size, qty, current_qty,
       price, currency, fault
     FROM stock_import_entries WHERE import_id = $1 AND outcome = $2 AND position > $3
     ORDER BY position LIMIT $4`,
    [importId, outcome, afterPosition, limit],
  );
}

/** Creates the styles that do not exist. Each detail comes from the style's first row that has it. */
export function insertNewItems(database: Database, stockImport: ImportRow, now: Date) {
  return database.execute(
    `INSERT INTO stock_items (business_id, style_number, name, category, unit, currency, price_tiers, created_at)
     SELECT $2, styles[1], coalesce(names[1], ''), categories[1], coalesce(units[1], 'pcs'), currencies[1],
       CASE WHEN prices[1] IS NULL THEN '[]'
         ELSE jsonb_build_array(jsonb_build_object('minQty', 1, 'unitPrice', prices[1]::text)) END,
       $3
     FROM (
       SELECT array_agg(style ORDER BY position) AS styles,
         array_agg(name ORDER BY name IS NULL, position) AS names,
         array_agg(category ORDER BY category IS NULL, position) AS categories,
         array_agg(unit ORDER BY unit IS NULL, position) AS units,
         array_agg(price ORDER BY price IS NULL, position) AS prices,
         array_agg(currency ORDER BY price IS NULL, position) AS currencies
       FROM stock_import_entries WHERE import_id = $1 AND outcome = 'new' GROUP BY lower(style)
     ) details
     ON CONFLICT (business_id, style_key) WHERE archived_at IS NULL DO NOTHING`,
    [stockImport.id, stockImport.businessId, now],
  );
}

/**
 * Selects the counts to record, as one array for each item. An unchanged quantity renews its item's
 * confirmation date, unless it only repeats an export.
 */
export function selectCountsByItem(database: Database, stockImport: ImportRow) {
  return database.queryColumn<StockCount[]>(
    `SELECT json_agg(json_build_object(
       'itemId', (SELECT get_stock_item_ids_by_style($2)) ->> lower(style),
       'colour', colour, 'size', size, 'qty', qty
     ) ORDER BY position) AS counts
     FROM stock_import_entries
     WHERE import_id = $1 AND (outcome IN ('new', 'changed') OR (outcome = 'unchanged' AND exported_at IS NULL))
     GROUP BY lower(style)`,
    [stockImport.id, stockImport.businessId],
  );
}
