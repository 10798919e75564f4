-- A notice belongs to one competition or to a whole event. A withdrawn one keeps its number.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid REFERENCES competitions ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  owner_id uuid GENERATED ALWAYS AS (coalesce(competition_id, event_id)) STORED,
  number integer NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  priority boolean NOT NULL,
  pinned boolean NOT NULL,
  audience text NOT NULL CHECK (audience IN ('all', 'participants')),
  version integer NOT NULL DEFAULT 1,
  author_id uuid NOT NULL,
  client_id text,
  published_at timestamptz NOT NULL,
  amended_at timestamptz,
  withdrawn_at timestamptz,
  CHECK (num_nonnulls(competition_id, event_id) = 1),
  CHECK (priority OR NOT pinned),
  UNIQUE (owner_id, number),
  UNIQUE (owner_id, client_id)
);
CREATE INDEX ON notices (competition_id);
CREATE INDEX ON notices (event_id);

CREATE TABLE notice_reads (
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  version integer NOT NULL,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  confirmed_at timestamptz NOT NULL,
  PRIMARY KEY (notice_id, version, participant_id)
);
CREATE INDEX ON notice_reads (participant_id);

-- Nothing refers to this table, so a device is linked to no person and no competition.
CREATE TABLE devices (
  device_id uuid PRIMARY KEY,
  push_token text,
  locale text NOT NULL,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON devices (registered_at);
