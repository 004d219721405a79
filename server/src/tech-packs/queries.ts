import type {OrderStatus, Unit} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import type {
  TechPackAcknowledgement,
  TechPackContent,
  TechPackDraft,
  TechPackStatus,
  TechPackVersion,
} from '@seamlane/contract/tech-packs';
import {buildContainsPattern, type Database} from '../platform/database/database';

export interface TechPackOrder {
  reference: string;
  title: string;
  status: OrderStatus;
  quantity: number;
  unit: Unit;
  dueDate: string;
  picture: StoredFile | null;
}

export function selectOrder(database: Database, orderId: string) {
  return database.queryOptionalRow<TechPackOrder>(
    `SELECT reference, title, status, quantity, unit, due_date, get_file_json(picture_file_id) AS picture
     FROM orders WHERE id = $1`,
    [orderId],
  );
}

export function selectOrdersWithDraft(
  database: Database,
  search: string,
  excludedOrderId?: string,
) {
  return database.queryRows<{orderId: string; reference: string; title: string}>(
    `SELECT order_id, reference, title FROM orders JOIN tech_pack_drafts ON order_id = orders.id
     WHERE matches_pattern(search_text, $1) AND order_id IS DISTINCT FROM $2
     ORDER BY number DESC LIMIT 10`,
    [buildContainsPattern(search), excludedOrderId],
    {customPlan: true},
  );
}

export function selectDraft(database: Database, orderId: string) {
  return database.queryOptionalRow<TechPackDraft>(
    `SELECT revision, content, updated_at, users.name AS updated_by_name
     FROM tech_pack_drafts JOIN users ON users.id = updated_by WHERE order_id = $1`,
    [orderId],
  );
}

export async function selectDraftId(database: Database, orderId: string) {
  const row = await database.queryOptionalRow<{id: string}>(
    'SELECT id FROM tech_pack_drafts WHERE order_id = $1',
    [orderId],
  );
  return row?.id;
}

export function upsertDraft(
  database: Database,
  draft: {id: string; orderId: string; content: TechPackContent; userId: string},
  now: Date,
) {
  return database.execute(
    `INSERT INTO tech_pack_drafts (id, order_id, revision, content, updated_by, updated_at)
     VALUES ($1, $2, 1, $3, $4, $5)
     ON CONFLICT (order_id) DO UPDATE
       SET revision = tech_pack_drafts.revision + 1, content = $3, updated_by = $4, updated_at = $5`,
    [draft.id, draft.orderId, JSON.stringify(draft.content), draft.userId, now],
  );
}

export function selectLatestVersion(database: Database, orderId: string) {
  return database.queryOptionalRow<TechPackVersion>(
    `SELECT version, note, published_at, content FROM tech_pack_versions
     WHERE order_id = $1 ORDER BY version DESC LIMIT 1`,
    [orderId],
  );
}

export function selectVersion(database: Database, orderId: string, version: number) {
  return database.queryOptionalRow<TechPackVersion>(
    `SELECT version, note, published_at, content FROM tech_pack_versions
     WHERE order_id = $1 AND version = $2`,
    [orderId, version],
  );
}

/** Selects the version that was current when the thread was offered, or else the first one. */
export async function selectOfferedVersionNumber(database: Database, threadId: string) {
  const {version} = await database.queryRow<{version: number}>(
    `SELECT coalesce(max(version), 1) AS version
     FROM threads JOIN tech_pack_versions USING (order_id)
     WHERE threads.id = $1 AND published_at <= threads.sent_at`,
    [threadId],
  );
  return version;
}

export function selectVersionSummaries(database: Database, orderId: string) {
  return database.queryRows<TechPackStatus['versions'][number]>(
    `SELECT version, note, published_at, users.name AS published_by_name
     FROM tech_pack_versions JOIN users ON users.id = published_by
     WHERE order_id = $1 ORDER BY version DESC LIMIT 100`,
    [orderId],
  );
}

export function insertVersion(
  database: Database,
  row: {orderId: string; version: number; content: TechPackContent; note: string; userId: string},
  now: Date,
) {
  return database.queryRow<{id: string}>(
    `INSERT INTO tech_pack_versions (order_id, version, content, note, published_by, published_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [row.orderId, row.version, JSON.stringify(row.content), row.note, row.userId, now],
  );
}

export function selectAcknowledgement(database: Database, threadId: string) {
  return database.queryOptionalRow<TechPackAcknowledgement>(
    `SELECT version, acknowledged_at, users.name AS user_name
     FROM tech_pack_acknowledgements JOIN users ON users.id = user_id
     WHERE thread_id = $1 ORDER BY version DESC LIMIT 1`,
    [threadId],
  );
}

/** Returns false when the thread has already acknowledged `version`. */
export async function insertAcknowledgement(
  database: Database,
  {threadId, version, userId}: {threadId: string; version: number; userId: string},
  now: Date,
) {
  const rowCount = await database.execute(
    `INSERT INTO tech_pack_acknowledgements (thread_id, version, user_id, acknowledged_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [threadId, version, userId, now],
  );
  return rowCount > 0;
}

/** Suppliers that are furthest behind come first. */
export function selectSupplierStatuses(database: Database, orderId: string) {
  return database.queryRows<TechPackStatus['suppliers'][number]>(
    `SELECT thread_id, businesses.name AS business_name,
       CASE WHEN acknowledged_version IS NOT NULL THEN json_build_object(
         'version', acknowledged_version, 'userName', users.name, 'acknowledgedAt', acknowledged_at
       ) END AS acknowledgement
     FROM thread_tech_packs
     JOIN businesses ON businesses.id = business_id
     LEFT JOIN users ON users.id = acknowledged_by
     WHERE order_id = $1 ORDER BY acknowledged_version NULLS FIRST, businesses.name`,
    [orderId],
  );
}

/** Selects the threads that can read the order's published tech pack, each with its viewers. */
export function selectReaderThreads(database: Database, orderId: string) {
  return database.queryRows<{threadId: string; userIds: string[]}>(
    `SELECT thread_id, ARRAY(
       SELECT user_id FROM thread_viewers WHERE thread_viewers.thread_id = thread_tech_packs.thread_id
     ) AS user_ids
     FROM thread_tech_packs WHERE order_id = $1`,
    [orderId],
  );
}

export function selectActiveTechPacks(database: Database, businessId: string, userId: string) {
  return database.queryRows<{threadId: string; version: number}>(
    `SELECT thread_id, version
     FROM threads
     JOIN thread_tech_packs ON thread_id = threads.id
     WHERE threads.business_id = $1 AND threads.section = 'active'
       AND EXISTS (SELECT FROM thread_viewers WHERE thread_id = threads.id AND user_id = $2)
     ORDER BY threads.listed_at DESC LIMIT 50`,
    [businessId, userId],
  );
}
