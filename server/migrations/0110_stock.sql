-- array_to_string is only STABLE in general, but is immutable for text[].
CREATE FUNCTION build_stock_search_text(style_number text, name text, colours text[]) RETURNS text
LANGUAGE sql IMMUTABLE RETURN lower(normalize(array_to_string(ARRAY[style_number, name] || colours, ' '), NFKC));

CREATE TABLE stock_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  style_number text NOT NULL CHECK (style_number <> ''),
  style_key text GENERATED ALWAYS AS (lower(style_number)) STORED,
  name text NOT NULL DEFAULT '',
  category text,
  unit quantity_unit NOT NULL DEFAULT 'pcs',
  photo_file_ids uuid[] NOT NULL DEFAULT '{}',
  currency currency_code NOT NULL DEFAULT 'USD',
  price_basis price_basis NOT NULL DEFAULT 1,
  -- An array of {minQty, unitPrice}, by increasing minQty.
  price_tiers jsonb NOT NULL DEFAULT '[]',
  -- on_hand, colours and sizes summarize stock_variants, so that a search reads no variant.
  on_hand bigint NOT NULL DEFAULT 0,
  colours text[] NOT NULL DEFAULT '{}',
  sizes text[] NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (build_stock_search_text(style_number, name, colours)) STORED,
  last_confirmed_at timestamptz,
  created_at timestamptz NOT NULL,
  archived_at timestamptz
);
CREATE UNIQUE INDEX stock_items_unique_style ON stock_items (business_id, style_key) WHERE archived_at IS NULL;
CREATE INDEX ON stock_items (business_id, style_key, id);
CREATE INDEX ON stock_items (style_key, id) WHERE archived_at IS NULL;
CREATE INDEX ON stock_items (category, style_key, id) WHERE archived_at IS NULL;
CREATE INDEX ON stock_items (on_hand) WHERE archived_at IS NULL;
CREATE INDEX ON stock_items USING gin (search_text gin_trgm_ops);
CREATE INDEX ON stock_items USING gin (list_characters(search_text));

-- colour or size is '' for an item that does not vary by it.
CREATE TABLE stock_variants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Keeps colours in the order in which they were entered.
  position bigint GENERATED ALWAYS AS IDENTITY,
  item_id uuid NOT NULL REFERENCES stock_items,
  colour text NOT NULL,
  size text NOT NULL,
  qty integer NOT NULL CHECK (qty >= 0),
  -- When qty last took a different value.
  changed_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON stock_variants (item_id, lower(colour), lower(size));

