-- A round extends the history entry that marked Sample done, which holds its sender, note and photos.
CREATE TABLE sample_rounds (
  id uuid PRIMARY KEY REFERENCES step_entries ON DELETE CASCADE,
  thread_id uuid NOT NULL REFERENCES threads,
  -- Copied from the thread, for the scorecard's index.
  business_id uuid NOT NULL,
  number integer NOT NULL CHECK (number > 0),
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'approved', 'changes_requested', 'withdrawn')),
  courier_number text NOT NULL,
  -- The contract's measured values, each with its target in tech_pack_version.
  measurements jsonb NOT NULL,
  tech_pack_version integer,
  submitted_at timestamptz NOT NULL,
  decided_at timestamptz,
  -- Staff, or the supplier user who marked Sample approval done.
  decided_by uuid REFERENCES users,
  comment text,
  CHECK (
    num_nulls(decided_at, decided_by, comment) = CASE WHEN status IN ('submitted', 'withdrawn') THEN 3 ELSE 0 END
  ),
  CHECK (status <> 'changes_requested' OR comment <> '')
);
CREATE INDEX ON sample_rounds (thread_id);
CREATE INDEX ON sample_rounds (business_id, submitted_at);
-- A withdrawn round's number is used again.
CREATE UNIQUE INDEX ON sample_rounds (thread_id, number) WHERE status <> 'withdrawn';
CREATE UNIQUE INDEX sample_rounds_one_current_per_thread ON sample_rounds (thread_id)
  WHERE status IN ('submitted', 'approved');
CREATE INDEX ON sample_rounds (submitted_at) WHERE status = 'submitted';
