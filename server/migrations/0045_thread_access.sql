CREATE TABLE thread_assignees (
  thread_id uuid NOT NULL REFERENCES threads,
  member_id uuid NOT NULL REFERENCES members,
  PRIMARY KEY (thread_id, member_id)
);
CREATE INDEX ON thread_assignees (member_id);

-- The supplier users who can read each thread. Routes, events, notifications and files all use it.
-- OFFSET 0 keeps the assignee check an index lookup. Without it the planner may hash every assignment.
CREATE VIEW thread_viewers AS
SELECT threads.id AS thread_id, members.user_id, threads.*
FROM threads
JOIN members ON members.business_id = threads.business_id AND members.invite_status = 'active'
WHERE members.role = 'owner' OR members.sees_all_orders OR EXISTS (
  SELECT FROM thread_assignees
  WHERE thread_assignees.thread_id = threads.id AND thread_assignees.member_id = members.id
  OFFSET 0
);

-- A record's reference to a file, and the audience that the reference opens the file to.
CREATE TABLE file_links (
  record_id uuid NOT NULL,
  file_id uuid NOT NULL REFERENCES files,
  audience text NOT NULL CHECK (audience IN ('thread', 'order', 'tech_pack', 'business', 'owner', 'office')),
  audience_id uuid CHECK ((audience = 'office') = (audience_id IS NULL)),
  PRIMARY KEY (record_id, audience, file_id)
);
CREATE INDEX ON file_links (file_id);

CREATE TABLE order_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Ids are not assigned in commit order, so the event feed numbers each event once it has committed.
  feed_position bigint,
  type text NOT NULL,
  order_id uuid NOT NULL REFERENCES orders,
  thread_id uuid REFERENCES threads,
  -- NULL when the server acted on its own.
  actor_id uuid REFERENCES users,
  text_values jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON order_events (order_id, id);
CREATE UNIQUE INDEX ON order_events (feed_position) WHERE feed_position IS NOT NULL;
CREATE INDEX ON order_events (id) WHERE feed_position IS NULL;