CREATE TABLE stock_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  item_id uuid NOT NULL REFERENCES stock_items,
  business_id uuid NOT NULL REFERENCES businesses,
  kind text NOT NULL CHECK (kind IN ('check', 'hold')),
  order_id uuid REFERENCES orders,
  note text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'open',
  is_open boolean GENERATED ALWAYS AS (state = 'open') STORED,
  requested_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  answered_at timestamptz,
  answered_via text CHECK (answered_via IN ('app', 'web')),
  hold_until date,
  -- The end of hold_until in the business's time zone.
  hold_expires_at timestamptz,
  hold_end_reason text CHECK (hold_end_reason IN ('date_passed', 'order_ended', 'released', 'shipped')),
  link_token_hash bytea UNIQUE,
  link_expires_at timestamptz,
  -- Who shared the link, which stops working when they leave the business.
  link_member_id uuid REFERENCES members,
  CHECK (state IN ('open', 'expired') OR CASE kind
    WHEN 'check' THEN state IN ('same', 'changed', 'out')
    ELSE state IN ('hold_accepted', 'hold_declined')
  END),
  CHECK ((kind = 'hold') = (order_id IS NOT NULL)),
  CHECK (num_nonnulls(answered_at, answered_via) = CASE WHEN state IN ('open', 'expired') THEN 0 ELSE 2 END),
  CHECK (num_nonnulls(hold_until, hold_expires_at) = CASE WHEN state = 'hold_accepted' THEN 2 ELSE 0 END),
  CHECK (hold_end_reason IS NULL OR state = 'hold_accepted'),
  CHECK (num_nulls(link_token_hash, link_expires_at, link_member_id) IN (0, 3))
);
CREATE INDEX ON stock_requests (business_id, is_open, position);
CREATE INDEX ON stock_requests (is_open, position);
CREATE INDEX ON stock_requests (position);
CREATE INDEX ON stock_requests (item_id, position);
CREATE INDEX ON stock_requests (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX ON stock_requests (item_id) WHERE state = 'hold_accepted' AND hold_end_reason IS NULL;
CREATE INDEX ON stock_requests (business_id) WHERE state = 'hold_accepted' AND hold_end_reason IS NULL;
CREATE INDEX ON stock_requests (position) WHERE state = 'hold_accepted' AND hold_end_reason IS NULL;
CREATE INDEX ON stock_requests (hold_expires_at) WHERE state = 'hold_accepted' AND hold_end_reason IS NULL;
-- The planner would otherwise treat these columns as independent and expect almost no active holds.
CREATE STATISTICS stock_requests_holds (mcv) ON state, hold_end_reason, hold_expires_at FROM stock_requests;

-- The variants that a request asks about. colour and size outlive a removed variant.
CREATE TABLE stock_request_lines (
  request_id uuid NOT NULL REFERENCES stock_requests,
  position integer NOT NULL,
  variant_id uuid REFERENCES stock_variants ON DELETE SET NULL,
  colour text NOT NULL,
  size text NOT NULL,
  -- Holds only.
  requested_qty integer CHECK (requested_qty > 0),
  shipped_qty integer CHECK (shipped_qty BETWEEN 0 AND requested_qty),
  -- Answered checks only.
  counted_qty integer CHECK (counted_qty >= 0),
  PRIMARY KEY (request_id, position)
);
CREATE INDEX ON stock_request_lines (variant_id);

-- One row each time an item is counted, answered about or shipped from.
CREATE TABLE stock_ledger (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES stock_items,
  reason text NOT NULL CHECK (reason IN (
    'edit', 'recount', 'confirmation', 'import', 'check',
    'hold_accepted', 'hold_declined', 'hold_ended', 'shipment', 'shipment_undone'
  )),
  -- NULL for a warehouse link, and when the server acted on its own.
  actor_id uuid REFERENCES users,
  request_id uuid REFERENCES stock_requests,
  on_hand_before bigint NOT NULL,
  on_hand_after bigint NOT NULL,
  -- An array of {colour, size, before, after}, for the variants whose quantity changed.
  changes jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON stock_ledger (item_id, id);

-- The lines of the holds that are in force at `instant`. PostgreSQL inlines it like a view.
CREATE FUNCTION get_active_holds(instant timestamptz)
RETURNS TABLE (request_id uuid, business_id uuid, order_id uuid, item_id uuid, variant_id uuid, qty integer)
LANGUAGE sql STABLE AS $$
  SELECT requests.id, requests.business_id, requests.order_id, requests.item_id, lines.variant_id, lines.requested_qty
  FROM stock_requests requests
  JOIN stock_request_lines lines ON lines.request_id = requests.id
  WHERE requests.state = 'hold_accepted' AND requests.hold_end_reason IS NULL AND requests.hold_expires_at > instant
$$;

-- The variants that have less on hand than is held at `instant`.
CREATE FUNCTION get_stock_shortfalls(instant timestamptz)
RETURNS TABLE (business_id uuid, item_id uuid, variant_id uuid, order_ids uuid[], qty bigint)
LANGUAGE sql STABLE AS $$
  SELECT holds.business_id, holds.item_id, variants.id, array_agg(DISTINCT holds.order_id), sum(holds.qty) - variants.qty
  FROM get_active_holds(instant) holds
  JOIN stock_variants variants ON variants.id = holds.variant_id
  GROUP BY holds.business_id, holds.item_id, variants.id
  HAVING sum(holds.qty) > variants.qty
$$;
