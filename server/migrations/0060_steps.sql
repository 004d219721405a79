CREATE TYPE step_kind AS ENUM ('sample', 'sample_approval', 'bulk_production', 'qc', 'shipping');

CREATE TABLE steps (
  thread_id uuid NOT NULL REFERENCES threads,
  kind step_kind NOT NULL,
  first_planned_date date NOT NULL,
  -- Head office's current plan, from which slips are measured.
  planned_date date NOT NULL,
  -- The supplier's latest delay since planned_date was set.
  new_date date CHECK (new_date > planned_date),
  delay_reason text,
  done_at timestamptz,
  -- The calendar date of done_at in the business's time zone.
  done_date date,
  done_by uuid REFERENCES users,
  -- The expected date for which the supplier was last reminded.
  reminded_date date,
  PRIMARY KEY (thread_id, kind),
  CHECK (num_nulls(new_date, delay_reason) IN (0, 2)),
  CHECK (num_nulls(done_at, done_date, done_by) IN (0, 3))
);

-- Each step's history. Rows are never updated.
CREATE TABLE step_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  thread_id uuid NOT NULL,
  step_kind step_kind NOT NULL,
  type text NOT NULL
    CHECK (type IN ('done', 'undone', 'restarted', 'delayed', 'replanned', 'photos_added')),
  actor_id uuid NOT NULL REFERENCES users,
  note text,
  previous_date date,
  new_date date,
  photo_file_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  FOREIGN KEY (thread_id, step_kind) REFERENCES steps ON DELETE CASCADE,
  CHECK (type NOT IN ('undone', 'delayed') OR note IS NOT NULL),
  CHECK ((type IN ('delayed', 'replanned')) = (num_nulls(previous_date, new_date) = 0)),
  CHECK (type <> 'delayed' OR new_date > previous_date)
);
CREATE INDEX ON step_entries (thread_id, step_kind, seq);

-- Present while the Shipping step is done.
CREATE TABLE shipments (
  thread_id uuid PRIMARY KEY REFERENCES threads,
  carrier text NOT NULL,
  tracking_number text NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0)
);

-- A one-row summary of a thread's steps for lists, rewritten with every change to them.
CREATE TABLE step_progress (
  thread_id uuid PRIMARY KEY REFERENCES threads,
  done_count smallint NOT NULL,
  -- The first step that is not done, and its expected date. NULL once shipped.
  current_step step_kind,
  current_step_date date,
  -- The planned days from the current step to Shipping. NULL once shipped.
  remaining_days integer,
  -- The ship date that follows from done and delayed steps, or the actual one once shipped.
  earliest_ship_date date NOT NULL
);

-- An overdue step cannot be done before today, so it moves the ship date day by day.
CREATE FUNCTION project_ship_date(progress step_progress, today date) RETURNS date LANGUAGE sql IMMUTABLE
RETURN greatest(progress.earliest_ship_date, today + progress.remaining_days);

-- Returns the contract's Attribution.
CREATE FUNCTION get_attribution_json(user_id uuid, instant timestamptz) RETURNS json LANGUAGE sql STABLE
RETURN (
  SELECT json_build_object('userName', name, 'isStaff', realm = 'staff', 'at', instant)
  FROM users WHERE id = user_id
);
