import type {MeasuredValue, SampleRound} from '@seamlane/contract/samples';
import type {Database} from '../platform/database/database';

interface NewRound {
  id: string;
  threadId: string;
  number: number;
  courierNumber: string;
  measurements: MeasuredValue[];
  techPackVersion?: number;
}

export function insertRound(database: Database, round: NewRound, now: Date) {
  const {id, threadId, number, courierNumber, measurements, techPackVersion} = round;
  return database.execute(
    `INSERT INTO sample_rounds
       (id, thread_id, business_id, number, courier_number, measurements, tech_pack_version, submitted_at)
     VALUES ($1, $2, (SELECT business_id FROM threads WHERE id = $2), $3, $4, $5, $6, $7)`,
    [id, threadId, number, courierNumber, JSON.stringify(measurements), techPackVersion, now],
  );
}

/** Updates each thread's one submitted or approved round. */
export function updateCurrentRounds(
  database: Database,
  threadIds: string[],
  status: SampleRound['status'],
  decision: {userId: string; at: Date; comment: string} | null,
) {
  return database.execute(
    `UPDATE sample_rounds SET status = $2, decided_by = $3, decided_at = $4, comment = $5
     WHERE thread_id = ANY ($1) AND status IN ('submitted', 'approved')`,
    [threadIds, status, decision?.userId, decision?.at, decision?.comment],
  );
}
