CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  reference text GENERATED ALWAYS AS ('SL-' || number::text) STORED,
  title text NOT NULL,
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
  picture_file_id uuid REFERENCES files,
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
  UNIQUE (order_id, business_id),
  CHECK ((offer_state = 'asked') = (paused_at IS NOT NULL)),
  CHECK ((offer_state = 'declined') = (decline_reason IS NOT NULL))
);
CREATE UNIQUE INDEX threads_one_winner_per_order ON threads (order_id) WHERE offer_state = 'accepted';
CREATE INDEX ON threads (business_id, sent_at);
