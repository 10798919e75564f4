CREATE TABLE aircraft (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  name text NOT NULL,
  capacity integer CHECK (capacity > 0)
);
CREATE UNIQUE INDEX ON aircraft (competition_id, lower(name));

-- Every change locks its competition's row first, so changes commit in the order of their revisions.
CREATE TABLE manifests (
  competition_id uuid PRIMARY KEY REFERENCES competitions ON DELETE CASCADE,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE holds (
  competition_id uuid PRIMARY KEY REFERENCES competitions ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('wind', 'cloud', 'airspace', 'other')),
  started_at timestamptz NOT NULL,
  review_at timestamptz
);

CREATE TABLE loads (
  id uuid PRIMARY KEY,
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  aircraft_id uuid NOT NULL REFERENCES aircraft ON DELETE CASCADE,
  client_id text,
  number integer NOT NULL,
  sequence integer NOT NULL,
  call_time timestamptz NOT NULL,
  previous_call_time timestamptz,
  status text NOT NULL DEFAULT 'planned'
    CHECK (status IN ('planned', 'boarding', 'airborne', 'landed', 'cancelled')),
  cancel_reason text,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL,
  UNIQUE (competition_id, number),
  UNIQUE (competition_id, client_id)
);
CREATE INDEX ON loads (aircraft_id);

CREATE TABLE slots (
  load_id uuid NOT NULL REFERENCES loads ON DELETE CASCADE,
  -- Orders slots with the same position, which occurs where each team is numbered from 1.
  sequence integer NOT NULL,
  position integer NOT NULL,
  athlete_id uuid REFERENCES athletes ON DELETE CASCADE,
  guest_name text,
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  discipline_id uuid REFERENCES disciplines ON DELETE SET NULL,
  round integer,
  is_jump_off boolean NOT NULL DEFAULT false,
  PRIMARY KEY (load_id, sequence),
  CHECK (num_nonnulls(athlete_id, guest_name) = 1)
);
CREATE INDEX ON slots (athlete_id);
CREATE INDEX ON slots (team_id);
CREATE INDEX ON slots (discipline_id);
