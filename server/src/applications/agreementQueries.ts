import type {Agreement, AgreementRevision} from '@seamlane/contract/applications';
import type {Database} from '../platform/database/database';

/** Selects `version`, or the current agreement when it is omitted. */
export function selectAgreement(database: Database, version?: number) {
  return database.queryOptionalRow<Agreement>(
    `SELECT version, json_build_object('en', text_en, 'zh', text_zh) AS text, published_at
     FROM agreements WHERE version = coalesce($1, (SELECT max(version) FROM agreements))`,
    [version],
  );
}

/** Returns undefined when `baseVersion` is not the current version. */
export function insertAgreement(
  database: Database,
  {baseVersion, text}: AgreementRevision,
  publisherId: string,
  now: Date,
) {
  return database.queryOptionalRow<Agreement>(
    `INSERT INTO agreements (version, text_en, text_zh, publisher_id, published_at)
     SELECT version + 1, $2, $3, $4, $5 FROM agreements WHERE version = $1
     ON CONFLICT (version) DO NOTHING
     RETURNING version, json_build_object('en', text_en, 'zh', text_zh) AS text, published_at`,
    [baseVersion, text.en, text.zh, publisherId, now],
  );
}
