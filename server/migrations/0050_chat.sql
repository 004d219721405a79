-- The counters of a thread's chat, created by its first message. They are kept apart from threads
-- so that posting never waits for the locks that offers take.
CREATE TABLE thread_chats (
  thread_id uuid PRIMARY KEY REFERENCES threads,
  last_seq integer NOT NULL,
  last_message_at timestamptz NOT NULL,
  hq_message_count integer NOT NULL,
  -- The highest seq that any supplier user has read.
  supplier_read_seq integer NOT NULL DEFAULT 0 CHECK (supplier_read_seq <= last_seq),
  -- All staff share one read mark. The columns below describe the supplier messages after it.
  staff_read_seq integer NOT NULL DEFAULT 0 CHECK (staff_read_seq <= last_seq),
  staff_unread_count integer NOT NULL,
  staff_unread_since timestamptz CHECK ((staff_unread_since IS NULL) = (staff_unread_count = 0)),
  staff_urgent_since timestamptz
) WITH (fillfactor = 70);
CREATE INDEX ON thread_chats (staff_unread_since) WHERE staff_unread_since IS NOT NULL;

-- Messages are immutable. Within a thread, seq has no gaps and follows commit order.
CREATE TABLE messages (
  thread_id uuid NOT NULL REFERENCES thread_chats,
  seq integer NOT NULL CHECK (seq > 0),
  -- Chosen by the sending client, so that a retry is stored once.
  client_id uuid,
  sender_kind text NOT NULL CHECK (sender_kind IN ('supplier', 'hq', 'system')),
  sender_id uuid REFERENCES users CHECK ((sender_id IS NULL) = (sender_kind = 'system')),
  kind text NOT NULL CHECK (kind IN (
    'text', 'photo', 'file', 'quote', 'price_request', 'price_reply',
    'question', 'answer', 'clarification', 'system'
  )),
  body text NOT NULL,
  urgent boolean NOT NULL,
  -- The contract's messageSchema gives the shape for each kind.
  payload json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, seq)
);
CREATE UNIQUE INDEX messages_one_per_client_id ON messages (thread_id, client_id)
  WHERE client_id IS NOT NULL;
CREATE INDEX ON messages (created_at) WHERE sender_kind = 'hq';

-- A supplier user's read mark. Their unread count is hq_message_count - hq_read_count.
CREATE TABLE thread_reads (
  user_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL REFERENCES thread_chats,
  read_seq integer NOT NULL,
  hq_read_count integer NOT NULL,
  PRIMARY KEY (user_id, thread_id)
);
