CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  reference text GENERATED ALWAYS AS ('SL-' || number::text) STORED,
  title text NOT NULL,
  search_text text GENERATED ALWAYS AS ('SL-' || number::text || ' ' || title) STORED,
  kind text NOT NULL CHECK (kind IN ('custom', 'catalog')),
  category text NOT NULL,
  work_mode text NOT NULL,
  brief text NOT NULL DEFAULT '',
  quantity integer NOT NULL CHECK (quantity > 0),
  unit quantity_unit NOT NULL DEFAULT 'pcs',
  -- An array of {size, colour, qty}.
  breakdown jsonb NOT NULL DEFAULT '[]',
  due_date date NOT NULL,
  target_price price NOT NULL,
  currency currency_code NOT NULL,
  price_basis price_basis NOT NULL DEFAULT 1,
  -- Deferred, so that an unknown file is refused by the access check that follows the insert.
  picture_file_id uuid REFERENCES files DEFERRABLE INITIALLY DEFERRED,
  -- Set when the order was made from a stock item, whose photo and price no other business may see.
  exclusive_business_id uuid REFERENCES businesses,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'offered', 'accepted', 'in_progress', 'shipped', 'closed', 'cancelled')),
  winner_business_id uuid REFERENCES businesses,
  staff_owner_id uuid NOT NULL REFERENCES users,
  cancel_reason text,
  created_at timestamptz NOT NULL,
  shipped_at timestamptz,
  CHECK (status = 'cancelled' OR (status IN ('draft', 'offered')) = (winner_business_id IS NULL)),
  CHECK ((status = 'cancelled') = (cancel_reason IS NOT NULL))
);
CREATE INDEX ON orders (due_date, number);
CREATE INDEX ON orders (quantity, number);
CREATE INDEX ON orders (status, number);
CREATE INDEX ON orders (status, due_date, number);
CREATE INDEX ON orders (kind, number);
CREATE INDEX ON orders (category, number);
CREATE INDEX ON orders (staff_owner_id, number);
CREATE INDEX ON orders (staff_owner_id, due_date, number);
CREATE INDEX ON orders (winner_business_id, number);
CREATE INDEX ON orders USING gin (search_text gin_trgm_ops);
CREATE INDEX ON orders USING gin (list_characters(search_text));

-- A copy of an order from before a change, for the offers that had ended by then. Its columns follow those of orders.
CREATE TABLE order_snapshots (
  version_id uuid PRIMARY KEY,
  LIKE orders,
  FOREIGN KEY (id) REFERENCES orders
);
CREATE INDEX ON order_snapshots USING gin (search_text gin_trgm_ops);
CREATE INDEX ON order_snapshots USING gin (list_characters(search_text));

CREATE VIEW order_versions AS
SELECT id AS version_id, * FROM orders UNION ALL SELECT * FROM order_snapshots;

-- One order offered to one business. Everything that a supplier sees of an order belongs to a thread.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  business_id uuid NOT NULL REFERENCES businesses,
  offer_state text NOT NULL DEFAULT 'open' CHECK (
    offer_state IN ('open', 'asked', 'accepted', 'declined', 'lost', 'expired', 'released', 'withdrawn')
  ),
  sent_at timestamptz NOT NULL,
  deadline timestamptz NOT NULL,
  paused_at timestamptz,
  paused_total_s integer NOT NULL DEFAULT 0 CHECK (paused_total_s >= 0),
  -- The supplier's first Accept, Decline or Ask since sent_at.
  responded_at timestamptz,
  decline_reason text,
  release_reason text,
  accepted_at timestamptz,
  -- When the offer ended, or the accepted order was closed or cancelled.
  ended_at timestamptz,
  -- Set on an ended offer when its order changes, because later terms concern only its rivals.
  order_snapshot_id uuid REFERENCES order_snapshots,
  order_version_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(order_snapshot_id, order_id)) STORED,
  expiry_warned_at timestamptz,
  reminded_at timestamptz,
  -- The list of the supplier's Orders tab that holds the thread, and when the thread entered it.
  section text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN offer_state IN ('open', 'asked') THEN 'offered'
      WHEN offer_state = 'accepted' AND ended_at IS NULL THEN 'active'
      ELSE 'closed'
    END
  ) STORED,
  listed_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(ended_at, accepted_at, sent_at)) STORED,
  UNIQUE (order_id, business_id),
  CHECK ((offer_state = 'asked') = (paused_at IS NOT NULL)),
  CHECK ((offer_state = 'declined') = (decline_reason IS NOT NULL))
);
CREATE UNIQUE INDEX threads_one_winner_per_order ON threads (order_id) WHERE offer_state = 'accepted';
CREATE INDEX ON threads (order_version_id, business_id);
CREATE INDEX ON threads (business_id, section, listed_at, id);
CREATE INDEX ON threads (deadline) WHERE offer_state = 'open';
