import {canReadTechPack, OFFER_STATES} from '@seamlane/contract';
import type {StoredFile} from '@seamlane/contract/files';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import type {Database} from '../platform/database/database';
import type {PreparedFile} from './prepareUpload';

/**
 * A record that refers to files, and who can fetch them through it. Staff are part of every
 * audience except `owner`.
 *
 * - `thread`: the viewers of the thread `audienceId`
 * - `order`: the viewers of the threads that show the order version `audienceId`
 * - `tech_pack`: the viewers of the live and accepted threads of the order `audienceId`
 * - `business`, `owner`: all members, or only the owner, of the business `audienceId`
 */
export type FileHolder = {recordId: string} & (
  | {audience: 'thread' | 'order' | 'tech_pack' | 'business' | 'owner'; audienceId: string}
  | {audience: 'office'; audienceId?: undefined}
);

export async function insertFile(
  database: Database,
  file: PreparedFile & {id: string; uploaderId: string},
  now: Date,
) {
  await database.execute(
    `INSERT INTO files
       (id, uploader_id, kind, name, media_type, byte_count, width, height, created_at, unlinked_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9)`,
    [
      file.id,
      file.uploaderId,
      file.kind,
      file.name,
      file.mediaType,
      file.byteCount,
      file.width,
      file.height,
      now,
    ],
  );
}

/** Selects those of `fileIds` that `actor` can fetch: through a record, or as their own unlinked upload. */
export function selectReadableFiles(database: Database, actor: Actor, fileIds: string[]) {
  return database.queryColumn<StoredFile>(
    `SELECT get_file_json(id) AS file FROM files
     WHERE id = ANY($1) AND (uploader_id = $2 AND unlinked_at IS NOT NULL OR EXISTS (
       SELECT FROM file_links WHERE file_id = files.id AND CASE
         WHEN $3 THEN audience <> 'owner'
         WHEN audience = 'business' THEN audience_id = $4
         WHEN audience = 'owner' THEN audience_id = $4 AND $5
         WHEN audience = 'thread' THEN EXISTS (
           SELECT FROM thread_viewers WHERE thread_id = audience_id AND user_id = $2
         )
         WHEN audience = 'order' THEN EXISTS (
           SELECT FROM thread_viewers WHERE order_version_id = audience_id AND user_id = $2
         )
         WHEN audience = 'tech_pack' THEN EXISTS (
           SELECT FROM thread_viewers WHERE order_id = audience_id AND user_id = $2 AND offer_state = ANY($6)
         )
       END
     ))`,
    [
      fileIds,
      actor.userId,
      isOfficeActor(actor),
      actor.businessId,
      actor.role === 'owner',
      OFFER_STATES.filter(canReadTechPack),
    ],
  );
}

/** Locks the holder's current files and `fileIds` against cleanup, and returns all their ids. */
export function lockHolderFiles(database: Database, holder: FileHolder, fileIds: string[]) {
  return database.queryColumn<string>(
    `SELECT id FROM files
     WHERE id = ANY($3::uuid[] || ARRAY(SELECT file_id FROM file_links WHERE record_id = $1 AND audience = $2))
     ORDER BY id FOR NO KEY UPDATE`,
    [holder.recordId, holder.audience, fileIds],
  );
}

export function replaceFileLinks(database: Database, holder: FileHolder, fileIds: string[]) {
  return database.execute(
    `WITH removed AS (
       DELETE FROM file_links WHERE record_id = $1 AND audience = $2 AND file_id <> ALL($4)
     )
     INSERT INTO file_links (record_id, audience, audience_id, file_id)
     SELECT $1, $2, $3, unnest($4::uuid[]) ON CONFLICT DO NOTHING`,
    [holder.recordId, holder.audience, holder.audienceId, fileIds],
  );
}

export function deleteFileLinks(database: Database, recordIds: string[]) {
  return database.queryColumn<string>(
    'DELETE FROM file_links WHERE record_id = ANY($1) RETURNING file_id',
    [recordIds],
  );
}

export function updateUnlinkedTimes(database: Database, fileIds: string[], now: Date) {
  return database.execute(
    `UPDATE files SET unlinked_at = CASE
       WHEN NOT EXISTS (SELECT FROM file_links WHERE file_id = files.id) THEN $2::timestamptz
     END
     WHERE id = ANY($1)`,
    [fileIds, now],
  );
}

export function deleteOneUnlinkedFile(database: Database, cutoff: Date) {
  return database.queryOptionalRow<{id: string}>(
    `DELETE FROM files
     WHERE id = (SELECT id FROM files WHERE unlinked_at < $1 LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id`,
    [cutoff],
  );
}
