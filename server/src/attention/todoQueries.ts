import {
  MAX_TODOS,
  OFFER_TODO_HOURS,
  STEP_TODO_DAYS,
  type Todo,
  type TodoKind,
} from '@seamlane/contract/attention';
import {EXPIRES_AT} from '../offers/queries';
import type {SupplierActor} from '../platform/auth/actor';
import type {Database} from '../platform/database/database';

/** Selects the to-dos of the threads that `actor` can read, in the order of `kinds`, then earliest first. */
export function selectTodos(
  database: Database,
  actor: SupplierActor,
  kinds: TodoKind[],
  now: Date,
) {
  return database.queryColumn<Todo>(
    `WITH live_threads AS (
       SELECT thread_id, offer_state, sent_at, ${EXPIRES_AT} AS expires_at,
         jsonb_build_object('threadId', thread_id, 'reference', reference, 'title', title) AS heading
       FROM thread_viewers JOIN orders ON orders.id = order_id
       WHERE user_id = $1 AND business_id = $2 AND section IN ('offered', 'active') AND status <> 'shipped'
     ),
     todos (kind, sort_time, fields) AS (
       SELECT 'offer', expires_at, heading || jsonb_build_object('expiresAt', expires_at)
       FROM live_threads
       WHERE offer_state = 'open' AND expires_at > $3 AND expires_at <= $3 + interval '${OFFER_TODO_HOURS} hours'
       UNION ALL
       SELECT 'stock_requests', min(created_at), jsonb_build_object('count', count(*))
       FROM stock_requests WHERE business_id = $2 AND is_open HAVING count(*) > 0
       UNION ALL
       SELECT 'price_request', min(created_at), heading
       FROM live_threads JOIN price_requests USING (thread_id) WHERE answered_at IS NULL GROUP BY heading
       UNION ALL
       SELECT 'tech_pack', published_at, heading || jsonb_build_object('version', version)
       FROM live_threads JOIN thread_tech_packs USING (thread_id, offer_state)
       WHERE acknowledged_version IS DISTINCT FROM version AND (offer_state = 'accepted' OR published_at > sent_at)
       UNION ALL
       SELECT 'step', current_step_date, heading || jsonb_build_object('step', current_step, 'date', current_step_date)
       FROM live_threads JOIN step_progress USING (thread_id)
       WHERE offer_state = 'accepted' AND current_step <> 'sample_approval' AND current_step_date <= (
         SELECT ($3 AT TIME ZONE time_zone)::date + ${STEP_TODO_DAYS} FROM businesses WHERE id = $2
       )
       UNION ALL
       SELECT 'profile', NULL, '{}' WHERE NOT EXISTS (
         SELECT FROM profiles JOIN work_modes USING (business_id) WHERE business_id = $2 AND categories <> '{}'
       )
     )
     SELECT fields || jsonb_build_object('kind', kind) FROM todos
     WHERE kind = ANY ($4) ORDER BY array_position($4, kind), sort_time, fields LIMIT ${MAX_TODOS}`,
    [actor.userId, actor.businessId, now, kinds],
  );
}
