-- A supplier login and a staff login are separate accounts, even with the same address.
-- A deleted user keeps an anonymous row, because order records refer to it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  realm text NOT NULL CHECK (realm IN ('supplier', 'staff')),
  email text CHECK (email = lower(email)),
  name text,
  password_hash text,
  language language_code NOT NULL DEFAULT 'en',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (realm, email),
  CHECK (
    CASE WHEN deleted_at IS NULL THEN num_nulls(email, name) = 0
    ELSE num_nonnulls(email, name, password_hash) = 0 END
  )
);

CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL DEFAULT '',
  types text[] NOT NULL DEFAULT '{}',
  country text NOT NULL DEFAULT '' CHECK (country ~ '^([A-Z]{2})?$'),
  city text NOT NULL DEFAULT '',
  time_zone text NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending_review', 'approved', 'rejected', 'closed')),
  reject_reason text,
  created_at timestamptz NOT NULL,
  CHECK (status <> 'rejected' OR reject_reason IS NOT NULL)
);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  email text,
  invite_status text NOT NULL CHECK (invite_status IN ('invited', 'active', 'removed')),
  sees_all_orders boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (invite_status <> 'active' OR user_id IS NOT NULL)
);
CREATE INDEX ON members (business_id);
CREATE UNIQUE INDEX members_one_business_per_user ON members (user_id) WHERE invite_status = 'active';
CREATE UNIQUE INDEX members_one_owner_per_business ON members (business_id)
  WHERE role = 'owner' AND invite_status = 'active';

-- One row per bearer token. A head-office API key is a session with an api_key_name.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  api_key_name text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Resolves a token to its user's current role and business.
CREATE VIEW session_actors AS
SELECT
  sessions.token_hash,
  sessions.expires_at,
  sessions.id AS session_id,
  users.id AS user_id,
  users.name,
  users.language,
  CASE
    WHEN users.realm = 'supplier' THEN coalesce(members.role, 'applicant')
    WHEN sessions.api_key_name IS NULL THEN 'staff'
    ELSE 'integration'
  END AS role,
  members.id AS member_id,
  members.business_id
FROM sessions
JOIN users ON users.id = sessions.user_id AND users.deleted_at IS NULL
LEFT JOIN members ON members.user_id = users.id AND members.invite_status = 'active';
