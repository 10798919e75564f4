-- An athlete belongs to an event, or to a competition that is not part of an event.
CREATE TABLE athletes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid REFERENCES events ON DELETE CASCADE,
  competition_id uuid REFERENCES competitions ON DELETE CASCADE,
  name text NOT NULL,
  bib text,
  delegation text,
  classes text[] NOT NULL DEFAULT '{}',
  anonymised boolean NOT NULL DEFAULT false,
  CHECK (num_nonnulls(event_id, competition_id) = 1)
);
CREATE INDEX ON athletes (event_id);
CREATE INDEX ON athletes (competition_id);

-- The sports that an athlete takes part in.
CREATE TABLE entries (
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  athlete_id uuid NOT NULL REFERENCES athletes ON DELETE CASCADE,
  withdrawn boolean NOT NULL DEFAULT false,
  PRIMARY KEY (competition_id, athlete_id)
);
CREATE INDEX ON entries (athlete_id);

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  competition_id uuid NOT NULL REFERENCES competitions ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL DEFAULT '',
  delegation text,
  withdrawn boolean NOT NULL DEFAULT false
);
CREATE INDEX ON teams (competition_id);

-- A substitution ends one membership at last_round and starts another at the same position.
CREATE TABLE team_members (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  athlete_id uuid NOT NULL REFERENCES athletes ON DELETE CASCADE,
  position integer NOT NULL,
  first_round integer NOT NULL DEFAULT 1,
  last_round integer,
  PRIMARY KEY (team_id, athlete_id, first_round)
);
CREATE INDEX ON team_members (athlete_id);
