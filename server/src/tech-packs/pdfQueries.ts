import type {Database} from '../platform/database/database';

export async function selectPdfKey(database: Database, contentHash: string, createdAfter: Date) {
  const row = await database.queryOptionalRow<{storageKey: string}>(
    'SELECT storage_key FROM tech_pack_pdfs WHERE content_hash = $1 AND created_at > $2 LIMIT 1',
    [contentHash, createdAfter],
  );
  return row?.storageKey;
}

export function insertPdf(database: Database, storageKey: string, contentHash: string, now: Date) {
  return database.execute(
    'INSERT INTO tech_pack_pdfs (storage_key, content_hash, created_at) VALUES ($1, $2, $3)',
    [storageKey, contentHash, now],
  );
}

export function deletePdfsBefore(database: Database, cutoff: Date) {
  return database.queryRows<{storageKey: string}>(
    'DELETE FROM tech_pack_pdfs WHERE created_at < $1 RETURNING storage_key',
    [cutoff],
  );
}
