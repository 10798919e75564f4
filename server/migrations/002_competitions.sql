CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  CHECK (ends_at >= starts_at)
);

CREATE TABLE competitions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid REFERENCES events ON DELETE CASCADE,
  name text NOT NULL,
  discipline text NOT NULL,
  sport text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('military', 'civilian')),
  venue_name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  time_zone text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  reserved_sections text[] NOT NULL,
  listed boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (ends_at >= starts_at)
);
CREATE INDEX ON competitions (event_id);
