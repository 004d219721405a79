CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  unit_price price NOT NULL,
  currency currency_code NOT NULL,
  price_basis price_basis NOT NULL,
  moq integer NOT NULL CHECK (moq > 0),
  lead_days integer NOT NULL CHECK (lead_days BETWEEN 0 AND 365),
  terms text NOT NULL,
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'approved', 'rejected', 'superseded')),
  reject_reason text CHECK ((status = 'rejected') = (reject_reason IS NOT NULL)),
  created_at timestamptz NOT NULL,
  decided_by uuid REFERENCES users,
  decided_at timestamptz CHECK ((decided_at IS NULL) = (decided_by IS NULL)),
  CHECK (status NOT IN ('approved', 'rejected') OR decided_at IS NOT NULL)
);
CREATE INDEX ON quotes (thread_id);
CREATE UNIQUE INDEX quotes_one_sent_per_thread ON quotes (thread_id) WHERE status = 'sent';
CREATE UNIQUE INDEX quotes_one_approved_per_thread ON quotes (thread_id)
  INCLUDE (unit_price, currency, price_basis) WHERE status = 'approved';

-- The request's text and its reply are messages.
CREATE TABLE price_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  quantity integer NOT NULL CHECK (quantity > 0),
  created_at timestamptz NOT NULL,
  answered_at timestamptz
);
CREATE INDEX ON price_requests (thread_id);
CREATE INDEX price_requests_open ON price_requests (thread_id) WHERE answered_at IS NULL;
