CREATE INDEX ON threads (business_id, accepted_at) WHERE accepted_at IS NOT NULL;
CREATE INDEX threads_responded ON threads (business_id, sent_at) WHERE responded_at IS NOT NULL;
CREATE INDEX threads_decided ON threads (business_id, sent_at)
  WHERE offer_state IN ('accepted', 'released', 'declined', 'expired');
CREATE INDEX ON threads (order_id) WHERE section = 'offered';
CREATE INDEX ON threads (paused_at) WHERE offer_state = 'asked';
CREATE INDEX ON orders (winner_business_id, shipped_at) INCLUDE (due_date) WHERE status IN ('shipped', 'closed');
CREATE INDEX ON sessions (created_at, id) WHERE api_key_name IS NOT NULL;
