CREATE TABLE channels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON channels (competition_id, lower(name));

-- participant_id is the owner of the thread. It is null in an organiser's message to all participants.
-- sender_id is a participant's or an account's id, according to sender_role.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  participant_id uuid REFERENCES participants ON DELETE CASCADE,
  sender_id uuid NOT NULL,
  sender_role text NOT NULL CHECK (sender_role IN ('participant', 'organiser')),
  text text NOT NULL,
  client_id text,
  sent_at timestamptz NOT NULL,
  CHECK (participant_id IS NOT NULL OR sender_role = 'organiser'),
  UNIQUE (channel_id, sender_id, client_id)
);
CREATE INDEX ON messages (channel_id, participant_id, sequence_number DESC);
CREATE INDEX ON messages (participant_id);
