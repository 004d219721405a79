import type {DraftFile, ReadFailure, Reading} from '@seamlane/contract/ai-fill';
import type {StoredFile} from '@seamlane/contract/files';
import type {Database} from '../platform/database/database';

export interface DraftFileKey {
  draftId: string;
  position: number;
}

export interface DraftFileRow extends DraftFile {
  reading: Reading | null;
}

export interface ReadOutcome {
  reading?: Reading;
  pageCount?: number;
  failureCode?: ReadFailure;
}

export function insertDraft(
  database: Database,
  draft: {businessId: string; fileIds: string[]; deadline: Date},
) {
  return database.queryRow<{draftId: string}>(
    `WITH draft AS (INSERT INTO ai_drafts (business_id, deadline) VALUES ($1, $2) RETURNING id)
     INSERT INTO ai_draft_files (draft_id, file_id, position)
     SELECT draft.id, entry.* FROM draft, unnest($3::uuid[]) WITH ORDINALITY AS entry
     RETURNING draft_id`,
    [draft.businessId, draft.deadline, draft.fileIds],
  );
}

export function selectDraft(database: Database, businessId: string) {
  return database.queryOptionalRow<{id: string; files: DraftFileRow[]}>(
    `SELECT id, (
       SELECT json_agg(json_build_object(
         'file', get_file_json(file_id), 'status', status, 'failureCode', failure_code,
         'pageCount', page_count, 'reading', reading
       ) ORDER BY position)
       FROM ai_draft_files WHERE draft_id = ai_drafts.id
     ) AS files
     FROM ai_drafts WHERE business_id = $1`,
    [businessId],
  );
}

export function deleteDraft(database: Database, businessId: string) {
  return database.execute('DELETE FROM ai_drafts WHERE business_id = $1', [businessId]);
}

export function updateDeadline(database: Database, draftId: string, deadline: Date) {
  return database.execute('UPDATE ai_drafts SET deadline = $2 WHERE id = $1', [draftId, deadline]);
}

/** Marks a waiting file as being read. Returns undefined when there is no such file. */
export function claimFile(database: Database, {draftId, position}: DraftFileKey) {
  return database.queryOptionalRow<{file: StoredFile}>(
    `UPDATE ai_draft_files SET status = 'reading'
     WHERE draft_id = $1 AND position = $2 AND status = 'waiting'
     RETURNING get_file_json(file_id) AS file`,
    [draftId, position],
  );
}

export function updateFileOutcome(database: Database, key: DraftFileKey, outcome: ReadOutcome) {
  return database.execute(
    `UPDATE ai_draft_files SET status = $3, reading = $4, page_count = $5, failure_code = $6
     WHERE draft_id = $1 AND position = $2 AND status = 'reading'`,
    [
      key.draftId,
      key.position,
      outcome.reading ? 'read' : 'failed',
      outcome.reading,
      outcome.pageCount,
      outcome.failureCode,
    ],
  );
}

export function failOverdueFiles(database: Database, now: Date) {
  return database.execute(
    `UPDATE ai_draft_files SET status = 'failed', failure_code = 'reading_interrupted'
     FROM ai_drafts
     WHERE ai_drafts.id = draft_id AND status IN ('waiting', 'reading') AND deadline <= $1`,
    [now],
  );
}
