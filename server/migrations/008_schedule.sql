-- An activity belongs to one competition, or to a whole event and so to each of its sports.
CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid REFERENCES competitions ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  client_id text,
  type text NOT NULL,
  title text NOT NULL,
  location text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- starts_at minus the start that was first published. Zero unless the activity has been moved.
  start_shift_ms bigint NOT NULL DEFAULT 0,
  provisional boolean NOT NULL,
  cancelled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  CHECK (num_nonnulls(competition_id, event_id) = 1),
  CHECK (ends_at > starts_at),
  UNIQUE (competition_id, client_id),
  UNIQUE (event_id, client_id)
);
