-- Head office's working copy. Each save increments revision, which detects concurrent edits.
CREATE TABLE tech_pack_drafts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  revision integer NOT NULL CHECK (revision > 0),
  content json NOT NULL,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL
);

CREATE TABLE tech_pack_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  version integer NOT NULL CHECK (version > 0),
  content json NOT NULL,
  note text NOT NULL,
  published_by uuid NOT NULL REFERENCES users,
  published_at timestamptz NOT NULL,
  UNIQUE (order_id, version)
);

CREATE FUNCTION reject_tech_pack_version_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'tech_pack_versions row % is immutable', OLD.id;
END $$;

CREATE TRIGGER tech_pack_versions_immutable BEFORE UPDATE OR DELETE ON tech_pack_versions
FOR EACH ROW EXECUTE FUNCTION reject_tech_pack_version_change();

CREATE TABLE tech_pack_acknowledgements (
  thread_id uuid NOT NULL REFERENCES threads,
  version integer NOT NULL CHECK (version > 0),
  user_id uuid NOT NULL REFERENCES users,
  acknowledged_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, version)
);

-- The latest published and acknowledged version of each thread that can read a published tech pack.
CREATE VIEW thread_tech_packs AS
SELECT threads.id AS thread_id, threads.order_id, threads.business_id, threads.offer_state,
  latest.version, latest.published_at, acknowledgement.version AS acknowledged_version,
  acknowledgement.user_id AS acknowledged_by, acknowledgement.acknowledged_at
FROM threads
CROSS JOIN LATERAL (
  SELECT version, published_at FROM tech_pack_versions
  WHERE order_id = threads.order_id ORDER BY version DESC LIMIT 1
) AS latest
LEFT JOIN LATERAL (
  SELECT * FROM tech_pack_acknowledgements WHERE thread_id = threads.id ORDER BY version DESC LIMIT 1
) AS acknowledgement ON true
WHERE threads.offer_state IN ('open', 'asked', 'accepted');

-- A cache of rendered PDFs. content_hash covers everything that the PDF shows.
CREATE TABLE tech_pack_pdfs (
  storage_key text PRIMARY KEY,
  content_hash text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON tech_pack_pdfs (content_hash);
CREATE INDEX ON tech_pack_pdfs (created_at);
