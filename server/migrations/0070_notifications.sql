CREATE TABLE notifications (
  -- Random, because gaps in a sequence would tell a supplier how many others received an offer.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  thread_id uuid REFERENCES threads,
  code text NOT NULL,
  text_values jsonb NOT NULL,
  -- The app path that the notification opens.
  path text NOT NULL,
  -- The chat message that the notification announces.
  message_seq integer,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  -- When to mail the notification if it is still unread. NULL once that has been decided.
  mail_due_at timestamptz,
  CHECK (message_seq IS NULL OR thread_id IS NOT NULL)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (thread_id) WHERE message_seq IS NOT NULL;
CREATE INDEX ON notifications (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX ON notifications (created_at);

-- A user who loses a thread, or leaves the business, loses its notifications too.
-- OFFSET 0 keeps each check an index lookup. Without it the planner may hash every thread's viewers.
CREATE VIEW visible_notifications AS
SELECT * FROM notifications
WHERE CASE WHEN thread_id IS NULL
  THEN EXISTS (
    SELECT FROM members
    WHERE members.user_id = notifications.user_id AND members.business_id = notifications.business_id
      AND members.invite_status = 'active'
    OFFSET 0
  )
  ELSE EXISTS (
    SELECT FROM thread_viewers
    WHERE thread_viewers.thread_id = notifications.thread_id AND thread_viewers.user_id = notifications.user_id
    OFFSET 0
  )
END;

-- A user without a row has everything switched on.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- The topics and channels that are switched off.
  disabled_toggles text[] NOT NULL
);

CREATE FUNCTION is_toggle_enabled(target_user_id uuid, toggle text) RETURNS boolean LANGUAGE sql STABLE
RETURN NOT EXISTS (
  SELECT FROM notification_settings WHERE user_id = target_user_id AND toggle = ANY (disabled_toggles)
);

-- Ending a session in any way unregisters its device.
CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  push_token text NOT NULL
);
CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (push_token);

-- The primary key is the limit of one digest per user, order and day.
CREATE TABLE digests (
  user_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL REFERENCES threads,
  -- A calendar date in the business's time zone.
  day date NOT NULL,
  -- The newest message that the digest covers.
  last_seq integer NOT NULL,
  sent_at timestamptz,
  PRIMARY KEY (user_id, thread_id, day)
);
CREATE INDEX ON digests (day);
