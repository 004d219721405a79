-- Each order in production, with its winner's progress and any tech pack version that awaits acknowledgement.
CREATE VIEW computed_production_orders AS
SELECT orders.id AS order_id, threads.id AS thread_id, threads.business_id, orders.due_date,
  progress.current_step, progress.current_step_date, progress.earliest_ship_date,
  pending.version AS unacknowledged_version, pending.since AS unacknowledged_since
FROM orders
JOIN threads ON threads.order_id = orders.id AND threads.offer_state = 'accepted'
JOIN step_progress progress ON progress.thread_id = threads.id
LEFT JOIN LATERAL (
  SELECT version, greatest(published_at, threads.accepted_at) AS since FROM thread_tech_packs
  WHERE thread_id = threads.id AND acknowledged_version IS DISTINCT FROM version
) AS pending ON true
WHERE orders.status IN ('accepted', 'in_progress');

-- An indexed copy of that view, so that the late orders are found without reading the others.
-- refreshProductionOrder rewrites an order's row.
CREATE TABLE production_orders (LIKE computed_production_orders, PRIMARY KEY (order_id));
CREATE INDEX ON production_orders (business_id);
CREATE INDEX ON production_orders (current_step_date);
CREATE INDEX ON production_orders (due_date) WHERE earliest_ship_date > due_date;
CREATE INDEX ON production_orders (unacknowledged_since) WHERE unacknowledged_since IS NOT NULL;
