-- A business has at most one draft. Its status and proposals are derived from its files.
CREATE TABLE ai_drafts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL UNIQUE REFERENCES businesses,
  -- Files that are unfinished at this time fail. Each step of the reading moves it.
  deadline timestamptz NOT NULL
);

CREATE TABLE ai_draft_files (
  draft_id uuid NOT NULL REFERENCES ai_drafts ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 10),
  file_id uuid NOT NULL REFERENCES files,
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'reading', 'read', 'failed')),
  failure_code text CHECK ((status = 'failed') = (failure_code IS NOT NULL)),
  -- The contract's Reading.
  reading jsonb CHECK ((status = 'read') = (reading IS NOT NULL)),
  page_count integer,
  PRIMARY KEY (draft_id, position)
);
CREATE INDEX ON ai_draft_files (file_id);
CREATE INDEX ON ai_draft_files (draft_id) WHERE status IN ('waiting', 'reading');
