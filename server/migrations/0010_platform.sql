CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE FUNCTION list_characters(search_text text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN string_to_array(lower(search_text), NULL);

-- `search_text ILIKE pattern` for a pattern of the form %term%. A term of one or two characters, such as
-- most Chinese words, has no trigram, so it can use a GIN index on list_characters(search_text) instead.
CREATE FUNCTION matches_pattern(search_text text, pattern text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN length(pattern) > 4 THEN search_text ILIKE pattern
  ELSE list_characters(search_text) @> list_characters(btrim(pattern, '%\'))
    -- nullif keeps the planner from counting the term's selectivity twice and taking a common word for a rare one.
    AND nullif(search_text ILIKE pattern, false) IS NOT NULL
END;

CREATE DOMAIN language_code AS text CHECK (VALUE IN ('en', 'zh'));
CREATE DOMAIN currency_code AS text CHECK (VALUE ~ '^[A-Z]{3}$');
CREATE DOMAIN price AS numeric(11, 2) CHECK (VALUE > 0);
CREATE DOMAIN price_basis AS integer CHECK (VALUE IN (1, 100, 1000));
CREATE DOMAIN quantity_unit AS text CHECK (VALUE IN ('pcs', 'sets', 'pairs', 'm', 'yd', 'kg', 'rolls'));

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

-- The layout that @socket.io/postgres-adapter requires for packets too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);

CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  -- The name under which the job queue locks this process's jobs. NULL for an API-only process.
  worker_pool_id text,
  seen_at timestamptz NOT NULL
);
